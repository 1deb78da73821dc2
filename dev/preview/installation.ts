import {
  createObservable,
  type Observable,
} from '../../src/core/common/observable';
import { clearBrowserMemory, type DeviceName } from './browserMemory';

export interface Installation<Device> {
  /** Null during a reinstall. */
  device: Observable<Device | null>;
  reinstallApp(): Promise<void>;
}

/** `startNewDevice` runs after the stored data of `deviceName` has been cleared. */
export function createInstallation<Device>(
  deviceName: DeviceName,
  initialDevice: Device,
  startNewDevice: () => Promise<Device>,
): Installation<Device> {
  const device = createObservable<Device | null>(initialDevice);
  return {
    device,
    async reinstallApp() {
      device.setValue(null);
      await clearBrowserMemory(deviceName);
      device.setValue(await startNewDevice());
    },
  };
}
