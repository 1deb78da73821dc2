import {
  createCorrections,
  createLanguageSources,
} from '../../../test/support/packSources';
import { createOffensiveWordMatcher } from './createOffensiveWordMatcher';

const isOffensive = createOffensiveWordMatcher(
  createLanguageSources({
    offensiveWords: ['ass', 'escort'],
    corrections: createCorrections({
      offensive: ['shit*'],
      inoffensive: ['escort', 'shitake'],
    }),
  }),
);

test.each([
  ['a listed word in any case', 'Ass'],
  ['a word with a listed prefix', 'shitty'],
  ['a joined word with an offensive part', 'kick-ass'],
])('flags %s', (_description, word) => {
  expect(isOffensive(word)).toBe(true);
});

test.each([
  ['a word that only contains a listed word', 'assist'],
  ['an exception to the published list', 'escort'],
  ['an exception to a prefix', 'shitake'],
])('does not flag %s', (_description, word) => {
  expect(isOffensive(word)).toBe(false);
});
