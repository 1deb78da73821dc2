import { createWordPattern, foldWord, normalizeText } from './wordText';

test('replaces cedillas with commas in Romanian', () => {
  expect(normalizeText('Şi ţara', 'ro')).toBe('Și țara');
});

test('keeps cedillas in Turkish', () => {
  expect(normalizeText('şey', 'tr')).toBe('şey');
});

test.each([
  ['Straße', 'de', 'strasse'],
  ['Cœur', 'fr', 'coeur'],
  ['Işık', 'tr', 'ışık'],
  ['I', 'en', 'i'],
])('folds %s in %s to %s', (word, code, expected) => {
  expect(foldWord(word, code)).toBe(expected);
});

test.each([
  ['col·legi', 'ca', true],
  ["qu'est-ce", 'fr', true],
  ['ı', 'en', false],
  ['mp3', 'en', false],
  ['well-', 'en', false],
])('%s is a possible word in %s: %s', (word, code, expected) => {
  expect(createWordPattern(code).test(word)).toBe(expected);
});
