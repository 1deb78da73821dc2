import { capitalizeWord, toLowerCase, toUpperCase } from './letterCase';

test.each([
  ['it', 'en', 'It'],
  ['iyi', 'tr', 'İyi'],
  ['ijs', 'nl', 'IJs'],
  ['mcCoy', 'en', 'McCoy'],
])('capitalises %s in %s as %s', (word, languageCode, expected) => {
  expect(capitalizeWord(word, languageCode)).toBe(expected);
});

test('converts German ß to the capital sharp s', () => {
  expect(toUpperCase('Straße', 'de')).toBe('STRAẞE');
});

test('keeps dotted and dotless i apart in Turkish lower case', () => {
  expect(toLowerCase('IŞIK İYİ', 'tr')).toBe('ışık iyi');
});
