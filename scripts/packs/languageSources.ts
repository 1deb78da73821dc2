import type { LanguageCode } from '../../src/core/languages/languageCodes';
import type { Corrections } from './corrections';
import type { PairWeights, Weights } from './weights';

/** Returns those of `words` that are spelled correctly. */
export type SpellChecker = (words: readonly string[]) => Set<string>;

/** Everything that one pack is built from. All text is normalised. */
export interface LanguageSources {
  code: LanguageCode;
  /** The probabilities of folded words in text of all kinds. */
  writtenFrequencies: Weights;
  /** The same in film subtitles. Empty if the language has no such list. */
  spokenFrequencies: Weights;
  englishFrequencies: Weights;
  /** Words seen on the web, as they were spelled there. */
  webWords: string[];
  /** Word pairs seen on the web. They have no counts, so each weighs 1. */
  webPairs: PairWeights;
  /** The counts of word pairs in running text. */
  textPairs: PairWeights;
  /** The entries of the spelling dictionary, without affixes. */
  headwords: ReadonlySet<string>;
  capitalizesNouns: boolean;
  offensiveWords: string[];
  corrections: Corrections;
  findValidWords: SpellChecker;
}
