import type { WordSource } from '../dictionary/wordTable';
import type { LanguageCode } from '../languages/languageCodes';

export interface Candidate {
  /** NFC, in the dictionary's letter case. */
  text: string;
  source: WordSource;
  /** False for a completion or a next-word prediction. */
  isExactMatch: boolean;
  score: number;
}

export interface WordContext {
  /** In lower case, or `SENTENCE_START`. Null if there is none or context is turned off. */
  previousWord: string | null;
  previousLanguage: LanguageCode | null;
}

/** Pure queries over the enabled packs and one `UserDictionary` snapshot. */
export interface Predictor {
  /**
   * Returns the best words whose digit key equals or starts with `digits`, in
   * ranking order. A 1 in `digits` requires a mark at that position, and a mark
   * in a word needs no 1: "3668" and "36618" both match "don't" exactly.
   */
  findCandidates(digits: string): readonly Candidate[];
  predictNextWords(context: WordContext): readonly Candidate[];
  /** Finds a known word by its spelling. An exact-case match precedes a case-insensitive one. */
  findKnownWord(text: string): Candidate | null;
}
