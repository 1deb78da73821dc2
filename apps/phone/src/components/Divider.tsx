import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../src/theme/spacing';
import { usePalette } from '../hooks/usePalette';

export function Divider(): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[styles.divider, { backgroundColor: palette.surfacePressed }]}
    />
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, marginHorizontal: spacing.md },
});
