import type { FrameTransport } from '../link/frameTransport';
import type { AudioRecorder } from '../online/audioRecorder';
import type { Connectivity } from '../online/connectivity';
import type { OnlineAdapters } from '../online/onlineAdapters';
import type { Archiver } from '../storage/archiver';
import type { FileExchange } from '../storage/fileExchange';
import type { FileStorage } from '../storage/fileStorage';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import type { SecretStorage } from '../storage/secretStorage';
import type { AppLifecycle } from './appLifecycle';
import type { DeviceInfo } from './deviceInfo';
import type { KeyboardSetup } from './keyboardSetup';
import type { Permissions } from './permissions';
import type { SettingsLauncher } from './settingsLauncher';
import type { Haptics, RotaryInput, WatchScreen } from './watchHardware';

// The entry point creates these objects, and the apps reach the device only through them.

export interface StorageServices {
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  archiver: Archiver;
}

export interface DeviceServices extends StorageServices {
  secretStorage: SecretStorage;
  deviceInfo: DeviceInfo;
  permissions: Permissions;
  appLifecycle: AppLifecycle;
}

export interface OnlineServices {
  connectivity: Connectivity;
  onlineAdapters: OnlineAdapters;
}

/** Shared by the keyboard and the watch app. Only the watch app also gets a `FrameTransport`. */
export interface WatchServices extends DeviceServices, OnlineServices {
  screen: WatchScreen;
  haptics: Haptics;
  rotaryInput: RotaryInput;
  audioRecorder: AudioRecorder;
  keyboardSetup: KeyboardSetup;
  settingsLauncher: SettingsLauncher;
}

export interface PhoneServices extends DeviceServices, OnlineServices {
  frameTransport: FrameTransport;
  fileExchange: FileExchange;
}
