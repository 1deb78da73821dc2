import type { LanguageCode } from '../languages/languageCodes';
import type { PackSections } from './packFormat';

/** Indexed by symbol. A symbol is one letter with its adjoining marks, such as "n'" in "don't". */
export interface PackAlphabet {
  readonly texts: readonly string[];
  readonly digitKeys: readonly string[];
  /** The key of the letter, from 2 to 9. */
  readonly letterDigits: readonly number[];
}

/** A read-only view of one pack file. */
export interface LanguagePack {
  readonly languageCode: LanguageCode;
  readonly packVersion: number;
  readonly wordCount: number;
  readonly alphabet: PackAlphabet;
  readonly sections: PackSections;
}
