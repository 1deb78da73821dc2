import { memoizeByIdentity } from '../common/memoizeByIdentity';
import type { CustomDigits, LetterDigit } from '../languages/digitKey';
import type { LanguageCode } from '../languages/languageCodes';

/** The characters that the user appended to one key's multi-tap cycle in one language. */
export interface DiacriticMap {
  languageCode: LanguageCode;
  digit: LetterDigit;
  /** NFC graphemes, in cycle order. */
  characters: string[];
}

export function getCustomCharacters(
  diacritics: readonly DiacriticMap[],
  languageCode: LanguageCode,
  digit: LetterDigit,
): string[] {
  const diacriticMap = diacritics.find(
    map => map.languageCode === languageCode && map.digit === digit,
  );
  return diacriticMap?.characters ?? [];
}

/** Replaces the map of the same language and key. A map without characters is removed. */
export function replaceDiacriticMap(
  diacritics: readonly DiacriticMap[],
  newMap: DiacriticMap,
): DiacriticMap[] {
  const otherMaps = diacritics.filter(
    map =>
      map.languageCode !== newMap.languageCode || map.digit !== newMap.digit,
  );
  return newMap.characters.length > 0 ? [...otherMaps, newMap] : otherMaps;
}

export const getCustomDigits = memoizeByIdentity(
  (diacritics: readonly DiacriticMap[]): CustomDigits =>
    new Map(
      diacritics.flatMap(({ characters, digit }) =>
        characters.map(character => [character.toLowerCase(), digit] as const),
      ),
    ),
);
