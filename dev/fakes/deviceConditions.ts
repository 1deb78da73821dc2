import type {
  PermissionName,
  PermissionStatus,
} from '../../src/core/device/permissions';
import type { ServiceFault } from './serviceFaults';

/** Mutable switches that the fakes read on every call. */
export interface DeviceConditions {
  isStorageFull: boolean;
  isOnline: boolean;
  isMicrophoneBusy: boolean;
  hasKeyboardSettings: boolean;
  serviceFault: ServiceFault;
  /** The status of each permission, which a request does not change. */
  permissions: Record<PermissionName, PermissionStatus>;
}

export function createDeviceConditions(): DeviceConditions {
  return {
    isStorageFull: false,
    isOnline: true,
    isMicrophoneBusy: false,
    hasKeyboardSettings: true,
    serviceFault: 'none',
    permissions: { microphone: 'granted', bluetooth: 'granted' },
  };
}
