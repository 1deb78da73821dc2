import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Icon } from '../../../../src/components/Icon';
import { LEVEL_INTERVAL_MS } from '../../../../src/core/online/audioRecorder';
import { darkColors } from '../../../../src/theme/colors';
import type { ButtonAction } from '../components/EdgeButton';
import { HapticPressable } from '../components/HapticPressable';

/** Levels in dBFS, from a quiet room to a raised voice. */
const MIN_LEVEL_DB = -60;
const MAX_LEVEL_DB = -20;

/** Each ring's scale at the minimum and the maximum level. */
const RINGS = [
  { opacity: 0.18, scaleRange: [0.78, 1] },
  { opacity: 0.3, scaleRange: [0.7, 0.82] },
];

interface MicrophoneButtonProps extends ButtonAction {
  /** The RMS amplitude, from 0 to 1. */
  level: number;
}

/** Fills the free height, with rings that follow `level`. */
export function MicrophoneButton({
  level,
  label,
  onPress,
}: MicrophoneButtonProps): ReactElement {
  const [levelDb] = useState(() => new Animated.Value(MIN_LEVEL_DB));
  useEffect(() => {
    Animated.timing(levelDb, {
      toValue: Math.max(MIN_LEVEL_DB, 20 * Math.log10(level)),
      duration: LEVEL_INTERVAL_MS,
      useNativeDriver: true,
    }).start();
  }, [level, levelDb]);

  const [rings] = useState(() =>
    RINGS.map(({ opacity, scaleRange }) => {
      const scale = levelDb.interpolate({
        inputRange: [MIN_LEVEL_DB, MAX_LEVEL_DB],
        outputRange: scaleRange,
        extrapolate: 'clamp',
      });
      return (
        <Animated.View
          key={opacity}
          style={[styles.ring, { opacity, transform: [{ scale }] }]}
        />
      );
    }),
  );

  return (
    <HapticPressable aria-label={label} style={styles.target} onPress={onPress}>
      {({ pressed }) => (
        <View style={styles.square}>
          {rings}
          <View style={[styles.disc, pressed && styles.pressed]}>
            <Icon name="microphone" size={24} color={darkColors.onPrimary} />
          </View>
        </View>
      )}
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, alignSelf: 'stretch', alignItems: 'center' },
  square: { height: '100%', aspectRatio: 1 },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: '50%',
    backgroundColor: darkColors.primary,
  },
  disc: {
    position: 'absolute',
    inset: '19%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
    backgroundColor: darkColors.primary,
  },
  pressed: { backgroundColor: darkColors.primaryPressed },
});
