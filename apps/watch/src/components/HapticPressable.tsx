import { createContext, useContext, type ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { useHaptics } from '../runtime/useHaptics';

/** True while a swipe moves the screen, whose end must not press the control under the finger. */
export const IsSwipingContext = createContext(false);

export interface HapticPressableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
}

/** A `Pressable` that vibrates. Its role defaults to button. */
export function HapticPressable({
  onPress,
  ...pressableProps
}: HapticPressableProps): ReactElement {
  const playHaptic = useHaptics();
  const isSwiping = useContext(IsSwipingContext);

  function handlePress(): void {
    playHaptic('keyPress');
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={isSwiping}
      {...pressableProps}
      onPress={handlePress}
    />
  );
}
