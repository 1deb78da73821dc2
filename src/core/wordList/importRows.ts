import {
  getAliasId,
  MAX_ALIAS_COUNT,
  validateAlias,
  type AliasErrorCode,
  type AliasInput,
} from '../dictionary/aliases';
import type { WordTarget } from '../dictionary/wordTable';
import { findHeader } from './header';
import { DELIMITER_PATTERN, listFilledCells, type Row } from './parseRows';
import {
  readRowByHeader,
  readRowByMode,
  type ColumnMode,
  type RowEntry,
} from './rowEntries';
import {
  getListWordId,
  validateListWord,
  type ListWordErrorCode,
  type WordList,
} from './wordList';

export type SkipReason =
  | ListWordErrorCode
  | AliasErrorCode
  | 'heading'
  | 'tooManyColumns'
  | 'mixedDelimiters';

export interface SkippedLine extends Row {
  reason: SkipReason;
}

export interface ImportOptions {
  target: WordTarget;
  columnMode: ColumnMode;
  /** Its entries count as duplicates and towards the limits. */
  existingList: WordList;
  /** Unix time in milliseconds. */
  importedAt: number;
}

export interface ImportResult {
  wordList: WordList;
  skippedLines: SkippedLine[];
  /** The file has frequencies or other columns that are not imported. */
  hasIgnoredCells: boolean;
}

/** Validates every entry of `rows`. Each is either in `wordList` or in `skippedLines`. */
export function importRows(
  rows: readonly Row[],
  { target, columnMode, existingList, importedAt }: ImportOptions,
): ImportResult {
  const wordIds = new Set(existingList.words.map(getListWordId));
  const aliasIds = new Set(
    existingList.aliases.map(({ trigger }) => getAliasId(trigger)),
  );
  const result: ImportResult = {
    wordList: { words: [], aliases: [] },
    skippedLines: [],
    hasIgnoredCells: false,
  };

  function addWord(text: string): SkipReason | null {
    const validation = validateListWord({ text, target }, wordIds);
    if (!validation.isValid) {
      return validation.errorCode;
    }
    if (DELIMITER_PATTERN.test(text)) {
      return 'mixedDelimiters';
    }
    wordIds.add(getListWordId(validation.value));
    result.wordList.words.push(validation.value);
    return null;
  }

  function addAlias(alias: AliasInput): SkipReason | null {
    // `validateAlias` would index the growing list again for each row, so `aliasIds` replaces it.
    const validation = validateAlias(alias, []);
    if (!validation.isValid) {
      return validation.errorCode;
    }
    const aliasId = getAliasId(validation.value.trigger);
    if (aliasIds.has(aliasId)) {
      return 'duplicateTrigger';
    }
    if (aliasIds.size >= MAX_ALIAS_COUNT) {
      return 'tooManyAliases';
    }
    aliasIds.add(aliasId);
    result.wordList.aliases.push({
      ...validation.value,
      createdAt: importedAt,
    });
    return null;
  }

  function addEntry(entry: RowEntry): SkipReason | null {
    switch (entry.kind) {
      case 'word':
        return addWord(entry.text);
      case 'alias':
        return addAlias(entry.alias);
      case 'skippedRow':
        return entry.reason;
      case 'ignoredCell':
        result.hasIgnoredCells = true;
        return null;
    }
  }

  const header = findHeader(rows);
  rows.forEach((row, rowIndex) => {
    const entries = header
      ? readRowByHeader(row, rowIndex, header)
      : readRowByMode(row, columnMode);
    for (const entry of entries) {
      const reason = addEntry(entry);
      if (reason) {
        const cells =
          entry.kind === 'word' && entry.text
            ? [entry.text]
            : listFilledCells(row);
        result.skippedLines.push({ lineNumber: row.lineNumber, cells, reason });
      }
    }
  });
  return result;
}
