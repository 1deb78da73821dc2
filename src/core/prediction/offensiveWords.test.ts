import { createWord } from '../../../test/support/dictionaryFixtures';
import {
  createContext,
  createPack,
  createSources,
  listTexts,
  NO_CONTEXT,
} from '../../../test/support/predictionFixtures';
import { createTouchDecoder } from '../touch/createTouchDecoder';
import { createPredictor } from './createPredictor';

const TAP_ON_3_NEAR_6 = { digit: '3', point: { x: 2.5, y: 0.95 } };

/** Lists `text` as the likely word after "oh". */
function createPackWith(text, languageCode, offensiveWords = []) {
  return createPack(
    {
      oh: 5,
      [text]: 4,
      ...Object.fromEntries(offensiveWords.map(word => [word, 4])),
    },
    { languageCode, offensiveWords, bigrams: [['oh', text, 0.5]] },
  );
}

const english = createPackWith('damn', 'en', ['damn']);
const german = createPackWith('damn', 'de');

function findTexts(digits, sources) {
  return listTexts(createPredictor(sources).findCandidates(digits));
}

function createLearnedData(text, source) {
  return {
    words: [createWord(text, { source, frequency: 9 })],
    bigrams: [{ previousWord: 'oh', text, source, count: 9, lastUsedAt: 0 }],
  };
}

describe.each([
  ['of its own language', 'damn', createSources([english])],
  [
    'that another language does not flag',
    'damn',
    createSources([german, english]),
  ],
  [
    'with a capital',
    'Damn',
    createSources([createPackWith('Damn', 'en', ['damn'])]),
  ],
  [
    'in upper case in another language',
    'DAMN',
    createSources([createPackWith('DAMN', 'de'), english]),
  ],
  [
    'that was learned',
    'damn',
    createSources([english], createLearnedData('damn', 'en')),
  ],
  [
    'that was learned in another language',
    'damn',
    createSources([german, english], createLearnedData('damn', 'de')),
  ],
])('an offensive word %s', (_, text, sources) => {
  test('is offered as an exact match', () => {
    expect(findTexts('3266', sources)).toContain(text);
  });

  test('is no completion', () => {
    expect(findTexts('326', sources)).toEqual([]);
  });

  test('is no correction', () => {
    const taps = [...'326'].map(digit => ({ digit, point: null }));

    const { candidates } = createTouchDecoder(sources).decodeTaps(
      [...taps, TAP_ON_3_NEAR_6],
      NO_CONTEXT,
    );

    expect(candidates).toEqual([]);
  });

  test('is no next word', () => {
    const nextWords = createPredictor(sources).predictNextWords(
      createContext('oh'),
    );

    expect(listTexts(nextWords)).not.toContain(text);
  });
});

test('a word is completed while no enabled language flags it', () => {
  expect(findTexts('326', createSources([german]))).toEqual(['damn']);
});

test('a personal word is completed although a language flags it', () => {
  const words = [createWord('damn', { source: 'personal', isUserAdded: true })];

  expect(findTexts('326', createSources([english], { words }))).toEqual([
    'damn',
  ]);
});

test('an offensive word that was learned with an enclitic is no completion', () => {
  const sources = createSources([english], createLearnedData("damn's", 'en'));

  expect(findTexts('326', sources)).toEqual([]);
});

test('an elision is not completed with a word that another language flags', () => {
  const sources = createSources([
    createPackWith('arse', 'fr'),
    createPackWith('arse', 'en', ['arse']),
  ]);

  expect(findTexts('5127', sources)).toEqual([]);
});

test('an everyday word is a completion although another language flags it', () => {
  const sources = createSources([
    createPack({ bitte: 6 }, { languageCode: 'de' }),
    createPackWith('bitte', 'fr', ['bitte']),
  ]);

  expect(findTexts('2488', sources)).toEqual(['bitte']);
});
