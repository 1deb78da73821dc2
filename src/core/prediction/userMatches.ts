import { memoizeByIdentity } from '../common/memoizeByIdentity';
import { findAlias } from '../dictionary/aliases';
import type { Bucket } from '../dictionary/groupedTable';
import {
  WORD_GROUP_KEY_LENGTH,
  type Word,
  type WordTable,
} from '../dictionary/wordTable';
import { toLetterKey } from '../languages/digitKey';
import type { LanguagePack } from '../packs/languagePack';
import { findWordIndex } from '../packs/packTrie';
import { getWordZipf } from '../packs/packWords';
import { hasTypedMarks, type DigitQuery } from './digitQuery';
import type { PredictionSources } from './predictionSources';
import {
  CANDIDATE_COUNT,
  computeScore,
  getSourceWeights,
  ZIPF_LIMIT,
  type Match,
} from './ranking';
import { selectTopWords } from './selectTopWords';
import {
  getGroupWords,
  indexGroup,
  listPrefixBuckets,
  listWordTables,
  type IndexedWord,
} from './wordTableIndex';

/** Gives a base frequency of 0.5. */
const ALIAS_TRIGGER_ZIPF = 4;

function createExactMatch(packs: readonly LanguagePack[], word: Word): Match {
  const { text, source, digitKey, frequency, lastUsedAt } = word;
  const pack = packs.find(({ languageCode }) => languageCode === source);
  const wordIndex = pack
    ? findWordIndex(pack, toLetterKey(digitKey), packText => packText === text)
    : -1;
  const packZipf = pack && wordIndex !== -1 ? getWordZipf(pack, wordIndex) : 0;
  const zipf = source === 'alias' ? ALIAS_TRIGGER_ZIPF : packZipf;
  const weights = getSourceWeights(packs);
  return {
    text,
    source,
    digitKey,
    isExactMatch: true,
    score: computeScore(frequency + zipf / ZIPF_LIMIT, source, weights),
    zipf,
    isOffensive: pack?.offensiveWordIndexes.has(wordIndex) ?? false,
    usageCount: frequency,
    lastUsedAt,
  };
}

const listBucketWords = memoizeByIdentity((bucket: Bucket<Word>) =>
  Object.values(bucket).flatMap(indexGroup),
);

const listMarkedBucketWords = memoizeByIdentity((bucket: Bucket<Word>) =>
  listBucketWords(bucket).filter(
    ({ letterKey, word }) => letterKey !== word.digitKey,
  ),
);

const getScoringCache = memoizeByIdentity((packs: readonly LanguagePack[]) => ({
  getExactMatch: memoizeByIdentity((word: Word) =>
    createExactMatch(packs, word),
  ),
  listTopBucketWords: memoizeByIdentity((bucket: Bucket<Word>) =>
    selectTopWords(
      listBucketWords(bucket),
      getSourceWeights(packs),
      CANDIDATE_COUNT,
    ),
  ),
}));

/** False for a word of a disabled language, and for the usage count of a deleted alias. */
export function isWordAvailable(
  { packs, dictionary }: PredictionSources,
  { text, source }: Pick<Word, 'text' | 'source'>,
): boolean {
  return source === 'alias'
    ? findAlias(dictionary.aliases, text)?.trigger === text
    : source in getSourceWeights(packs);
}

export function getUserMatch(
  { packs }: PredictionSources,
  word: Word,
  isExactMatch: boolean,
): Match {
  const match = getScoringCache(packs).getExactMatch(word);
  return isExactMatch ? match : { ...match, isExactMatch };
}

function toUserMatches(
  sources: PredictionSources,
  entries: readonly IndexedWord[],
  isExactMatch: boolean,
): Match[] {
  return entries
    .filter(({ word }) => isWordAvailable(sources, word))
    .map(({ word }) => getUserMatch(sources, word, isExactMatch));
}

/** Returns the added words, learned words and alias triggers of the query's letter key. */
export function listExactUserMatches(
  sources: PredictionSources,
  { letterKey }: DigitQuery,
): Match[] {
  const entries = listWordTables(sources.dictionary).flatMap(table =>
    getGroupWords(table, letterKey).filter(
      entry => entry.letterKey === letterKey,
    ),
  );
  return toUserMatches(sources, entries, true);
}

function listPrefixWords(
  packs: readonly LanguagePack[],
  table: WordTable,
  { letterKey, hasMarks }: DigitQuery,
): IndexedWord[] {
  if (letterKey.length >= WORD_GROUP_KEY_LENGTH) {
    return getGroupWords(table, letterKey).filter(entry =>
      entry.letterKey.startsWith(letterKey),
    );
  }
  return listPrefixBuckets(table, letterKey).flatMap(
    hasMarks
      ? listMarkedBucketWords
      : getScoringCache(packs).listTopBucketWords,
  );
}

/** Returns, unordered, at least the best `count` longer words among them. */
export function listUserCompletions(
  sources: PredictionSources,
  query: DigitQuery,
  count: number,
): Match[] {
  const { packs, dictionary } = sources;
  const entries = listWordTables(dictionary).flatMap(table => {
    const completions = listPrefixWords(packs, table, query).filter(
      ({ letterKey, word }) =>
        letterKey !== query.letterKey && hasTypedMarks(word.digitKey, query),
    );
    return selectTopWords(completions, getSourceWeights(packs), count);
  });
  return toUserMatches(sources, entries, false);
}
