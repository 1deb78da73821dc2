import { SENTENCE_START } from '../../../src/core/dictionary/bigramTable';
import {
  addPairWeight,
  addWeight,
  applySoftLimit,
  forEachPair,
  getPairWeight,
  sumWeights,
  type PairWeights,
  type Weights,
} from '../weights';

/** Returns the lift of a pair: P(word | previousWord) / P(word). */
export type LiftEstimator = (previousWord: string, word: string) => number;

type LiftUpdater = (first: string, second: string, priorLift: number) => number;

/** Each of the most frequent words is a class of its own. Other words are classed by ending. */
const FUNCTION_WORD_COUNT = 300;
const CLASS_ENDING_LENGTH = 2;
/** The weight of a prior lift, in observations. */
const PRIOR_COUNT = 2;
/** The share of all text that the web pairs would cover if each were just frequent enough to be listed. */
const WEB_THRESHOLD_SHARE = 0.1;

/** The updater scales a prior lift by the ratio of the observed count to the count that it predicts. */
function createLiftUpdater(pairs: PairWeights): LiftUpdater {
  const firstCounts: Weights = new Map();
  const secondCounts: Weights = new Map();
  forEachPair(pairs, (first, second, count) => {
    addWeight(firstCounts, first, count);
    addWeight(secondCounts, second, count);
  });
  const totalCount = Math.max(1, sumWeights(firstCounts));
  return (first, second, priorLift) => {
    const independentCount =
      ((firstCounts.get(first) ?? 0) * (secondCounts.get(second) ?? 0)) /
      totalCount;
    const observedCount = getPairWeight(pairs, first, second);
    return (
      (priorLift * (observedCount + PRIOR_COUNT)) /
      (priorLift * independentCount + PRIOR_COUNT)
    );
  };
}

/** The ending and the capital stand for the part of speech and the inflection. */
function getWordClass(word: string, rank: number): string {
  if (rank < FUNCTION_WORD_COUNT) {
    return word;
  }
  const letterCase = /^\p{Lu}/u.test(word) ? 'upper' : 'lower';
  return `${letterCase} ${word.slice(-CLASS_ENDING_LENGTH)}`;
}

function createClassLiftEstimator(
  vocabulary: Weights,
  pairTables: readonly PairWeights[],
): LiftEstimator {
  const classes = new Map(
    [...vocabulary.keys()].map((word, rank) => [
      word,
      getWordClass(word, rank),
    ]),
  );
  const findClass = (word: string): string =>
    classes.get(word) ?? SENTENCE_START;
  const classPairs: PairWeights = new Map();
  for (const pairs of pairTables) {
    forEachPair(pairs, (first, second, count) =>
      addPairWeight(classPairs, findClass(first), findClass(second), count),
    );
  }
  const updateLift = createLiftUpdater(classPairs);
  return (previousWord, word) =>
    updateLift(findClass(previousWord), findClass(word), 1);
}

/**
 * The web list has no counts: a listed pair is more frequent than some threshold, and an unlisted
 * one less. A pair that is listed in several letter cases is far above the threshold.
 */
function createWebLiftUpdater(
  vocabulary: Weights,
  webPairs: PairWeights,
): LiftUpdater {
  const pairCount = [...webPairs.values()].reduce(
    (sum, words) => sum + words.size,
    0,
  );
  return (previousWord, word, priorLift) => {
    if (!webPairs.has(previousWord)) {
      return priorLift;
    }
    const independentProbability =
      (vocabulary.get(previousWord) ?? 0) * (vocabulary.get(word) ?? 0);
    const thresholdLift =
      WEB_THRESHOLD_SHARE / pairCount / independentProbability;
    const variantCount = getPairWeight(webPairs, previousWord, word);
    return variantCount > 0
      ? priorLift + thresholdLift * variantCount ** 2
      : applySoftLimit(priorLift, thresholdLift);
  };
}

/** Refines the lift of two word classes with the web pairs, then with the counts in running text. */
export function createLiftEstimator(
  vocabulary: Weights,
  textPairs: PairWeights,
  webPairs: PairWeights,
): LiftEstimator {
  const estimateClassLift = createClassLiftEstimator(vocabulary, [
    textPairs,
    webPairs,
  ]);
  const updateFromWeb = createWebLiftUpdater(vocabulary, webPairs);
  const updateFromText = createLiftUpdater(textPairs);
  return (previousWord, word) => {
    const classLift = estimateClassLift(previousWord, word);
    const webLift = updateFromWeb(previousWord, word, classLift);
    return updateFromText(previousWord, word, webLift);
  };
}
