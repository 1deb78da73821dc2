import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../src/components/AppText';
import { darkColors } from '../../../../src/theme/colors';
import { spacing } from '../../../../src/theme/spacing';
import { fonts, watchTypography } from '../../../../src/theme/typography';
import { FittedText } from '../components/FittedText';
import { ScalingList } from '../components/ScalingList';
import type { ToolbarChipProps } from '../components/ToolbarChip';
import { useRowWidth } from '../components/useWatchScreen';
import { Toolbar } from './Toolbar';

/** Text up to this length fits one line in the large size. */
const MAX_LARGE_TEXT_LENGTH = 14;

interface ResultViewProps {
  /** Shown beside Back. */
  toolbarAction: ToolbarChipProps;
  caption: string;
  text: string;
  onBack: () => void;
  /** The buttons below `text`. */
  children: ReactNode;
}

/** A transcript or a translation. It scrolls when `text` is long. */
export function ResultView({
  toolbarAction,
  caption,
  text,
  onBack,
  children,
}: ResultViewProps): ReactElement {
  const captionWidth = useRowWidth() - 2 * spacing.xs;
  const isShort = text.length <= MAX_LARGE_TEXT_LENGTH;
  return (
    <ScalingList
      isCentered
      toolbar={<Toolbar action={toolbarAction} onBack={onBack} />}
      footer={children}
    >
      <View aria-live="polite" style={styles.texts}>
        <FittedText
          availableWidth={captionWidth}
          numberOfLines={1}
          style={styles.caption}
        >
          {caption}
        </FittedText>
        <AppText style={[styles.text, isShort && styles.largeText]}>
          {text}
        </AppText>
      </View>
    </ScalingList>
  );
}

const styles = StyleSheet.create({
  texts: { paddingHorizontal: spacing.xs },
  caption: {
    ...watchTypography.secondary,
    marginBottom: spacing.xs / 2,
    color: darkColors.textSecondary,
    textAlign: 'center',
  },
  text: {
    ...watchTypography.title,
    color: darkColors.text,
    fontFamily: fonts.medium,
    textAlign: 'center',
  },
  largeText: { fontSize: 19 },
});
