import type { GridPoint, SwipeSample } from '../touchDecoder';
import { computeDistance, interpolatePoint } from '../touchSample';

/** The spacing of path points, in key units. */
const POINT_SPACING = 0.16;

/** A resting finger moves less than this, in key units. */
const JITTER_DISTANCE = 0.08;

/** No word needs a longer path. The rest of a longer stroke is ignored. */
const MAX_POINT_COUNT = 300;

/** Keeps the logarithm of a duration finite when samples share a timestamp. */
const MIN_DURATION_MS = 4;

/** A pause or a corner is measured against this many points on each side. */
const WINDOW_RADIUS = 3;

/** A slowdown up to this natural logarithm of a speed ratio is timing noise. */
const SLOWDOWN_NOISE = 0.2;

/** This quantile of the points' durations represents the stroke's speed at a key. */
const KEY_DURATION_QUANTILE = 0.9;

/** With this slowdown the finger has reached its key, and has cut no corner. */
const FULL_STOP_SLOWDOWN = 0.5;

/** A corner taken at speed falls short of its key by this fraction of its depth within `WINDOW_RADIUS` points. */
const CORNER_CUT_FRACTION = 0.5;

export interface PathPoint extends GridPoint {
  /** The position that the finger aimed at, if it aimed at a key here. */
  target: GridPoint;
  /** How much slower the finger was here than around here, as a log ratio. 0 except at a speed minimum. */
  slowdown: number;
  /** How much faster the finger was here than it typically is at a key, as a log ratio. */
  speedExcess: number;
}

/**
 * Spaces points evenly, which removes the sample rate and the jitter of a
 * resting finger. The tip of a reversal is kept, since it marks a key.
 */
function resample(samples: readonly SwipeSample[]): SwipeSample[] {
  let point = samples[0];
  const points = [point];
  for (
    let index = 1;
    index < samples.length && points.length < MAX_POINT_COUNT;
    index++
  ) {
    const to = samples[index];
    let from = samples[index - 1];
    const isReversal =
      computeDistance(point, from) >
      Math.max(JITTER_DISTANCE, computeDistance(point, to));
    if (isReversal) {
      point = from;
      points.push(point);
    }
    while (
      computeDistance(point, to) > POINT_SPACING &&
      points.length < MAX_POINT_COUNT
    ) {
      const fromDistance = computeDistance(point, from);
      const fraction =
        (POINT_SPACING - fromDistance) /
        (computeDistance(point, to) - fromDistance);
      point = interpolatePoint(from, to, fraction);
      points.push(point);
      from = point;
    }
  }
  return [...points, samples[samples.length - 1]];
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
  const points = resample(samples);
  const logDurations = measureLogDurations(points);
  const keyLogDuration =
    Float64Array.from(logDurations).sort()[
      Math.floor(KEY_DURATION_QUANTILE * (points.length - 1))
    ];
  return points.map(({ x, y }, index) => {
    const slowdown = measureSlowdown(logDurations, index);
    const target = estimateTarget(points, index, slowdown);
    const speedExcess = Math.max(
      0,
      keyLogDuration - logDurations[index] - SLOWDOWN_NOISE,
    );
    return { x, y, target, slowdown, speedExcess };
  });
}
