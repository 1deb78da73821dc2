import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { darkColors } from '../../../../src/theme/colors';

interface WatchFaceProps {
  /** The diameter of the display in dp. */
  size: number;
  children: ReactNode;
}

/** A round watch display inside its bezel. */
export function WatchFace({ size, children }: WatchFaceProps): ReactElement {
  return (
    <View style={[styles.bezel, { borderRadius: size }]}>
      <View
        style={[
          styles.display,
          { width: size, height: size, borderRadius: size / 2 },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bezel: {
    alignSelf: 'center',
    padding: 3,
    borderWidth: 2,
    borderColor: darkColors.border,
    backgroundColor: darkColors.background,
  },
  display: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
