import { SENTENCE_START } from '../../../src/core/dictionary/bigramTable';
import {
  createLanguageSources,
  createPairs,
  createWeights,
} from '../../../test/support/packSources';
import { buildBigrams } from './buildBigrams';

const VOCABULARY = createWeights({
  good: 0.004,
  home: 0.002,
  very: 0.001,
  go: 0.001,
});
const TEXT_PAIRS = createPairs({
  'go home': 50,
  'very good': 50,
  'good very': 1,
});

function buildFrom(overrides, maxBigramCount = 100) {
  return buildBigrams(
    createLanguageSources(overrides),
    VOCABULARY,
    maxBigramCount,
  );
}

function findLikeliestWord(bigrams, previousWord) {
  return bigrams
    .filter(bigram => bigram.previousWord === previousWord)
    .sort((first, second) => second.probability - first.probability)[0].word;
}

test('counts in running text make a rarer word the likeliest successor', () => {
  expect(findLikeliestWord(buildFrom({ textPairs: TEXT_PAIRS }), 'go')).toBe(
    'home',
  );
});

test('a pair that the web has in several letter cases makes a rarer word the likeliest successor', () => {
  const webPairs = createPairs({
    'go home': 1,
    'Go home': 1,
    'GO HOME': 1,
    'go good': 1,
  });

  expect(findLikeliestWord(buildFrom({ webPairs }), 'go')).toBe('home');
});

test('lists the first word of a sentence in the spelling of the pack', () => {
  const textPairs = new Map([
    ...TEXT_PAIRS,
    [SENTENCE_START, createWeights({ Go: 20 })],
  ]);

  expect(findLikeliestWord(buildFrom({ textPairs }), SENTENCE_START)).toBe(
    'go',
  );
});

test('lists no word that the pack lacks', () => {
  const bigrams = buildFrom({
    textPairs: createPairs({ 'go away': 50, 'go home': 1 }),
  });

  expect(bigrams.map(bigram => bigram.word)).not.toContain('away');
});

test('leaves probability for unlisted successors', () => {
  const successors = buildFrom({ textPairs: TEXT_PAIRS }).filter(
    bigram => bigram.previousWord === 'go',
  );

  expect(
    successors.reduce((sum, bigram) => sum + bigram.probability, 0),
  ).toBeLessThan(1);
});

test('keeps at most maxBigramCount bigrams', () => {
  expect(buildFrom({ textPairs: TEXT_PAIRS }, 3)).toHaveLength(3);
});
