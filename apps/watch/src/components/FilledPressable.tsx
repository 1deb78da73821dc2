import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ControlColors } from './controlColors';
import { HapticPressable, type HapticPressableProps } from './HapticPressable';

interface FilledPressableProps extends Omit<HapticPressableProps, 'style'> {
  colors: ControlColors;
  style: StyleProp<ViewStyle>;
}

/** A `HapticPressable` whose background shows the press. */
export function FilledPressable({
  colors,
  style,
  ...pressableProps
}: FilledPressableProps): ReactElement {
  const { background, pressedBackground } = colors;
  return (
    <HapticPressable
      {...pressableProps}
      style={({ pressed }) => [
        style,
        { backgroundColor: pressed ? pressedBackground : background },
      ]}
    />
  );
}
