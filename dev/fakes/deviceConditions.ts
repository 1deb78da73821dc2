import type {
  PermissionName,
  PermissionStatus,
} from '../../src/core/device/permissions';

/** Mutable switches that the fakes read on every call. */
export interface DeviceConditions {
  isStorageFull: boolean;
  isOnline: boolean;
  /** The status of each permission, which a request does not change. */
  permissions: Record<PermissionName, PermissionStatus>;
}

export function createDeviceConditions(): DeviceConditions {
  return {
    isStorageFull: false,
    isOnline: true,
    permissions: { microphone: 'granted', bluetooth: 'granted' },
  };
}
