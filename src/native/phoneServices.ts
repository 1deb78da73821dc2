import type { PhoneServices } from '../core/device/services';
import { createPeripheralTransport } from './bluetooth/peripheralTransport';
import { createDeviceServices } from './deviceServices';
import { createOnlineServices } from './online/onlineServices';
import { fileExchange } from './storage/fileExchange';

export function createPhoneServices(): PhoneServices {
  return {
    ...createDeviceServices('peripheral'),
    ...createOnlineServices(),
    frameTransport: createPeripheralTransport(),
    fileExchange,
  };
}
