import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { ValidationResult } from '../common/validationResult';
import type { LetterDigit } from '../languages/digitKey';
import type { LanguageCode } from '../languages/languageCodes';
import { getLanguage } from '../languages/languages';
import { toLowerCase } from '../languages/letterCase';
import type { DiacriticMap } from './diacritics';
import { containsWhitespace, normalizeText } from './userText';

export const MAX_CUSTOM_CHARACTER_COUNT = 20;

const ACCENTED_LETTERS: Record<LetterDigit, string> = {
  2: 'áàâäãåāăąæçćč',
  3: 'éèêëēėęěẽďđð',
  4: 'íìîïīįığģ',
  5: 'łľĺļķĵ',
  6: 'ñńňņóòôöõøőōœ',
  7: 'ßśšşșřŕ',
  8: 'úùûüūůűųťțþ',
  9: 'ýÿŷŵźžż',
};

/** Returns the accented letters of a key that the language does not have on it. */
export function listDiacriticChoices(
  languageCode: LanguageCode,
  digit: LetterDigit,
): string[] {
  const builtInLetters = getLanguage(languageCode).keyMap[digit];
  return [...ACCENTED_LETTERS[digit]].filter(
    letter => !builtInLetters.includes(letter),
  );
}

/** Appends each new grapheme of `text`, in lower case because Shift supplies the capital. */
export function appendCustomCharacters(
  { languageCode, characters }: DiacriticMap,
  text: string,
): ValidationResult<string[], 'tooManyCharacters'> {
  const graphemes = [
    ...splitGraphemes(toLowerCase(normalizeText(text), languageCode)),
  ];
  const newCharacters = graphemes.filter(
    grapheme => !containsWhitespace(grapheme),
  );
  const value = [...new Set([...characters, ...newCharacters])];
  return value.length > MAX_CUSTOM_CHARACTER_COUNT
    ? { isValid: false, errorCode: 'tooManyCharacters' }
    : { isValid: true, value };
}
