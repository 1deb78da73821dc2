import { selectWords, type PairWeights, type Weights } from '../weights';
import { removeAccents } from '../wordText';
import { findAttestedSpelling } from './resolveSpellings';

const MIN_INFORMAL_WORD_PROBABILITY = 1.2e-6;
/** A rare word that is written with a capital is seldom a typing error. */
const MIN_NAME_PROBABILITY = 6e-8;
/** A word that is this many times more frequent in English comes from English text. */
const MAX_ENGLISH_FREQUENCY_RATIO = 4;

/**
 * Returns the frequent words that the dictionary lacks, such as "geht's", "haha" and names.
 * English words and valid words that were typed without their accents are left out.
 */
export function findInformalWords(
  frequencies: Weights,
  validWords: ReadonlySet<string>,
  spellingCounts: PairWeights,
  englishFrequencies: Weights,
): string[] {
  function isFrequentEnough(word: string, probability: number): boolean {
    const isName = /^\p{Lu}\p{Ll}{3,}$/u.test(
      findAttestedSpelling(word, spellingCounts),
    );
    return (
      (isName || probability >= MIN_INFORMAL_WORD_PROBABILITY) &&
      (englishFrequencies.get(word) ?? 0) <
        MAX_ENGLISH_FREQUENCY_RATIO * probability
    );
  }

  const candidates = selectWords(
    frequencies,
    (_word, probability) => probability >= MIN_NAME_PROBABILITY,
  );
  const unaccentedValidWords = new Set(
    [...candidates.keys()]
      .filter(word => validWords.has(word))
      .map(removeAccents),
  );
  return [...selectWords(candidates, isFrequentEnough).keys()].filter(
    word => !unaccentedValidWords.has(removeAccents(word)),
  );
}
