import type { DigitKeyId } from './gesture';
import type { Point } from './keyboardLayout';
import {
  computeDistance,
  interpolatePoint,
  type TimedPoint,
} from './touchSample';

export const MIN_DWELL_MS = 40;
const INTERPOLATION_STEP_DP = 1;

/** Finds the keys of a swipe from sample times, so that it does not depend on the sample rate. */
export interface DwellTracker {
  addPoint(point: TimedPoint): void;
  getCurrentKey(): DigitKeyId;
  /** Returns the first key and every key held for 40 ms so far. */
  getHeldDigits(): string;
  /** Returns the held keys and the last key. */
  getFinalDigits(): string;
}

export function createDwellTracker(
  start: TimedPoint,
  findKey: (point: Point) => DigitKeyId,
): DwellTracker {
  let lastPoint = start;
  let currentKey = findKey(start);
  let entryTimeMs = start.timeMs;
  let heldDigits: string = currentKey;

  /** A finger that slips off a key and returns does not repeat it. */
  function getFinalDigits(): string {
    return heldDigits.endsWith(currentKey)
      ? heldDigits
      : heldDigits + currentKey;
  }

  function visitPoint(point: TimedPoint): void {
    if (point.timeMs - entryTimeMs >= MIN_DWELL_MS) {
      heldDigits = getFinalDigits();
    }
    const key = findKey(point);
    if (key !== currentKey) {
      currentKey = key;
      entryTimeMs = point.timeMs;
    }
  }

  return {
    addPoint(point) {
      // Android coalesces move events, so a border is crossed somewhere between two samples.
      const stepCount =
        findKey(point) === currentKey
          ? 1
          : Math.ceil(
              computeDistance(lastPoint, point) / INTERPOLATION_STEP_DP,
            );
      for (let step = 1; step <= stepCount; step++) {
        visitPoint(interpolatePoint(lastPoint, point, step / stepCount));
      }
      lastPoint = point;
    },
    getCurrentKey: () => currentKey,
    getHeldDigits: () => heldDigits,
    getFinalDigits,
  };
}
