import { screen } from '@testing-library/react-native';
import {
  createConfiguredWatch,
  fillField,
  pressControls,
  renderWatchApp,
} from '../../../../../test/support/watchApp';
import { addWord } from '../../store/dictionaryThunks';
import { wordHidden } from '../../store/hiddenWordsSlice';
import { selectUserWords } from '../../store/selectors';

jest.useFakeTimers();

async function openDictionary(texts: string[]) {
  const watch = await createConfiguredWatch({ languages: ['en'] });
  texts.forEach(text =>
    watch.store.dispatch(addWord({ text, target: 'personal' })),
  );
  watch.store.dispatch(wordHidden('hoof'));
  await renderWatchApp(watch);
  await pressControls(/^Dictionary/);
  return watch.store;
}

test('adds a word to the chosen language', async () => {
  await openDictionary([]);
  await pressControls('Add');
  await fillField('Word', 'tada');

  await pressControls(/^Save to/, 'English', 'Save');

  expect(screen.getByLabelText('tada, English')).toBeOnTheScreen();
});

test('raises the frequency of a duplicate instead of adding it', async () => {
  const store = await openDictionary(['tada']);
  await pressControls('Add');
  await fillField('Word', 'tada');

  await pressControls('Save');

  expect(screen.getByText('Already added')).toBeOnTheScreen();
  expect(selectUserWords(store.getState())).toMatchObject([
    { text: 'tada', frequency: 2 },
  ]);
});

test('rejects an empty word with a message', async () => {
  await openDictionary([]);

  await pressControls('Add', 'Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Type a word first.');
});

test('replaces an edited word', async () => {
  await openDictionary(['tad']);
  await pressControls(/^tad/);
  await fillField(/^Word/, 'a');

  await pressControls('Save');

  expect(screen.getByLabelText(/Personal$/)).toHaveAccessibleName(
    'tada, Personal',
  );
});

test('deletes a word with unsaved changes after one confirmation', async () => {
  await openDictionary(['tada']);
  await pressControls(/^tada/, /^Save to/, 'English');

  await pressControls('Delete', 'Delete');

  expect(screen.getByText('No words yet')).toBeOnTheScreen();
});

test('lists only the words that match a search', async () => {
  await openDictionary(['Späti', 'tada']);

  await fillField('Search', 'pa');

  expect(screen.getByLabelText(/Personal$/)).toHaveAccessibleName(
    'Späti, Personal',
  );
});

test('renders only the first rows of a long list', async () => {
  await openDictionary(
    Array.from({ length: 100 }, (_, index) => `word${index}`),
  );

  expect(screen.getAllByLabelText(/Personal$/).length).toBeLessThan(30);
});

test('restores a hidden word', async () => {
  await openDictionary([]);

  await pressControls('Hidden words', /^hoof/);

  expect(screen.getByText('No hidden words')).toBeOnTheScreen();
});
