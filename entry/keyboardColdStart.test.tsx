import { screen } from '@testing-library/react-native';
import { relative } from 'node:path';
import '../test/nativeModules/deviceModules';
import '../test/nativeModules/fileModules';
import { mountRoot } from '../test/nativeModules/mountRoot';
import { startEditorSession } from '../test/nativeModules/watchModules';
import { ROOT_NAMES } from '../src/native/rootNames';

jest.useFakeTimers();

// Jest evaluates every static import, whereas Metro defers some, so the watch loads at most these modules.
let loadedPaths;

beforeAll(async () => {
  startEditorSession();
  await mountRoot(ROOT_NAMES.keyboard);
  await screen.findByTestId('key-5');
  loadedPaths = Object.keys(require.cache).map(path => relative('.', path));
});

test('a cold start loads the keyboard', () => {
  expect(loadedPaths).toContain('apps/watch/KeyboardApp.tsx');
});

test.each([
  ['navigation', /@react-navigation|react-native-screens|src\/navigation\//],
  ['Bluetooth', /ble-plx|native\/bluetooth\/|core\/link\//],
  ['cryptography', /@noble|get-random-values/],
  ['emoji', /\/emoji\//],
  ['HTTP client', /axios/],
  ['phone', /apps\/phone\/|react-native-share|documents\/picker/],
])('a cold start loads no %s code', (_name, pattern) => {
  expect(loadedPaths.filter(path => pattern.test(path))).toEqual([]);
});
