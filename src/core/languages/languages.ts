import ca from '../../../keyboards/ca.json';
import cs from '../../../keyboards/cs.json';
import da from '../../../keyboards/da.json';
import de from '../../../keyboards/de.json';
import en from '../../../keyboards/en.json';
import es from '../../../keyboards/es.json';
import fr from '../../../keyboards/fr.json';
import fy from '../../../keyboards/fy.json';
import it from '../../../keyboards/it.json';
import lt from '../../../keyboards/lt.json';
import lv from '../../../keyboards/lv.json';
import nl from '../../../keyboards/nl.json';
import no from '../../../keyboards/no.json';
import pl from '../../../keyboards/pl.json';
import pt from '../../../keyboards/pt.json';
import ro from '../../../keyboards/ro.json';
import sk from '../../../keyboards/sk.json';
import sl from '../../../keyboards/sl.json';
import sv from '../../../keyboards/sv.json';
import tr from '../../../keyboards/tr.json';
import type { LetterDigit } from './digitKey';
import type { LanguageCode } from './languageCodes';

/** The contents of a file in keyboards/. */
export interface Language {
  /** The endonym, such as "Deutsch". */
  name: string;
  /** The multi-tap cycle of each key, base letters first. */
  keyMap: Record<LetterDigit, string[]>;
  /** The multi-tap cycle of key 1. */
  punctuation: string[];
  /** Closing marks that keep a typed space before them, as "?" does in French. */
  marksAfterSpace: string[];
  /** Case mappings that differ from Unicode's default, such as Turkish i and İ. */
  casePairs: { lower: string; upper: string }[];
  /** Letter pairs that are capitalised together, such as Dutch "ij". */
  capitalizedDigraphs: string[];
  /** Prefixes that combine with any word, such as French "l'". */
  elisions: string[];
  /** Endings that start with a mark and combine with any word, such as English "'s". Most frequent first. */
  enclitics: string[];
  /** Linking elements of closed compounds. Empty if the language has no such compounds. */
  compoundLinks: string[];
}

const LANGUAGES: Record<LanguageCode, Language> = {
  ca,
  cs,
  da,
  de,
  en,
  es,
  fr,
  fy,
  it,
  lt,
  lv,
  nl,
  no,
  pl,
  pt,
  ro,
  sk,
  sl,
  sv,
  tr,
};

export function getLanguage(code: LanguageCode): Language {
  return LANGUAGES[code];
}
