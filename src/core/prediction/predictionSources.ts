import type { UserDictionary } from '../dictionary/userDictionary';
import type { LanguagePack } from '../packs/languagePack';

/** Derived data is memoised by identity, so `packs` should stay the same array until a language changes. */
export interface PredictionSources {
  /** The enabled packs, in priority order. */
  packs: readonly LanguagePack[];
  dictionary: UserDictionary;
}
