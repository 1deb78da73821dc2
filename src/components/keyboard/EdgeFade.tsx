import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { darkColors } from '../../theme/colors';

const FADE_WIDTH = 22;

interface EdgeFadeProps {
  side: 'left' | 'right';
  height: number;
}

function UnmemoizedEdgeFade({ side, height }: EdgeFadeProps): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={FADE_WIDTH} height={height} style={styles[side]}>
      <Defs>
        <LinearGradient
          id={gradientId}
          x1={side === 'left' ? '0%' : '100%'}
          x2={side === 'left' ? '100%' : '0%'}
        >
          <Stop offset={0.2} stopColor={darkColors.background} />
          <Stop offset={1} stopColor={darkColors.background} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width={FADE_WIDTH} height={height} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** Fades one side of its parent into the background. */
export const EdgeFade = memo(UnmemoizedEdgeFade);

// The overlap hides a sliver of text when the parent's edge falls between two pixels.
const styles = StyleSheet.create({
  left: { position: 'absolute', left: -1 },
  right: { position: 'absolute', right: -1 },
});
