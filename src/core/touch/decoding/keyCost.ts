import { GRID_SIZE } from '../keyboardLayout';
import type { GridPoint } from '../touchDecoder';

export const GRID_DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9] as const;

/** The standard deviation of a touch around its target, in key units. */
const TOUCH_SIGMA: GridPoint = { x: 0.21, y: 0.28 };

const KEY_CENTERS = GRID_DIGITS.map((_, index) => ({
  x: (index % GRID_SIZE) + 0.5,
  y: Math.floor(index / GRID_SIZE) + 0.5,
}));

export function getKeyCenter(digit: number): GridPoint {
  return KEY_CENTERS[digit - 1];
}

function toGridIndex(coordinate: number): number {
  return Math.min(Math.max(Math.floor(coordinate), 0), GRID_SIZE - 1);
}

export function findNearestDigit({ x, y }: GridPoint): number {
  return GRID_DIGITS[toGridIndex(y) * GRID_SIZE + toGridIndex(x)];
}

/** Returns the negative log likelihood, up to a constant, that a touch at `point` was aimed at `keyCenter`. */
export function computeKeyCost(point: GridPoint, keyCenter: GridPoint): number {
  const x = (point.x - keyCenter.x) / TOUCH_SIGMA.x;
  const y = (point.y - keyCenter.y) / TOUCH_SIGMA.y;
  return (x * x + y * y) / 2;
}
