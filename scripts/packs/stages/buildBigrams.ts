import { SENTENCE_START } from '../../../src/core/dictionary/bigramTable';
import {
  computeDigitKey,
  toLetterKey,
} from '../../../src/core/languages/digitKey';
import type { LanguageCode } from '../../../src/core/languages/languageCodes';
import { getLanguage } from '../../../src/core/languages/languages';
import type { PackBigram } from '../../../src/core/packs/packContents';
import type { LanguageSources } from '../languageSources';
import {
  addPairWeight,
  forEachPair,
  mergeWeights,
  selectLargest,
  type PairWeights,
  type Weights,
} from '../weights';
import { foldWord } from '../wordText';
import { createLiftEstimator, type LiftEstimator } from './createLiftEstimator';

const BIGRAM_VOCABULARY_SIZE = 30_000;
const SENTENCE_START_PROBABILITY = 0.12;
/** After this many of the most frequent words, ambiguous words are scored even if they were never seen there. */
const FREQUENT_CONTEXT_COUNT = 4_000;
const AMBIGUOUS_WORD_COUNT = 400;
const UNSEEN_PAIR_LIFT = 0.6;
/** An unambiguous word still gains from context in next-word prediction and touch decoding. */
const BASE_IMPORTANCE = 0.15;

/** Rewrites `pairs` in the spellings of `vocabulary`, and drops pairs with other words. */
function mapPairsToVocabulary(
  pairs: PairWeights,
  vocabulary: Weights,
  code: LanguageCode,
): PairWeights {
  const usualSpellings = new Map(
    [...vocabulary.keys(), SENTENCE_START]
      .reverse()
      .map(word => [foldWord(word, code), word]),
  );
  const findSpelling = (
    word: string,
    isCaseReliable: boolean,
  ): string | undefined =>
    isCaseReliable && vocabulary.has(word)
      ? word
      : usualSpellings.get(foldWord(word, code));
  const mappedPairs: PairWeights = new Map();
  forEachPair(pairs, (first, second, weight) => {
    const previousWord = findSpelling(first, true);
    const word = findSpelling(second, first !== SENTENCE_START);
    if (previousWord !== undefined && word) {
      addPairWeight(mappedPairs, previousWord, word, weight);
    }
  });
  return mappedPairs;
}

/** Returns 0 for a word that is alone on its keys, and up to 1 for one with frequent competitors. */
function computeAmbiguities(vocabulary: Weights): Weights {
  const getKey = (word: string): string => toLetterKey(computeDigitKey(word));
  const keyProbabilities = mergeWeights(
    [...vocabulary].map(
      ([word, probability]) => [getKey(word), probability] as const,
    ),
  );
  return new Map(
    [...vocabulary].map(([word, probability]) => [
      word,
      1 - probability / (keyProbabilities.get(getKey(word)) ?? 1),
    ]),
  );
}

function estimateSuccessors(
  previousWord: string,
  words: ReadonlySet<string>,
  vocabulary: Weights,
  estimateLift: LiftEstimator,
): PackBigram[] {
  let totalWeight = UNSEEN_PAIR_LIFT;
  const successors = [...words].map(word => {
    const probability = vocabulary.get(word) ?? 0;
    const weight = probability * estimateLift(previousWord, word);
    totalWeight += weight - UNSEEN_PAIR_LIFT * probability;
    return { word, weight };
  });
  return successors.map(({ word, weight }) => ({
    previousWord,
    word,
    probability: weight / totalWeight,
  }));
}

/** Returns the Kullback-Leibler cost of using `fallbackProbability` instead of `probability`. */
function computeDivergence(
  probability: number,
  fallbackProbability: number,
): number {
  return (
    probability * (Math.log(probability / fallbackProbability) - 1) +
    fallbackProbability
  );
}

function selectAmbiguousWords(
  vocabulary: Weights,
  ambiguities: Weights,
): string[] {
  const errorRates = [...vocabulary].map(
    ([word, probability]) =>
      [word, probability * (ambiguities.get(word) ?? 0)] as const,
  );
  return [...selectLargest(new Map(errorRates), AMBIGUOUS_WORD_COUNT).keys()];
}

/** Returns the `maxBigramCount` bigrams that change predictions most. */
export function buildBigrams(
  sources: LanguageSources,
  packVocabulary: Weights,
  maxBigramCount: number,
): PackBigram[] {
  const vocabulary = selectLargest(packVocabulary, BIGRAM_VOCABULARY_SIZE);
  getLanguage(sources.code).elisions.forEach(elision =>
    vocabulary.delete(elision),
  );
  const textPairs = mapPairsToVocabulary(
    sources.textPairs,
    vocabulary,
    sources.code,
  );
  const webPairs = mapPairsToVocabulary(
    sources.webPairs,
    vocabulary,
    sources.code,
  );
  const estimateLift = createLiftEstimator(vocabulary, textPairs, webPairs);
  const ambiguities = computeAmbiguities(vocabulary);
  const ambiguousWords = selectAmbiguousWords(vocabulary, ambiguities);

  function computeImportance({
    previousWord,
    word,
    probability,
  }: PackBigram): number {
    return (
      (vocabulary.get(previousWord) ?? SENTENCE_START_PROBABILITY) *
      computeDivergence(
        probability,
        UNSEEN_PAIR_LIFT * (vocabulary.get(word) ?? 0),
      ) *
      (BASE_IMPORTANCE + Math.sqrt(ambiguities.get(word) ?? 0))
    );
  }

  return [SENTENCE_START, ...vocabulary.keys()]
    .flatMap((previousWord, rank) => {
      const words = new Set([
        ...(textPairs.get(previousWord)?.keys() ?? []),
        ...(webPairs.get(previousWord)?.keys() ?? []),
        ...(rank < FREQUENT_CONTEXT_COUNT ? ambiguousWords : []),
      ]);
      return estimateSuccessors(previousWord, words, vocabulary, estimateLift);
    })
    .map(bigram => ({ bigram, importance: computeImportance(bigram) }))
    .sort((first, second) => second.importance - first.importance)
    .slice(0, maxBigramCount)
    .map(({ bigram }) => bigram);
}
