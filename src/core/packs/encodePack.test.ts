import {
  createPackContents,
  generateVocabulary,
} from '../../../test/support/predictionFixtures';
import { encodePack } from './encodePack';

test('gives the same bytes whatever the order of the words', () => {
  const contents = createPackContents(generateVocabulary(500, 1));
  const reversedContents = {
    ...contents,
    words: [...contents.words].reverse(),
  };

  expect(encodePack(reversedContents)).toEqual(encodePack(contents));
});

test.each(['', '-', 'two words', 'a'.repeat(49)])(
  'refuses the word "%s"',
  text => {
    const contents = createPackContents({ [text]: 3 });

    expect(() => encodePack(contents)).toThrow(`word "${text}" needs a letter`);
  },
);

test('refuses a duplicate word', () => {
  const contents = createPackContents({ good: 6 });
  const words = [...contents.words, ...contents.words];

  expect(() => encodePack({ ...contents, words })).toThrow(
    'word "good" occurs twice',
  );
});

test('refuses a bigram of a word that the pack lacks', () => {
  const contents = createPackContents(
    { good: 6 },
    { bigrams: [['good', 'night', 0.1]] },
  );

  expect(() => encodePack(contents)).toThrow(
    'bigram word "night" is not a pack word',
  );
});

test('refuses more symbols than a byte can index', () => {
  const texts = Array.from(
    { length: 257 },
    (_, index) => `a${String.fromCharCode(0x4e00 + index)}`,
  );
  const contents = createPackContents(
    Object.fromEntries(texts.map(text => [text, 3])),
  );

  expect(() => encodePack(contents)).toThrow('symbol count 257 exceeds 256');
});
