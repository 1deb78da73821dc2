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
  type SourceWeights,
} from './ranking';
import {
  findGroupWords,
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

/**
 * Drops the words that cannot reach the strip even with the highest base
 * frequency, which spares looking each of them up in its pack.
 */
function selectTopWords(
  entries: readonly IndexedWord[],
  weights: SourceWeights,
): readonly IndexedWord[] {
  if (entries.length <= CANDIDATE_COUNT) {
    return entries;
  }
  const minScores = new Float64Array(
    entries.map(({ word }) =>
      computeScore(word.frequency, word.source, weights),
    ),
  );
  const threshold = minScores.sort()[entries.length - CANDIDATE_COUNT];
  return entries.filter(
    ({ word }) =>
      computeScore(word.frequency + 1, word.source, weights) > threshold,
  );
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
    selectTopWords(listBucketWords(bucket), getSourceWeights(packs)),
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

function findTableWords(
  packs: readonly LanguagePack[],
  table: WordTable,
  query: DigitQuery,
): IndexedWord[] {
  const { letterKey, hasMarks } = query;
  const groupWords = findGroupWords(table, letterKey);
  const prefixWords =
    letterKey.length < WORD_GROUP_KEY_LENGTH
      ? listPrefixBuckets(table, letterKey).flatMap(
          hasMarks
            ? listMarkedBucketWords
            : getScoringCache(packs).listTopBucketWords,
        )
      : groupWords;
  const completions = prefixWords.filter(
    entry =>
      entry.letterKey !== letterKey &&
      hasTypedMarks(entry.word.digitKey, query),
  );
  return groupWords
    .filter(
      entry =>
        entry.letterKey === letterKey &&
        hasTypedMarks(entry.word.digitKey, query),
    )
    .concat(selectTopWords(completions, getSourceWeights(packs)));
}

/** Returns the exact matches and best completions among added words, learned words and alias triggers. */
export function findUserMatches(
  sources: PredictionSources,
  query: DigitQuery,
): Match[] {
  return listWordTables(sources.dictionary)
    .flatMap(table => findTableWords(sources.packs, table, query))
    .filter(({ word }) => isWordAvailable(sources, word))
    .map(({ letterKey, word }) =>
      getUserMatch(sources, word, letterKey === query.letterKey),
    );
}
