import { memoizeByIdentity } from '../common/memoizeByIdentity';
import type { LanguagePack } from '../packs/languagePack';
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

const getSinglePackList = memoizeByIdentity((pack: LanguagePack) => [pack]);

/** Leaves one language, with Personal and the aliases. */
export function restrictToPack(
  { dictionary }: PredictionSources,
  pack: LanguagePack,
): PredictionSources {
  return { packs: getSinglePackList(pack), dictionary };
}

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
  const zipf = Math.max(0, word.zipf);
  const weights = getSourceWeights(packs);
  const score = computeScore(zipf / ZIPF_LIMIT, word.source, weights);
  return { ...word, zipf, score, usageCount: 0, lastUsedAt: 0 };
}
