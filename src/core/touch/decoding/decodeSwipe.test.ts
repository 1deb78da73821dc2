import fc from 'fast-check';
import { createWord } from '../../../../test/support/dictionaryFixtures';
import {
  createContext,
  createPack,
  createSources,
  listTexts,
  NO_CONTEXT,
} from '../../../../test/support/predictionFixtures';
import { createTouchDecoder } from '../createTouchDecoder';
import { getKeyCenter } from './keyCost';

const english = createPack(
  {
    good: 6,
    home: 5.7,
    go: 6,
    people: 6,
    "don't": 6,
    glow: 4,
    how: 5,
    ilo: 0,
    damn: 5,
    dam: 3,
    the: 7.7,
  },
  { offensiveWords: ['damn'], bigrams: [['go', 'home', 0.2]] },
);

/** Moves through the key centres without slowing down. A repeated digit is a pause. */
function createStroke(
  digits,
  { samplesPerSegment = 12, segmentMs = 200 } = {},
) {
  const centers = [...digits].map(digit => getKeyCenter(Number(digit)));
  return Array.from(
    { length: (centers.length - 1) * samplesPerSegment + 1 },
    (_, index) => {
      const progress = index / samplesPerSegment;
      const [from, to] = [
        centers[Math.floor(progress)],
        centers[Math.ceil(progress)],
      ];
      return {
        x: from.x + (to.x - from.x) * (progress % 1),
        y: from.y + (to.y - from.y) * (progress % 1),
        timeMs: progress * segmentMs,
      };
    },
  );
}

function decodeSwipe(
  samples,
  { literalDigits = '99', dictionary, context = NO_CONTEXT } = {},
) {
  const decoder = createTouchDecoder(createSources([english], dictionary));
  return decoder.decodeSwipe(samples, literalDigits, context);
}

function decodeTexts(samples, options) {
  return listTexts(decodeSwipe(samples, options).candidates);
}

test('skips crossed keys and repeats keys', () => {
  expect(decodeTexts(createStroke('463'))).toEqual(['good', 'home']);
});

test('reports the digits of the best word', () => {
  expect(decodeSwipe(createStroke('463')).digits).toBe('4663');
});

test.each([
  ['slow and densely sampled', { samplesPerSegment: 200, segmentMs: 900 }],
  [
    'fast and sampled only at its corners',
    { samplesPerSegment: 1, segmentMs: 50 },
  ],
  ['delivered with one timestamp', { segmentMs: 0 }],
])('decodes a stroke that is %s', (_, options) => {
  expect(decodeTexts(createStroke('736753', options))[0]).toBe('people');
});

test.each([
  ['crosses', '469', 'how'],
  ['pauses on', '455669', 'glow'],
])(
  'tells when the finger %s a key on a straight line',
  (_, digits, expectedText) => {
    expect(decodeTexts(createStroke(digits))[0]).toBe(expectedText);
  },
);

test('decodes a stroke that starts at full speed and rests on its other keys', () => {
  const samples = [
    { ...getKeyCenter(4), timeMs: 0 },
    { ...getKeyCenter(6), timeMs: 30 },
    { ...getKeyCenter(6), timeMs: 110 },
    { ...getKeyCenter(3), timeMs: 140 },
    { ...getKeyCenter(3), timeMs: 220 },
  ];

  expect(decodeTexts(samples).slice(0, 2)).toEqual(['good', 'home']);
});

test('finds a key passed at full speed between keys with long rests', () => {
  const samples = [
    { ...getKeyCenter(8), timeMs: 0 },
    { ...getKeyCenter(8), timeMs: 400 },
    { ...getKeyCenter(4), timeMs: 410 },
    { ...getKeyCenter(3), timeMs: 420 },
    { ...getKeyCenter(3), timeMs: 900 },
  ];

  expect(decodeTexts(samples)[0]).toBe('the');
});

/** Swipes 4-6-3, and moves by `getOffset(sampleIndex)` during a pause of 12 samples on key 6. */
function createStrokeWithOffsets(getOffset) {
  return createStroke('4663').map((sample, index) => {
    const [x, y] = index > 12 && index < 24 ? getOffset(index - 12) : [0, 0];
    return { ...sample, x: sample.x + x, y: sample.y + y };
  });
}

test('ignores the jitter of a finger that rests on a key', () => {
  const samples = createStrokeWithOffsets(index => [index % 2 ? 0.1 : -0.1, 0]);

  expect(decodeTexts(samples)[0]).toBe('good');
});

test('reads a loop on a key as a repeat of that key', () => {
  const samples = createStrokeWithOffsets(index => {
    const angle = (2 * Math.PI * index) / 12;
    return [0.18 * Math.sin(angle), 0.18 * (1 - Math.cos(angle))];
  });

  expect(decodeTexts(samples)[0]).toBe('good');
});

test.each(['368', '3618'])('finds a contraction on the path %s', digits => {
  expect(decodeTexts(createStroke(digits))[0]).toBe("don't");
});

test('reads a point on a border as both of its keys', () => {
  const samples = [
    { x: 1.5, y: 2.5, timeMs: 0 },
    { x: 2.5, y: 1, timeMs: 200 },
  ];
  const dictionary = { triggers: ['toe'] };

  expect(decodeTexts(samples, { dictionary })).toContain('toe');
});

test('highlights the word that the previous word favours', () => {
  const { candidates, highlightedIndex } = decodeSwipe(createStroke('463'), {
    context: createContext('go'),
  });

  expect(candidates[highlightedIndex].text).toBe('home');
});

test('applies the ranking rule to a path with only one sequence', () => {
  const dictionary = { words: [createWord('home')] };

  expect(decodeTexts(createStroke('463'), { dictionary })).toEqual([
    'home',
    'good',
  ]);
});

test('always offers the best exact match of the literal sequence', () => {
  expect(decodeTexts(createStroke('46'), { literalDigits: '456' })).toContain(
    'ilo',
  );
});

test.each([
  [
    'a personal word',
    { words: [createWord('Zappa', { source: 'personal', isUserAdded: true })] },
  ],
  ['an alias trigger', { triggers: ['Zappa'] }],
])('finds %s', (_, dictionary) => {
  expect(decodeTexts(createStroke('9272'), { dictionary })[0]).toBe('Zappa');
});

test('omits an offensive word that is not the literal sequence', () => {
  expect(decodeTexts(createStroke('326'), { literalDigits: '326' })).toEqual([
    'dam',
  ]);
});

test('falls back to the literal digits when no word fits', () => {
  const decodedWord = decodeSwipe(createStroke('9797'), {
    literalDigits: '9797',
  });

  expect(decodedWord).toMatchObject({ digits: '9797', candidates: [] });
});

test('gives distinct words for any stroke', () => {
  const coordinate = fc.double({ min: -1, max: 4, noNaN: true });
  const sample = fc.record({
    x: coordinate,
    y: coordinate,
    timeMs: fc.nat(3000),
  });

  fc.assert(
    fc.property(
      fc.array(sample, { maxLength: 300, size: 'medium' }),
      samples => {
        const texts = decodeTexts(samples);

        expect(texts).toEqual([...new Set(texts)]);
      },
    ),
    { seed: 1 },
  );
});
