export const LETTER_DIGITS = ['2', '3', '4', '5', '6', '7', '8', '9'] as const;

export type LetterDigit = (typeof LETTER_DIGITS)[number];

/** The key of every character that is neither a letter nor a digit. */
export const PUNCTUATION_DIGIT = '1';

export const BASE_LETTERS: Record<LetterDigit, string> = {
  2: 'abc',
  3: 'def',
  4: 'ghi',
  5: 'jkl',
  6: 'mno',
  7: 'pqrs',
  8: 'tuv',
  9: 'wxyz',
};

/** Letters that NFD does not decompose into a base letter and a mark. */
const UNDECOMPOSABLE_LETTERS: Partial<Record<LetterDigit, string>> = {
  2: 'æ',
  3: 'đð',
  4: 'ı',
  5: 'ł',
  6: 'øœ',
  7: 'ß',
  8: 'þ',
};

/** Maps each custom diacritic, in lower case, to the key that the user put it on. */
export type CustomDigits = ReadonlyMap<string, LetterDigit>;

// On Hermes `normalize` calls into Java, so each character is resolved once.
const builtInDigitCache = new Map<string, string | null>();

function resolveBuiltInDigit(character: string): string | null {
  if (character >= '0' && character <= '9') {
    return character;
  }
  const baseLetter = character.toLowerCase().normalize('NFD')[0];
  return (
    LETTER_DIGITS.find(
      digit =>
        BASE_LETTERS[digit].includes(baseLetter) ||
        UNDECOMPOSABLE_LETTERS[digit]?.includes(baseLetter),
    ) ?? null
  );
}

/** `customDigits` applies only to characters that have no built-in key. */
export function getCharacterDigit(
  character: string,
  customDigits?: CustomDigits,
): string {
  let builtInDigit = builtInDigitCache.get(character);
  if (builtInDigit === undefined) {
    builtInDigit = resolveBuiltInDigit(character);
    builtInDigitCache.set(character, builtInDigit);
  }
  return (
    builtInDigit ??
    customDigits?.get(character.toLowerCase()) ??
    PUNCTUATION_DIGIT
  );
}

/** Returns one digit per code point of the NFC `text`: "don't" gives "36618". */
export function computeDigitKey(
  text: string,
  customDigits?: CustomDigits,
): string {
  let digitKey = '';
  for (const character of text) {
    digitKey += getCharacterDigit(character, customDigits);
  }
  return digitKey;
}

/** Keeps the digits 2-9, by which words are indexed: "36618" gives "3668". */
export function toLetterKey(digitKey: string): string {
  return digitKey.replace(/[01]/g, '');
}
