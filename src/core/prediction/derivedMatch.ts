import type { PredictionSources } from './predictionSources';
import {
  computeScore,
  getSourceWeights,
  ZIPF_LIMIT,
  type Match,
} from './ranking';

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
