import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { darkColors } from '../../../../src/theme/colors';
import { spacing } from '../../../../src/theme/spacing';
import { watchTypography } from '../../../../src/theme/typography';
import { BackButton } from './BackButton';
import { Clock } from './Clock';
import { FittedText } from './FittedText';
import { useWatchScreen } from './useWatchScreen';

const TITLE_WIDTH_RATIOS = { round: 0.7, square: 0.9 };

export interface ListHeaderProps {
  /** Shown under the clock. */
  title?: string;
  /** Replaces the clock with a back button. */
  onBack?: () => void;
  backLabel?: string;
  /** Replaces the clock and the back button. */
  toolbar?: ReactElement;
}

export function ListHeader({
  title,
  onBack,
  backLabel,
  toolbar,
}: ListHeaderProps): ReactElement {
  const screen = useWatchScreen();
  const maxWidth = screen.width * TITLE_WIDTH_RATIOS[screen.shape];
  const hasTitle = title !== undefined;
  return (
    <View style={styles.header}>
      {toolbar ??
        (onBack ? (
          <BackButton label={backLabel} onPress={onBack} />
        ) : (
          hasTitle && <Clock />
        ))}
      {hasTitle && (
        <FittedText
          role="heading"
          availableWidth={maxWidth}
          style={[styles.title, { maxWidth }]}
        >
          {title}
        </FittedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingTop: 6 },
  title: {
    ...watchTypography.title,
    marginTop: spacing.xs / 2,
    marginBottom: spacing.xs,
    color: darkColors.text,
    textAlign: 'center',
  },
});
