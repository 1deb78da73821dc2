import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../src/components/AppText';
import { Icon, type IconName } from '../../../../src/components/Icon';
import { MIN_TOUCH_TARGET_SIZE, spacing } from '../../../../src/theme/spacing';
import { watchTypography } from '../../../../src/theme/typography';
import { CONTROL_COLORS, type ControlVariant } from './controlColors';
import type { ButtonAction } from './EdgeButton';
import { FilledPressable } from './FilledPressable';
import { ROW_RADIUS } from './rimGeometry';

const MARGIN_DP = spacing.xs / 2;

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
  return (
    <FilledPressable
      aria-label={label}
      hitSlop={MARGIN_DP}
      colors={colors}
      style={styles.button}
      onPress={onPress}
    >
      {icon && <Icon name={icon} size={18} color={colors.label} />}
      <AppText style={[styles.label, { color: colors.label }]}>{label}</AppText>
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
    minWidth: '80%',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET_SIZE - 2 * MARGIN_DP,
    marginVertical: MARGIN_DP,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: ROW_RADIUS,
  },
  label: { ...watchTypography.label, flexShrink: 1, textAlign: 'center' },
});
