import {
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import '../test/nativeModules/bleModule';
import { nativeDevice } from '../test/nativeModules/deviceModules';
import '../test/nativeModules/fileModules';
import { mountRoot } from '../test/nativeModules/mountRoot';
import { startEditorSession } from '../test/nativeModules/watchModules';
import { ROOT_NAMES } from '../src/native/rootNames';
import { getSuggestions, tapDigits } from '../test/support/keyboard';

jest.useFakeTimers();

beforeEach(async () => {
  nativeDevice.getResumedRootName.mockReturnValue(ROOT_NAMES.settings);
  await mountRoot(ROOT_NAMES.settings);
});

test('opens the system keyboard settings from the first run', () => {
  fireEvent.press(screen.getByText('Turn on Nonet'));

  expect(nativeDevice.openSystemSettings).toHaveBeenCalledWith(
    'android.settings.INPUT_METHOD_SETTINGS',
  );
});

test('shares an installed language with the keyboard', async () => {
  await fireEventAsync.press(screen.getByText('Add English'));
  startEditorSession();
  await mountRoot(ROOT_NAMES.keyboard);

  tapDigits('4663');

  expect(getSuggestions()).toContain('good');
});
