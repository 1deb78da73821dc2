import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../../src/components/Icon';
import { MIN_TOUCH_TARGET_SIZE } from '../../../../src/theme/spacing';
import { CONTROL_COLORS, type ControlVariant } from './controlColors';
import type { ButtonAction } from './EdgeButton';
import { FilledPressable } from './FilledPressable';

interface IconButtonProps extends ButtonAction {
  icon: IconName;
  variant?: ControlVariant;
}

export function IconButton({
  icon,
  label,
  variant = 'default',
  onPress,
}: IconButtonProps): ReactElement {
  const colors = CONTROL_COLORS[variant];
  return (
    <FilledPressable
      aria-label={label}
      colors={colors}
      style={styles.button}
      onPress={onPress}
    >
      <Icon name={icon} size={22} color={colors.label} />
    </FilledPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET_SIZE,
    height: MIN_TOUCH_TARGET_SIZE,
    borderRadius: MIN_TOUCH_TARGET_SIZE / 2,
  },
});
