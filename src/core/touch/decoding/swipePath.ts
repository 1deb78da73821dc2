import type { GridPoint, SwipeSample } from '../touchDecoder';
import { computeDistance } from '../touchSample';
import { listSwipePoints, POINT_SPACING } from './swipePoints';

/** Keeps the logarithm of a duration finite when samples share a timestamp. */
const MIN_DURATION_MS = 4;

/** A pause or a corner is measured against this many points on each side. */
const WINDOW_RADIUS = 4;

/** A slowdown up to this natural logarithm of a speed ratio is timing noise. */
const SLOWDOWN_NOISE = 0.2;

/** This quantile of the points' durations represents the stroke's speed at a key. */
const KEY_DURATION_QUANTILE = 0.92;

/** With this slowdown the finger has reached its key, and has cut no corner. */
const FULL_STOP_SLOWDOWN = 0.5;

/** A corner taken at speed falls short of its key by this fraction of its depth within `WINDOW_RADIUS` points. */
const CORNER_CUT_FRACTION = 0.5;

export interface PathPoint extends GridPoint {
  /** The distance from the start along the path, in key units. */
  pathLength: number;
  /** The position that the finger aimed at, if it aimed at a key here. */
  target: GridPoint;
  /** How much slower the finger was here than around here, as a log ratio. 0 except at a speed minimum. */
  slowdown: number;
  /** How much faster the finger was here than it typically is at a key, as a log ratio. 0 at the ends, which are keys at any speed. */
  speedExcess: number;
}

/** Returns the logarithm of the time per key unit around each point. */
function measureLogDurations(points: readonly SwipeSample[]): number[] {
  return points.map((point, index) => {
    const previous = points[index - 1] ?? point;
    const next = points[index + 1] ?? point;
    const durationMs = Math.max(MIN_DURATION_MS, next.timeMs - previous.timeMs);
    const distance =
      computeDistance(previous, point) + computeDistance(point, next);
    return Math.log(durationMs / Math.max(POINT_SPACING, distance));
  });
}

function measureSlowdown(
  logDurations: readonly number[],
  index: number,
): number {
  const logDuration = logDurations[index];
  const isSpeedMinimum =
    logDuration > logDurations[index - 1] &&
    logDuration >= logDurations[index + 1];
  if (!isSpeedMinimum) {
    return 0;
  }
  const before = logDurations.slice(Math.max(0, index - WINDOW_RADIUS), index);
  const after = logDurations.slice(index + 1, index + 1 + WINDOW_RADIUS);
  const baseline = Math.max(Math.min(...before), Math.min(...after));
  return Math.max(0, logDuration - baseline - SLOWDOWN_NOISE);
}

function estimateTarget(
  points: readonly GridPoint[],
  index: number,
  slowdown: number,
): GridPoint {
  const { x, y } = points[index];
  const radius = Math.min(WINDOW_RADIUS, index, points.length - 1 - index);
  const before = points[index - radius];
  const after = points[index + radius];
  const fraction =
    CORNER_CUT_FRACTION * Math.max(0, 1 - slowdown / FULL_STOP_SLOWDOWN);
  return {
    x: x + fraction * (x - (before.x + after.x) / 2),
    y: y + fraction * (y - (before.y + after.y) / 2),
  };
}

/** Uses only ratios of speeds, so a fast and a slow stroke give the same path. `samples` is not empty. */
export function createSwipePath(samples: readonly SwipeSample[]): PathPoint[] {
  const points = listSwipePoints(samples);
  const logDurations = measureLogDurations(points);
  const keyLogDuration =
    Float64Array.from(logDurations).sort()[
      Math.floor(KEY_DURATION_QUANTILE * (points.length - 1))
    ];
  let pathLength = 0;
  return points.map((point, index) => {
    pathLength += computeDistance(points[index - 1] ?? point, point);
    const slowdown = measureSlowdown(logDurations, index);
    const target = estimateTarget(points, index, slowdown);
    const isEndpoint = index === 0 || index === points.length - 1;
    const speedExcess = isEndpoint
      ? 0
      : Math.max(0, keyLogDuration - logDurations[index] - SLOWDOWN_NOISE);
    return {
      x: point.x,
      y: point.y,
      pathLength,
      target,
      slowdown,
      speedExcess,
    };
  });
}
