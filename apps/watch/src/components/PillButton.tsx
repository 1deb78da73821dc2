import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../../src/components/Icon';
import { MIN_TOUCH_TARGET_SIZE, spacing } from '../../../../src/theme/spacing';
import { watchTypography } from '../../../../src/theme/typography';
import { CONTROL_COLORS, type ControlVariant } from './controlColors';
import type { ButtonAction } from './EdgeButton';
import { FilledPressable } from './FilledPressable';
import { FittedText } from './FittedText';
import { ROW_RADIUS } from './rimGeometry';
import { useRowWidth, useWatchScreen } from './useWatchScreen';

const HIT_SLOP_DP = spacing.xs;
const PADDING_DP = spacing.sm + spacing.xs;
const ICON_SIZE_DP = 18;
/** Fractions of the row width. A round screen narrows above its `EdgeButton`. */
const WIDTH_RATIOS = {
  round: { min: 0.8, max: 0.92 },
  square: { min: 1, max: 1 },
};

interface PillButtonProps extends ButtonAction {
  icon?: IconName;
  variant?: ControlVariant;
}

export function PillButton({
  label,
  icon,
  variant = 'default',
  onPress,
}: PillButtonProps): ReactElement {
  const colors = CONTROL_COLORS[variant];
  const rowWidth = useRowWidth();
  const widthRatios = WIDTH_RATIOS[useWatchScreen().shape];
  const minWidth = rowWidth * widthRatios.min;
  const maxWidth = rowWidth * widthRatios.max;
  const labelWidth =
    maxWidth - 2 * PADDING_DP - (icon ? ICON_SIZE_DP + spacing.xs : 0);
  return (
    <FilledPressable
      aria-label={label}
      hitSlop={HIT_SLOP_DP}
      colors={colors}
      style={[styles.button, { minWidth, maxWidth }]}
      onPress={onPress}
    >
      {icon && <Icon name={icon} size={ICON_SIZE_DP} color={colors.label} />}
      <FittedText
        availableWidth={labelWidth}
        style={[styles.label, { color: colors.label }]}
      >
        {label}
      </FittedText>
    </FilledPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET_SIZE - 2 * HIT_SLOP_DP,
    marginTop: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: PADDING_DP,
    borderRadius: ROW_RADIUS,
  },
  label: { ...watchTypography.label, flexShrink: 1, textAlign: 'center' },
});
