import { createTestKeyboard } from '../../../../test/support/testKeyboard';
import { listEntries } from '../../dictionary/groupedTable';

function listBigrams(keyboard) {
  return listEntries(keyboard.store.getState().bigrams.table).map(
    ({ previousWord, text }) => [previousWord, text],
  );
}

test.each([
  ['a tap', '937 select:yes space'],
  ['Space', '937 space'],
  ['key 1', '9371 space'],
  ['a symbol', '937 ! ! space'],
  ['the action key', '937 action'],
  ['Space after Shift', 'shift 937 space'],
  ['Space in multi-tap', 'mode 999337777 space'],
  ['a mark and Space in multi-tap', 'mode 9993377771 space'],
  ['Space and a mark in multi-tap', 'mode 999337777 space 1 space'],
])('a commit by %s counts the word once', async (_, script) => {
  const keyboard = await createTestKeyboard();

  keyboard.type(script);

  expect(keyboard.getUsageCounts()).toEqual({ yes: 1 });
});

test('a commit records the previous word in lower case', async () => {
  const keyboard = await createTestKeyboard({ initialText: 'So ' });

  keyboard.type('937 space');

  expect(listBigrams(keyboard)).toEqual([['so', 'yes']]);
});

test('recomposing a word with Backspace reverts what was learned', async () => {
  const keyboard = await createTestKeyboard();

  keyboard.type('937 space backspace');

  expect(keyboard.getUsageCounts()).toEqual({});
  expect(listBigrams(keyboard)).toEqual([]);
});

test('an unknown word is stored neither alone nor in a bigram', async () => {
  const keyboard = await createTestKeyboard();

  keyboard.type('946627 space 937 space');

  expect(keyboard.getUsageCounts()).toEqual({ yes: 1 });
  expect(listBigrams(keyboard)).toEqual([]);
});

test.each([
  ['a password field', { type: 'password' }, '999337777 space 2 action'],
  [
    'a field without learning',
    { allowsLearning: false },
    '937 space backspace space mode 2 action',
  ],
])('typing in %s leaves the store untouched', async (_, field, script) => {
  const keyboard = await createTestKeyboard({ field });
  const initialState = keyboard.store.getState();

  keyboard.type(script);

  expect(keyboard.getText()).toBe('yes a');
  expect(keyboard.store.getState()).toBe(initialState);
});
