import { findMinWeight, type Weights } from '../weights';

const SPOKEN_SHARE = 0.55;
/** Limits the names of film characters, scanning errors and fragments such as "didn". */
const MAX_SPOKEN_TO_WRITTEN_RATIO = 15;

/** Mixes written and spoken word probabilities, as messages do. */
export function blendFrequencies(written: Weights, spoken: Weights): Weights {
  // The spoken list is short, so it only bounds the probability of a word that it lacks.
  const spokenCutoff = findMinWeight(spoken);
  const blended: Weights = new Map();
  for (const [word, writtenProbability] of written) {
    // Some spoken lists split words at apostrophes.
    const upperBound = word.includes("'") ? 1 : spokenCutoff;
    const spokenProbability = Math.min(
      spoken.get(word) ?? Math.min(writtenProbability, upperBound),
      MAX_SPOKEN_TO_WRITTEN_RATIO * writtenProbability,
    );
    blended.set(
      word,
      SPOKEN_SHARE * spokenProbability +
        (1 - SPOKEN_SHARE) * writtenProbability,
    );
  }
  return blended;
}
