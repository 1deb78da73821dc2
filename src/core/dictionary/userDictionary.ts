import { computeDigitKey } from '../languages/digitKey';
import type { Alias } from './aliases';
import type { BigramTable } from './bigramTable';
import { getCustomDigits, type DiacriticMap } from './diacritics';
import type { WordTable } from './wordTable';

/** An immutable snapshot of what the user added and the keyboard learned. Unchanged parts keep their identity. */
export interface UserDictionary {
  words: WordTable;
  bigrams: BigramTable;
  aliases: readonly Alias[];
  /** Words that are never suggested, in the dictionary's letter case. */
  hiddenWords: readonly string[];
  diacritics: readonly DiacriticMap[];
}

/** Like `computeDigitKey`, with each custom diacritic on the key that the user chose. */
export function computeUserDigitKey(
  { diacritics }: Pick<UserDictionary, 'diacritics'>,
  text: string,
): string {
  return computeDigitKey(text, getCustomDigits(diacritics));
}
