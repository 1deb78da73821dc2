import type { UnknownAction } from '@reduxjs/toolkit';
import {
  removeLanguageBigrams,
  removeWordBigrams,
  type BigramTable,
} from '../../../../src/core/dictionary/bigramTable';
import {
  evictBigrams,
  recordBigramUsage,
} from '../../../../src/core/dictionary/learning';
import {
  keyboardHidden,
  languageRemoved,
  learnedDataCleared,
  wordUsed,
} from './sharedActions';
import { wordDeleted, wordEdited } from './wordsReducer';

/** A plain reducer, for the same reason as `wordsReducer`. */
export function bigramsReducer(
  table: BigramTable = {},
  action: UnknownAction,
): BigramTable {
  if (wordUsed.match(action)) {
    return recordBigramUsage(table, action.payload);
  }
  if (wordEdited.match(action)) {
    return removeWordBigrams(table, action.payload.word);
  }
  if (wordDeleted.match(action)) {
    return removeWordBigrams(table, action.payload);
  }
  if (languageRemoved.match(action)) {
    return removeLanguageBigrams(table, action.payload.languageCode);
  }
  if (keyboardHidden.match(action)) {
    return evictBigrams(table);
  }
  return learnedDataCleared.match(action) ? {} : table;
}
