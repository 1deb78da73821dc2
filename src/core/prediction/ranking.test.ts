import fc from 'fast-check';
import { createWord } from '../../../test/support/dictionaryFixtures';
import {
  createPack,
  createSources,
  generateVocabulary,
  listTexts,
} from '../../../test/support/predictionFixtures';
import { computeDigitKey, toLetterKey } from '../languages/digitKey';
import { createPredictor } from './createPredictor';

const english = createPack({
  good: 6,
  home: 5.5,
  hoof: 2,
  goodbye: 4.5,
  hand: 4,
});
const german = createPack({ inne: 5.75, hand: 6 }, { languageCode: 'de' });

function findCandidates(digits, packs, dictionary) {
  return createPredictor(createSources(packs, dictionary)).findCandidates(
    digits,
  );
}

test('ranks exact matches before more frequent completions', () => {
  const candidates = findCandidates('4663', [english]);

  expect(listTexts(candidates)).toEqual(['good', 'home', 'hoof', 'goodbye']);
});

test.each([
  ['English', [english, german], ['good', 'home', 'inne']],
  ['German', [german, english], ['inne', 'good', 'home']],
])(
  'weights the languages by priority, with %s first',
  (_, packs, expectedTexts) => {
    expect(listTexts(findCandidates('4663', packs)).slice(0, 3)).toEqual(
      expectedTexts,
    );
  },
);

test('lists a word of two languages once, with its best score', () => {
  const candidates = findCandidates('4263', [english, german]);

  expect(candidates).toMatchObject([
    { text: 'hand', source: 'de', score: expect.closeTo((6 / 8) * 1.1) },
  ]);
});

test('adds the usage count to the base frequency', () => {
  const words = [createWord('hoof', { frequency: 3 })];

  const [candidate] = findCandidates('4663', [english], { words });

  expect(candidate).toMatchObject({
    text: 'hoof',
    score: expect.closeTo(3.25 * 1.1),
  });
});

test('gives a personal word the weight of priority 1 and a bonus of 5', () => {
  const words = [createWord('Imod', { source: 'personal', isUserAdded: true })];

  const [candidate] = findCandidates('4663', [english, german], { words });

  expect(candidate).toMatchObject({
    text: 'Imod',
    score: expect.closeTo(1.2 + 5),
  });
});

test('breaks a tie by the latest use, then by text', () => {
  const words = [
    createWord('inod', { lastUsedAt: 1 }),
    createWord('imod', { lastUsedAt: 1 }),
    createWord('iood', { lastUsedAt: 2 }),
  ];

  const candidates = findCandidates('4663', [english], { words });

  expect(listTexts(candidates).slice(0, 3)).toEqual(['iood', 'imod', 'inod']);
});

test('completes the latest of a thousand imported words first', () => {
  const words = Array.from({ length: 1000 }, (_, index) =>
    createWord(`item${index}x`, {
      source: 'personal',
      isUserAdded: true,
      lastUsedAt: index,
    }),
  );

  const candidates = findCandidates('4', [english], { words });

  expect(listTexts(candidates)).toEqual(listTexts(words.slice(-20).reverse()));
});

test('gives an alias trigger a base frequency of 0.5', () => {
  const candidates = findCandidates('93', [english], { triggers: ['xd'] });

  expect(candidates).toMatchObject([
    { text: 'xd', source: 'alias', score: expect.closeTo(0.55) },
  ]);
});

describe('with thousands of words on three keys', () => {
  const vocabularies = {
    en: generateVocabulary(3000, 1),
    pl: generateVocabulary(3000, 2),
  };
  const weights = { en: 1.2, pl: 1.1 };
  const entries = Object.entries(vocabularies).flatMap(([source, vocabulary]) =>
    Object.entries(vocabulary).map(([text, zipf], index) => {
      const frequency = index % 10 === 0 ? (index % 3) + 1 : 0;
      const letterKey = toLetterKey(computeDigitKey(text));
      return {
        text,
        source,
        frequency,
        letterKey,
        score: (frequency + zipf / 8) * weights[source],
      };
    }),
  );
  const packs = [
    createPack(vocabularies.en),
    createPack(vocabularies.pl, { languageCode: 'pl' }),
  ];
  const words = entries
    .filter(entry => entry.frequency > 0)
    .map(({ text, source, frequency }) =>
      createWord(text, { source, frequency }),
    );
  const predictor = createPredictor(createSources(packs, { words }));

  function listScoresByFullScan(digits) {
    const matches = entries
      .filter(entry => entry.letterKey.startsWith(digits))
      .sort((first, second) => first.score - second.score);
    const bestMatches = [
      ...new Map(matches.map(match => [match.text, match])).values(),
    ].sort((first, second) => second.score - first.score);
    const exactMatches = bestMatches.filter(
      match => match.letterKey === digits,
    );
    const completions = bestMatches.filter(match => match.letterKey !== digits);
    return [...exactMatches, ...completions]
      .slice(0, Math.max(20, exactMatches.length))
      .map(match => match.score);
  }

  test('gives the scores that a scan of every word gives', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[234]{1,6}$/), digits => {
        const scores = predictor
          .findCandidates(digits)
          .map(candidate => candidate.score);

        expect(scores).toEqual(listScoresByFullScan(digits));
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('finds every word by its digit key, with or without its marks', () => {
    const missingEntries = entries.filter(({ text, letterKey }) =>
      [computeDigitKey(text), letterKey].some(
        digits => !listTexts(predictor.findCandidates(digits)).includes(text),
      ),
    );

    expect(missingEntries).toEqual([]);
  });

  test('does not cut exact matches off at 20', () => {
    expect(predictor.findCandidates('2232').length).toBeGreaterThan(20);
  });
});
