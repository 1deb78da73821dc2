import { memoizeByIdentity } from '../common/memoizeByIdentity';
import { findAlias } from '../dictionary/aliases';
import type { Word } from '../dictionary/wordTable';
import { toLetterKey } from '../languages/digitKey';
import type { LanguagePack } from '../packs/languagePack';
import { findWordIndex } from '../packs/packTrie';
import { getWordZipf } from '../packs/packWords';
import {
  containsOffensiveWord,
  getFlaggedZipfs,
  isOffensiveWord,
} from './offensiveWords';
import type { PredictionSources } from './predictionSources';
import {
  compareMatches,
  computeScore,
  getSourceWeights,
  ZIPF_LIMIT,
  type Match,
} from './ranking';
import type { IndexedWord } from './wordTableIndex';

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
  if (wordIndex === -1) {
    return { zipf: 0, isOffensive: containsOffensiveWord(packs, text) };
  }
  const zipf = getWordZipf(pack, wordIndex);
  return {
    zipf,
    isOffensive: isOffensiveWord(getFlaggedZipfs(packs), text, zipf),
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

const getCompletionCache = memoizeByIdentity((packs: readonly LanguagePack[]) =>
  memoizeByIdentity((word: Word) => createCompletion(packs, word)),
);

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
  const match = getCompletionCache(packs)(word);
  return isExactMatch ? { ...match, isExactMatch } : match;
}

export function rankUserMatches(
  sources: PredictionSources,
  entries: readonly IndexedWord[],
  isExactMatch: boolean,
): Match[] {
  return entries
    .filter(({ word }) => isWordAvailable(sources, word))
    .map(({ word }) => getUserMatch(sources, word, isExactMatch))
    .sort(compareMatches);
}
