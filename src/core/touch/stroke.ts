import type { InputMode } from '../settings/preferences';
import { createDwellTracker } from './dwellTracker';
import { isDigitKey, type Gesture } from './gesture';
import {
  findNearestDigitKey,
  findNearestGridKey,
  findTouchTarget,
} from './hitTest';
import {
  toGridPoint,
  type KeyboardLayout,
  type KeyId,
  type Point,
} from './keyboardLayout';
import { computeDistance, type TimedPoint } from './touchSample';

const MAX_TAP_DISTANCE_DP = 12;
const MAX_TRAIL_POINT_COUNT = 24;

/** The keyboard's state when a stroke starts. */
export interface StrokeContext {
  mode: InputMode;
  isWordPending: boolean;
}

/** The path of one finger, from the key on which it landed. */
export interface Stroke {
  key: KeyId;
  start: TimedPoint;
  addPoint(point: TimedPoint): void;
  /** True once the finger has moved too far for a long press. */
  hasMoved(): boolean;
  getPressedKey(): KeyId;
  /** Returns null unless the stroke is a swipe. */
  getTrail(): Point[] | null;
  /** Returns null unless the stroke is a swipe in 123 mode. */
  getSwipedDigits(): { held: string; final: string } | null;
  /** Returns what lifting the finger now means. Null if it slid off a key that starts no swipe. */
  toGesture(): Gesture | null;
}

/** Returns null if `start` is on the preview or the strip. */
export function startStroke(
  layout: KeyboardLayout,
  start: TimedPoint,
  { mode, isWordPending }: StrokeContext,
): Stroke | null {
  const key = findTouchTarget(layout, start, isWordPending);
  if (key === 'preview' || key === 'strip') {
    return null;
  }
  const canSwipe =
    isDigitKey(key) && (mode === 'numeric' || (mode === 't9' && key !== '0'));
  const findSwipeKey =
    mode === 'numeric' ? findNearestDigitKey : findNearestGridKey;
  const dwellTracker = createDwellTracker(start, point =>
    findSwipeKey(layout, point),
  );
  const points = [start];
  let hasMoved = false;

  function isSwipe(): boolean {
    return canSwipe && hasMoved;
  }

  return {
    key,
    start,
    addPoint(point) {
      points.push(point);
      dwellTracker.addPoint(point);
      hasMoved ||= computeDistance(start, point) >= MAX_TAP_DISTANCE_DP;
    },
    hasMoved: () => hasMoved,
    getPressedKey: () => (isSwipe() ? dwellTracker.getCurrentKey() : key),
    getTrail: () => (isSwipe() ? points.slice(-MAX_TRAIL_POINT_COUNT) : null),
    getSwipedDigits: () =>
      isSwipe() && mode === 'numeric'
        ? {
            held: dwellTracker.getHeldDigits(),
            final: dwellTracker.getFinalDigits(),
          }
        : null,
    toGesture() {
      const digits = dwellTracker.getFinalDigits();
      if (isSwipe() && digits.length > 1) {
        const samples = points.map(point => ({
          ...toGridPoint(layout, point),
          timeMs: point.timeMs,
        }));
        return { type: 'swipeEnded', swipe: { samples, digits } };
      }
      const end = points[points.length - 1];
      if (
        hasMoved &&
        !isDigitKey(key) &&
        findTouchTarget(layout, end, isWordPending) !== key
      ) {
        return null;
      }
      const touch = {
        point: toGridPoint(layout, start),
        releasePoint: toGridPoint(layout, end),
        pressTimeMs: start.timeMs,
        releaseTimeMs: end.timeMs,
      };
      return { type: 'keyPressed', key, touch };
    },
  };
}
