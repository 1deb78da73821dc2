import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../src/components/AppText';
import { Icon, type IconName } from '../../../../src/components/Icon';
import { MIN_TOUCH_TARGET_SIZE, spacing } from '../../../../src/theme/spacing';
import { fonts, watchTypography } from '../../../../src/theme/typography';
import {
  CONTROL_COLORS,
  type ControlVariant,
} from '../components/controlColors';
import type { ButtonAction } from '../components/EdgeButton';
import { HapticPressable } from '../components/HapticPressable';

const HEIGHT_DP = 28;
const VERTICAL_SLOP_DP = (MIN_TOUCH_TARGET_SIZE - HEIGHT_DP) / 2;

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
    <HapticPressable
      aria-label={text ? `${label}, ${text}` : label}
      hitSlop={{ top: VERTICAL_SLOP_DP, bottom: VERTICAL_SLOP_DP }}
      style={({ pressed }) => [
        styles.chip,
        text ? styles.withText : styles.iconOnly,
        {
          backgroundColor: colors[pressed ? 'pressedBackground' : 'background'],
        },
      ]}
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
      <Icon name={icon} size={text ? 14 : 18} color={colors.label} />
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    height: HEIGHT_DP,
    borderRadius: HEIGHT_DP / 2,
  },
  iconOnly: { flexGrow: 1, minWidth: 32, maxWidth: MIN_TOUCH_TARGET_SIZE },
  withText: {
    flexShrink: 1,
    minWidth: MIN_TOUCH_TARGET_SIZE,
    paddingLeft: 10,
    paddingRight: spacing.xs,
  },
  text: {
    ...watchTypography.secondary,
    flexShrink: 1,
    fontFamily: fonts.semiBold,
  },
});
