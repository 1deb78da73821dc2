import { memoizeByIdentity } from '../common/memoizeByIdentity';
import type { Alias } from '../dictionary/aliases';
import { getCustomDigits, type DiacriticMap } from '../dictionary/diacritics';
import {
  getBucket,
  getGroup,
  listBuckets,
  type Bucket,
  type Group,
} from '../dictionary/groupedTable';
import type { UserDictionary } from '../dictionary/userDictionary';
import {
  createWordTable,
  getWordAddress,
  WORD_BUCKET_KEY_LENGTH,
  type Word,
  type WordTable,
} from '../dictionary/wordTable';
import {
  computeDigitKey,
  LETTER_DIGITS,
  toLetterKey,
} from '../languages/digitKey';

export interface IndexedWord {
  letterKey: string;
  word: Word;
}

export const indexGroup = memoizeByIdentity(
  (group: Group<Word>): readonly IndexedWord[] =>
    group.map(word => ({ letterKey: toLetterKey(word.digitKey), word })),
);

/** The group of a key shorter than `WORD_GROUP_KEY_LENGTH` has only its exact matches. */
export function getGroupWords(
  table: WordTable,
  letterKey: string,
): readonly IndexedWord[] {
  return indexGroup(getGroup(table, getWordAddress(letterKey)));
}

/** `letterKey` has at most `WORD_BUCKET_KEY_LENGTH` digits. */
export function listPrefixBuckets(
  table: WordTable,
  letterKey: string,
): Bucket<Word>[] {
  if (letterKey === '') {
    return listBuckets(table);
  }
  const suffixes =
    letterKey.length < WORD_BUCKET_KEY_LENGTH ? ['', ...LETTER_DIGITS] : [''];
  return suffixes.map(suffix => getBucket(table, letterKey + suffix));
}

const getTriggerTableBuilder = memoizeByIdentity(
  (diacritics: readonly DiacriticMap[]) =>
    memoizeByIdentity((aliases: readonly Alias[]) =>
      createWordTable(
        aliases.map(({ trigger }) => ({
          text: trigger,
          source: 'alias',
          digitKey: computeDigitKey(trigger, getCustomDigits(diacritics)),
          frequency: 0,
          isUserAdded: false,
          lastUsedAt: 0,
        })),
      ),
    ),
);

/** Returns the stored words, and the alias triggers as a table of unused words. */
export function listWordTables({
  words,
  aliases,
  diacritics,
}: UserDictionary): WordTable[] {
  return aliases.length === 0
    ? [words]
    : [words, getTriggerTableBuilder(diacritics)(aliases)];
}
