import {
  createFakeSpellChecker,
  createLanguageSources,
  createPairs,
  createWeights,
} from '../../../test/support/packSources';
import { buildVocabulary } from './buildVocabulary';

/** `listedWords` are in descending order of frequency. */
function buildWords(
  listedWords,
  dictionary,
  overrides = {},
  maxWordCount = 100,
) {
  const sources = createLanguageSources({
    writtenFrequencies: new Map(
      listedWords.map((word, index) => [word, 0.01 / (index + 1)]),
    ),
    findValidWords: createFakeSpellChecker(dictionary),
    headwords: new Set(dictionary),
    ...overrides,
  });
  return [...buildVocabulary(sources, maxWordCount).keys()];
}

describe('spelling', () => {
  test('takes letter case from the dictionary', () => {
    expect(buildWords(['good', 'london'], ['good', 'London'])).toEqual([
      'good',
      'London',
    ]);
  });

  test('takes inner capitals from attested spellings', () => {
    expect(
      buildWords(['iphone'], ['iPhone'], { webWords: ['IPHONE', 'iPhone'] }),
    ).toEqual(['iPhone']);
  });

  test('restores the sharp s, and keeps both words where both are valid', () => {
    const words = buildWords(
      ['strasse', 'masse'],
      ['Straße', 'Masse', 'Maße'],
      { code: 'de' },
    );

    expect(words).toEqual(['Straße', 'Masse', 'Maße']);
  });

  test('keeps a German noun beside the verb of the same letters', () => {
    const webPairs = createPairs({
      'das Essen': 1,
      'zum Essen': 1,
      'wir essen': 1,
    });

    const words = buildWords(['essen'], ['essen'], {
      code: 'de',
      capitalizesNouns: true,
      webPairs,
    });

    expect(words).toEqual(['essen', 'Essen']);
  });

  test('ignores capitals that the web gives to an ordinary word', () => {
    const webPairs = createPairs({
      'to Share': 1,
      'and Share': 1,
      'we share': 1,
    });

    expect(buildWords(['share'], ['share'], { webPairs })).toEqual(['share']);
  });

  test('capitalises a name after an elision', () => {
    const words = buildWords(['l', 'europe'], ['Europe', "l'Europe"], {
      code: 'fr',
      webWords: ["L'EUROPE"],
    });

    expect(words).toContain("l'Europe");
  });
});

describe('words that the dictionary lacks', () => {
  test('keeps a frequent informal word', () => {
    expect(buildWords(["geht's"], [], { code: 'de' })).toEqual(["geht's"]);
  });

  test('keeps a rare name but not an equally rare typing error', () => {
    const writtenFrequencies = createWeights({ hiroshi: 2e-7, recieve: 2e-7 });

    const words = buildWords([], [], {
      writtenFrequencies,
      webWords: ['Hiroshi', 'recieve'],
    });

    expect(words).toEqual(['Hiroshi']);
  });

  test('drops an English word', () => {
    const englishFrequencies = createWeights({ the: 0.5 });

    expect(buildWords(['the'], [], { code: 'ro', englishFrequencies })).toEqual(
      [],
    );
  });

  test('drops a valid word that lost its accents', () => {
    expect(
      buildWords(['también', 'tambien'], ['también'], { code: 'es' }),
    ).toEqual(['también']);
  });
});

describe('words that the frequency list lacks', () => {
  const listedWords = [
    'walks',
    'walked',
    'talks',
    'talked',
    'looks',
    'looked',
    'parks',
    'speaks',
  ];

  test('appends valid words from the web', () => {
    expect(
      buildWords(['good'], ['good', 'apricot'], {
        webWords: ['apricot', 'apricto'],
      }),
    ).toEqual(['good', 'apricot']);
  });

  test('appends the inflected forms that analogy suggests and the dictionary accepts', () => {
    expect(buildWords(listedWords, [...listedWords, 'parked'])).toEqual([
      ...listedWords,
      'parked',
    ]);
  });
});

test('keeps the most frequent words up to maxWordCount', () => {
  const words = ['one', 'two', 'three'];

  expect(buildWords(words, words, {}, 2)).toEqual(['one', 'two']);
});
