import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../../src/components/Icon';
import { IconCircle } from '../../../../src/components/IconCircle';
import { darkColors, type AccentName } from '../../../../src/theme/colors';
import { MIN_TOUCH_TARGET_SIZE, spacing } from '../../../../src/theme/spacing';
import { watchTypography } from '../../../../src/theme/typography';
import { CONTROL_COLORS, type ControlVariant } from './controlColors';
import { FilledPressable } from './FilledPressable';
import { FittedText } from './FittedText';
import type { HapticPressableProps } from './HapticPressable';
import { ROW_RADIUS } from './rimGeometry';
import { useHasIconSpace, useRowWidth } from './useWatchScreen';

const ICON_SIZE_DP = 28;
/** Of `leading` or `trailing`. */
const MAX_ACCESSORY_WIDTH_DP = 32;
const ROW_PADDING_DP = (MIN_TOUCH_TARGET_SIZE - ICON_SIZE_DP) / 2;
const TEXT_PADDING = { paddingLeft: spacing.sm, paddingRight: spacing.xs / 2 };

export interface RowProps
  extends Omit<HapticPressableProps, 'children' | 'style'> {
  label: string;
  detail?: string;
  /** Truncates `label` and `detail`, for text of the user's that another screen shows in full. */
  maxLineCount?: number;
  icon?: IconName;
  accent?: AccentName;
  variant?: ControlVariant;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Row({
  label,
  detail,
  maxLineCount,
  icon,
  accent = 'blue',
  variant = 'default',
  leading,
  trailing,
  ...pressableProps
}: RowProps): ReactElement {
  const visibleIcon = useHasIconSpace() ? icon : undefined;
  const textWidth =
    useRowWidth() -
    (2 * ROW_PADDING_DP +
      TEXT_PADDING.paddingLeft +
      TEXT_PADDING.paddingRight) -
    (visibleIcon ? ICON_SIZE_DP : 0) -
    (leading || trailing ? MAX_ACCESSORY_WIDTH_DP : 0);
  const colors = CONTROL_COLORS[variant];
  const iconColor =
    variant === 'default' ? darkColors.accents[accent] : colors.label;

  return (
    <FilledPressable
      aria-label={detail ? `${label}, ${detail}` : label}
      {...pressableProps}
      colors={colors}
      style={styles.row}
    >
      {leading}
      {visibleIcon && (
        <IconCircle name={visibleIcon} size={ICON_SIZE_DP} color={iconColor} />
      )}
      <View style={styles.texts}>
        <FittedText
          availableWidth={textWidth}
          numberOfLines={maxLineCount}
          style={[watchTypography.label, { color: colors.label }]}
        >
          {label}
        </FittedText>
        {detail !== undefined && (
          <FittedText
            availableWidth={textWidth}
            numberOfLines={maxLineCount}
            style={[watchTypography.secondary, { color: colors.detail }]}
          >
            {detail}
          </FittedText>
        )}
      </View>
      {trailing}
    </FilledPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_TARGET_SIZE,
    marginVertical: spacing.xs / 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: ROW_PADDING_DP,
    borderRadius: ROW_RADIUS,
  },
  texts: { flex: 1, ...TEXT_PADDING },
});
