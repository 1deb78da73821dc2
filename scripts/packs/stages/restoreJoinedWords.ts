import { addWeight, type Weights } from '../weights';
import { JOINING_MARK } from '../wordText';

/** Subtracted from the count of each joined word, since one occurrence is often an accident. */
const JOINED_WORD_DISCOUNT = 0.9;
/** Added to the count of each part as a word of its own. */
const SEPARATE_WORD_PRIOR_COUNT = 5;

/**
 * wordfreq counts "c'est" and "peut-être" as two words each. This moves probability from the
 * parts to each joined word that `frequencies` lacks, in the proportion of `wordCounts`.
 */
export function restoreJoinedWords(
  frequencies: Weights,
  wordCounts: Weights,
  minCount = 1,
): Weights {
  const joinedCounts = [...wordCounts].filter(
    ([word, count]) =>
      count >= minCount &&
      JOINING_MARK.test(word) &&
      !frequencies.has(word) &&
      word.split(JOINING_MARK).every(part => frequencies.has(part)),
  );
  const partCounts: Weights = new Map();
  for (const [word, count] of joinedCounts) {
    word
      .split(JOINING_MARK)
      .forEach(part => addWeight(partCounts, part, count));
  }

  function getSeparateCount(part: string): number {
    return (wordCounts.get(part) ?? 0) + SEPARATE_WORD_PRIOR_COUNT;
  }

  function computeProbabilityPerCount(part: string): number {
    return (
      (frequencies.get(part) ?? 0) /
      (getSeparateCount(part) + (partCounts.get(part) ?? 0))
    );
  }

  const restored = new Map(frequencies);
  for (const part of partCounts.keys()) {
    restored.set(
      part,
      getSeparateCount(part) * computeProbabilityPerCount(part),
    );
  }
  for (const [word, count] of joinedCounts) {
    // The rarest part is the most specific to the joined word.
    const [rarestPart] = word
      .split(JOINING_MARK)
      .sort(
        (first, second) =>
          (frequencies.get(first) ?? 0) - (frequencies.get(second) ?? 0),
      );
    restored.set(
      word,
      (count - JOINED_WORD_DISCOUNT) * computeProbabilityPerCount(rarestPart),
    );
  }
  return restored;
}
