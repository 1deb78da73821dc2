import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import {
  createContext,
  createPackContents,
  createSources,
  generateVocabulary,
  listTexts,
} from '../../../test/support/predictionFixtures';
import { createPredictor } from '../prediction/createPredictor';
import { createTouchDecoder } from '../touch/createTouchDecoder';
import { encodePack } from './encodePack';
import { openPack } from './openPack';
import { PackError } from './packError';

const vocabulary = { ...generateVocabulary(600, 1), a: 7, bad: 5 };
const packBytes = encodePack({
  ...createPackContents(vocabulary, {
    languageCode: 'de',
    bigrams: [['a', 'bad', 0.5]],
  }),
  packVersion: 7,
});

test('reads the language, pack version and word count', () => {
  expect(openPack(packBytes)).toMatchObject({
    languageCode: 'de',
    packVersion: 7,
    wordCount: Object.keys(vocabulary).length,
  });
});

test('opens bytes at an unaligned offset of their buffer', () => {
  const unalignedBytes = Uint8Array.of(0, ...packBytes).subarray(1);

  expect(openPack(unalignedBytes)).toEqual(openPack(packBytes));
});

test.each([
  ['an empty file', new Uint8Array(), 'foreignFile'],
  [
    'a text file',
    new TextEncoder().encode('not a pack '.repeat(20)),
    'foreignFile',
  ],
  ['a truncated header', packBytes.slice(0, 10), 'truncatedPack'],
  ['a truncated section', packBytes.slice(0, -1), 'truncatedPack'],
  ['trailing bytes', Uint8Array.of(...packBytes, 0), 'damagedPack'],
  ['a newer format', packBytes.with(4, 2), 'unsupportedFormat'],
])('refuses %s', (_, bytes, code) => {
  expect(() => openPack(bytes)).toThrow(expect.objectContaining({ code }));
});

function queryPack(bytes) {
  const sources = createSources([openPack(bytes)]);
  const context = createContext('a');
  const predictor = createPredictor(sources);
  const decoder = createTouchDecoder(sources);
  const swipe = [
    { x: 1.5, y: 0.5, timeMs: 0 },
    { x: 2.5, y: 0.5, timeMs: 200 },
  ];
  for (const digits of ['2', '22', '223', '2213', '22222222']) {
    decoder.decodeTaps(
      [...digits].map(digit => ({ digit, point: null })),
      context,
    );
  }
  predictor.predictNextWords(context);
  decoder.decodeSwipe(swipe, '23', context);
}

test('a damaged pack either is refused or answers queries', () => {
  const damage = fc.tuple(
    fc.noBias(fc.nat(packBytes.length)),
    fc.nat(400),
    fc.nat(255),
  );

  fc.assert(
    fc.property(damage, ([offset, length, value]) => {
      try {
        queryPack(packBytes.slice().fill(value, offset, offset + length));
        return true;
      } catch (error) {
        return error instanceof PackError;
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

// Installed packs outlive app updates, so this file must never be regenerated.
describe('a pack of format version 1', () => {
  const pack = openPack(readFileSync('test/fixtures/formatVersion1.pack'));
  const predictor = createPredictor(createSources([pack]));

  test.each([
    ['4663', ['good', 'home', 'goodbye']],
    ['36618', ["don't"]],
    ['2233', ['café']],
    ['326', []],
    ['3266', ['damn']],
  ])('answers %s with %j', (digits, expectedTexts) => {
    expect(listTexts(predictor.findCandidates(digits))).toEqual(expectedTexts);
  });

  test('gives its stored completions', () => {
    expect(predictor.findCandidates('9')[0].text).toBe('you');
  });

  test('gives its bigrams', () => {
    expect(predictor.predictNextWords(createContext('go'))[0].text).toBe(
      'home',
    );
  });
});
