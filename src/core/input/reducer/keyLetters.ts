import { getCustomCharacters } from '../../dictionary/diacritics';
import { LETTER_DIGITS, type LetterDigit } from '../../languages/digitKey';
import {
  LANGUAGE_CODES,
  type LanguageCode,
} from '../../languages/languageCodes';
import { getLanguage } from '../../languages/languages';
import { toUpperCase } from '../../languages/letterCase';
import type { InputState } from './inputState';
import { FALLBACK_LANGUAGE } from './wordContext';
import { getKeyDigit } from './wordOptions';

/** The base letters that NFD cannot derive. */
const IRREGULAR_BASE_LETTERS: Partial<Record<string, string>> = {
  æ: 'a',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'o',
  ß: 's',
  þ: 't',
};

function getBaseLetter(letter: string): string {
  const baseLetter = letter.toLowerCase().normalize('NFD')[0];
  return IRREGULAR_BASE_LETTERS[baseLetter] ?? baseLetter;
}

function listLetters(
  { environment }: InputState,
  languageCodes: readonly LanguageCode[],
  digit: LetterDigit,
  isUpperCase: boolean,
): string[] {
  function collectLetters(
    getLetters: (code: LanguageCode) => string[],
  ): string[] {
    return languageCodes.flatMap(code =>
      getLetters(code).map(letter =>
        isUpperCase ? toUpperCase(letter, code) : letter,
      ),
    );
  }
  const { diacritics } = environment.dictionary;
  const defaultLetters = collectLetters(
    code => getLanguage(code).keyMap[digit],
  );
  const customLetters = collectLetters(code =>
    getCustomCharacters(diacritics, code, digit),
  );
  return [...new Set([...defaultLetters, ...customLetters])];
}

/** Returns the base letters, then the enabled languages' letters by priority, then custom ones. */
export function listKeyLetters(
  state: InputState,
  digit: LetterDigit,
  isUpperCase: boolean,
): string[] {
  const { languageCodes } = state.environment;
  const codes = languageCodes.length > 0 ? languageCodes : [FALLBACK_LANGUAGE];
  return listLetters(state, codes, digit, isUpperCase);
}

/**
 * Returns the base letter of `letter` and its accented forms. They come from all
 * languages if the enabled ones have none, so that English can type "café".
 */
export function listLetterVariants(
  state: InputState,
  letter: string,
): string[] {
  const digit = LETTER_DIGITS.find(
    letterDigit => letterDigit === getKeyDigit(state, letter),
  );
  if (!digit) {
    return [letter];
  }
  const isUpperCase = letter !== letter.toLowerCase();
  const baseLetter = getBaseLetter(letter);
  function isVariant(otherLetter: string): boolean {
    return getBaseLetter(otherLetter) === baseLetter;
  }
  const enabledVariants = listKeyLetters(state, digit, isUpperCase).filter(
    isVariant,
  );
  const variants =
    enabledVariants.length > 1
      ? enabledVariants
      : listLetters(state, LANGUAGE_CODES, digit, isUpperCase).filter(
          isVariant,
        );
  return [...new Set([...variants, letter])];
}
