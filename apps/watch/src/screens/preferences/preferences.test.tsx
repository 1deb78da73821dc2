import { act, screen } from '@testing-library/react-native';
import { createFakeTextEditor } from '../../../../../dev/fakes/fakeTextEditor';
import {
  advanceTime,
  renderKeyboard,
  tapKey,
} from '../../../../../test/support/keyboard';
import { restartTestWatch } from '../../../../../test/support/testWatch';
import {
  createConfiguredWatch,
  pressControls,
  renderWatchApp,
} from '../../../../../test/support/watchApp';
import { KeyboardApp } from '../../../KeyboardApp';
import { addWord } from '../../store/dictionaryThunks';
import { emojiUsed } from '../../store/recentsSlice';
import { selectUserWords } from '../../store/selectors';

jest.useFakeTimers();

async function renderAppBesideKeyboard() {
  const watch = await createConfiguredWatch();
  const editor = createFakeTextEditor();
  watch.store.dispatch(addWord({ text: 'tada', target: 'personal' }));
  watch.store.dispatch(emojiUsed('👍'));
  await renderWatchApp(
    watch,
    <KeyboardApp runtime={watch.runtime} editor={editor} />,
  );
  return { watch, editor };
}

test('a longer multi-tap timeout reaches an open keyboard', async () => {
  const { editor } = await renderAppBesideKeyboard();

  await pressControls('Preferences', /^Multi-tap delay/, 'Longer', 'Longer');
  tapKey('3');
  advanceTime(850);
  tapKey('3');

  expect(editor.text.getValue()).toBe('e');
});

test('turning vibration off reaches an open keyboard', async () => {
  const { watch } = await renderAppBesideKeyboard();
  await pressControls('Preferences', 'Vibration');
  const expectedCount = watch.playedHapticEffects.length;

  tapKey('3');

  expect(watch.playedHapticEffects).toHaveLength(expectedCount);
});

test('a change survives a restart', async () => {
  const { watch } = await renderAppBesideKeyboard();
  await pressControls('Preferences', /^Default mode/, '123');
  await screen.unmountAsync();

  const { getText } = await renderKeyboard({
    watch: await restartTestWatch(watch),
  });
  tapKey('3');

  expect(getText()).toBe('3');
});

test('the crown shortens the multi-tap timeout no further than its minimum', async () => {
  const { watch } = await renderAppBesideKeyboard();
  await pressControls('Preferences', /^Multi-tap delay/);

  act(() => watch.rotateCrown(-1000));

  expect(screen.getByText('0.3 s')).toBeOnTheScreen();
});

test('the interface language changes without a restart', async () => {
  const { watch } = await renderAppBesideKeyboard();

  await pressControls('Interface language', /^Deutsch/);

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
    /^Deutsch/,
  );
  expect(watch.runtime.i18n.language).toBe('de');
});

test('clearing learned data keeps the words that the user added', async () => {
  const { watch } = await renderAppBesideKeyboard();

  await pressControls('Privacy', 'Clear learned data', 'Clear');

  expect(watch.store.getState().recents.emojis).toEqual([]);
  expect(selectUserWords(watch.store.getState())).toHaveLength(1);
});

test('erasing everything returns to the first run with no stored word', async () => {
  const { watch } = await renderAppBesideKeyboard();

  await pressControls('Privacy', 'Erase everything', 'Erase');

  expect(screen.getByText('Set up Nonet')).toBeOnTheScreen();
  expect([...watch.memory.values.values()].join()).not.toContain('tada');
});
