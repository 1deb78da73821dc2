import type { CharacteristicWrite } from '../../src/native/specs/NativeGattServer';
import {
  createNativeEvent,
  registerNativeModule,
} from './registerNativeModule';

export const nativeGattServer = registerNativeModule('NonetGattServer', {
  onCharacteristicWrite: createNativeEvent<CharacteristicWrite>(),
  onDeviceDisconnected: createNativeEvent<string>(),
  startServer: jest.fn(async () => {}),
  sendNotification: jest.fn(async () => {}),
  stopServer: jest.fn(),
});

export const nativeShare = registerNativeModule('RNShare', {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(async () => ({ success: true })),
});

export const nativeDocumentPicker = registerNativeModule('RNDocumentPicker', {
  pick: jest.fn(),
});
