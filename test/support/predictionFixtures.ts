import fc from 'fast-check';
import { type Bigram } from '../../src/core/dictionary/bigramTable';
import type { DiacriticMap } from '../../src/core/dictionary/diacritics';
import {
  createWordTable,
  type Word,
} from '../../src/core/dictionary/wordTable';
import type { LanguageCode } from '../../src/core/languages/languageCodes';
import { encodePack } from '../../src/core/packs/encodePack';
import type { LanguagePack } from '../../src/core/packs/languagePack';
import { openPack } from '../../src/core/packs/openPack';
import type { Candidate } from '../../src/core/prediction/predictor';
import { createBigramTable } from './dictionaryFixtures';

interface PackOptions {
  languageCode?: LanguageCode;
  offensiveWords?: string[];
  bigrams?: [previousWord: string, word: string, probability: number][];
}

interface DictionaryOptions {
  words?: Word[];
  bigrams?: Bigram[];
  triggers?: string[];
  hiddenWords?: string[];
  diacritics?: DiacriticMap[];
}

export const NO_CONTEXT = { previousWord: null, previousLanguage: null };

export function createContext(
  previousWord: string,
  previousLanguage: LanguageCode | null = null,
) {
  return { previousWord, previousLanguage };
}

export function createPackContents(
  zipfByText: Record<string, number>,
  { languageCode = 'en', offensiveWords = [], bigrams = [] }: PackOptions = {},
) {
  return {
    languageCode,
    packVersion: 1,
    words: Object.entries(zipfByText).map(([text, zipf]) => ({
      text,
      zipf,
      isOffensive: offensiveWords.includes(text),
    })),
    bigrams: bigrams.map(([previousWord, word, probability]) => ({
      previousWord,
      word,
      probability,
    })),
  };
}

export function createPack(
  zipfByText: Record<string, number>,
  options?: PackOptions,
) {
  return openPack(encodePack(createPackContents(zipfByText, options)));
}

export function createSources(
  packs: LanguagePack[],
  {
    words = [],
    bigrams = [],
    triggers = [],
    hiddenWords = [],
    diacritics = [],
  }: DictionaryOptions = {},
) {
  const dictionary = {
    words: createWordTable(words),
    bigrams: createBigramTable(bigrams),
    aliases: triggers.map(trigger => ({
      trigger,
      replacement: 'replacement',
      createdAt: 0,
    })),
    hiddenWords,
    diacritics,
  };
  return { packs, dictionary };
}

export function listTexts(candidates: readonly Candidate[]) {
  return candidates.map(candidate => candidate.text);
}

/** Generates words on only three keys, so that prefixes are shared by hundreds of them. */
export function generateVocabulary(maxWordCount: number, seed: number) {
  const text = fc.stringMatching(/^[abéEg]{1,5}(['-]?[acdgh]{1,3})?$/);
  const zipf = fc.integer({ min: 0, max: 255 }).map(step => step / 32);
  return Object.fromEntries(
    fc.sample(fc.tuple(text, zipf), { seed, numRuns: maxWordCount }),
  );
}
