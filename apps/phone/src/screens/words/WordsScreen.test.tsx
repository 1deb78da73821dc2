import { act, screen } from '@testing-library/react-native';
import { selectUserWords } from '../../../../watch/src/store/selectors';
import {
  pressOnPhone,
  renderPairedPhoneApp,
  renderPhoneApp,
  typeOnPhone,
} from '../../../../../test/support/phoneApp';
import { waitForReconnection } from '../../../../../test/support/testCompanions';
import { wordSaved } from '../../store/unsentListSlice';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function addWord(text: string) {
  await pressOnPhone('Add word');
  await typeOnPhone('Word', text);
  await pressOnPhone('Save');
}

async function addAlias(trigger: string, replacement: string) {
  await pressOnPhone('Add alias');
  await typeOnPhone('Shortcut', trigger);
  await typeOnPhone('Replacement', replacement);
  await pressOnPhone('Save');
}

async function renderListWithWord() {
  const devices = await renderPairedPhoneApp();
  const entry = { text: 'parkrun', target: 'personal' };
  await act(async () =>
    devices.phone.runtime.store.dispatch(wordSaved({ entry })),
  );
  await pressOnPhone('Words and aliases');
  return devices;
}

async function reconnectWatch(transports) {
  await act(async () => {
    transports.setInRange(true);
    await waitForReconnection();
  });
}

test('sends a word to the chosen dictionary', async () => {
  const { watch } = await renderListWithWord();
  await pressOnPhone('parkrun', 'Dictionary', 'Polski', 'Save');

  await pressOnPhone('Send to watch');

  expect(selectUserWords(watch.store.getState())).toMatchObject([
    { text: 'parkrun', source: 'pl' },
  ]);
});

test('sends an alias', async () => {
  const { watch } = await renderPairedPhoneApp();
  await pressOnPhone('Words and aliases', 'Aliases');
  await addAlias('xd', 'xD');

  await pressOnPhone('Send to watch');

  expect(watch.getUserData().aliases).toMatchObject([
    { trigger: 'xd', replacement: 'xD' },
  ]);
});

test('removes only the entries that were sent', async () => {
  const { transports } = await renderListWithWord();
  await act(async () => transports.setInRange(false));
  await pressOnPhone('Send to watch');
  await addWord('hangry');

  await reconnectWatch(transports);
  await pressOnPhone('Done');

  expect(screen.queryByText('parkrun')).toBeNull();
  expect(screen.getByText('hangry')).toBeOnTheScreen();
});

test('keeps the entries of a cancelled transfer', async () => {
  const { transports } = await renderListWithWord();
  await act(async () => transports.setInRange(false));

  await pressOnPhone('Send to watch', 'Cancel: Send to watch');

  expect(screen.getByText('parkrun')).toBeOnTheScreen();
});

test('does not send a word that was deleted while it waited', async () => {
  const { transports, watch } = await renderListWithWord();
  await act(async () => transports.setInRange(false));

  await pressOnPhone('Send to watch', 'Delete parkrun');
  await reconnectWatch(transports);

  expect(selectUserWords(watch.store.getState())).toEqual([]);
});

test('keeps unsent entries after a restart', async () => {
  const { phone } = await renderListWithWord();

  await screen.unmountAsync();
  await renderPhoneApp({ memory: phone.memory });
  await pressOnPhone('Words and aliases');

  expect(screen.getByText('parkrun')).toBeOnTheScreen();
});

test.each([
  ['ice cream', /can’t contain spaces/],
  ['parkrun', /already in the list/],
])('rejects the word %j', async (text, expectedMessage) => {
  await renderListWithWord();

  await addWord(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('rejects a trigger that is already in the list', async () => {
  await renderPhoneApp();
  await pressOnPhone('Words and aliases', 'Aliases');
  await addAlias('xd', 'xD');

  await addAlias('XD', 'laugh');

  expect(screen.getByRole('alert')).toHaveTextContent(/already exists/);
});

test('restores a deleted word with Undo', async () => {
  await renderListWithWord();
  await pressOnPhone('Delete parkrun');
  expect(screen.queryByText('parkrun')).toBeNull();

  await pressOnPhone('Undo');

  expect(screen.getByText('parkrun')).toBeOnTheScreen();
});

test('asks before discarding an edit', async () => {
  await renderListWithWord();
  await pressOnPhone('parkrun');
  await typeOnPhone('Word', 'park');

  await pressOnPhone('Back', 'Discard');

  expect(screen.getByText('parkrun')).toBeOnTheScreen();
});

test('reports that the list could not be saved', async () => {
  const { phone } = await renderListWithWord();
  phone.conditions.isStorageFull = true;

  await addWord('hangry');

  expect(screen.getByText('Changes couldn’t be saved')).toBeOnTheScreen();
});
