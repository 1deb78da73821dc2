import { getIconCenter } from '../../core/touch/hitTest';
import type {
  KeyboardLayout,
  KeyId,
  Point,
  Rect,
} from '../../core/touch/keyboardLayout';

/** The keyboard's sizes are given in dp for a screen of this width. */
const REFERENCE_SCREEN_WIDTH = 227;
const KEY_GAP = 2.6;
const KEY_RADIUS = 10.5;
const SIDE_KEY_DIAMETER = 26;

/** Fractions of the screen size. The centres of these cells lie outside a round screen. */
const ROUND_LABEL_CENTERS: Partial<Record<KeyId, Point>> = {
  shift: { x: 0.3, y: 0.885 },
  mode: { x: 0.7, y: 0.885 },
};

const SIDE_KEYS: readonly KeyId[] = [
  'emoji',
  'mic',
  'translate',
  'backspace',
  'action',
  'settings',
];

export interface KeyGeometry {
  /** The largest part of the key's cell that is centred on its label. */
  bounds: Rect;
  /** The painted shape, relative to `bounds`. */
  face: Rect & { borderRadius: number };
}

export function getKeyboardScale({ screen }: KeyboardLayout): number {
  return screen.width / REFERENCE_SCREEN_WIDTH;
}

function getLabelCenter(layout: KeyboardLayout, key: KeyId): Point {
  const { shape, width, height } = layout.screen;
  const center = shape === 'round' && ROUND_LABEL_CENTERS[key];
  return center
    ? { x: center.x * width, y: center.y * height }
    : getIconCenter(layout, key);
}

function createCenteredRect(
  { x, y }: Point,
  width: number,
  height: number,
): Rect {
  return { left: x - width / 2, top: y - height / 2, width, height };
}

function computeFace(layout: KeyboardLayout, key: KeyId): KeyGeometry['face'] {
  const scale = getKeyboardScale(layout);
  if (SIDE_KEYS.includes(key)) {
    const diameter = SIDE_KEY_DIAMETER * scale;
    return {
      ...createCenteredRect(getLabelCenter(layout, key), diameter, diameter),
      borderRadius: diameter / 2,
    };
  }
  const { left, top, width, height } = layout.keys[key];
  const gap = KEY_GAP * scale;
  const borderRadius = KEY_RADIUS * scale;
  // The lower corners lie outside the screen, so that the bezel shapes the bottom row.
  const overhang =
    layout.screen.shape === 'round' && top === layout.keys.space.top
      ? borderRadius
      : 0;
  return {
    left: left + gap / 2,
    top: top + gap / 2,
    width: width - gap,
    height: height - gap + overhang,
    borderRadius,
  };
}

export function computeKeyGeometry(
  layout: KeyboardLayout,
  key: KeyId,
): KeyGeometry {
  const cell = layout.keys[key];
  const center = getLabelCenter(layout, key);
  const bounds = createCenteredRect(
    center,
    2 * Math.min(center.x - cell.left, cell.left + cell.width - center.x),
    2 * Math.min(center.y - cell.top, cell.top + cell.height - center.y),
  );
  const face = computeFace(layout, key);
  return {
    bounds,
    face: {
      ...face,
      left: face.left - bounds.left,
      top: face.top - bounds.top,
    },
  };
}
