import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../../../src/components/Icon';
import { darkColors } from '../../../../../src/theme/colors';
import { spacing } from '../../../../../src/theme/spacing';
import { HapticPressable } from '../../components/HapticPressable';
import { useWatchScreen } from '../../components/useWatchScreen';

const ICON_SIZE_RATIO = 0.088;
const REPEAT_INTERVAL_MS = 150;

interface ToolbarButtonProps {
  testID: string;
  icon: IconName;
  label: string;
  color?: string;
  repeatsWhileHeld?: boolean;
  onPress: () => void;
}

export function ToolbarButton({
  testID,
  icon,
  label,
  color = darkColors.text,
  repeatsWhileHeld = false,
  onPress,
}: ToolbarButtonProps): ReactElement {
  const { shape, height } = useWatchScreen();
  const [isRepeating, setIsRepeating] = useState(false);
  const repeatPress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isRepeating) {
      return undefined;
    }
    repeatPress();
    const intervalId = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isRepeating]);

  return (
    <HapticPressable
      testID={testID}
      aria-label={label}
      style={({ pressed }) => [
        styles.button,
        shape === 'round' && styles.round,
        pressed && styles.pressed,
      ]}
      onPress={onPress}
      onLongPress={repeatsWhileHeld ? () => setIsRepeating(true) : undefined}
      onPressOut={() => setIsRepeating(false)}
    >
      <Icon name={icon} size={height * ICON_SIZE_RATIO} color={color} />
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
  },
  round: { paddingBottom: spacing.xs },
  pressed: { backgroundColor: darkColors.surfacePressed },
});
