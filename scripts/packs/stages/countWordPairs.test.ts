import { SENTENCE_START } from '../../../src/core/dictionary/bigramTable';
import { createPairs } from '../../../test/support/packSources';
import { countWordPairs } from './countWordPairs';

test('counts adjacent words without their punctuation', () => {
  expect(countWordPairs(["oui, c'est peut-être"])).toEqual(
    createPairs({ "oui c'est": 1, "c'est peut-être": 1 }),
  );
});

test('pairs the first word of a sentence, but not of a label, with the sentence start', () => {
  const pairs = countWordPairs(['Stop! We wait.', 'Page size']);

  expect([...pairs.get(SENTENCE_START).keys()]).toEqual(['Stop', 'We']);
});

test('counts no pair across a placeholder', () => {
  expect(countWordPairs(['open %s now']).size).toBe(0);
});

test('counts a repeated message once', () => {
  expect(countWordPairs(['try again', 'try again'])).toEqual(
    createPairs({ 'try again': 1 }),
  );
});
