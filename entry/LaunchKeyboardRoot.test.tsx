import { act, screen } from '@testing-library/react-native';
import { nativeDevice } from '../test/nativeModules/deviceModules';
import '../test/nativeModules/fileModules';
import { mountRoot } from '../test/nativeModules/mountRoot';
import { nativeWatch } from '../test/nativeModules/watchModules';
import { ROOT_NAMES } from '../src/native/rootNames';
import { spellText, tapKey } from '../test/support/keyboard';

jest.useFakeTimers();

// No pack is installed, so the keyboard starts in multi-tap mode.
beforeEach(async () => {
  await mountRoot(ROOT_NAMES.launchKeyboard);
});

function setResumedRoot(rootName) {
  act(() => nativeDevice.onResumedRootChanged.emit(rootName));
}

test('returns the typed text to the calling app', () => {
  spellText('hi');

  tapKey('action');

  expect(nativeWatch.finishLaunchKeyboardActivity).toHaveBeenLastCalledWith(
    'Hi',
  );
});

test('ends the session when the activity pauses', () => {
  setResumedRoot('');

  expect(screen.queryByTestId('key-5')).toBeNull();
});

test('keeps the text while the activity is paused', () => {
  spellText('no');
  setResumedRoot('');
  setResumedRoot(ROOT_NAMES.launchKeyboard);

  tapKey('action');

  expect(nativeWatch.finishLaunchKeyboardActivity).toHaveBeenLastCalledWith(
    'No',
  );
});
