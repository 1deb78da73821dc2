import { listEntries } from '../../../../src/core/dictionary/groupedTable';
import { MAX_USER_WORD_COUNT } from '../../../../src/core/dictionary/userWords';
import { createWordTable } from '../../../../src/core/dictionary/wordTable';
import { createWords } from '../../../../test/support/dictionaryFixtures';
import { createTestWatch } from '../../../../test/support/testWatch';
import { addWord, saveAlias, saveDiacriticMap } from './dictionaryThunks';
import { wordHidden } from './hiddenWordsSlice';
import { selectUserDictionary, selectUserWords } from './selectors';
import { backupRestored, wordUsed } from './sharedActions';
import { wordDeleted } from './wordsReducer';

const wordInput = { text: 'Nonet', target: 'personal' };
let store;

beforeEach(async () => {
  ({ store } = await createTestWatch());
});

test('adding a duplicate word raises its frequency', () => {
  store.dispatch(addWord(wordInput));

  store.dispatch(addWord(wordInput));

  expect(selectUserWords(store.getState())).toMatchObject([
    { text: 'Nonet', frequency: 2 },
  ]);
});

test('adding a hidden word makes it visible again', () => {
  store.dispatch(wordHidden('Nonet'));

  store.dispatch(addWord(wordInput));

  expect(store.getState().hiddenWords.entries).toEqual([]);
});

test('refuses a word past the count limit', () => {
  store.dispatch(
    backupRestored({
      ...selectUserDictionary(store.getState()),
      words: createWordTable(
        createWords(MAX_USER_WORD_COUNT, { isUserAdded: true }),
      ),
      preferences: store.getState().preferences,
      languageOrder: [],
    }),
  );

  expect(store.dispatch(addWord(wordInput)).errorCode).toBe('tooManyWords');
});

test('deleting a word also deletes its bigrams', () => {
  const { key } = store.dispatch(addWord(wordInput)).value;
  store.dispatch(
    wordUsed({ word: key, previousWord: 'use', countDelta: 1, usedAt: 0 }),
  );

  store.dispatch(wordDeleted(key));

  expect(listEntries(store.getState().bigrams.table)).toEqual([]);
});

test('an edited alias may keep its own trigger', () => {
  store.dispatch(saveAlias({ trigger: 'xd', replacement: 'xD' }));
  const [alias] = store.getState().aliases.entries;

  store.dispatch(saveAlias({ trigger: 'XD', replacement: '😆' }, alias));

  expect(store.getState().aliases.entries).toEqual([
    { ...alias, trigger: 'XD', replacement: '😆' },
  ]);
});

test('a new custom diacritic updates the digit keys of existing words', () => {
  store.dispatch(addWord({ text: 'ŋa', target: 'personal' }));

  store.dispatch(
    saveDiacriticMap({ languageCode: 'en', digit: '6', characters: ['ŋ'] }),
  );

  expect(selectUserWords(store.getState())[0].digitKey).toBe('62');
});
