import { createWord } from '../../../test/support/dictionaryFixtures';
import {
  createPack,
  createSources,
  generateVocabulary,
  listTexts,
} from '../../../test/support/predictionFixtures';
import { computeDigitKey } from '../languages/digitKey';
import { createPredictor } from './createPredictor';

const english = createPack({
  good: 6,
  home: 5.5,
  "don't": 6,
  foot: 5,
  mp3: 3,
  "rock'n'roll": 3,
});

function findTexts(digits, packs, dictionary) {
  return listTexts(
    createPredictor(createSources(packs, dictionary)).findCandidates(digits),
  );
}

test.each([
  ['', []],
  ['3668', ["don't", 'foot']],
  ['36618', ["don't"]],
  ['3661', ["don't"]],
  ['31668', []],
  ['7625617655', ["rock'n'roll"]],
  ['673', ['mp3']],
])('answers "%s" with %j', (digits, expectedTexts) => {
  expect(findTexts(digits, [english])).toEqual(expectedTexts);
});

test('completes a rare word with a mark among hundreds of words without it', () => {
  const unmarkedWords = Object.entries(generateVocabulary(3000, 1)).filter(
    ([text]) => !/['-]/.test(text),
  );
  const pack = createPack({
    ...Object.fromEntries(unmarkedWords),
    'A-bomb': 0.5,
  });

  expect(findTexts('212', [pack])).toEqual(['A-bomb']);
});

describe('user data', () => {
  test('offers a personal word with no language enabled', () => {
    const words = [
      createWord('Zoé', { source: 'personal', isUserAdded: true }),
    ];

    expect(findTexts('9', [], { words })).toEqual(['Zoé']);
  });

  test('omits an added word of a language that is not enabled', () => {
    const words = [createWord('inne', { source: 'de', isUserAdded: true })];

    expect(findTexts('4663', [english], { words })).toEqual(['good', 'home']);
  });

  test('omits the learned trigger of a deleted alias', () => {
    const words = [createWord('xd', { source: 'alias' })];

    expect(findTexts('93', [english], { words })).toEqual([]);
  });

  test('finds a trigger by the key of its custom diacritic', () => {
    const diacritics = [{ languageCode: 'en', digit: '6', characters: ['ŋ'] }];

    expect(
      findTexts('62', [english], { triggers: ['ŋa'], diacritics }),
    ).toEqual(['ŋa']);
  });

  test('omits a hidden word even after it was learned', () => {
    const dictionary = { words: [createWord('good')], hiddenWords: ['good'] };

    expect(findTexts('4663', [english], dictionary)).toEqual(['home']);
  });
});

describe('elisions', () => {
  const french = createPack(
    { abricotier: 2, bonjour: 5, "l'": 7, "j'ai": 6.5, ai: 6, k: 3 },
    { languageCode: 'fr' },
  );

  test.each([
    ['with key 1', '512274268437'],
    ['without key 1', '52274268437'],
    ['as a completion', '512274'],
  ])('combine with a word %s', (_, digits) => {
    expect(findTexts(digits, [french])[0]).toBe("l'abricotier");
  });

  test('rank after a combination that the pack lists', () => {
    expect(findTexts('5124', [french])).toEqual(["j'ai", "l'ai"]);
  });

  test('combine with a personal word', () => {
    const words = [
      createWord('Anouk', { source: 'personal', isUserAdded: true }),
    ];

    expect(findTexts('3126685', [french], { words })).toEqual(["d'Anouk"]);
  });

  test('rank as completions while their apostrophe is not typed', () => {
    expect(findTexts('5', [french])).toEqual(['k', "l'", "j'ai"]);
  });

  test('do not precede a consonant', () => {
    expect(findTexts('512665687', [french])).toEqual([]);
  });

  test('do not combine with a word of another language', () => {
    expect(findTexts('514663', [french, english])).toEqual([]);
  });
});

describe('enclitics', () => {
  const french = createPack({ mange: 5 }, { languageCode: 'fr' });

  test.each(["foot's", 'mange-t-il'])('combine into %s', text => {
    expect(findTexts(computeDigitKey(text), [english, french])).toEqual([text]);
  });

  test('combine with a personal word', () => {
    const words = [
      createWord('Zoé', { source: 'personal', isUserAdded: true }),
    ];

    expect(findTexts('96317', [english], { words })).toEqual(["Zoé's"]);
  });

  test('are completed after their first letter', () => {
    expect(findTexts('366815', [english])).toEqual(["foot'll"]);
  });

  test.each([
    ['without key 1', '36687'],
    ['for key 1 alone', '36681'],
  ])('are not offered %s', (_, digits) => {
    expect(findTexts(digits, [english])).toEqual([]);
  });
});

describe('compounds', () => {
  const german = createPack(
    {
      schnell: 5,
      Zug: 5,
      Arbeit: 5,
      Hose: 4,
      Hosenträger: 3,
      Mist: 4,
      Arbeitszugang: 2,
    },
    { languageCode: 'de', offensiveWords: ['Mist'] },
  );

  test.each(['Schnellzug', 'zugschnell', 'Arbeitshose'])(
    'builds %s in the case of its last part',
    text => {
      expect(findTexts(computeDigitKey(text), [german])).toEqual([text]);
    },
  );

  test('are not built while a word matches', () => {
    expect(findTexts(computeDigitKey('Arbeitszug'), [german])).toEqual([
      'Arbeitszugang',
    ]);
  });

  test('have no offensive part', () => {
    expect(findTexts(computeDigitKey('Mistzug'), [german])).toEqual([]);
  });

  test('are not built in a language without closed compounds', () => {
    expect(findTexts(computeDigitKey('goodfoot'), [english])).toEqual([]);
  });
});
