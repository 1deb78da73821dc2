import { Platform } from 'react-native';
import { getLocales, uses24HourClock } from 'react-native-localize';
import type { DeviceInfo } from '../../core/device/deviceInfo';
import NativeDevice from '../specs/NativeDevice';

export function readDeviceInfo(): DeviceInfo {
  return {
    name: NativeDevice.getDeviceName(),
    appVersion: NativeDevice.getAppVersion(),
    androidApiLevel: Number(Platform.Version),
    languageTags: getLocales().map(locale => locale.languageTag),
    // The input method keeps the process alive for days, so this setting is read on each use.
    get uses24HourClock(): boolean {
      return uses24HourClock();
    },
  };
}
