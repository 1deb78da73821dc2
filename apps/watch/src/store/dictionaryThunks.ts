import type { ValidationResult } from '../../../../src/core/common/validationResult';
import {
  validateAlias,
  type Alias,
  type AliasErrorCode,
  type AliasInput,
} from '../../../../src/core/dictionary/aliases';
import {
  getCustomDigits,
  type DiacriticMap,
} from '../../../../src/core/dictionary/diacritics';
import {
  MAX_USER_WORD_COUNT,
  validateWord,
  type WordErrorCode,
  type WordInput,
} from '../../../../src/core/dictionary/userWords';
import {
  findWord,
  type Word,
  type WordKey,
} from '../../../../src/core/dictionary/wordTable';
import { aliasSaved } from './aliasesSlice';
import { diacriticMapReplaced } from './diacriticsSlice';
import { selectUserWords } from './selectors';
import type { WatchThunk } from './watchStore';
import { wordAdded, wordEdited, wordsReindexed } from './wordsReducer';

export interface AddedWord {
  key: WordKey;
  /** The user had already added the word, so only its frequency rose. */
  isDuplicate: boolean;
}

export function addWord(
  input: WordInput,
): WatchThunk<ValidationResult<AddedWord, WordErrorCode>> {
  return (dispatch, getState) => {
    const state = getState();
    const result = validateWord(
      input,
      getCustomDigits(state.diacritics.entries),
    );
    if (!result.isValid) {
      return result;
    }
    const key = result.value;
    const isDuplicate = findWord(state.words.table, key)?.isUserAdded ?? false;
    if (!isDuplicate && selectUserWords(state).length >= MAX_USER_WORD_COUNT) {
      return { isValid: false, errorCode: 'tooManyWords' };
    }
    dispatch(wordAdded({ key, addedAt: Date.now() }));
    return { isValid: true, value: { key, isDuplicate } };
  };
}

export function editWord(
  word: Word,
  input: WordInput,
): WatchThunk<ValidationResult<WordKey, WordErrorCode>> {
  return (dispatch, getState) => {
    const result = validateWord(
      input,
      getCustomDigits(getState().diacritics.entries),
    );
    if (result.isValid) {
      dispatch(wordEdited({ word, newKey: result.value }));
    }
    return result;
  };
}

/** Adds an alias, or replaces `editedAlias`. */
export function saveAlias(
  input: AliasInput,
  editedAlias?: Alias,
): WatchThunk<ValidationResult<AliasInput, AliasErrorCode>> {
  return (dispatch, getState) => {
    const replacedTrigger = editedAlias?.trigger;
    const otherAliases = getState().aliases.entries.filter(
      ({ trigger }) => trigger !== replacedTrigger,
    );
    const result = validateAlias(input, otherAliases);
    if (result.isValid) {
      const createdAt = editedAlias?.createdAt ?? Date.now();
      dispatch(
        aliasSaved({ alias: { ...result.value, createdAt }, replacedTrigger }),
      );
    }
    return result;
  };
}

export function saveDiacriticMap(diacriticMap: DiacriticMap): WatchThunk<void> {
  return (dispatch, getState) => {
    dispatch(diacriticMapReplaced(diacriticMap));
    dispatch(wordsReindexed(getState().diacritics.entries));
  };
}
