import { createWord } from '../../../test/support/dictionaryFixtures';
import { listEntries } from './groupedTable';
import {
  clearWordUsage,
  editUserWord,
  removeLanguageWords,
  validateWord,
} from './userWords';
import { createWordTable } from './wordTable';

const learnedWord = createWord('Haus', { source: 'de' });
const addedWord = createWord('Späti', {
  source: 'de',
  isUserAdded: true,
  frequency: 7,
});
const table = createWordTable([learnedWord, addedWord]);

test.each([
  ['  ', 'emptyWord'],
  ['a'.repeat(49), 'wordTooLong'],
  ['two words', 'wordContainsWhitespace'],
  ['?!', 'wordHasNoLetterKey'],
])('rejects the word "%s" with %s', (text, errorCode) => {
  expect(validateWord({ text, target: 'en' })).toEqual({
    isValid: false,
    errorCode,
  });
});

test('trims a word and composes its accents', () => {
  const result = validateWord({ text: ' Zoe\u0301 ', target: 'personal' });

  expect(result.value).toEqual({
    text: 'Zoé',
    source: 'personal',
    digitKey: '963',
  });
});

test('editing a word keeps its frequency', () => {
  const newKey = validateWord({ text: 'Kiosk', target: 'personal' }).value;

  const editedTable = editUserWord(
    createWordTable([addedWord]),
    addedWord,
    newKey,
  );

  expect(listEntries(editedTable)).toMatchObject([{ ...newKey, frequency: 7 }]);
});

test('removing a language can move its added words to Personal', () => {
  expect(listEntries(removeLanguageWords(table, 'de', true))).toEqual([
    { ...addedWord, source: 'personal' },
  ]);
});

test('removing a language can delete its added words', () => {
  expect(listEntries(removeLanguageWords(table, 'de', false))).toEqual([]);
});

test('a moved word merges with the same word in Personal', () => {
  const personalWord = { ...addedWord, source: 'personal', frequency: 2 };

  const mergedTable = removeLanguageWords(
    createWordTable([personalWord, addedWord]),
    'de',
    true,
  );

  expect(listEntries(mergedTable)).toEqual([{ ...personalWord, frequency: 7 }]);
});

test('clearing usage keeps only added words, with a frequency of 1', () => {
  expect(listEntries(clearWordUsage(table))).toEqual([
    { ...addedWord, frequency: 1 },
  ]);
});
