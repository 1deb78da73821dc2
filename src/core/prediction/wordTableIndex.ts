import { memoizeByIdentity } from '../common/memoizeByIdentity';
import type { Alias } from '../dictionary/aliases';
import type { DiacriticMap } from '../dictionary/diacritics';
import {
  getBucket,
  listBuckets,
  type Bucket,
  type Group,
} from '../dictionary/groupedTable';
import {
  computeUserDigitKey,
  type UserDictionary,
} from '../dictionary/userDictionary';
import {
  createWordTable,
  WORD_BUCKET_KEY_LENGTH,
  type Word,
  type WordSource,
  type WordTable,
} from '../dictionary/wordTable';
import { LETTER_DIGITS, toLetterKey } from '../languages/digitKey';
import type { LanguagePack } from '../packs/languagePack';
import { computeScore, getSourceWeights } from './ranking';

/** Weights are multiples of 0.1, so this makes bounds integers, which an interpreter reads without allocating. */
const SCORE_BOUND_SCALE = 10;

export interface IndexedWord {
  word: Word;
  letterKey: string;
  /** The scaled score with a base frequency of 0. */
  minScore: number;
  /** The scaled score with a base frequency of 1, which no word reaches. */
  maxScore: number;
}

const getGroupIndexer = memoizeByIdentity((packs: readonly LanguagePack[]) => {
  const weights = getSourceWeights(packs);

  function computeBound(frequency: number, source: WordSource): number {
    return Math.round(
      computeScore(frequency, source, weights) * SCORE_BOUND_SCALE,
    );
  }

  return memoizeByIdentity((group: Group<Word>) =>
    group.map(word => ({
      word,
      letterKey: toLetterKey(word.digitKey),
      minScore: computeBound(word.frequency, word.source),
      maxScore: computeBound(word.frequency + 1, word.source),
    })),
  );
});

export function indexGroup(
  packs: readonly LanguagePack[],
  group: Group<Word>,
): readonly IndexedWord[] {
  return getGroupIndexer(packs)(group);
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
          digitKey: computeUserDigitKey({ diacritics }, trigger),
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
