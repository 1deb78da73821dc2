import {
  createCorrections,
  createWeights,
} from '../../../test/support/packSources';
import { toZipf } from '../weights';
import { applyCorrections } from './applyCorrections';

function correctWords(probabilities, corrections) {
  return applyCorrections(
    createWeights(probabilities),
    createCorrections(corrections),
    'de',
  );
}

test('merges the derived spellings of a word into its corrected spelling', () => {
  expect(
    correctWords({ Nein: 0.5, nein: 0.25 }, { spellings: ['nein'] }),
  ).toEqual(createWeights({ nein: 0.75 }));
});

test('makes the first of two corrected spellings the more frequent', () => {
  const corrected = correctWords({ Sie: 0.1 }, { spellings: ['sie', 'Sie'] });

  expect(corrected.get('sie')).toBeGreaterThan(corrected.get('Sie'));
});

test('removes a word in every letter case', () => {
  expect(correctWords({ The: 0.1, the: 0.1 }, { removed: ['the'] }).size).toBe(
    0,
  );
});

test('adds a missing word at its Zipf value', () => {
  const corrected = correctWords({}, { frequencies: { 4.5: ["'ne"] } });

  expect(toZipf(corrected.get("'ne"))).toBeCloseTo(4.5);
});

test('ranks a one-letter word above a letter that is counted more often', () => {
  const corrected = correctWords(
    { a: 0.001, b: 0.01 },
    { oneLetterWords: ['a'] },
  );

  expect(corrected.get('a')).toBeGreaterThan(corrected.get('b'));
});
