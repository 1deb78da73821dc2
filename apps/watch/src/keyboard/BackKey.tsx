import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../../src/components/Icon';
import { computeKeyGeometry } from '../../../../src/components/keyboard/keyGeometry';
import type { KeyboardLayout } from '../../../../src/core/touch/keyboardLayout';
import { darkColors } from '../../../../src/theme/colors';
import { spacing } from '../../../../src/theme/spacing';
import { HapticPressable } from '../components/HapticPressable';

const ICON_SIZE_RATIO = 0.65;

/** None on the right, where a touch belongs to the letter keys. */
const HIT_SLOP = { top: spacing.sm, bottom: spacing.sm, left: spacing.sm };

interface BackKeyProps {
  layout: KeyboardLayout;
  onPress: () => void;
}

/** Takes the position of the Mic key, opposite the action key. */
export function BackKey({ layout, onPress }: BackKeyProps): ReactElement {
  const { t } = useTranslation();
  const { bounds, face } = computeKeyGeometry(layout, 'mic');
  const shape = {
    ...face,
    left: bounds.left + face.left,
    top: bounds.top + face.top,
  };
  return (
    <HapticPressable
      testID="key-back"
      aria-label={t('common.back')}
      hitSlop={HIT_SLOP}
      style={({ pressed }) => [styles.key, shape, pressed && styles.pressed]}
      onPress={onPress}
    >
      <Icon
        name="arrow-left"
        size={face.width * ICON_SIZE_RATIO}
        color={darkColors.text}
      />
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  key: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: darkColors.surfacePressed,
  },
  pressed: { backgroundColor: darkColors.primary },
});
