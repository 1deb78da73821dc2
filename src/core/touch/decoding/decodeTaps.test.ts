import fc from 'fast-check';
import { createWord } from '../../../../test/support/dictionaryFixtures';
import {
  createContext,
  createPack,
  createSources,
  generateVocabulary,
  listTexts,
  NO_CONTEXT,
} from '../../../../test/support/predictionFixtures';
import { createTouchDecoder } from '../createTouchDecoder';
import { getKeyCenter } from './keyCost';

const english = createPack(
  {
    hello: 5,
    good: 6,
    home: 5.7,
    gone: 5.3,
    hood: 4,
    goon: 3,
    go: 6,
    going: 6,
    damn: 5,
    the: 7.7,
    "don't": 6,
    all: 6,
  },
  { offensiveWords: ['damn'], bigrams: [['all', 'gone', 0.5]] },
);

const TAP_ON_3_NEAR_6 = { digit: '3', point: { x: 2.5, y: 0.95 } };
const TAP_ON_6_NEAR_3 = { digit: '6', point: { x: 2.5, y: 1.05 } };
const TAP_ON_1_NEAR_4 = { digit: '1', point: { x: 0.5, y: 0.95 } };

function tapCenters(digits) {
  return [...digits].map(digit => ({
    digit,
    point: getKeyCenter(Number(digit)),
  }));
}

function decodeTaps(taps, dictionary, context = NO_CONTEXT) {
  return createTouchDecoder(createSources([english], dictionary)).decodeTaps(
    taps,
    context,
  );
}

test('corrects a tap just over a border', () => {
  const { digits, candidates } = decodeTaps([
    ...tapCenters('4355'),
    TAP_ON_3_NEAR_6,
  ]);

  expect([digits, candidates[0].text]).toEqual(['43556', 'hello']);
});

test.each([
  ['near the centre of its key', { x: 2.5, y: 0.65 }],
  ['without a position', null],
])('never reinterprets a tap %s', (_, point) => {
  const decodedWord = decodeTaps([
    ...tapCenters('4355'),
    { digit: '3', point },
  ]);

  expect(decodedWord).toMatchObject({ digits: '43553', candidates: [] });
});

test('inserts the best word of the next likeliest sequence at index 2', () => {
  const { candidates } = decodeTaps([...tapCenters('466'), TAP_ON_3_NEAR_6]);

  expect(listTexts(candidates)).toEqual([
    'good',
    'home',
    'goon',
    'gone',
    'hood',
  ]);
});

test('keeps a highlighted third candidate visible beside an alternative', () => {
  const taps = [...tapCenters('466'), TAP_ON_3_NEAR_6];

  const { candidates, highlightedIndex } = decodeTaps(
    taps,
    {},
    createContext('all'),
  );

  expect([highlightedIndex, candidates[2].text]).toEqual([2, 'gone']);
});

test('still offers the word of the keys that were hit after a correction', () => {
  const { digits, candidates } = decodeTaps([
    ...tapCenters('466'),
    TAP_ON_6_NEAR_3,
  ]);

  expect([digits, candidates[2].text]).toEqual(['4663', 'goon']);
});

test.each([
  [
    'a personal word',
    { words: [createWord('Ximo', { source: 'personal', isUserAdded: true })] },
  ],
  ['an alias trigger', { triggers: ['Ximo'] }],
])('corrects towards %s', (_, dictionary) => {
  const { candidates } = decodeTaps(
    [...tapCenters('946'), TAP_ON_3_NEAR_6],
    dictionary,
  );

  expect(listTexts(candidates)).toEqual(['Ximo']);
});

test.each([
  ['an offensive word', '326', {}],
  ['a hidden word', '4355', { hiddenWords: ['hello'] }],
])('does not correct towards %s', (_, firstDigits, dictionary) => {
  const decodedWord = decodeTaps(
    [...tapCenters(firstDigits), TAP_ON_3_NEAR_6],
    dictionary,
  );

  expect(decodedWord).toMatchObject({
    digits: `${firstDigits}3`,
    candidates: [],
  });
});

test('offers the swiped word for a first tap that slides towards a key', () => {
  const tap = {
    digit: '6',
    point: { x: 2.5, y: 1.2 },
    releasePoint: { x: 2.5, y: 0.9 },
  };
  const pack = createPack({ m: 5, n: 4, o: 3, of: 7 });

  const { digits, candidates } = createTouchDecoder(
    createSources([pack]),
  ).decodeTaps([tap], NO_CONTEXT);

  expect([digits, listTexts(candidates)]).toEqual(['6', ['m', 'n', 'of', 'o']]);
});

describe('a tap on key 1 near key 4', () => {
  test.each([
    ['is a letter where no word ends', '8', '3', '843'],
    ['is an apostrophe inside a contraction', '366', '8', '36618'],
    ['is punctuation after a word', '46', '', '461'],
  ])('%s', (_, digitsBefore, digitsAfter, expectedDigits) => {
    const taps = [
      ...tapCenters(digitsBefore),
      TAP_ON_1_NEAR_4,
      ...tapCenters(digitsAfter),
    ];

    expect(decodeTaps(taps).digits).toBe(expectedDigits);
  });
});

test('offers no word when key 1 more likely separates two words', () => {
  const taps = [...tapCenters('46'), TAP_ON_1_NEAR_4, ...tapCenters('6')];
  const decoder = createTouchDecoder(
    createSources([createPack({ go: 6, goin: 2 })]),
  );

  expect(decoder.decodeTaps(taps, NO_CONTEXT)).toMatchObject({
    digits: '4616',
    candidates: [],
  });
});

test('decodes taps that arrive one at a time as it decodes them together', () => {
  const sources = createSources([createPack(generateVocabulary(3000, 1))]);
  const offset = fc.integer({ min: -499, max: 499 }).map(value => value / 1000);
  const noisyTap = fc
    .tuple(fc.constantFrom(1, 2, 3, 4), offset, offset)
    .map(([digit, xOffset, yOffset]) => {
      const { x, y } = getKeyCenter(digit);
      return {
        digit: String(digit),
        point: { x: x + xOffset, y: y + yOffset },
      };
    });

  fc.assert(
    fc.property(
      fc.noBias(fc.array(noisyTap, { minLength: 2, maxLength: 8 })),
      taps => {
        const decoder = createTouchDecoder(sources);

        const decodedPrefixes = taps.map((_, index) =>
          decoder.decodeTaps(taps.slice(0, index + 1), NO_CONTEXT),
        );

        expect(decodedPrefixes.at(-1)).toEqual(
          createTouchDecoder(sources).decodeTaps(taps, NO_CONTEXT),
        );
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
