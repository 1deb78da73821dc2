import type { SettingsLauncher } from '../../core/device/settingsLauncher';
import NativeWatch from '../specs/NativeWatch';

export const settingsLauncher: SettingsLauncher = {
  openSettingsApp: () => NativeWatch.startSettingsActivity(),
  closeSettingsApp: () => NativeWatch.finishSettingsActivity(),
};
