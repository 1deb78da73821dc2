import type { WatchServices } from '../core/device/services';
import { createDeviceServices } from './deviceServices';
import { audioRecorder } from './online/audioRecorder';
import { createOnlineServices } from './online/onlineServices';
import { keyboardSetup } from './watch/keyboardSetup';
import { settingsLauncher } from './watch/settingsLauncher';
import { haptics, readWatchScreen, rotaryInput } from './watch/watchHardware';
import { createWatchPermissions } from './watch/watchPermissions';

export function createWatchServices(): WatchServices {
  const deviceServices = createDeviceServices('central');
  return {
    ...deviceServices,
    ...createOnlineServices(),
    permissions: createWatchPermissions(deviceServices.permissions),
    screen: readWatchScreen(),
    haptics,
    rotaryInput,
    audioRecorder,
    keyboardSetup,
    settingsLauncher,
  };
}
