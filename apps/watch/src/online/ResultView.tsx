import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../src/components/AppText';
import { darkColors } from '../../../../src/theme/colors';
import { spacing } from '../../../../src/theme/spacing';
import { fonts, watchTypography } from '../../../../src/theme/typography';
import { ScalingList } from '../components/ScalingList';
import { Toolbar } from './Toolbar';
import type { ToolbarChipProps } from './ToolbarChip';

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
  const isShort = text.length <= MAX_LARGE_TEXT_LENGTH;
  return (
    <ScalingList isCentered footer={children}>
      <Toolbar action={toolbarAction} onBack={onBack} />
      <View aria-live="polite" style={styles.texts}>
        <AppText numberOfLines={1} style={styles.caption}>
          {caption}
        </AppText>
        <AppText style={[styles.text, isShort && styles.largeText]}>
          {text}
        </AppText>
      </View>
    </ScalingList>
  );
}

const styles = StyleSheet.create({
  texts: { paddingBottom: spacing.xs / 2, paddingHorizontal: '3%' },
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
