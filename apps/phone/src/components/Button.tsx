import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Icon, type IconName } from '../../../../src/components/Icon';
import { MIN_TOUCH_TARGET_SIZE, spacing } from '../../../../src/theme/spacing';
import { usePalette } from '../hooks/usePalette';
import { PhoneText, type ColorName } from './PhoneText';

const COMPACT_HEIGHT = 44;

type ButtonVariant = 'primary' | 'tonal' | 'plain' | 'destructive';

const COLORS: Record<ButtonVariant, { fill?: ColorName; label: ColorName }> = {
  primary: { fill: 'primary', label: 'onPrimary' },
  tonal: { fill: 'primaryTint', label: 'primaryText' },
  plain: { label: 'primaryText' },
  destructive: { fill: 'error', label: 'surface' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Distinguishes buttons that repeat a label, such as Install in each row. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const colors = COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={(MIN_TOUCH_TARGET_SIZE - COMPACT_HEIGHT) / 2}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isCompact && styles.compact,
        colors.fill && { backgroundColor: palette[colors.fill] },
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={palette[colors.label]} />}
      {icon && !isBusy && (
        <Icon name={icon} size={20} color={palette[colors.label]} />
      )}
      {label !== '' && (
        <PhoneText
          variant={isCompact ? 'smallLabel' : 'label'}
          color={colors.label}
          isCentered
        >
          {label}
        </PhoneText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: 16,
  },
  compact: { minHeight: COMPACT_HEIGHT },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
