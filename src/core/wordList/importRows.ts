import type { ValidationResult } from '../common/validationResult';
import {
  getAliasId,
  MAX_ALIAS_COUNT,
  validateAlias,
  type AliasErrorCode,
  type AliasInput,
} from '../dictionary/aliases';
import type { WordTarget } from '../dictionary/wordTable';
import { findHeader } from './header';
import {
  DELIMITER_PATTERN,
  listFilledCells,
  MAX_FILE_ENTRY_COUNT,
  type Row,
} from './parseRows';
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

interface ImportedEntries {
  wordList: WordList;
  skippedLines: SkippedLine[];
  /** The file has frequencies or other columns that are not imported. */
  hasIgnoredCells: boolean;
}

export type ImportResult = ValidationResult<
  ImportedEntries,
  'tooManyWords' | 'tooManyAliases'
>;

function createSkippedLine(
  row: Row,
  entry: RowEntry,
  reason: SkipReason,
): SkippedLine {
  const cells =
    entry.kind === 'word' && entry.text ? [entry.text] : listFilledCells(row);
  return { lineNumber: row.lineNumber, cells, reason };
}

/**
 * Puts every entry of `rows` either in `wordList` or in `skippedLines`. The
 * first entry past a limit ends the import and refuses the whole list.
 */
export function importRows(
  rows: readonly Row[],
  { target, columnMode, existingList, importedAt }: ImportOptions,
): ImportResult {
  const wordIds = new Set(existingList.words.map(getListWordId));
  const aliasIds = new Set(
    existingList.aliases.map(({ trigger }) => getAliasId(trigger)),
  );
  const result: ImportedEntries = {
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
  for (const [rowIndex, row] of rows.entries()) {
    const entries = header
      ? readRowByHeader(row, rowIndex, header)
      : readRowByMode(row, columnMode);
    for (const entry of entries) {
      const reason = addEntry(entry);
      if (reason === 'tooManyWords' || reason === 'tooManyAliases') {
        return { isValid: false, errorCode: reason };
      }
      if (reason) {
        result.skippedLines.push(createSkippedLine(row, entry, reason));
      }
    }
    if (result.skippedLines.length > MAX_FILE_ENTRY_COUNT) {
      return { isValid: false, errorCode: 'tooManyWords' };
    }
  }
  return { isValid: true, value: result };
}
