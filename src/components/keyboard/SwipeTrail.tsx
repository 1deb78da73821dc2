import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Polyline, RadialGradient, Stop } from 'react-native-svg';
import type { Observable } from '../../core/common/observable';
import type {
  KeyboardLayout,
  Point,
  Rect,
} from '../../core/touch/keyboardLayout';
import { useObservable } from '../../hooks/useObservable';
import { darkColors } from '../../theme/colors';
import { getKeyboardScale } from './keyGeometry';

const STROKE_WIDTH = 6.5;

interface SwipeTrailProps {
  layout: KeyboardLayout;
  trail: Observable<readonly Point[]>;
}

/** Android rasterises an Svg on every change, so it covers no more than the trail. */
function computeBounds(points: readonly Point[], margin: number): Rect {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const left = Math.floor(Math.min(...xValues) - margin);
  const top = Math.floor(Math.min(...yValues) - margin);
  return {
    left,
    top,
    width: Math.ceil(Math.max(...xValues) + margin) - left,
    height: Math.ceil(Math.max(...yValues) + margin) - top,
  };
}

/** A line that fades with its distance from the finger. */
export function SwipeTrail({
  layout,
  trail,
}: SwipeTrailProps): ReactElement | null {
  const gradientId = useId();
  const points = useObservable(trail);
  if (points.length < 2) {
    return null;
  }
  const lastPoint = points[points.length - 1];
  const strokeWidth = STROKE_WIDTH * getKeyboardScale(layout);
  const { left, top, width, height } = computeBounds(points, strokeWidth);
  return (
    <View testID="swipe-trail" style={[styles.trail, { left, top }]}>
      <Svg
        width={width}
        height={height}
        viewBox={`${left} ${top} ${width} ${height}`}
      >
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={lastPoint.x}
            cy={lastPoint.y}
            r={layout.grid.height}
          >
            <Stop
              offset={0}
              stopColor={darkColors.primaryText}
              stopOpacity={0.95}
            />
            <Stop
              offset={1}
              stopColor={darkColors.primaryText}
              stopOpacity={0.2}
            />
          </RadialGradient>
        </Defs>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={`url(#${gradientId})`}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  trail: { position: 'absolute', pointerEvents: 'none' },
});
