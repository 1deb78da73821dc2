import type {
  Permissions,
  PermissionStatus,
} from '../../core/device/permissions';
import NativeWatch from '../specs/NativeWatch';

async function requestMicrophonePermission(): Promise<PermissionStatus> {
  const result = await NativeWatch.requestMicrophonePermission();
  if (result.isGranted) {
    return 'granted';
  }
  return result.canAskAgain ? 'denied' : 'blocked';
}

/** The input method asks for the microphone, and has no activity that could show the prompt. */
export function createWatchPermissions(permissions: Permissions): Permissions {
  return {
    ...permissions,
    requestPermission: name =>
      name === 'microphone'
        ? requestMicrophonePermission()
        : permissions.requestPermission(name),
  };
}
