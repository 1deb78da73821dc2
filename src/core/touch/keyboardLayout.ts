import type { ScreenShape, WatchScreen } from '../device/watchHardware';
import type { GridPoint } from './touchDecoder';

export const GRID_KEY_IDS = [
  '1',
  '2',
  '3',
  '4',
  '5',
  '6',
  '7',
  '8',
  '9',
] as const;

export type GridKeyId = (typeof GRID_KEY_IDS)[number];

export type KeyId =
  | GridKeyId
  | '0'
  | 'star'
  | 'hash'
  | 'shift'
  | 'space'
  | 'mode'
  | 'backspace'
  | 'action'
  | 'emoji'
  | 'mic'
  | 'translate'
  | 'settings';

/** In dp from the top left of the screen. */
export interface Point {
  x: number;
  y: number;
}

/** In dp from the top left of the screen. */
export interface Rect {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface KeyboardLayout {
  screen: WatchScreen;
  preview: Rect;
  strip: Rect;
  /** The bounds of keys 1-9. */
  grid: Rect;
  /** Cells that tile the screen below the strip, without gaps. */
  keys: Record<KeyId, Rect>;
}

/** The number of rows, and of columns, of keys 1-9. */
export const GRID_SIZE = 3;

/** Fractions of the screen size. An inset applies to both the left and the right. */
interface Proportions {
  previewTop: number;
  previewInset: number;
  stripTop: number;
  stripInset: number;
  gridTop: number;
  gridInset: number;
  zeroRowTop: number;
  zeroRowInset: number;
  bottomRowTop: number;
  spaceInset: number;
}

const PROPORTIONS: Record<ScreenShape, Proportions> = {
  round: {
    previewTop: 0.035,
    previewInset: 0.22,
    stripTop: 0.145,
    stripInset: 0.125,
    gridTop: 0.27,
    gridInset: 0.1475,
    zeroRowTop: 0.714,
    zeroRowInset: 0.245,
    bottomRowTop: 0.826,
    spaceInset: 0.37,
  },
  square: {
    previewTop: 0,
    previewInset: 0.06,
    stripTop: 0.125,
    stripInset: 0.02,
    gridTop: 0.26,
    gridInset: 0.1475,
    zeroRowTop: 0.74,
    zeroRowInset: 0.1475,
    bottomRowTop: 0.86,
    spaceInset: 0.27,
  },
};

/** A start and an end, as fractions of the screen size. */
type Interval = readonly [number, number];

function splitInterval([start, end]: Interval, partCount: number): Interval[] {
  const partLength = (end - start) / partCount;
  return Array.from({ length: partCount }, (_, index) => [
    start + index * partLength,
    start + (index + 1) * partLength,
  ]);
}

function splitByInset(
  inset: number,
): Record<'left' | 'center' | 'right', Interval> {
  return {
    left: [0, inset],
    center: [inset, 1 - inset],
    right: [1 - inset, 1],
  };
}

/** The single source of geometry for drawing, hit testing and touch decoding. */
export function computeKeyboardLayout(screen: WatchScreen): KeyboardLayout {
  const proportions = PROPORTIONS[screen.shape];
  const { previewTop, stripTop, gridTop, zeroRowTop, bottomRowTop } =
    proportions;

  function createRect([left, right]: Interval, [top, bottom]: Interval): Rect {
    return {
      left: left * screen.width,
      top: top * screen.height,
      width: (right - left) * screen.width,
      height: (bottom - top) * screen.height,
    };
  }

  const gridBand: Interval = [gridTop, zeroRowTop];
  const gridParts = splitByInset(proportions.gridInset);
  const columns = splitInterval(gridParts.center, GRID_SIZE);
  const rows = splitInterval(gridBand, GRID_SIZE);
  const sideRows = splitInterval(gridBand, 2);

  const zeroRow: Interval = [zeroRowTop, bottomRowTop];
  const zeroRowParts = splitByInset(proportions.zeroRowInset);
  const zeroRowColumns = splitInterval(zeroRowParts.center, GRID_SIZE);

  const bottomRow: Interval = [bottomRowTop, 1];
  const bottomRowParts = splitByInset(proportions.spaceInset);

  return {
    screen,
    preview: createRect(splitByInset(proportions.previewInset).center, [
      previewTop,
      stripTop,
    ]),
    strip: createRect(splitByInset(proportions.stripInset).center, [
      stripTop,
      gridTop,
    ]),
    grid: createRect(gridParts.center, gridBand),
    keys: {
      1: createRect(columns[0], rows[0]),
      2: createRect(columns[1], rows[0]),
      3: createRect(columns[2], rows[0]),
      4: createRect(columns[0], rows[1]),
      5: createRect(columns[1], rows[1]),
      6: createRect(columns[2], rows[1]),
      7: createRect(columns[0], rows[2]),
      8: createRect(columns[1], rows[2]),
      9: createRect(columns[2], rows[2]),
      emoji: createRect(gridParts.left, sideRows[0]),
      mic: createRect(gridParts.left, sideRows[1]),
      backspace: createRect(gridParts.right, sideRows[0]),
      action: createRect(gridParts.right, sideRows[1]),
      translate: createRect(zeroRowParts.left, zeroRow),
      star: createRect(zeroRowColumns[0], zeroRow),
      0: createRect(zeroRowColumns[1], zeroRow),
      hash: createRect(zeroRowColumns[2], zeroRow),
      settings: createRect(zeroRowParts.right, zeroRow),
      shift: createRect(bottomRowParts.left, bottomRow),
      space: createRect(bottomRowParts.center, bottomRow),
      mode: createRect(bottomRowParts.right, bottomRow),
    },
  };
}

export function getRectCenter(rect: Rect): Point {
  return { x: rect.left + rect.width / 2, y: rect.top + rect.height / 2 };
}

export function toGridPoint({ grid }: KeyboardLayout, point: Point): GridPoint {
  return {
    x: ((point.x - grid.left) / grid.width) * GRID_SIZE,
    y: ((point.y - grid.top) / grid.height) * GRID_SIZE,
  };
}
