import { createEmitter, type Subscribe } from '../../src/core/common/emitter';
import {
  createObservable,
  type MutableObservable,
} from '../../src/core/common/observable';
import type { KeyboardStatus } from '../../src/core/device/keyboardSetup';
import type { WatchServices } from '../../src/core/device/services';
import type {
  HapticEffect,
  WatchScreen,
} from '../../src/core/device/watchHardware';
import { createFakeAudioRecorder } from './fakeAudioRecorder';
import {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceOptions,
} from './fakeDevice';

export const WATCH_SCREENS = {
  'round-192': { shape: 'round', width: 192, height: 192 },
  'round-227': { shape: 'round', width: 227, height: 227 },
  'square-200': { shape: 'square', width: 200, height: 200 },
} as const satisfies Record<string, WatchScreen>;

export type WatchScreenName = keyof typeof WATCH_SCREENS;

/** A request of the app to start or finish an activity. */
export type ActivityRequest =
  | 'openSettingsApp'
  | 'closeSettingsApp'
  | 'openKeyboardSettings';

export interface FakeWatchOptions extends FakeDeviceOptions {
  screen?: WatchScreen;
}

export interface FakeWatch extends FakeDevice {
  services: WatchServices;
  keyboardStatus: MutableObservable<KeyboardStatus>;
  playedHapticEffects: HapticEffect[];
  onActivityRequest: Subscribe<ActivityRequest>;
  rotateCrown(distance: number): void;
  isRecording(): boolean;
}

export function createFakeWatch({
  screen = WATCH_SCREENS['round-192'],
  ...deviceOptions
}: FakeWatchOptions): FakeWatch {
  const device = createFakeDevice('Pixel Watch 3', deviceOptions);
  const keyboardStatus = createObservable({
    isEnabled: true,
    isSelected: true,
  });
  const playedHapticEffects: HapticEffect[] = [];
  const activityRequests = createEmitter<ActivityRequest>();
  const crown = createEmitter<number>();
  const audioRecorder = createFakeAudioRecorder(device.conditions);

  return {
    ...device,
    keyboardStatus,
    playedHapticEffects,
    onActivityRequest: activityRequests.subscribe,
    rotateCrown: crown.emit,
    isRecording: audioRecorder.isRecording,
    services: {
      ...device.services,
      screen,
      audioRecorder,
      haptics: { playEffect: effect => playedHapticEffects.push(effect) },
      rotaryInput: { onRotate: crown.subscribe },
      keyboardSetup: {
        getStatus: async () => keyboardStatus.getValue(),
        async openKeyboardSettings() {
          const { hasKeyboardSettings } = device.conditions;
          if (hasKeyboardSettings) {
            activityRequests.emit('openKeyboardSettings');
          }
          return hasKeyboardSettings;
        },
      },
      settingsLauncher: {
        openSettingsApp: () => activityRequests.emit('openSettingsApp'),
        closeSettingsApp: () => activityRequests.emit('closeSettingsApp'),
      },
    },
  };
}
