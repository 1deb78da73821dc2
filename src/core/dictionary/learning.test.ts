import {
  createBigramTable,
  createWord,
  createWords,
} from '../../../test/support/dictionaryFixtures';
import { getBigramsAfter } from './bigramTable';
import { listEntries } from './groupedTable';
import {
  evictBigrams,
  evictLearnedWords,
  MAX_BIGRAM_COUNT,
  MAX_LEARNED_WORD_COUNT,
  recordBigramUsage,
  recordWordUsage,
} from './learning';
import { createWordTable, findWord } from './wordTable';

const word = createWord('home');
const commit = { word, previousWord: 'go', countDelta: 1, usedAt: 50 };
const reversal = { ...commit, countDelta: -1 };

test('a commit raises the frequency by 1 and sets lastUsedAt', () => {
  const table = recordWordUsage(createWordTable([word]), commit);

  expect(findWord(table, word)).toMatchObject({ frequency: 2, lastUsedAt: 50 });
});

test('reverting the only commit removes a learned word', () => {
  const table = recordWordUsage(createWordTable([word]), reversal);

  expect(listEntries(table)).toEqual([]);
});

test('reverting a commit keeps a word that the user added', () => {
  const table = recordWordUsage(
    createWordTable([{ ...word, isUserAdded: true }]),
    reversal,
  );

  expect(findWord(table, word)).toMatchObject({
    frequency: 0,
    isUserAdded: true,
  });
});

test.each(['go', 'constructor', '__proto__'])(
  'counts a bigram after "%s"',
  previousWord => {
    const table = recordBigramUsage({}, { ...commit, previousWord });

    expect(getBigramsAfter(table, previousWord)).toMatchObject([
      { text: 'home', count: 1 },
    ]);
  },
);

test('a reverted bigram leaves neither word in the table', () => {
  const table = recordBigramUsage(recordBigramUsage({}, commit), reversal);

  expect(JSON.stringify(table)).not.toMatch(/go|home/);
});

test('evicts the least recently used word past the limit', () => {
  const words = createWords(MAX_LEARNED_WORD_COUNT + 1);

  const table = evictLearnedWords(createWordTable(words));

  expect(words.slice(0, 2).map(key => findWord(table, key))).toEqual([
    undefined,
    words[1],
  ]);
});

test('never evicts a word that the user added', () => {
  const userWord = createWord('Nonet', { isUserAdded: true, lastUsedAt: -1 });
  const words = [userWord, ...createWords(MAX_LEARNED_WORD_COUNT + 1)];

  const table = evictLearnedWords(createWordTable(words));

  expect(findWord(table, userWord)).toEqual(userWord);
});

test('evicts bigrams down to the limit', () => {
  const bigrams = createWords(MAX_BIGRAM_COUNT + 5).map(
    ({ text, source, lastUsedAt }) => ({
      previousWord: 'the',
      text,
      source,
      count: 1,
      lastUsedAt,
    }),
  );

  const table = evictBigrams(createBigramTable(bigrams));

  expect(listEntries(table)).toHaveLength(MAX_BIGRAM_COUNT);
});

test('evicting one word replaces only its bucket', () => {
  const table = createWordTable(createWords(MAX_LEARNED_WORD_COUNT + 1));

  const evictedTable = evictLearnedWords(table);

  expect(
    Object.keys(table).filter(key => table[key] !== evictedTable[key]),
  ).toHaveLength(1);
});
