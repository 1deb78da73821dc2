import type { LanguageCode } from '../../../src/core/languages/languageCodes';
import { getLanguage } from '../../../src/core/languages/languages';
import type { LanguageSources } from '../languageSources';
import {
  addWeight,
  findMinWeight,
  mergeWeights,
  selectLargest,
  selectWords,
  sumWeights,
  type PairWeights,
  type Weights,
} from '../weights';
import { createWordPattern, JOINING_MARK } from '../wordText';
import { applyCorrections } from './applyCorrections';
import { blendFrequencies } from './blendFrequencies';
import { collectAttestations } from './collectAttestations';
import { computeSpellingShares } from './computeSpellingShares';
import { findInflectedForms } from './findInflectedForms';
import { findInformalWords } from './findInformalWords';
import {
  findAttestedSpelling,
  findDictionarySpellings,
} from './resolveSpellings';
import { restoreJoinedWords } from './restoreJoinedWords';

/** The probability of a word that was seen but is not listed, relative to the rarest listed word. */
const UNLISTED_WORD_FACTOR = 0.15;
const MIN_UNLISTED_WORD_PROBABILITY = 1e-8;
const MAX_UNLISTED_WORD_PROBABILITY = 1.5e-7;
/** Languages with compounds coin many hyphenated words for a single use. */
const MIN_HYPHENATED_COMPOUND_COUNT = 4;
/** The number of candidates that get a spell check, which is slow, for each word of the pack. */
const LISTED_CANDIDATES_PER_WORD = 1.3;
const PREDICTED_CANDIDATES_PER_WORD = 2;

function computeFrequencies(
  sources: LanguageSources,
  wordCounts: Weights,
): Weights {
  const { code, writtenFrequencies, spokenFrequencies } = sources;
  const minJoinedCount =
    getLanguage(code).compoundLinks.length > 0
      ? MIN_HYPHENATED_COMPOUND_COUNT
      : 1;
  const frequencies = blendFrequencies(
    restoreJoinedWords(writtenFrequencies, wordCounts, minJoinedCount),
    restoreJoinedWords(spokenFrequencies, wordCounts, minJoinedCount),
  );
  const unlistedProbability = Math.max(
    MIN_UNLISTED_WORD_PROBABILITY,
    Math.min(
      UNLISTED_WORD_FACTOR * findMinWeight(writtenFrequencies),
      MAX_UNLISTED_WORD_PROBABILITY,
    ),
  );
  for (const word of wordCounts.keys()) {
    // Spell checkers accept any valid words that a hyphen joins.
    if (!word.includes('-')) {
      addWeight(frequencies, word, unlistedProbability);
    }
  }
  const wordPattern = createWordPattern(code);
  return selectWords(
    frequencies,
    (word, probability) => probability > 0 && wordPattern.test(word),
  );
}

function splitBySpelling(
  frequencies: Weights,
  spellingsByWord: Map<string, string[]>,
  spellingCounts: PairWeights,
  sources: LanguageSources,
): Weights {
  const vocabulary: Weights = new Map();
  for (const [word, spellings] of spellingsByWord) {
    const attestedCounts = spellingCounts.get(word) ?? new Map();
    computeSpellingShares(spellings, attestedCounts, sources).forEach(
      (share, spelling) =>
        vocabulary.set(spelling, share * (frequencies.get(word) ?? 0)),
    );
  }
  return vocabulary;
}

function findListedWords(
  sources: LanguageSources,
  maxWordCount: number,
): Weights {
  const { code, englishFrequencies, findValidWords } = sources;
  const { wordCounts, spellingCounts } = collectAttestations(sources);
  const frequencies = selectLargest(
    computeFrequencies(sources, wordCounts),
    LISTED_CANDIDATES_PER_WORD * maxWordCount,
  );
  const spellingsByWord = findDictionarySpellings(
    [...frequencies.keys()],
    spellingCounts,
    code,
    findValidWords,
  );
  const informalWords = findInformalWords(
    selectWords(
      frequencies,
      word => sources.writtenFrequencies.has(word) || JOINING_MARK.test(word),
    ),
    new Set(spellingsByWord.keys()),
    spellingCounts,
    englishFrequencies,
  );
  for (const word of informalWords) {
    spellingsByWord.set(word, [findAttestedSpelling(word, spellingCounts)]);
  }
  return splitBySpelling(frequencies, spellingsByWord, spellingCounts, sources);
}

/** The predictor needs each elision as a word, to combine it with others. */
function sumElisions(vocabulary: Weights, code: LanguageCode): Weights {
  return new Map(
    getLanguage(code).elisions.map(elision => [
      elision,
      sumWeights(selectWords(vocabulary, word => word.startsWith(elision))),
    ]),
  );
}

/** Returns the probability of each spelling in the pack, most frequent first. */
export function buildVocabulary(
  sources: LanguageSources,
  maxWordCount: number,
): Weights {
  const { code, corrections } = sources;
  const listedWords = findListedWords(sources, maxWordCount);
  const inflectedForms = findInflectedForms(
    listedWords,
    sources,
    PREDICTED_CANDIDATES_PER_WORD * maxWordCount,
  );
  const vocabulary = applyCorrections(
    mergeWeights(listedWords, inflectedForms),
    corrections,
    code,
  );
  return selectLargest(
    mergeWeights(vocabulary, sumElisions(vocabulary, code)),
    maxWordCount,
  );
}
