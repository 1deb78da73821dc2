import type { ScreenShape } from '../device/watchHardware';
import { findNearestDigit } from './decoding/keyCost';
import type { DigitKeyId } from './gesture';
import {
  getRectCenter,
  GRID_KEY_IDS,
  toGridPoint,
  type GridKeyId,
  type KeyboardLayout,
  type KeyId,
  type Point,
  type Rect,
} from './keyboardLayout';

export type TouchTarget = KeyId | 'preview' | 'strip';

/** Keys that send text or leave the keyboard. */
const GUARDED_KEYS: readonly KeyId[] = [
  'action',
  'translate',
  'mic',
  'settings',
];

/** The standard deviation of a tap, as a fraction of a 30.5 mm screen. */
const TAP_DEVIATION = { x: 1.44 / 30.5, y: 1.24 / 30.5 };

// A letter key owns the part of a guarded key within this many standard
// deviations of its centre. Both values keep stray taps below 1 in 5,000.
const GUARD_RADIUS = 3.6;
const PENDING_WORD_GUARD_RADIUS = 3.75;

/**
 * Fractions of the screen size, for the left side. The icons sit between two
 * rows and near the bezel, which is the farthest from the letter keys.
 */
const LEFT_ICON_CENTERS: Record<ScreenShape, Partial<Record<KeyId, Point>>> = {
  round: {
    emoji: { x: 0.076, y: 0.405 },
    mic: { x: 0.076, y: 0.575 },
    translate: { x: 0.168, y: 0.782 },
  },
  square: {
    emoji: { x: 0.074, y: 0.4 },
    mic: { x: 0.074, y: 0.595 },
    translate: { x: 0.074, y: 0.8 },
  },
};

const MIRRORED_KEYS: Partial<Record<KeyId, KeyId>> = {
  backspace: 'emoji',
  action: 'mic',
  settings: 'translate',
};

/** Returns where to draw a side key's icon, outside every guard margin. Other keys give their centre. */
export function getIconCenter(
  { screen, keys }: KeyboardLayout,
  key: KeyId,
): Point {
  const mirroredKey = MIRRORED_KEYS[key];
  const center = LEFT_ICON_CENTERS[screen.shape][mirroredKey ?? key];
  if (!center) {
    return getRectCenter(keys[key]);
  }
  return {
    x: (mirroredKey ? 1 - center.x : center.x) * screen.width,
    y: center.y * screen.height,
  };
}

export function isGridKey(target: TouchTarget): target is GridKeyId {
  return GRID_KEY_IDS.some(key => key === target);
}

export function findNearestGridKey(
  layout: KeyboardLayout,
  point: Point,
): GridKeyId {
  return GRID_KEY_IDS[findNearestDigit(toGridPoint(layout, point)) - 1];
}

/** Key 0 also takes the points below it, so that a swipe may overshoot. */
export function findNearestDigitKey(
  layout: KeyboardLayout,
  point: Point,
): DigitKeyId {
  const { left, top, width } = layout.keys[0];
  const isOnZero = point.y > top && point.x > left && point.x < left + width;
  return isOnZero ? '0' : findNearestGridKey(layout, point);
}

function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return (
    y >= rect.top &&
    y <= rect.top + rect.height &&
    x >= rect.left &&
    x <= rect.left + rect.width
  );
}

function computeDistanceToRect({ x, y }: Point, rect: Rect): number {
  return Math.hypot(
    Math.max(rect.left - x, 0, x - rect.left - rect.width),
    Math.max(rect.top - y, 0, y - rect.top - rect.height),
  );
}

/** Falls back on distance, because the bezel reports points just outside the screen. */
function findNearestKey({ keys }: KeyboardLayout, point: Point): KeyId {
  const keyIds = Object.keys(keys) as KeyId[];
  const hitKey = keyIds.find(key => containsPoint(keys[key], point));
  if (hitKey) {
    return hitKey;
  }
  const distances = keyIds.map(key => computeDistanceToRect(point, keys[key]));
  return keyIds[distances.indexOf(Math.min(...distances))];
}

export function findTouchTarget(
  layout: KeyboardLayout,
  point: Point,
  isWordPending: boolean,
): TouchTarget {
  if (point.y < layout.grid.top) {
    return point.y < layout.strip.top ? 'preview' : 'strip';
  }
  const letterKey = findNearestGridKey(layout, point);
  if (containsPoint(layout.grid, point)) {
    return letterKey;
  }
  const key = findNearestKey(layout, point);
  if (!GUARDED_KEYS.includes(key)) {
    return key;
  }
  const center = getRectCenter(layout.keys[letterKey]);
  const deviationCount = Math.hypot(
    (point.x - center.x) / (TAP_DEVIATION.x * layout.screen.width),
    (point.y - center.y) / (TAP_DEVIATION.y * layout.screen.height),
  );
  const guardRadius = isWordPending ? PENDING_WORD_GUARD_RADIUS : GUARD_RADIUS;
  return deviationCount < guardRadius ? letterKey : key;
}
