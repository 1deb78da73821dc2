import type { LanguageSources } from '../languageSources';
import {
  addPairWeight,
  addWeight,
  forEachPair,
  type PairWeights,
  type Weights,
} from '../weights';
import { createWordPattern, foldWord } from '../wordText';

export interface Attestations {
  /** How often each folded word was seen. */
  wordCounts: Weights;
  /** For each folded word, its spellings and the number of lower-case words seen before each. */
  spellingCounts: PairWeights;
}

/** Edited text is better evidence of letter case than the web. */
const TEXT_CONTEXT_WEIGHT = 4;

export function collectAttestations({
  code,
  webWords,
  webPairs,
  textPairs,
  capitalizesNouns,
}: LanguageSources): Attestations {
  const occurrenceCounts: Weights = new Map(webWords.map(word => [word, 1]));
  const contextCounts: Weights = new Map();

  function addContext(
    previousWord: string,
    word: string,
    weight: number,
  ): void {
    // After a lower-case word, a capital is not due to a heading or a sentence start.
    if (/^\p{Ll}+$/u.test(previousWord)) {
      addWeight(contextCounts, word, weight);
    }
  }

  forEachPair(webPairs, (previousWord, word) => {
    addWeight(occurrenceCounts, previousWord, 1);
    addWeight(occurrenceCounts, word, 1);
    addContext(previousWord, word, 1);
  });
  forEachPair(textPairs, (previousWord, word, count) => {
    addWeight(occurrenceCounts, word, count);
    // The text has many nouns but few real names.
    if (capitalizesNouns) {
      addContext(previousWord, word, TEXT_CONTEXT_WEIGHT);
    }
  });

  const wordPattern = createWordPattern(code);
  const attestations: Attestations = {
    wordCounts: new Map(),
    spellingCounts: new Map(),
  };
  for (const [spelling, count] of occurrenceCounts) {
    const word = foldWord(spelling, code);
    if (wordPattern.test(word)) {
      addWeight(attestations.wordCounts, word, count);
      addPairWeight(
        attestations.spellingCounts,
        word,
        spelling,
        contextCounts.get(spelling) ?? 0,
      );
    }
  }
  return attestations;
}
