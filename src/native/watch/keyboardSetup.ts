import type { KeyboardSetup } from '../../core/device/keyboardSetup';
import NativeDevice from '../specs/NativeDevice';
import NativeWatch from '../specs/NativeWatch';

export const keyboardSetup: KeyboardSetup = {
  getStatus: () => NativeWatch.getKeyboardStatus(),
  openKeyboardSettings: () =>
    NativeDevice.openSystemSettings('android.settings.INPUT_METHOD_SETTINGS'),
};
