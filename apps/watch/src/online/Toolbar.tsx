import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { estimateTextWidth } from '../../../../src/components/textWidth';
import { useFontScale } from '../../../../src/hooks/useFontScale';
import { MIN_TOUCH_TARGET_SIZE, spacing } from '../../../../src/theme/spacing';
import { watchTypography } from '../../../../src/theme/typography';
import { BackButton } from '../components/BackButton';
import {
  CHIP_DECORATION_WIDTH_DP,
  ToolbarChip,
  type ToolbarChipProps,
} from '../components/ToolbarChip';
import { useWatchScreen } from '../components/useWatchScreen';

/** Fractions of the screen width that clear the rim. */
const WIDTH_RATIOS = { round: 0.6, square: 0.9 };

/** Returns whether the action's chip has room for `text`. */
export function useFitsToolbar(text: string): boolean {
  const { shape, width } = useWatchScreen();
  const fontSize = watchTypography.secondary.fontSize * useFontScale();
  const chipWidth =
    estimateTextWidth(text, fontSize) + CHIP_DECORATION_WIDTH_DP;
  return (
    MIN_TOUCH_TARGET_SIZE + spacing.sm + chipWidth <=
    width * WIDTH_RATIOS[shape]
  );
}

interface ToolbarProps {
  action: ToolbarChipProps;
  onBack: () => void;
}

/** Back and one other action, at the top of a list. */
export function Toolbar({ action, onBack }: ToolbarProps): ReactElement {
  const { shape, width } = useWatchScreen();
  return (
    <View
      style={[
        styles.toolbar,
        shape === 'round' && styles.round,
        { maxWidth: width * WIDTH_RATIOS[shape] },
      ]}
    >
      <BackButton onPress={onBack} />
      <ToolbarChip {...action} variant="tinted" />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: spacing.xs,
    marginBottom: spacing.xs / 2,
  },
  // Clears the rim.
  round: { marginTop: spacing.sm },
});
