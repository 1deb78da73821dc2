import type { PredictionSources } from './predictionSources';
import {
  computeScore,
  getSourceWeights,
  ZIPF_LIMIT,
  type Match,
} from './ranking';

// Packs list the frequent words with an affix, so any other is rare.
const MIN_AFFIXED_ZIPF = 0.5;
const AFFIXED_ZIPF_FACTOR = 0.35;

/** Keeps affixes on the same keys, such as l' and j', in the language's order. */
const AFFIX_ORDER_ZIPF_STEP = 0.01;

export function estimateAffixedZipf(word: Match, affixIndex: number): number {
  return (
    MIN_AFFIXED_ZIPF +
    AFFIXED_ZIPF_FACTOR * word.zipf -
    AFFIX_ORDER_ZIPF_STEP * affixIndex
  );
}

/** Completes a word that was built from parts, and that no dictionary holds. */
export function createDerivedMatch(
  { packs }: PredictionSources,
  word: Omit<Match, 'score' | 'usageCount' | 'lastUsedAt'>,
): Match {
  const { text, source, isExactMatch } = word;
  const zipf = Math.max(0, word.zipf);
  return {
    text,
    source,
    isExactMatch,
    score: computeScore(zipf / ZIPF_LIMIT, source, getSourceWeights(packs)),
    zipf,
    isOffensive: word.isOffensive,
    usageCount: 0,
    lastUsedAt: 0,
  };
}
