import type { LanguageCode } from '../languages/languageCodes';
import {
  getGroup,
  removeEntries,
  type Group,
  type GroupAddress,
  type GroupedTable,
} from './groupedTable';
import { foldCase } from './userText';
import type { WordKey, WordSource } from './wordTable';

/** The `previousWord` of the first word in a sentence. */
export const SENTENCE_START = '';

/** How often the user typed `text` after `previousWord`. */
export interface Bigram {
  /** In lower case, or `SENTENCE_START`. */
  previousWord: string;
  text: string;
  source: WordSource;
  count: number;
  /** Unix time in milliseconds. */
  lastUsedAt: number;
}

export type BigramTable = GroupedTable<Bigram>;

const BUCKET_COUNT = 64;
const HASH_MULTIPLIER = 31;

export function getBigramAddress(previousWord: string): GroupAddress {
  let hash = 0;
  for (let index = 0; index < previousWord.length; index++) {
    hash =
      (hash * HASH_MULTIPLIER + previousWord.charCodeAt(index)) % BUCKET_COUNT;
  }
  return { bucketKey: String(hash), groupKey: previousWord };
}

export function getBigramsAfter(
  table: BigramTable,
  previousWord: string,
): Group<Bigram> {
  return getGroup(table, getBigramAddress(previousWord));
}

/** Removes the bigrams that contain `word` in either position. */
export function removeWordBigrams(
  table: BigramTable,
  word: WordKey,
): BigramTable {
  const lowerCaseText = foldCase(word.text);
  function containsWord({ previousWord, text, source }: Bigram): boolean {
    return (
      previousWord === lowerCaseText ||
      (text === word.text && source === word.source)
    );
  }
  return removeEntries(table, containsWord);
}

export function removeLanguageBigrams(
  table: BigramTable,
  languageCode: LanguageCode,
): BigramTable {
  return removeEntries(table, bigram => bigram.source === languageCode);
}
