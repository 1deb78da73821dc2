import type { WatchScreen } from '../../../../../src/core/device/watchHardware';

export const COLUMN_COUNT = 4;

/** In dp. */
export const HEADING_HEIGHT = 18;

// Fractions of the screen size.
const GRID_WIDTH_RATIOS = { round: 0.8, square: 0.9 };
const CELL_HEIGHT_RATIO = 0.16;

export interface CellSize {
  width: number;
  height: number;
}

export interface GridSection {
  id: string;
  title: string;
  characters: readonly string[];
}

/** `offset` is in dp from the top of the list. A heading's `key` is its section's `id`. */
export type GridRow = { key: string; offset: number; height: number } & (
  | { title: string }
  | { characters: readonly string[] }
);

export function getCellSize(screen: WatchScreen): CellSize {
  return {
    width: Math.floor(
      (screen.width * GRID_WIDTH_RATIOS[screen.shape]) / COLUMN_COUNT,
    ),
    height: Math.round(screen.height * CELL_HEIGHT_RATIO),
  };
}

export function createGridRows(
  sections: readonly GridSection[],
  startOffset: number,
  cellHeight: number,
): GridRow[] {
  const rows: GridRow[] = [];
  let offset = startOffset;
  for (const { id, title, characters } of sections) {
    rows.push({ key: id, offset, height: HEADING_HEIGHT, title });
    offset += HEADING_HEIGHT;
    for (let index = 0; index < characters.length; index += COLUMN_COUNT) {
      rows.push({
        key: `${id}-${index}`,
        offset,
        height: cellHeight,
        characters: characters.slice(index, index + COLUMN_COUNT),
      });
      offset += cellHeight;
    }
  }
  return rows;
}
