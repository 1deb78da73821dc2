import { act, screen } from '@testing-library/react-native';
import '../test/nativeModules/deviceModules';
import '../test/nativeModules/fileModules';
import { mountRoot } from '../test/nativeModules/mountRoot';
import {
  endEditorSession,
  nativeEditor,
  startEditorSession,
} from '../test/nativeModules/watchModules';
import { ROOT_NAMES } from '../src/native/rootNames';
import { tapDigits, tapKey } from '../test/support/keyboard';
import { sharedWatchRuntime } from './sharedWatchRuntime';

jest.useFakeTimers();

beforeAll(async () => {
  const runtime = await sharedWatchRuntime;
  await runtime.packLibrary.installBundledPack('en');
});

test('types a word from an installed pack into the host field', async () => {
  startEditorSession();
  await mountRoot(ROOT_NAMES.keyboard);

  tapDigits('43556');
  tapKey('space');

  const committedText = nativeEditor.runCommands.mock.calls
    .flatMap(([, commands]) => commands)
    .filter(command => command.type === 'commitText')
    .map(command => command.text)
    .join('');
  expect(committedText).toBe('hello ');
});

test('shows the keys when a session starts after the root has mounted', async () => {
  endEditorSession();
  await mountRoot(ROOT_NAMES.keyboard);

  await act(async () => startEditorSession({ id: 2 }));

  expect(screen.getByTestId('key-5')).toBeOnTheScreen();
});
