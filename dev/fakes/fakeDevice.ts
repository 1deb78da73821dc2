import packageJson from '../../package.json';
import {
  createObservable,
  type MutableObservable,
} from '../../src/core/common/observable';
import type {
  DeviceServices,
  OnlineServices,
} from '../../src/core/device/services';
import {
  createDeviceConditions,
  type DeviceConditions,
} from './deviceConditions';
import { createDeviceMemory, type DeviceMemory } from './deviceMemory';
import { createFakeArchiver } from './fakeArchiver';
import { createFakeFileStorage, type AssetReader } from './fakeFileStorage';
import { createFakeKeyValueStorage } from './fakeKeyValueStorage';
import {
  createFakeOnlineServices,
  type RecordedRequest,
} from './fakeOnlineServices';

const ANDROID_API_LEVEL = 34;

export interface FakeDeviceOptions {
  readAsset: AssetReader;
  /** Pass another device's memory to simulate a restart. */
  memory?: DeviceMemory;
  conditions?: DeviceConditions;
  languageTags?: readonly string[];
  isForeground?: MutableObservable<boolean>;
}

export interface FakeDevice {
  services: DeviceServices & OnlineServices;
  memory: DeviceMemory;
  conditions: DeviceConditions;
  isForeground: MutableObservable<boolean>;
  counters: { keepScreenOnCount: number; appSettingsOpenCount: number };
  onlineRequests: RecordedRequest[];
}

/** The services that the watch and the phone have in common. */
export function createFakeDevice(
  name: string,
  {
    readAsset,
    memory = createDeviceMemory(),
    conditions = createDeviceConditions(),
    languageTags = ['en-US'],
    isForeground = createObservable(true),
  }: FakeDeviceOptions,
): FakeDevice {
  const fileStorage = createFakeFileStorage(
    memory.files,
    conditions,
    readAsset,
  );
  const counters = { keepScreenOnCount: 0, appSettingsOpenCount: 0 };
  const { onlineRequests, ...onlineServices } =
    createFakeOnlineServices(conditions);

  const services: FakeDevice['services'] = {
    ...onlineServices,
    keyValueStorage: createFakeKeyValueStorage(memory.values, conditions),
    fileStorage,
    archiver: createFakeArchiver(fileStorage),
    secretStorage: {
      getSecret: async key => memory.secrets.get(key) ?? null,
      async setSecret(key, value) {
        memory.secrets.set(key, value);
      },
      async removeSecret(key) {
        memory.secrets.delete(key);
      },
    },
    deviceInfo: {
      name,
      appVersion: packageJson.version,
      androidApiLevel: ANDROID_API_LEVEL,
      languageTags,
      uses24HourClock: true,
    },
    permissions: {
      isGranted: async permission =>
        conditions.permissions[permission] === 'granted',
      requestPermission: async permission => conditions.permissions[permission],
      async openAppSettings() {
        counters.appSettingsOpenCount++;
      },
    },
    appLifecycle: {
      isForeground,
      keepScreenOn() {
        counters.keepScreenOnCount++;
        return () => {
          counters.keepScreenOnCount--;
        };
      },
    },
  };
  return {
    services,
    memory,
    conditions,
    isForeground,
    counters,
    onlineRequests,
  };
}
