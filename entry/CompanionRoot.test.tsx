import { screen } from '@testing-library/react-native';
import '../test/nativeModules/bleModule';
import '../test/nativeModules/deviceModules';
import '../test/nativeModules/fileModules';
import { mountRoot } from '../test/nativeModules/mountRoot';
import '../test/nativeModules/phoneModules';
import { ROOT_NAMES } from '../src/native/rootNames';

jest.useFakeTimers();

test('shows the home screen without the native modules of the watch', async () => {
  await mountRoot(ROOT_NAMES.companion);

  expect(screen.getByText('Welcome to Nonet')).toBeOnTheScreen();
});
