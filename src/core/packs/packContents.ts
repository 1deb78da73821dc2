import type { LanguageCode } from '../languages/languageCodes';

export interface PackWord {
  /** NFC, in the language's letter case. */
  text: string;
  /** log10 of the occurrences per billion words, from 0 to below 8. */
  zipf: number;
  isOffensive: boolean;
}

export interface PackBigram {
  /** The `text` of a pack word, or `SENTENCE_START`. */
  previousWord: string;
  /** The `text` of a pack word. */
  word: string;
  /** P(word | previousWord). */
  probability: number;
}

/** The input of the pack encoder. */
export interface PackContents {
  languageCode: LanguageCode;
  packVersion: number;
  words: readonly PackWord[];
  bigrams: readonly PackBigram[];
}
