import { toLetterKey } from '../languages/digitKey';
import type { LanguageCode } from '../languages/languageCodes';
import {
  createTable,
  getGroup,
  setGroup,
  type Group,
  type GroupAddress,
  type GroupedTable,
} from './groupedTable';

/** The dictionary that the user adds a word to. */
export type WordTarget = LanguageCode | 'personal';

/** The source 'alias' holds the usage count of an alias trigger. */
export type WordSource = WordTarget | 'alias';

/** A word is unique by `text` and `source`. `digitKey` is derived from `text`. */
export interface WordKey {
  /** NFC, in the dictionary's letter case. */
  text: string;
  source: WordSource;
  digitKey: string;
}

/** A word that the user added, or the usage count of a word that the user typed. */
export interface Word extends WordKey {
  frequency: number;
  isUserAdded: boolean;
  /** Unix time in milliseconds. */
  lastUsedAt: number;
}

export type WordTable = GroupedTable<Word>;

export const WORD_BUCKET_KEY_LENGTH = 2;
export const WORD_GROUP_KEY_LENGTH = 3;

/** Buckets and groups are prefixes of the letter key, so the table is a shallow trie. */
function getLetterKeyAddress(letterKey: string): GroupAddress {
  return {
    bucketKey: letterKey.slice(0, WORD_BUCKET_KEY_LENGTH),
    groupKey: letterKey.slice(0, WORD_GROUP_KEY_LENGTH),
  };
}

function getWordAddress(digitKey: string): GroupAddress {
  return getLetterKeyAddress(toLetterKey(digitKey));
}

/** The group of a key shorter than `WORD_GROUP_KEY_LENGTH` has only its exact matches. */
export function getWordGroup(table: WordTable, letterKey: string): Group<Word> {
  return getGroup(table, getLetterKeyAddress(letterKey));
}

export function getWordId(word: Pick<WordKey, 'text' | 'source'>): string {
  return `${word.source}:${word.text}`;
}

export function createWordTable(words: Iterable<Word>): WordTable {
  return createTable(words, word => getWordAddress(word.digitKey));
}

function isSameWord(first: WordKey, second: WordKey): boolean {
  return first.text === second.text && first.source === second.source;
}

export function findWord(table: WordTable, key: WordKey): Word | undefined {
  return getGroup(table, getWordAddress(key.digitKey)).find(word =>
    isSameWord(word, key),
  );
}

function replaceWord(
  table: WordTable,
  key: WordKey,
  replacements: Word[],
): WordTable {
  const address = getWordAddress(key.digitKey);
  const otherWords = getGroup(table, address).filter(
    word => !isSameWord(word, key),
  );
  return setGroup(table, address, otherWords.concat(replacements));
}

export function upsertWord(table: WordTable, word: Word): WordTable {
  return replaceWord(table, word, [word]);
}

export function removeWord(table: WordTable, key: WordKey): WordTable {
  return replaceWord(table, key, []);
}

/** Combines duplicates, keeping the higher frequency and the later use. */
export function mergeDuplicateWords(words: readonly Word[]): Word[] {
  const wordsById = new Map<string, Word>();
  for (const word of words) {
    const id = getWordId(word);
    const duplicate = wordsById.get(id);
    wordsById.set(
      id,
      duplicate
        ? {
            ...duplicate,
            frequency: Math.max(duplicate.frequency, word.frequency),
            isUserAdded: duplicate.isUserAdded || word.isUserAdded,
            lastUsedAt: Math.max(duplicate.lastUsedAt, word.lastUsedAt),
          }
        : word,
    );
  }
  return [...wordsById.values()];
}
