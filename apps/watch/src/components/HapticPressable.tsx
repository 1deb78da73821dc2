import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { useHaptics } from '../runtime/useHaptics';

export interface HapticPressableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
}

/** A `Pressable` that vibrates. Its role defaults to button. */
export function HapticPressable({
  onPress,
  ...pressableProps
}: HapticPressableProps): ReactElement {
  const playHaptic = useHaptics();

  function handlePress(): void {
    playHaptic('keyPress');
    onPress();
  }

  return <Pressable role="button" {...pressableProps} onPress={handlePress} />;
}
