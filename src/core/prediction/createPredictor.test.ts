import { createWord } from '../../../test/support/dictionaryFixtures';
import {
  createContext,
  createPack,
  createSources,
  listTexts,
  NO_CONTEXT,
} from '../../../test/support/predictionFixtures';
import { SENTENCE_START } from '../dictionary/bigramTable';
import { createPredictor } from './createPredictor';
import { chooseHighlight } from './highlight';
import { createModelCache } from './model/languageModel';

const english = createPack(
  {
    the: 7.7,
    I: 7,
    go: 6,
    good: 6,
    home: 5.7,
    gone: 5.3,
    hood: 4,
    robin: 4,
    homework: 4,
    damn: 5,
    oh: 5,
    us: 6,
    US: 5,
  },
  {
    offensiveWords: ['damn'],
    bigrams: [
      [SENTENCE_START, 'I', 0.2],
      ['I', 'go', 0.1],
      ['go', 'home', 0.1],
      ['robin', 'hood', 0.5],
      ['the', 'homework', 0.5],
      ['oh', 'damn', 0.5],
    ],
  },
);
const german = createPack({ hält: 5, inne: 5.9 }, { languageCode: 'de' });

function createEnglishPredictor(dictionary) {
  return createPredictor(createSources([english], dictionary));
}

function createBigram(previousWord, text, source = 'en') {
  return { previousWord, text, source, count: 2, lastUsedAt: 0 };
}

describe('the highlight', () => {
  function findHighlightedText(sources, context) {
    const candidates = createPredictor(sources).findCandidates('4663');
    const model = createModelCache(sources)(context);
    return candidates[chooseHighlight(model, candidates)].text;
  }

  test.each([
    ['follows a pack bigram', 'go', 'home'],
    ['stays first after an unknown word', 'xyz', 'good'],
    ['stays among the first three', 'robin', 'good'],
    ['never moves to a completion', 'the', 'good'],
  ])('%s', (_, previousWord, expectedText) => {
    expect(
      findHighlightedText(
        createSources([english]),
        createContext(previousWord),
      ),
    ).toBe(expectedText);
  });

  test("follows the user's bigram", () => {
    const sources = createSources([english], {
      words: [
        createWord('good', { frequency: 9 }),
        createWord('gone', { frequency: 2 }),
      ],
      bigrams: [createBigram('all', 'gone')],
    });

    expect(findHighlightedText(sources, createContext('all'))).toBe('gone');
  });

  test('follows the language of the previous word', () => {
    const sources = createSources([english, german]);

    expect(findHighlightedText(sources, createContext('hält', 'de'))).toBe(
      'inne',
    );
  });

  test('stays on a word that was picked three times, unless the previous word favours another', () => {
    const sources = createSources([english], {
      words: [createWord('hood', { frequency: 3 })],
    });

    expect(findHighlightedText(sources, createContext('xyz'))).toBe('hood');
  });

  test('is first without context', () => {
    const sources = createSources([english], { words: [createWord('hood')] });

    expect(findHighlightedText(sources, NO_CONTEXT)).toBe('hood');
  });
});

describe('next words', () => {
  function predictTexts(previousWord, dictionary) {
    return listTexts(
      createEnglishPredictor(dictionary).predictNextWords(
        createContext(previousWord),
      ),
    );
  }

  test.each([
    ['go', 'home'],
    ['i', 'go'],
    [SENTENCE_START, 'I'],
    ['xyz', 'the'],
  ])('after "%s" start with "%s"', (previousWord, expectedText) => {
    expect(predictTexts(previousWord)[0]).toBe(expectedText);
  });

  test("include the user's bigrams", () => {
    const words = [
      createWord('Zoé', { source: 'personal', isUserAdded: true }),
    ];
    const bigrams = [createBigram('hi', 'Zoé', 'personal')];

    expect(predictTexts('hi', { words, bigrams })[0]).toBe('Zoé');
  });

  test.each([
    ['an offensive word', 'oh', 'damn', {}],
    ['a hidden word', 'go', 'home', { hiddenWords: ['home'] }],
    [
      'a deleted word',
      'hi',
      'Zoé',
      { bigrams: [createBigram('hi', 'Zoé', 'personal')] },
    ],
    [
      'a word of a disabled language',
      'hi',
      'inne',
      {
        words: [createWord('inne', { source: 'de' })],
        bigrams: [createBigram('hi', 'inne', 'de')],
      },
    ],
  ])('omit %s', (_, previousWord, omittedText, dictionary) => {
    expect(predictTexts(previousWord, dictionary)).not.toContain(omittedText);
  });

  test('are empty without context', () => {
    expect(createEnglishPredictor().predictNextWords(NO_CONTEXT)).toEqual([]);
  });
});

test.each([
  ['US', 'US'],
  ['Home', 'home'],
  ['hom', undefined],
  ['', undefined],
])('the known word for "%s" is %s', (text, expectedText) => {
  expect(createEnglishPredictor().findKnownWord(text)?.text).toBe(expectedText);
});
