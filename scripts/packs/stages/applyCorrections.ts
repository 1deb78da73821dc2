import type { LanguageCode } from '../../../src/core/languages/languageCodes';
import type { Corrections } from '../corrections';
import {
  addPairWeight,
  addWeight,
  normalizeWeights,
  toProbability,
  type PairWeights,
  type Weights,
} from '../weights';
import { foldWord } from '../wordText';

/** Frequency lists overcount single letters, which come from initials and split words. */
const MAX_LETTER_PROBABILITY = toProbability(3);
const SECONDARY_SPELLING_WEIGHT = 0.3;

function groupSpellings(
  spellings: readonly string[],
  code: LanguageCode,
): PairWeights {
  const spellingsByWord: PairWeights = new Map();
  for (const spelling of spellings) {
    const word = foldWord(spelling, code);
    addPairWeight(
      spellingsByWord,
      word,
      spelling,
      spellingsByWord.has(word) ? SECONDARY_SPELLING_WEIGHT : 1,
    );
  }
  return spellingsByWord;
}

export function applyCorrections(
  vocabulary: Weights,
  corrections: Corrections,
  code: LanguageCode,
): Weights {
  const spellingsByWord = groupSpellings(
    [...corrections.oneLetterWords, ...corrections.spellings],
    code,
  );
  const removedWords = new Set(
    corrections.removed.map(word => foldWord(word, code)),
  );
  const corrected: Weights = new Map();
  for (const [spelling, probability] of vocabulary) {
    const word = foldWord(spelling, code);
    const spellings = spellingsByWord.get(word);
    if (spellings !== undefined) {
      normalizeWeights(spellings).forEach((share, text) =>
        addWeight(corrected, text, share * probability),
      );
    } else if (word.length === 1) {
      corrected.set(word, Math.min(probability, MAX_LETTER_PROBABILITY));
    } else if (!removedWords.has(word)) {
      corrected.set(spelling, probability);
    }
  }
  for (const [zipf, words] of Object.entries(corrections.frequencies)) {
    words.forEach(word => corrected.set(word, toProbability(Number(zipf))));
  }
  return corrected;
}
