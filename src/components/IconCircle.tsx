import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toTint } from '../theme/colors';
import { Icon, type IconName } from './Icon';

const ICON_SIZE_RATIO = 0.58;

interface IconCircleProps {
  name: IconName;
  /** The circle's diameter in dp. */
  size: number;
  /** A #RRGGBB value. */
  color: string;
}

export function IconCircle({
  name,
  size,
  color,
}: IconCircleProps): ReactElement {
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: toTint(color),
  };
  return (
    <View style={[styles.circle, circleStyle]}>
      <Icon
        name={name}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color={color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
