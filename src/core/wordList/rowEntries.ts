import type { AliasInput } from '../dictionary/aliases';
import { containsWhitespace } from '../dictionary/userText';
import { findHeader, type Header } from './header';
import { isNumericCell, listFilledCells, type Row } from './parseRows';

/** How to read a row with several cells in a file that has no header. */
export type ColumnMode = 'words' | 'aliases';

/** One unvalidated item of a row. */
export type RowEntry =
  | { kind: 'word'; text: string }
  | { kind: 'alias'; alias: AliasInput }
  | { kind: 'ignoredCell' }
  | { kind: 'skippedRow'; reason: 'heading' | 'tooManyColumns' };

export interface ColumnAmbiguity {
  exampleRow: Row;
  suggestedMode: ColumnMode;
}

function isTextPair(row: Row): boolean {
  const cells = listFilledCells(row);
  return cells.length === 2 && !cells.some(isNumericCell);
}

/**
 * Without a header, "tea,coffee" can be two words or an alias, and "tel,5550100" an
 * alias or a word with its frequency. The user must confirm the mode of such a file.
 */
export function findColumnAmbiguity(
  rows: readonly Row[],
): ColumnAmbiguity | null {
  const ambiguousRows = rows.filter(row => {
    const cells = listFilledCells(row);
    return cells.length > 1 && !containsWhitespace(cells[0]);
  });
  if (ambiguousRows.length === 0 || findHeader(rows)) {
    return null;
  }
  const textPairCount = ambiguousRows.filter(isTextPair).length;
  return {
    exampleRow: ambiguousRows[0],
    suggestedMode:
      textPairCount >= ambiguousRows.length / 2 ? 'aliases' : 'words',
  };
}

export function readRowByHeader(
  row: Row,
  rowIndex: number,
  header: Header,
): RowEntry[] {
  if (rowIndex <= header.rowIndex) {
    return [{ kind: 'skippedRow', reason: 'heading' }];
  }
  const columnIndexes = [
    header.wordIndex,
    header.triggerIndex,
    header.replacementIndex,
  ];
  const [text, trigger, replacement] = columnIndexes.map(
    index => row.cells[index] ?? '',
  );
  const entries: RowEntry[] = [];
  if (trigger || replacement || header.wordIndex < 0) {
    // An unquoted delimiter has split the replacement.
    if (row.cells.slice(header.columnCount).some(Boolean)) {
      return [{ kind: 'skippedRow', reason: 'tooManyColumns' }];
    }
    entries.push({ kind: 'alias', alias: { trigger, replacement } });
  }
  if (text || entries.length === 0) {
    entries.push({ kind: 'word', text });
  }
  if (row.cells.some((cell, index) => cell && !columnIndexes.includes(index))) {
    entries.push({ kind: 'ignoredCell' });
  }
  return entries;
}

export function readRowByMode(row: Row, mode: ColumnMode): RowEntry[] {
  const cells = listFilledCells(row);
  if (mode === 'aliases' && cells.length > 1) {
    const [trigger, replacement] = cells;
    return cells.length === 2
      ? [{ kind: 'alias', alias: { trigger, replacement } }]
      : [{ kind: 'skippedRow', reason: 'tooManyColumns' }];
  }
  const hasText = !cells.every(isNumericCell);
  return cells.map(text =>
    hasText && isNumericCell(text)
      ? { kind: 'ignoredCell' }
      : { kind: 'word', text },
  );
}
