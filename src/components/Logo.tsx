import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { lightColors } from '../theme/colors';

const GRID_COORDINATES = [29, 50, 71];

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactElement {
  const { primary, onPrimary } = lightColors;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Circle cx={50} cy={50} r={50} fill={primary} />
      <Path
        d="M29 71V29L71 71V29"
        fill="none"
        stroke={onPrimary}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      {GRID_COORDINATES.flatMap(x =>
        GRID_COORDINATES.map(y => {
          const isOnPath = x !== 50 || y === 50;
          return (
            <Circle
              key={`${x},${y}`}
              cx={x}
              cy={y}
              r={6}
              fill={onPrimary}
              opacity={isOnPath ? 1 : 0.45}
            />
          );
        }),
      )}
    </Svg>
  );
}
