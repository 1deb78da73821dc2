import type { GridPoint, SwipeSample } from '../touchDecoder';
import { computeDistance, interpolatePoint } from '../touchSample';

/** The spacing of path points, in key units. */
export const POINT_SPACING = 0.14;

/** The samples of a resting finger are closer together than this, in key units. */
const MAX_JITTER_DISTANCE = 0.3;

/** A shorter reversal is jitter, in key units. */
const MIN_REVERSAL_DISTANCE = 0.05;

/** No word needs a longer path. The rest of a longer stroke is ignored. */
const MAX_POINT_COUNT = 300;

/** Tests for a turn of more than 90 degrees between two short steps. */
function isSharpTurn(samples: readonly GridPoint[], index: number): boolean {
  const sample = samples[index];
  const previous = samples[index - 1] ?? sample;
  const next = samples[index + 1] ?? sample;
  const dotProduct =
    (sample.x - previous.x) * (next.x - sample.x) +
    (sample.y - previous.y) * (next.y - sample.y);
  return (
    dotProduct < 0 &&
    computeDistance(previous, sample) < MAX_JITTER_DISTANCE &&
    computeDistance(sample, next) < MAX_JITTER_DISTANCE
  );
}

/** One sharp turn is a corner, but consecutive ones are the jitter of a resting finger. */
function smoothJitter(samples: readonly SwipeSample[]): SwipeSample[] {
  const sharpTurns = samples.map((_, index) => isSharpTurn(samples, index));
  return samples.map((sample, index) =>
    sharpTurns[index] && (sharpTurns[index - 1] || sharpTurns[index + 1])
      ? {
          x: (samples[index - 1].x + sample.x + samples[index + 1].x) / 3,
          y: (samples[index - 1].y + sample.y + samples[index + 1].y) / 3,
          timeMs: sample.timeMs,
        }
      : sample,
  );
}

/** Spaces points evenly. The tip of a reversal is kept, since it marks a key. */
function resampleByDistance(samples: readonly SwipeSample[]): SwipeSample[] {
  let point = samples[0];
  const points = [point];
  let fromDistance = 0;
  for (
    let index = 1;
    index < samples.length && points.length < MAX_POINT_COUNT;
    index++
  ) {
    const to = samples[index];
    let from = samples[index - 1];
    let toDistance = computeDistance(point, to);
    if (fromDistance > Math.max(MIN_REVERSAL_DISTANCE, toDistance)) {
      point = from;
      points.push(point);
      fromDistance = 0;
      toDistance = computeDistance(point, to);
    }
    while (toDistance > POINT_SPACING && points.length < MAX_POINT_COUNT) {
      const fraction =
        (POINT_SPACING - fromDistance) / (toDistance - fromDistance);
      point = interpolatePoint(from, to, fraction);
      points.push(point);
      from = point;
      fromDistance = 0;
      toDistance = computeDistance(point, to);
    }
    fromDistance = toDistance;
  }
  return [...points, samples[samples.length - 1]];
}

/** Returns evenly spaced points without jitter. `samples` is not empty. */
export function listSwipePoints(
  samples: readonly SwipeSample[],
): SwipeSample[] {
  return resampleByDistance(smoothJitter(samples));
}
