import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
} from '../../core/device/permissions';

const ANDROID_12_API_LEVEL = 31;

export type BluetoothRole = 'central' | 'peripheral';

function listBluetoothPermissions(
  role: BluetoothRole,
  androidApiLevel: number,
): Permission[] {
  const { ANDROID } = PERMISSIONS;
  if (androidApiLevel < ANDROID_12_API_LEVEL) {
    return role === 'central' ? [ANDROID.ACCESS_FINE_LOCATION] : [];
  }
  return [
    ANDROID.BLUETOOTH_CONNECT,
    role === 'central' ? ANDROID.BLUETOOTH_SCAN : ANDROID.BLUETOOTH_ADVERTISE,
  ];
}

/** `requestPermission` needs a resumed activity. */
export function createPermissions(
  role: BluetoothRole,
  androidApiLevel: number,
): Permissions {
  function listPermissions(name: PermissionName): Permission[] {
    return name === 'microphone'
      ? [PERMISSIONS.ANDROID.RECORD_AUDIO]
      : listBluetoothPermissions(role, androidApiLevel);
  }

  return {
    isGranted: async name => {
      const results = await checkMultiple(listPermissions(name));
      return Object.values(results).every(status => status === 'granted');
    },
    requestPermission: async name => {
      const results = await requestMultiple(listPermissions(name));
      const statuses = Object.values(results);
      if (statuses.every(status => status === 'granted')) {
        return 'granted';
      }
      return statuses.includes('blocked') ? 'blocked' : 'denied';
    },
    openAppSettings: () => openSettings('application'),
  };
}
