import type { ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { WatchScreen } from '../../../../src/core/device/watchHardware';
import { darkColors } from '../../../../src/theme/colors';
import { useWatchScreen } from './useWatchScreen';

const STROKE_WIDTH_DP = 3;
const EDGE_INSET_DP = 4;
const TRACK_LENGTH_RATIO = 0.32;
const MIN_THUMB_RATIO = 0.2;

interface ScrollIndicatorProps {
  scrollOffset: Animated.Value;
  maxScrollOffset: number;
}

/** Returns a path of `length` dp along the right edge, centred vertically. */
function createEdgePath(screen: WatchScreen, length: number): string {
  const centerY = screen.height / 2;
  if (screen.shape === 'square') {
    return `M${screen.width - EDGE_INSET_DP} ${
      centerY - length / 2
    } v${length}`;
  }
  const radius = screen.width / 2 - EDGE_INSET_DP;
  const halfAngle = length / radius / 2;
  const x = screen.width / 2 + radius * Math.cos(halfAngle);
  const halfHeight = radius * Math.sin(halfAngle);
  return `M${x} ${centerY - halfHeight} A${radius} ${radius} 0 0 1 ${x} ${
    centerY + halfHeight
  }`;
}

function EdgeStroke({
  length,
  color,
}: {
  length: number;
  color: string;
}): ReactElement {
  const screen = useWatchScreen();
  return (
    <Svg width={screen.width} height={screen.height}>
      <Path
        d={createEdgePath(screen, length)}
        fill="none"
        stroke={color}
        strokeWidth={STROKE_WIDTH_DP}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function ScrollIndicator({
  scrollOffset,
  maxScrollOffset,
}: ScrollIndicatorProps): ReactElement {
  const screen = useWatchScreen();
  const trackLength = screen.height * TRACK_LENGTH_RATIO;
  const visibleRatio = screen.height / (screen.height + maxScrollOffset);
  const thumbLength = trackLength * Math.max(MIN_THUMB_RATIO, visibleRatio);
  const maxShift = (trackLength - thumbLength) / 2;
  const maxAngle = maxShift / (screen.width / 2 - EDGE_INSET_DP);
  const range = {
    inputRange: [0, maxScrollOffset],
    extrapolate: 'clamp' as const,
  };
  const transform =
    screen.shape === 'round'
      ? [
          {
            rotate: scrollOffset.interpolate({
              ...range,
              outputRange: [`${-maxAngle}rad`, `${maxAngle}rad`],
            }),
          },
        ]
      : [
          {
            translateY: scrollOffset.interpolate({
              ...range,
              outputRange: [-maxShift, maxShift],
            }),
          },
        ];

  return (
    <>
      <EdgeStroke length={trackLength} color={darkColors.border} />
      <Animated.View style={[StyleSheet.absoluteFill, { transform }]}>
        <EdgeStroke length={thumbLength} color={darkColors.text} />
      </Animated.View>
    </>
  );
}
