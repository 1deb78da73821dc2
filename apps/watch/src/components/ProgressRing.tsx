import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { WatchScreen } from '../../../../src/core/device/watchHardware';
import { darkColors, type AccentName } from '../../../../src/theme/colors';
import { useWatchScreen } from './useWatchScreen';

const STROKE_WIDTH_DP = 5;
const INSET_DP = 5;
const SQUARE_CORNER_RADIUS_DP = 24;

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessibility label. */
  label: string;
  accent?: AccentName;
  /** Centred inside the ring. */
  children: ReactNode;
}

/** Returns the screen's outline, clockwise from the top centre. */
function createOutline(screen: WatchScreen): { path: string; length: number } {
  const width = screen.width - 2 * INSET_DP;
  const height = screen.height - 2 * INSET_DP;
  const radius = screen.shape === 'round' ? width / 2 : SQUARE_CORNER_RADIUS_DP;
  const sideX = width - 2 * radius;
  const sideY = height - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  const segments = [
    `M${screen.width / 2} ${INSET_DP}`,
    `h${sideX / 2} ${arc} ${radius} ${radius}`,
    `v${sideY} ${arc} ${-radius} ${radius}`,
    `h${-sideX} ${arc} ${-radius} ${-radius}`,
    `v${-sideY} ${arc} ${radius} ${-radius} Z`,
  ];
  return {
    path: segments.join(' '),
    length: 2 * (sideX + sideY + Math.PI * radius),
  };
}

/** A full-screen view whose progress runs along the screen's edge. */
export function ProgressRing({
  progress,
  label,
  accent = 'blue',
  children,
}: ProgressRingProps): ReactElement {
  const screen = useWatchScreen();
  const { path, length } = createOutline(screen);
  return (
    <View style={styles.container}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(progress * 100)}
        style={StyleSheet.absoluteFill}
      >
        <Svg width={screen.width} height={screen.height} fill="none">
          <Path
            d={path}
            stroke={darkColors.surface}
            strokeWidth={STROKE_WIDTH_DP}
          />
          <Path
            d={path}
            stroke={darkColors.accents[accent]}
            strokeWidth={STROKE_WIDTH_DP}
            strokeLinecap="round"
            strokeDasharray={[length * progress, length]}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: '12%',
    backgroundColor: darkColors.background,
  },
});
