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
