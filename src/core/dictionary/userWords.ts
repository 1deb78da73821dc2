import { memoizeByIdentity } from '../common/memoizeByIdentity';
import type { ValidationResult } from '../common/validationResult';
import {
  computeDigitKey,
  toLetterKey,
  type CustomDigits,
} from '../languages/digitKey';
import type { LanguageCode } from '../languages/languageCodes';
import { listBuckets, listEntries, type Bucket } from './groupedTable';
import { containsWhitespace, countCharacters, normalizeText } from './userText';
import {
  createWordTable,
  findWord,
  mergeDuplicateWords,
  removeWord,
  upsertWord,
  type Word,
  type WordKey,
  type WordTable,
  type WordTarget,
} from './wordTable';

export const MAX_WORD_LENGTH = 48;
export const MAX_USER_WORD_COUNT = 20_000;

export interface UserWord extends Word {
  source: WordTarget;
}

export interface WordInput {
  text: string;
  target: WordTarget;
}

export type WordErrorCode =
  | 'emptyWord'
  | 'wordTooLong'
  | 'wordContainsWhitespace'
  | 'wordHasNoLetterKey'
  | 'tooManyWords';

export function validateWord(
  input: WordInput,
  customDigits?: CustomDigits,
): ValidationResult<WordKey, WordErrorCode> {
  const text = normalizeText(input.text);
  if (text === '') {
    return { isValid: false, errorCode: 'emptyWord' };
  }
  if (countCharacters(text) > MAX_WORD_LENGTH) {
    return { isValid: false, errorCode: 'wordTooLong' };
  }
  if (containsWhitespace(text)) {
    return { isValid: false, errorCode: 'wordContainsWhitespace' };
  }
  const digitKey = computeDigitKey(text, customDigits);
  if (toLetterKey(digitKey) === '') {
    return { isValid: false, errorCode: 'wordHasNoLetterKey' };
  }
  return { isValid: true, value: { text, source: input.target, digitKey } };
}

const listBucketUserWords = memoizeByIdentity((bucket: Bucket<Word>) =>
  Object.values(bucket)
    .flat()
    .filter((word): word is UserWord => word.isUserAdded),
);

export function listUserWords(table: WordTable): UserWord[] {
  return listBuckets(table).flatMap(listBucketUserWords);
}

/** Adding a word that is already stored raises its frequency by 1. */
export function addUserWord(
  table: WordTable,
  key: WordKey,
  addedAt: number,
): WordTable {
  const frequency = (findWord(table, key)?.frequency ?? 0) + 1;
  return upsertWord(table, {
    ...key,
    frequency,
    isUserAdded: true,
    lastUsedAt: addedAt,
  });
}

/** Changes the text or target of `word`. If `newKey` is already stored, the two merge. */
export function editUserWord(
  table: WordTable,
  word: Word,
  newKey: WordKey,
): WordTable {
  const remainingTable = removeWord(table, word);
  const duplicate = findWord(remainingTable, newKey);
  const frequency = duplicate
    ? Math.max(duplicate.frequency, word.frequency) + 1
    : word.frequency;
  return upsertWord(remainingTable, { ...word, ...newKey, frequency });
}

/** Removes a language's words. With `keepUserWords`, those that the user added move to Personal. */
export function removeLanguageWords(
  table: WordTable,
  languageCode: LanguageCode,
  keepUserWords: boolean,
): WordTable {
  const remainingWords = listEntries(table).flatMap((word): Word[] => {
    if (word.source !== languageCode) {
      return [word];
    }
    return word.isUserAdded && keepUserWords
      ? [{ ...word, source: 'personal' }]
      : [];
  });
  return createWordTable(mergeDuplicateWords(remainingWords));
}

/** Keeps only the words that the user added, with the frequency of a new word. */
export function clearWordUsage(table: WordTable): WordTable {
  return createWordTable(
    listUserWords(table).map(word => ({
      ...word,
      frequency: 1,
      lastUsedAt: 0,
    })),
  );
}

/** Recomputes every `digitKey` after the custom diacritics have changed. */
export function reindexWords(
  table: WordTable,
  customDigits: CustomDigits,
): WordTable {
  const words = listEntries(table);
  const reindexedWords = words.map(word => {
    const digitKey = computeDigitKey(word.text, customDigits);
    return digitKey === word.digitKey ? word : { ...word, digitKey };
  });
  const hasChanges = reindexedWords.some(
    (word, index) => word !== words[index],
  );
  return hasChanges ? createWordTable(reindexedWords) : table;
}
