import type { Corrections } from '../../scripts/packs/corrections';
import type { LanguageSources } from '../../scripts/packs/languageSources';
import {
  addPairWeight,
  type PairWeights,
  type Weights,
} from '../../scripts/packs/weights';

export function createWeights(weights: Record<string, number>): Weights {
  return new Map(Object.entries(weights));
}

/** Each key is two words separated by a space. */
export function createPairs(counts: Record<string, number>): PairWeights {
  const pairs: PairWeights = new Map();
  for (const [pair, count] of Object.entries(counts)) {
    const [first, second] = pair.split(' ');
    addPairWeight(pairs, first, second, count);
  }
  return pairs;
}

/** Like Hunspell, it also accepts each word capitalised and in upper case. */
export function createFakeSpellChecker(dictionary: readonly string[]) {
  const validWords = new Set(
    dictionary.flatMap(word => [
      word,
      word[0].toUpperCase() + word.slice(1),
      word.toUpperCase(),
    ]),
  );
  return (words: readonly string[]) =>
    new Set(words.filter(word => validWords.has(word)));
}

export function createCorrections(
  overrides: Partial<Corrections> = {},
): Corrections {
  return {
    oneLetterWords: [],
    spellings: [],
    removed: [],
    frequencies: {},
    offensive: [],
    inoffensive: [],
    ...overrides,
  };
}

export function createLanguageSources(
  overrides: Partial<LanguageSources> = {},
): LanguageSources {
  return {
    code: 'en',
    writtenFrequencies: new Map(),
    spokenFrequencies: new Map(),
    englishFrequencies: new Map(),
    webWords: [],
    webPairs: new Map(),
    textPairs: new Map(),
    headwords: new Set(),
    capitalizesNouns: false,
    offensiveWords: [],
    corrections: createCorrections(),
    findValidWords: createFakeSpellChecker([]),
    ...overrides,
  };
}
