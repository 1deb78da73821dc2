import type { Point } from './keyboardLayout';

export interface TimedPoint extends Point {
  /** The native event time, not the time of receipt. Only differences are used. */
  timeMs: number;
}

/** One event of one finger. */
export interface TouchSample extends TimedPoint {
  phase: 'down' | 'move' | 'up' | 'cancel';
  pointerId: number;
}

export function interpolatePoint(
  start: TimedPoint,
  end: TimedPoint,
  fraction: number,
): TimedPoint {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    timeMs: start.timeMs + (end.timeMs - start.timeMs) * fraction,
  };
}

export function computeDistance(first: Point, second: Point): number {
  const x = second.x - first.x;
  const y = second.y - first.y;
  return Math.sqrt(x * x + y * y);
}
