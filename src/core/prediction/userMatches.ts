import { concatLists } from '../common/concatLists';
import { memoizeByIdentity } from '../common/memoizeByIdentity';
import { findAlias } from '../dictionary/aliases';
import type { Bucket } from '../dictionary/groupedTable';
import {
  getWordGroup,
  WORD_GROUP_KEY_LENGTH,
  type Word,
  type WordTable,
} from '../dictionary/wordTable';
import { toLetterKey } from '../languages/digitKey';
import type { LanguagePack } from '../packs/languagePack';
import { findWordIndex } from '../packs/packTrie';
import { getWordZipf } from '../packs/packWords';
import { includesMarks, type DigitQuery } from './digitQuery';
import { containsOffensiveWord, getOffensiveTexts } from './offensiveWords';
import type { PredictionSources } from './predictionSources';
import {
  CANDIDATE_COUNT,
  compareMatches,
  computeScore,
  getSourceWeights,
  ZIPF_LIMIT,
  type Match,
} from './ranking';
import { selectTopWords } from './selectTopWords';
import {
  indexGroup,
  listPrefixBuckets,
  listWordTables,
  type IndexedWord,
} from './wordTableIndex';

/** Gives a base frequency of 0.5. */
const ALIAS_TRIGGER_ZIPF = 4;

/** Reads what the packs say about `word`. Personal words and alias triggers are never offensive. */
function findPackProperties(
  packs: readonly LanguagePack[],
  { text, source, digitKey }: Word,
): Pick<Match, 'zipf' | 'isOffensive'> {
  const pack = packs.find(({ languageCode }) => languageCode === source);
  if (!pack) {
    return {
      zipf: source === 'alias' ? ALIAS_TRIGGER_ZIPF : 0,
      isOffensive: false,
    };
  }
  const wordIndex = findWordIndex(
    pack,
    toLetterKey(digitKey),
    packText => packText === text,
  );
  return wordIndex === -1
    ? { zipf: 0, isOffensive: containsOffensiveWord(packs, text) }
    : {
        zipf: getWordZipf(pack, wordIndex),
        isOffensive: getOffensiveTexts(packs).has(text),
      };
}

function createCompletion(packs: readonly LanguagePack[], word: Word): Match {
  const { text, source, frequency, lastUsedAt } = word;
  const { zipf, isOffensive } = findPackProperties(packs, word);
  const weights = getSourceWeights(packs);
  return {
    text,
    source,
    isExactMatch: false,
    score: computeScore(frequency + zipf / ZIPF_LIMIT, source, weights),
    zipf,
    isOffensive,
    usageCount: frequency,
    lastUsedAt,
  };
}

function indexBucket(
  packs: readonly LanguagePack[],
  bucket: Bucket<Word>,
): IndexedWord[] {
  return concatLists(
    Object.values(bucket).map(group => indexGroup(packs, group)),
  );
}

const getScoringCache = memoizeByIdentity((packs: readonly LanguagePack[]) => ({
  getCompletion: memoizeByIdentity((word: Word) =>
    createCompletion(packs, word),
  ),
  listTopWords: memoizeByIdentity((bucket: Bucket<Word>) =>
    selectTopWords(indexBucket(packs, bucket), CANDIDATE_COUNT),
  ),
  listMarkedWords: memoizeByIdentity((bucket: Bucket<Word>) =>
    indexGroup(
      packs,
      concatLists(Object.values(bucket)).filter(
        ({ digitKey }) => digitKey.includes('0') || digitKey.includes('1'),
      ),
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
  const match = getScoringCache(packs).getCompletion(word);
  return isExactMatch ? { ...match, isExactMatch } : match;
}

function rankUserMatches(
  sources: PredictionSources,
  entries: readonly IndexedWord[],
  isExactMatch: boolean,
): Match[] {
  return entries
    .filter(({ word }) => isWordAvailable(sources, word))
    .map(({ word }) => getUserMatch(sources, word, isExactMatch))
    .sort(compareMatches);
}

/** Ranks the added words, learned words and alias triggers of the query's letter key. */
export function listExactUserMatches(
  sources: PredictionSources,
  { letterKey }: DigitQuery,
): Match[] {
  const entryLists = listWordTables(sources.dictionary).map(table =>
    indexGroup(sources.packs, getWordGroup(table, letterKey)).filter(
      entry => entry.letterKey === letterKey,
    ),
  );
  return rankUserMatches(sources, concatLists(entryLists), true);
}

function listPrefixWords(
  packs: readonly LanguagePack[],
  table: WordTable,
  { letterKey, hasMarks }: DigitQuery,
): IndexedWord[] {
  if (letterKey.length >= WORD_GROUP_KEY_LENGTH) {
    return indexGroup(packs, getWordGroup(table, letterKey)).filter(entry =>
      entry.letterKey.startsWith(letterKey),
    );
  }
  const { listMarkedWords, listTopWords } = getScoringCache(packs);
  return concatLists(
    listPrefixBuckets(table, letterKey).map(
      hasMarks ? listMarkedWords : listTopWords,
    ),
  );
}

/** Ranks at least the best `count` of the user's words that are longer than the query. */
export function listUserCompletions(
  sources: PredictionSources,
  query: DigitQuery,
  count: number,
): Match[] {
  const entryLists = listWordTables(sources.dictionary).map(table => {
    const completions = listPrefixWords(sources.packs, table, query).filter(
      ({ letterKey, word }) =>
        letterKey !== query.letterKey &&
        (!query.hasMarks || includesMarks(word.digitKey, query.digits)),
    );
    return selectTopWords(completions, count);
  });
  return rankUserMatches(sources, concatLists(entryLists), false);
}
