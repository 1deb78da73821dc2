import { SENTENCE_START } from '../../../src/core/dictionary/bigramTable';
import type { LanguageSources } from '../languageSources';
import {
  addPairWeight,
  forEachPair,
  mergeWeights,
  normalizeWeights,
  type PairWeights,
  type Weights,
} from '../weights';
import { blendFrequencies } from './blendFrequencies';
import type { Translator } from './createTranslator';

const BORROWED_SHARE = 0.9;
const TEXT_SHARE = 0.15;
/** The text is about software, so its frequent words are not frequent in messages. */
const MAX_TEXT_PROBABILITY = 2e-5;
const ONE_LETTER_HEADWORD_PROBABILITY = 2e-6;
const PROBABILITY_FACTOR_PER_LETTER = 0.65;

function translateFrequencies(
  frequencies: Weights,
  translateWord: Translator,
): [string, number][] {
  return [...frequencies].flatMap(([word, probability]) =>
    [...translateWord(word)].map(([translation, share]): [string, number] => [
      translation,
      BORROWED_SHARE * share * probability,
    ]),
  );
}

function addTranslatedPairs(
  ownPairs: PairWeights,
  relatedPairs: PairWeights,
  translateWord: Translator,
): PairWeights {
  const pairs = new Map(
    [...ownPairs].map(([word, counts]) => [word, new Map(counts)]),
  );
  forEachPair(relatedPairs, (first, second, weight) => {
    const previousWords =
      first === SENTENCE_START
        ? [first]
        : translateWord(first.toLowerCase()).keys();
    for (const previousWord of previousWords) {
      translateWord(second.toLowerCase()).forEach((share, word) =>
        addPairWeight(pairs, previousWord, word, share * weight),
      );
    }
  });
  return pairs;
}

function estimateTextFrequencies(textPairs: PairWeights): [string, number][] {
  const counts = [...textPairs.values()].flatMap(words =>
    [...words].map(([word, count]) => [word.toLowerCase(), count] as const),
  );
  return [...normalizeWeights(mergeWeights(counts))].map(
    ([word, probability]) => [
      word,
      Math.min(TEXT_SHARE * probability, MAX_TEXT_PROBABILITY),
    ],
  );
}

function estimateFromLength(word: string): [string, number] {
  return [
    word.toLowerCase(),
    ONE_LETTER_HEADWORD_PROBABILITY *
      PROBABILITY_FACTOR_PER_LETTER ** (word.length - 1),
  ];
}

/** Gives a language without a frequency list the translated statistics of a closely related one. */
export function borrowStatistics(
  sources: LanguageSources,
  related: LanguageSources,
  translateWord: Translator,
): LanguageSources {
  return {
    ...sources,
    writtenFrequencies: mergeWeights(
      translateFrequencies(
        blendFrequencies(related.writtenFrequencies, related.spokenFrequencies),
        translateWord,
      ),
      estimateTextFrequencies(sources.textPairs),
      [...sources.headwords].map(estimateFromLength),
    ),
    textPairs: addTranslatedPairs(
      addTranslatedPairs(sources.textPairs, related.textPairs, translateWord),
      related.webPairs,
      translateWord,
    ),
  };
}
