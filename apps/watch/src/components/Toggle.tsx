import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { darkColors } from '../../../../src/theme/colors';

const TRACK_WIDTH_DP = 32;
const TRACK_HEIGHT_DP = 20;
const THUMB_SIZE_DP = 14;
const ANIMATION_DURATION_MS = 120;

interface ToggleProps {
  isOn: boolean;
}

/** The graphic of a switch. The control that contains it handles presses. */
export function Toggle({ isOn }: ToggleProps): ReactElement {
  const thumbOffset = isOn ? TRACK_WIDTH_DP - TRACK_HEIGHT_DP : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    Animated.timing(translateX, {
      toValue: thumbOffset,
      duration: ANIMATION_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [translateX, thumbOffset]);

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[
          styles.thumb,
          isOn && styles.thumbOn,
          { transform: [{ translateX }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH_DP,
    padding: (TRACK_HEIGHT_DP - THUMB_SIZE_DP) / 2,
    borderRadius: TRACK_HEIGHT_DP / 2,
    backgroundColor: darkColors.border,
  },
  trackOn: { backgroundColor: darkColors.primaryText },
  thumb: {
    width: THUMB_SIZE_DP,
    height: THUMB_SIZE_DP,
    borderRadius: THUMB_SIZE_DP / 2,
    backgroundColor: darkColors.textSecondary,
  },
  thumbOn: { backgroundColor: darkColors.primaryTint },
});
