import { fireEvent, screen } from '@testing-library/react-native';
import { waitForTransition } from '../../../../../test/support/fakeTime';
import { restartTestWatch } from '../../../../../test/support/testWatch';
import {
  createConfiguredWatch,
  pressControls,
  renderWatchApp,
} from '../../../../../test/support/watchApp';
import { getInstalledPackPath } from '../../packs/packFiles';
import { addWord } from '../../store/dictionaryThunks';
import { languageInstalled } from '../../store/languagesSlice';
import { selectUserWords } from '../../store/selectors';

jest.useFakeTimers();

async function openLanguages() {
  const watch = await createConfiguredWatch({ languages: ['en', 'de'] });
  watch.store.dispatch(addWord({ text: 'Späti', target: 'de' }));
  await renderWatchApp(watch);
  await pressControls(/^Languages/);
  return watch;
}

test('gives a newly installed language the lowest priority', async () => {
  await openLanguages();

  await pressControls('Add', /^Dansk, [\d.]+ [KM]B$/, 'Done');

  expect(screen.getByLabelText('Dansk, Priority 3')).toBeOnTheScreen();
});

test('explains a failed install and leaves no file of it', async () => {
  const watch = await openLanguages();
  const expectedPaths = [...watch.memory.files.keys()];
  watch.conditions.isStorageFull = true;

  await pressControls('Add', /^Dansk/);

  expect(screen.getByText(/Your watch is full/)).toBeOnTheScreen();
  expect([...watch.memory.files.keys()]).toEqual(expectedPaths);
});

test('completes a failed install on Retry', async () => {
  const watch = await openLanguages();
  watch.conditions.isStorageFull = true;
  await pressControls('Add', /^Dansk/);
  watch.conditions.isStorageFull = false;

  await pressControls('Retry');

  expect(screen.getByText('Dansk is ready')).toBeOnTheScreen();
});

test('counts only enabled languages in the priorities', async () => {
  await openLanguages();

  await pressControls('English');

  expect(screen.getByLabelText('English, Off')).toBeOnTheScreen();
  expect(screen.getByLabelText('Deutsch, Priority 1')).toBeOnTheScreen();
});

test.each([
  ['Reorder Deutsch', 'moveUp'],
  ['Reorder English', 'moveDown'],
])('"%s" handles the accessibility action %s', async (label, actionName) => {
  await openLanguages();

  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(screen.getByLabelText('Deutsch, Priority 1')).toBeOnTheScreen();
});

test('moves a language to the top from its own screen', async () => {
  await openLanguages();

  await pressControls(/^Deutsch,/, 'Move to top');

  expect(screen.getByText(/^Priority 1/)).toBeOnTheScreen();
});

test.each([
  ['Keep words', [{ text: 'Späti', source: 'personal' }]],
  ['Delete words too', []],
])('deletes a language with the answer "%s"', async (answer, expectedWords) => {
  const { store } = await openLanguages();

  await pressControls(/^Deutsch,/, 'Delete', answer);

  expect(screen.getByRole('switch')).toHaveAccessibleName('English');
  expect(selectUserWords(store.getState())).toMatchObject(expectedWords);
});

test('reinstalls a damaged pack from its notice on Home', async () => {
  const watch = await createConfiguredWatch({ languages: ['en'] });
  await waitForTransition();
  watch.memory.files.set(getInstalledPackPath('en'), new Uint8Array(8));
  await renderWatchApp(await restartTestWatch(watch));

  await pressControls('English, Damaged', 'Reinstall', 'Done');

  expect(screen.getByText(/^Priority 1/)).toBeOnTheScreen();
});

test('updates a pack that is older than the bundled one', async () => {
  const watch = await createConfiguredWatch({ languages: ['en'] });
  watch.store.dispatch(
    languageInstalled({ code: 'en', packVersion: 0, wordCount: 1 }),
  );
  await renderWatchApp(watch);

  await pressControls(/^Languages/, 'English, Update ready', 'Update', 'Done');

  expect(screen.getByText(/^Priority 1/)).toBeOnTheScreen();
});
