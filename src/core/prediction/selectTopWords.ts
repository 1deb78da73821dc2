import {
  CANDIDATE_COUNT,
  compareMatches,
  computeScore,
  type SourceWeights,
} from './ranking';
import type { IndexedWord } from './wordTableIndex';

/** More completions than this tie only after an import, and looking them all up would take several frames. */
const MAX_TOP_WORD_COUNT = 150;

/** Applies the ranking rule without base frequencies, which few words of an imported list have. */
function limitTiedWords(
  entries: readonly IndexedWord[],
  weights: SourceWeights,
): IndexedWord[] {
  return entries
    .map(entry => {
      const { text, source, frequency, lastUsedAt } = entry.word;
      const score = computeScore(frequency, source, weights);
      return { entry, text, score, lastUsedAt, isExactMatch: false };
    })
    .sort(compareMatches)
    .slice(0, CANDIDATE_COUNT)
    .map(({ entry }) => entry);
}

/**
 * Drops the words that cannot be among the best `count` even with the highest base
 * frequency, which spares looking each of them up in its pack.
 */
export function selectTopWords(
  entries: readonly IndexedWord[],
  weights: SourceWeights,
  count: number,
): readonly IndexedWord[] {
  if (entries.length <= count) {
    return entries;
  }
  const minScores = entries.map(({ word }) =>
    computeScore(word.frequency, word.source, weights),
  );
  const threshold = new Float64Array(minScores).sort()[entries.length - count];
  const topEntries = entries.filter(
    ({ word }, index) =>
      minScores[index] + (weights[word.source] ?? 0) > threshold,
  );
  return topEntries.length > MAX_TOP_WORD_COUNT
    ? limitTiedWords(topEntries, weights)
    : topEntries;
}
