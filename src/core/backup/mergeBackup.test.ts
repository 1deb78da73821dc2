import {
  createAlias,
  createPersonalWord,
  createUserData,
} from '../../../test/support/backupFixtures';
import {
  createWord,
  createWords,
} from '../../../test/support/dictionaryFixtures';
import { MAX_ALIAS_COUNT } from '../dictionary/aliases';
import { MAX_CUSTOM_CHARACTER_COUNT } from '../dictionary/diacriticChoices';
import { listEntries } from '../dictionary/groupedTable';
import { MAX_USER_WORD_COUNT } from '../dictionary/userWords';
import { createWordTable } from '../dictionary/wordTable';
import { DEFAULT_PREFERENCES } from '../settings/preferences';
import { createBackup } from './createBackup';
import { mergeBackup } from './mergeBackup';

function mergeData(watchData, backupData, includePreferences = false) {
  const backup = createBackup(createUserData(backupData), 'Watch', 0);
  return mergeBackup(createUserData(watchData), backup, { includePreferences });
}

function createWordData(...words) {
  return { words: createWordTable(words) };
}

function createDiacriticData(...characters) {
  return { diacritics: [{ languageCode: 'en', digit: '3', characters }] };
}

test.each([
  [7, 2],
  [2, 7],
])(
  'keeps the higher of the frequencies %i and %i',
  (watchFrequency, backupFrequency) => {
    const { userData } = mergeData(
      createWordData(createWord('good', { frequency: watchFrequency })),
      createWordData(createWord('good', { frequency: backupFrequency })),
    );

    expect(listEntries(userData.words)).toEqual([
      createWord('good', { frequency: 7 }),
    ]);
  },
);

test('replaces an alias whose trigger matches, ignoring case', () => {
  const { userData } = mergeData(
    { aliases: [createAlias('omw', 'old'), createAlias('brb')] },
    { aliases: [createAlias('OMW', 'new')] },
  );

  expect(userData.aliases).toEqual([
    createAlias('OMW', 'new'),
    createAlias('brb'),
  ]);
});

test('forms the union of hidden words', () => {
  const { userData } = mergeData(
    { hiddenWords: ['a', 'b'] },
    { hiddenWords: ['b', 'c'] },
  );

  expect(userData.hiddenWords).toEqual(['a', 'b', 'c']);
});

test('unhides a word that the merge adds', () => {
  const { userData } = mergeData(
    { hiddenWords: ['gone'] },
    createWordData(createPersonalWord('gone')),
  );

  expect(userData.hiddenWords).toEqual([]);
});

test('keeps a word hidden that the watch already has', () => {
  const wordData = createWordData(createPersonalWord('gone'));

  const { userData } = mergeData(
    { ...wordData, hiddenWords: ['gone'] },
    wordData,
  );

  expect(userData.hiddenWords).toEqual(['gone']);
});

test('keeps a key within its limit of diacritics', () => {
  const { userData } = mergeData(
    {},
    createDiacriticData(...'αβγδεζηθικλμνξοπρστυφχψω'),
  );

  expect(userData.diacritics[0].characters).toHaveLength(
    MAX_CUSTOM_CHARACTER_COUNT,
  );
});

test('puts only single visible characters on a key', () => {
  const { userData } = mergeData({}, createDiacriticData('éè', '\n'));

  expect(userData).toMatchObject(createDiacriticData('é', 'è'));
});

test('forms the union of the diacritics on a key', () => {
  const { userData } = mergeData(
    createDiacriticData('é', 'è'),
    createDiacriticData('ę', 'é'),
  );

  expect(userData).toMatchObject(createDiacriticData('é', 'è', 'ę'));
});

test("indexes the watch's words by the merged diacritics", () => {
  const { userData } = mergeData(
    createWordData(createPersonalWord('aə')),
    createDiacriticData('ə'),
  );

  expect(listEntries(userData.words)).toMatchObject([{ digitKey: '23' }]);
});

test.each([
  [
    false,
    { preferences: { haptics: true }, languageOrder: ['en', 'fr', 'de'] },
  ],
  [
    true,
    { preferences: { haptics: false }, languageOrder: ['de', 'en', 'fr'] },
  ],
])('follows includePreferences %s', (includePreferences, expectedData) => {
  const { userData } = mergeData(
    { languageOrder: ['en', 'fr', 'de'] },
    {
      languageOrder: ['pl', 'de', 'en'],
      preferences: { ...DEFAULT_PREFERENCES, haptics: false },
    },
    includePreferences,
  );

  expect(userData).toMatchObject(expectedData);
});

test('keeps the words of a missing language and reports the language', () => {
  const word = createPersonalWord('żółw', { source: 'pl' });

  const { userData, summary } = mergeData(
    {},
    { ...createWordData(word), languageOrder: ['de', 'en'] },
  );

  expect(listEntries(userData.words)).toEqual([word]);
  expect(summary.missingLanguages).toEqual(['de', 'pl']);
});

test('counts what was added and replaced', () => {
  const { summary } = mergeData(
    {
      ...createWordData(createPersonalWord('old')),
      aliases: [createAlias('a'), createAlias('b')],
    },
    {
      ...createWordData(
        createPersonalWord('old'),
        createPersonalWord('constructor'),
        createWord('learned'),
      ),
      aliases: [
        createAlias('a'),
        createAlias('b', 'changed'),
        createAlias('c'),
        createAlias('d'),
      ],
    },
  );

  expect(summary).toMatchObject({
    addedWordCount: 1,
    existingWordCount: 1,
    addedAliasCount: 2,
    replacedAliasCount: 1,
  });
});

test('changes nothing the second time', () => {
  const backupData = {
    ...createWordData(
      createPersonalWord('Nonet'),
      createWord('good', { frequency: 4 }),
    ),
    ...createDiacriticData('é'),
    aliases: [createAlias('omw')],
    hiddenWords: ['gone'],
  };
  const { userData } = mergeData(
    createWordData(createWord('home')),
    backupData,
    true,
  );

  expect(mergeData(userData, backupData, true).userData).toEqual(userData);
});

test('refuses a merge that would exceed the word limit', () => {
  const words = createWordTable(
    createWords(MAX_USER_WORD_COUNT, { isUserAdded: true }),
  );

  expect(() =>
    mergeData({ words }, createWordData(createPersonalWord('Nonet'))),
  ).toThrow(expect.objectContaining({ code: 'tooManyWords' }));
});

test('refuses a merge that would exceed the alias limit', () => {
  const aliases = createWords(MAX_ALIAS_COUNT).map(({ text }) =>
    createAlias(text),
  );

  expect(() =>
    mergeData({ aliases }, { aliases: [createAlias('omw')] }),
  ).toThrow(expect.objectContaining({ code: 'tooManyAliases' }));
});
