import { createFakeTextEditor } from '../../../../dev/fakes/fakeTextEditor';
import { createTestKeyboard } from '../../../../test/support/testKeyboard';
import {
  createTestWatch,
  restartTestWatch,
} from '../../../../test/support/testWatch';
import { listEntries } from '../../../../src/core/dictionary/groupedTable';
import { getInstalledPackPath } from '../packs/packFiles';
import { addWord } from '../store/dictionaryThunks';
import { wordHidden } from '../store/hiddenWordsSlice';
import { languageToggled } from '../store/languagesSlice';
import { preferencesChanged } from '../store/preferencesSlice';
import { createWatchKeyboardController } from './createWatchKeyboardController';

function connectKeyboard({ runtime, services }) {
  const editor = createFakeTextEditor();
  const controller = createWatchKeyboardController({
    store: runtime.store,
    packLibrary: runtime.packLibrary,
    editor,
    screen: services.screen,
    isSystemKeyboard: true,
  });
  return { editor, controller, disconnect: controller.connect() };
}

describe('an open keyboard', () => {
  test.each([
    [
      'offers a word that was just added',
      addWord({ text: 'Inne', target: 'personal' }),
      'Inne',
    ],
    ['drops a word that was just hidden', wordHidden('good'), 'home'],
  ])('%s', async (_, action, expectedCandidate) => {
    const keyboard = await createTestKeyboard();
    keyboard.type('4663');

    keyboard.store.dispatch(action);

    expect(keyboard.getCandidates()[0]).toBe(expectedCandidate);
  });

  test('follows a new default mode', async () => {
    const keyboard = await createTestKeyboard();

    keyboard.store.dispatch(preferencesChanged({ defaultMode: 'numeric' }));

    expect(keyboard.getSnapshot().mode).toBe('numeric');
  });

  test('keeps the pending word and goes on in multi-tap when its last language is disabled', async () => {
    const keyboard = await createTestKeyboard();
    keyboard.type('4663');

    keyboard.store.dispatch(languageToggled('en'));
    keyboard.type('999');

    expect(keyboard.getText()).toBe('goody');
  });
});

describe('hiding the keyboard', () => {
  test('leaves the pending word in the field', async () => {
    const keyboard = await createTestKeyboard();
    keyboard.type('4663');

    keyboard.editor.blur();

    expect(keyboard.getText()).toBe('good');
  });

  test('drops the buffered text', async () => {
    const keyboard = await createTestKeyboard();
    keyboard.type('4663');

    keyboard.editor.blur();

    expect(keyboard.getSnapshot()).toBeNull();
  });

  test('stops a held Backspace before the next field', async () => {
    const keyboard = await createTestKeyboard({ initialText: 'good' });
    keyboard.touchKey('down', 'backspace');

    keyboard.editor.blur();
    keyboard.editor.focus();
    keyboard.type('wait');

    expect(keyboard.getText()).toBe('good');
  });

  test('writes the learned words to storage', async () => {
    const watch = await createTestWatch({ languages: ['en'] });
    const { editor, controller } = connectKeyboard(watch);
    [...'8430'].forEach(controller.pressKey);

    editor.blur();
    await Promise.resolve();

    const { store } = await restartTestWatch(watch);
    expect(listEntries(store.getState().words.table)).toMatchObject([
      { text: 'the', frequency: 1 },
    ]);
  });
});

test('a damaged pack leaves multi-tap with the letters of its language', async () => {
  const watch = await createTestWatch({ languages: ['de'] });
  watch.memory.files.set(getInstalledPackPath('de'), new Uint8Array(8));
  const { editor, controller, disconnect } = connectKeyboard(
    await restartTestWatch(watch),
  );

  [...'2222'].forEach(controller.pressKey);
  disconnect();

  expect(editor.text.getValue()).toBe('ä');
});

test('a controller that connects again does not overwrite its earlier pending text', async () => {
  const { editor, controller, disconnect } = connectKeyboard(
    await createTestWatch(),
  );
  controller.pressKey('2');
  disconnect();

  const disconnectAgain = controller.connect();
  controller.pressKey('3');
  disconnectAgain();

  expect(editor.text.getValue()).toBe('ad');
});
