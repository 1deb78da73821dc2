import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Polyline, RadialGradient, Stop } from 'react-native-svg';
import type { Observable } from '../../core/common/observable';
import type { KeyboardLayout, Point } from '../../core/touch/keyboardLayout';
import { useObservable } from '../../hooks/useObservable';
import { darkColors } from '../../theme/colors';
import { getKeyboardScale } from './keyGeometry';

const STROKE_WIDTH = 6.5;

interface SwipeTrailProps {
  layout: KeyboardLayout;
  trail: Observable<readonly Point[]>;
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
  return (
    <View testID="swipe-trail" style={[StyleSheet.absoluteFill, styles.trail]}>
      <Svg width={layout.screen.width} height={layout.screen.height}>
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
          strokeWidth={STROKE_WIDTH * getKeyboardScale(layout)}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  trail: { pointerEvents: 'none' },
});
