import type { DeviceServices } from '../core/device/services';
import { createAppLifecycle } from './device/appLifecycle';
import { readDeviceInfo } from './device/deviceInfo';
import { createPermissions, type BluetoothRole } from './device/permissions';
import { archiver } from './storage/archiver';
import { fileStorage } from './storage/fileStorage';
import { createKeyValueStorage } from './storage/keyValueStorage';
import { secretStorage } from './storage/secretStorage';

export function createDeviceServices(
  bluetoothRole: BluetoothRole,
): DeviceServices {
  const deviceInfo = readDeviceInfo();
  return {
    keyValueStorage: createKeyValueStorage(),
    fileStorage,
    archiver,
    secretStorage,
    deviceInfo,
    permissions: createPermissions(bluetoothRole, deviceInfo.androidApiLevel),
    appLifecycle: createAppLifecycle(),
  };
}
