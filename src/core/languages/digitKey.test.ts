import { computeDigitKey, LETTER_DIGITS, toLetterKey } from './digitKey';
import { LANGUAGE_CODES } from './languageCodes';
import { getLanguage } from './languages';

test.each([
  ['good', '4663'],
  ['GOOD', '4663'],
  ['Zoé', '963'],
  ['Straße', '787273'],
  ['İyi', '494'],
  ['łódź', '5639'],
  ['mp3', '673'],
  ["don't", '36618'],
])('computes the digit key of %s as %s', (word, expectedKey) => {
  expect(computeDigitKey(word)).toBe(expectedKey);
});

test('maps a custom diacritic to the key that it was added to', () => {
  expect(computeDigitKey('Ŋa', new Map([['ŋ', '6']]))).toBe('62');
});

test('removes the digits 0 and 1 from a letter key', () => {
  expect(toLetterKey('366180')).toBe('3668');
});

test.each(LANGUAGE_CODES)('the %s key map agrees with digit keys', code => {
  const { keyMap } = getLanguage(code);

  const misplacedLetters = LETTER_DIGITS.flatMap(digit =>
    keyMap[digit].filter(letter => computeDigitKey(letter) !== digit),
  );

  expect(misplacedLetters).toEqual([]);
});
