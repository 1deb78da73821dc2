import { act, screen } from '@testing-library/react-native';
import { createFakeTextEditor } from '../../../../../dev/fakes/fakeTextEditor';
import { advanceTimeSync } from '../../../../../test/support/fakeTime';
import { renderKeyboard, tapKey } from '../../../../../test/support/keyboard';
import { restartTestWatch } from '../../../../../test/support/testWatch';
import {
  createConfiguredWatch,
  pressControls,
  renderWatchApp,
} from '../../../../../test/support/watchApp';
import { KeyboardApp } from '../../../KeyboardApp';

jest.useFakeTimers();

async function renderAppBesideKeyboard() {
  const watch = await createConfiguredWatch();
  const editor = createFakeTextEditor();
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
  advanceTimeSync(850);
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

describe('a new interface language', () => {
  beforeEach(async () => {
    await renderAppBesideKeyboard();
    await pressControls('Interface language', /^Deutsch/);
  });

  test('translates the open screen', () => {
    expect(screen.getByRole('heading')).toHaveTextContent('App-Sprache');
  });

  test('translates an open keyboard', () => {
    expect(screen.getByTestId('chip-installLanguage')).toHaveTextContent(
      /Sprache wählen/,
    );
  });
});
