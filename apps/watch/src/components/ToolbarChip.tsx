import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../src/components/AppText';
import { Icon, type IconName } from '../../../../src/components/Icon';
import { MIN_TOUCH_TARGET_SIZE, spacing } from '../../../../src/theme/spacing';
import { fonts, watchTypography } from '../../../../src/theme/typography';
import { CONTROL_COLORS, type ControlVariant } from './controlColors';
import type { ButtonAction } from './EdgeButton';
import { FilledPressable } from './FilledPressable';

const HEIGHT_DP = 28;
const VERTICAL_SLOP_DP = (MIN_TOUCH_TARGET_SIZE - HEIGHT_DP) / 2;
const ICON_SIZE_DP = 18;
const SMALL_ICON_SIZE_DP = 14;
const TEXT_PADDING_DP = 10;

/** The width that a chip needs besides its `text`. */
export const CHIP_DECORATION_WIDTH_DP =
  TEXT_PADDING_DP + SMALL_ICON_SIZE_DP + spacing.xs;

export interface ToolbarChipProps extends ButtonAction {
  icon: IconName;
  /** Visible, whereas `label` is for screen readers. */
  text?: string;
  variant?: ControlVariant;
}

export function ToolbarChip({
  icon,
  text,
  label,
  variant = 'default',
  onPress,
}: ToolbarChipProps): ReactElement {
  const colors = CONTROL_COLORS[variant];
  return (
    <FilledPressable
      aria-label={label}
      hitSlop={{ top: VERTICAL_SLOP_DP, bottom: VERTICAL_SLOP_DP }}
      colors={colors}
      style={[styles.chip, text !== undefined && styles.withText]}
      onPress={onPress}
    >
      {text !== undefined && (
        <AppText
          numberOfLines={1}
          style={[styles.text, { color: colors.label }]}
        >
          {text}
        </AppText>
      )}
      <Icon
        name={icon}
        size={text ? SMALL_ICON_SIZE_DP : ICON_SIZE_DP}
        color={colors.label}
      />
    </FilledPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET_SIZE,
    height: HEIGHT_DP,
    borderRadius: HEIGHT_DP / 2,
  },
  withText: {
    flexShrink: 1,
    paddingLeft: TEXT_PADDING_DP,
    paddingRight: spacing.xs,
  },
  text: {
    ...watchTypography.secondary,
    flexShrink: 1,
    fontFamily: fonts.semiBold,
  },
});
