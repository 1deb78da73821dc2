import { normalizeText } from '../dictionary/userText';
import columnNames from './columnNames.json';
import { isNumericCell, listFilledCells, type Row } from './parseRows';

/** Title lines can precede the header. */
const MAX_HEADER_ROW_COUNT = 8;
/** Text with a space, a comment, a label with a colon, or the "sep=;" line that Excel reads. */
const TITLE_PATTERN = /\s|^#|:$|^sep=/;

/** Column indexes are -1 for a column that the file does not have. */
export interface Header {
  rowIndex: number;
  columnCount: number;
  wordIndex: number;
  triggerIndex: number;
  replacementIndex: number;
}

function findColumnIndex(row: Row, names: readonly string[]): number {
  return row.cells.findIndex(cell =>
    names.includes(normalizeText(cell).toLowerCase()),
  );
}

/** Beside a trigger column, a single other column holds the replacement, whatever its name. */
function findReplacementIndex(row: Row, triggerIndex: number): number {
  return listFilledCells(row).length === 2
    ? row.cells.findIndex((cell, index) => cell && index !== triggerIndex)
    : findColumnIndex(row, columnNames.replacement);
}

function parseHeader(row: Row, rowIndex: number): Header | null {
  const wordIndex = findColumnIndex(row, columnNames.word);
  const triggerIndex = findColumnIndex(row, columnNames.trigger);
  const replacementIndex =
    triggerIndex < 0 ? -1 : findReplacementIndex(row, triggerIndex);
  if (
    (wordIndex < 0 && replacementIndex < 0) ||
    row.cells.some(isNumericCell)
  ) {
    return null;
  }
  return {
    rowIndex,
    columnCount: row.cells.map(Boolean).lastIndexOf(true) + 1,
    wordIndex: wordIndex === replacementIndex ? -1 : wordIndex,
    triggerIndex,
    replacementIndex,
  };
}

function isTitleRow(row: Row): boolean {
  return TITLE_PATTERN.test(listFilledCells(row)[0]);
}

/**
 * Finds the row that names the columns. "word" is also a word, so only titles
 * and narrower rows may precede a header.
 */
export function findHeader(rows: readonly Row[]): Header | null {
  const isInlineList = rows.length === 1 && listFilledCells(rows[0]).length > 2;
  if (isInlineList) {
    return null;
  }
  let columnCountAbove = 0;
  for (const [rowIndex, row] of rows.slice(0, MAX_HEADER_ROW_COUNT).entries()) {
    const columnCount = listFilledCells(row).length;
    const header =
      columnCount > columnCountAbove ? parseHeader(row, rowIndex) : null;
    if (header) {
      return header;
    }
    if (!isTitleRow(row)) {
      columnCountAbove = Math.max(columnCountAbove, columnCount);
    }
  }
  return null;
}
