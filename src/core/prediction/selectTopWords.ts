import { compareStrings } from '../packs/compareStrings';
import { CANDIDATE_COUNT } from './ranking';
import type { IndexedWord } from './wordTableIndex';

/** More completions than this tie only after an import, and looking them all up would take several frames. */
const MAX_TOP_WORD_COUNT = 150;

/** Applies the ranking rule without base frequencies, which few words of an imported list have. */
function compareByMinScore(first: IndexedWord, second: IndexedWord): number {
  return (
    second.minScore - first.minScore ||
    second.word.lastUsedAt - first.word.lastUsedAt ||
    compareStrings(first.word.text, second.word.text)
  );
}

/**
 * Drops the words that cannot be among the best `count` even with the highest base
 * frequency, which spares looking each of them up in its pack.
 */
export function selectTopWords(
  entries: readonly IndexedWord[],
  count: number,
): readonly IndexedWord[] {
  if (entries.length <= count) {
    return entries;
  }
  const minScores = new Float64Array(entries.map(entry => entry.minScore));
  const threshold = minScores.sort()[entries.length - count];
  const topEntries = entries.filter(entry => entry.maxScore > threshold);
  return topEntries.length > MAX_TOP_WORD_COUNT
    ? topEntries.sort(compareByMinScore).slice(0, CANDIDATE_COUNT)
    : topEntries;
}
