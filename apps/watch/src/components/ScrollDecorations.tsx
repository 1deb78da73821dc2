import { memo, useId, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { darkColors } from '../../../../src/theme/colors';
import type { ScrollMetrics } from './ScalingCell';
import { ScrollIndicator } from './ScrollIndicator';
import { useWatchScreen } from './useWatchScreen';

const FADE_HEIGHT_RATIOS = { round: 0.17, square: 0.08 };

/** A smaller overflow hides only padding. */
const MIN_OVERFLOW_DP = 8;

function Fade({ height }: { height: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg width="100%" height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.15" stopColor={darkColors.background} />
          <Stop offset="1" stopColor={darkColors.background} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** The scroll indicator, and a fade at each edge behind which there is more content. */
export const ScrollDecorations = memo(
  ({ scrollOffset, contentHeight }: ScrollMetrics) => {
    const screen = useWatchScreen();
    const maxScrollOffset = Math.floor(contentHeight - screen.height);
    if (maxScrollOffset < MIN_OVERFLOW_DP) {
      return null;
    }
    const fadeHeight = screen.height * FADE_HEIGHT_RATIOS[screen.shape];
    const topOpacity = scrollOffset.interpolate({
      inputRange: [0, fadeHeight],
      outputRange: [0, 1],
      extrapolate: 'clamp',
    });
    const bottomOpacity = scrollOffset.interpolate({
      inputRange: [
        maxScrollOffset - fadeHeight,
        maxScrollOffset - fadeHeight / 2,
      ],
      outputRange: [1, 0],
      extrapolate: 'clamp',
    });

    return (
      <View style={styles.layer} aria-hidden>
        <Animated.View style={[styles.topFade, { opacity: topOpacity }]}>
          <Fade height={fadeHeight} />
        </Animated.View>
        <Animated.View style={[styles.bottomFade, { opacity: bottomOpacity }]}>
          <Fade height={fadeHeight} />
        </Animated.View>
        <View style={styles.layer}>
          <ScrollIndicator
            scrollOffset={scrollOffset}
            maxScrollOffset={maxScrollOffset}
          />
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  topFade: { position: 'absolute', top: 0, width: '100%' },
  bottomFade: {
    position: 'absolute',
    bottom: -StyleSheet.hairlineWidth,
    width: '100%',
    transform: [{ rotate: '180deg' }],
  },
});
