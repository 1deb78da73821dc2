import { DeviceEventEmitter } from 'react-native';
import { registerNativeModule } from './registerNativeModule';

const PHONE = { id: 'AA:BB:CC:DD:EE:01' };

export const nativeBle = registerNativeModule('BlePlx', {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener: () => {},
  removeListeners: () => {},
  createClient: () => {},
  state: jest.fn(async () => 'PoweredOn'),
  startDeviceScan: jest.fn(async () => {}),
  stopDeviceScan: jest.fn(async () => {}),
  isDeviceConnected: async () => false,
  connectToDevice: jest.fn(async () => PHONE),
  requestConnectionPriorityForDevice: async () => PHONE,
  requestMTUForDevice: jest.fn(async (_id, mtu) => ({ ...PHONE, mtu })),
  discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => PHONE),
  servicesForDevice: async () => [],
  monitorCharacteristicForDevice: jest.fn(() => new Promise(() => {})),
  writeCharacteristicForDevice: jest.fn(async () => ({})),
  cancelTransaction: async () => {},
  cancelDeviceConnection: jest.fn(async () => PHONE),
});

export function emitScanResult() {
  DeviceEventEmitter.emit('ScanEvent', [null, PHONE]);
}

export function emitScanError(errorCode: number) {
  DeviceEventEmitter.emit('ScanEvent', [JSON.stringify({ errorCode }), null]);
}

export function emitNotification(value: string) {
  const [, , , transactionId] =
    nativeBle.monitorCharacteristicForDevice.mock.lastCall;
  DeviceEventEmitter.emit('ReadEvent', [null, { value }, transactionId]);
}

export function emitDisconnection() {
  DeviceEventEmitter.emit('DisconnectionEvent', [null, PHONE]);
}

export function emitAdapterState(state: string) {
  DeviceEventEmitter.emit('StateChangeEvent', state);
}
