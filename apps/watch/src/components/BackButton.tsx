import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../../src/components/Icon';
import { darkColors } from '../../../../src/theme/colors';
import { MIN_TOUCH_TARGET_SIZE } from '../../../../src/theme/spacing';
import { HapticPressable } from './HapticPressable';

const HEIGHT_DP = 28;

interface BackButtonProps {
  /** The accessibility label. Defaults to "Back". */
  label?: string;
  onPress: () => void;
}

export function BackButton({ label, onPress }: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HapticPressable
      aria-label={label ?? t('common.back')}
      hitSlop={(MIN_TOUCH_TARGET_SIZE - HEIGHT_DP) / 2}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      onPress={onPress}
    >
      <Icon name="arrow-left" size={18} color={darkColors.text} />
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET_SIZE,
    height: HEIGHT_DP,
    borderRadius: HEIGHT_DP / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: darkColors.surface,
  },
  pressed: { backgroundColor: darkColors.surfacePressed },
});
