import { randomBytes } from 'node:crypto';
import {
  createNativeEvent,
  registerNativeModule,
} from './registerNativeModule';

// Under Jest, react-native-mmkv uses its own in-memory store but still imports this package.
jest.mock('react-native-nitro-modules', () => ({}));

export const nativeDevice = registerNativeModule('NonetDevice', {
  onResumedRootChanged: createNativeEvent<string>(),
  getResumedRootName: jest.fn(() => ''),
  getDeviceName: () => 'Test device',
  getAppVersion: () => '1.0.0',
  setKeepScreenOn: jest.fn(),
  openSystemSettings: jest.fn(async () => true),
});

async function grantPermissions(permissions: string[]) {
  return Object.fromEntries(permissions.map(name => [name, 'granted']));
}

export const nativePermissions = registerNativeModule('RNPermissions', {
  checkMultiple: jest.fn(grantPermissions),
  requestMultiple: jest.fn(grantPermissions),
});

const credentialsByService = new Map();

registerNativeModule('RNKeychainManager', {
  getGenericPasswordForOptions: async ({ service }) =>
    credentialsByService.get(service) ?? false,
  setGenericPasswordForOptions: async ({ service }, username, password) =>
    credentialsByService.set(service, { username, password }),
  resetGenericPasswordForOptions: async ({ service }) =>
    credentialsByService.delete(service),
});

registerNativeModule('RNLocalize', {
  getLocales: () => [{ languageTag: 'en-US' }],
  uses24HourClock: () => true,
});

registerNativeModule('RNGetRandomValues', {
  getRandomBase64: (length: number) => randomBytes(length).toString('base64'),
});

export const nativeNetInfo = registerNativeModule('RNCNetInfo', {
  getCurrentState: jest.fn(async () => ({ type: 'wifi', isConnected: true })),
  addListener: () => {},
  removeListeners: () => {},
});
