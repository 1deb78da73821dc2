import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import {
  evictLearnedWords,
  recordWordUsage,
} from '../../../../src/core/dictionary/learning';
import {
  addUserWord,
  clearWordUsage,
  editUserWord,
  reindexWords,
  removeLanguageWords,
} from '../../../../src/core/dictionary/userWords';
import {
  removeWord,
  type Word,
  type WordKey,
  type WordTable,
} from '../../../../src/core/dictionary/wordTable';
import {
  getCustomDigits,
  type DiacriticMap,
} from '../../../../src/core/dictionary/diacritics';
import {
  backupRestored,
  keyboardHidden,
  languageRemoved,
  learnedDataCleared,
  wordUsed,
} from './sharedActions';

export const wordAdded = createAction<{ key: WordKey; addedAt: number }>(
  'words/added',
);
export const wordEdited = createAction<{ word: Word; newKey: WordKey }>(
  'words/edited',
);
export const wordDeleted = createAction<WordKey>('words/deleted');
export const wordsReindexed =
  createAction<readonly DiacriticMap[]>('words/reindexed');

/** A plain reducer: Immer would walk up to 40,000 entries to freeze a rehydrated table. */
export function wordsReducer(
  table: WordTable = {},
  action: UnknownAction,
): WordTable {
  if (wordUsed.match(action)) {
    return recordWordUsage(table, action.payload);
  }
  if (wordAdded.match(action)) {
    return addUserWord(table, action.payload.key, action.payload.addedAt);
  }
  if (wordEdited.match(action)) {
    return editUserWord(table, action.payload.word, action.payload.newKey);
  }
  if (wordDeleted.match(action)) {
    return removeWord(table, action.payload);
  }
  if (wordsReindexed.match(action)) {
    return reindexWords(table, getCustomDigits(action.payload));
  }
  if (languageRemoved.match(action)) {
    const { languageCode, keepUserWords } = action.payload;
    return removeLanguageWords(table, languageCode, keepUserWords);
  }
  if (keyboardHidden.match(action)) {
    return evictLearnedWords(table);
  }
  if (learnedDataCleared.match(action)) {
    return clearWordUsage(table);
  }
  return backupRestored.match(action) ? action.payload.words : table;
}
