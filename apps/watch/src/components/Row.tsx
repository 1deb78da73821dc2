import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../src/components/AppText';
import type { IconName } from '../../../../src/components/Icon';
import { IconCircle } from '../../../../src/components/IconCircle';
import { useFontScale } from '../../../../src/components/keyboard/textWidth';
import { darkColors, type AccentName } from '../../../../src/theme/colors';
import { MIN_TOUCH_TARGET_SIZE, spacing } from '../../../../src/theme/spacing';
import { watchTypography } from '../../../../src/theme/typography';
import { CONTROL_COLORS, type ControlVariant } from './controlColors';
import { FilledPressable } from './FilledPressable';
import type { HapticPressableProps } from './HapticPressable';
import { ROW_RADIUS } from './rimGeometry';
import { useWatchScreen } from './useWatchScreen';

const ICON_SIZE_DP = 28;
/** On a screen narrower than this, in sp, the label needs the icon's space. */
const MIN_SCREEN_WIDTH_FOR_ICON_SP = 170;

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
  const fontScale = useFontScale();
  const hasIconSpace =
    useWatchScreen().width / fontScale >= MIN_SCREEN_WIDTH_FOR_ICON_SP;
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
      {icon && hasIconSpace && (
        <IconCircle name={icon} size={ICON_SIZE_DP} color={iconColor} />
      )}
      <View style={styles.texts}>
        <AppText
          android_hyphenationFrequency="normal"
          numberOfLines={maxLineCount}
          style={[watchTypography.label, { color: colors.label }]}
        >
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText
            numberOfLines={maxLineCount}
            style={[watchTypography.secondary, { color: colors.detail }]}
          >
            {detail}
          </AppText>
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
    paddingHorizontal: (MIN_TOUCH_TARGET_SIZE - ICON_SIZE_DP) / 2,
    borderRadius: ROW_RADIUS,
  },
  texts: { flex: 1, paddingLeft: spacing.sm, paddingRight: spacing.xs },
});
