import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../../src/components/Icon';
import { MIN_TOUCH_TARGET_SIZE } from '../../../../src/theme/spacing';
import { usePalette } from '../hooks/usePalette';
import type { ColorName } from './PhoneText';

const ICON_SIZE = 24;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Aligns the icon, instead of the touch target, with the end of the parent's padding. */
  isTrailing?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textSecondary',
  isTrailing,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isTrailing && styles.trailing,
        pressed && { backgroundColor: palette.border },
      ]}
    >
      <Icon name={icon} size={ICON_SIZE} color={palette[color]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET_SIZE,
    height: MIN_TOUCH_TARGET_SIZE,
    borderRadius: MIN_TOUCH_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  trailing: { marginEnd: (ICON_SIZE - MIN_TOUCH_TARGET_SIZE) / 2 },
});
