import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/usePalette';

const BAR_HEIGHT = 6;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
}

export function ProgressBar({
  fraction,
  label,
}: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        styles.bar,
        styles.track,
        { backgroundColor: palette.primaryTint },
      ]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: palette.accents.blue },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  track: { marginVertical: 6 },
});
