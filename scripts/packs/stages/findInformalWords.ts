import { selectWords, type Weights } from '../weights';
import { removeAccents } from '../wordText';

const MIN_INFORMAL_WORD_PROBABILITY = 1.2e-6;
/** A word that is this many times more frequent in English comes from English text. */
const MAX_ENGLISH_FREQUENCY_RATIO = 4;

/**
 * Returns the frequent words that the dictionary lacks, such as "geht's", "haha" and first names.
 * English words and valid words that were typed without their accents are left out.
 */
export function findInformalWords(
  frequencies: Weights,
  validWords: ReadonlySet<string>,
  englishFrequencies: Weights,
): string[] {
  const unaccentedValidWords = new Set<string>();
  const informalWords: string[] = [];
  const frequentWords = selectWords(
    frequencies,
    (_word, probability) => probability >= MIN_INFORMAL_WORD_PROBABILITY,
  );
  for (const [word, probability] of frequentWords) {
    if (validWords.has(word)) {
      unaccentedValidWords.add(removeAccents(word));
    } else if (
      (englishFrequencies.get(word) ?? 0) <
      MAX_ENGLISH_FREQUENCY_RATIO * probability
    ) {
      informalWords.push(word);
    }
  }
  return informalWords.filter(
    word => !unaccentedValidWords.has(removeAccents(word)),
  );
}
