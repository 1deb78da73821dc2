import {
  emitNotification,
  emitScanResult,
  nativeBle,
} from '../../../test/nativeModules/bleModule';
import '../../../test/nativeModules/deviceModules';
import { nativeGattServer } from '../../../test/nativeModules/phoneModules';
import { flushPromises } from '../../../test/nativeModules/registerNativeModule';
import { startConnectionAttempt } from '../../../test/nativeModules/startConnectionAttempt';
import { createCentralTransport } from './centralTransport';
import { createPeripheralTransport } from './peripheralTransport';

// Each mock forwards to the other, so the two transports talk to each other.
nativeBle.writeCharacteristicForDevice.mockImplementation(
  async (_deviceId, _serviceUuid, characteristicUuid, base64Value) => {
    nativeGattServer.onCharacteristicWrite.emit({
      address: 'AA:BB:CC:DD:EE:02',
      characteristicUuid,
      base64Value,
    });
    return {};
  },
);
nativeGattServer.sendNotification.mockImplementation(async (_address, value) =>
  emitNotification(value),
);

async function connectDevices() {
  const phone = await startConnectionAttempt(createPeripheralTransport());
  const watch = await startConnectionAttempt(createCentralTransport());
  emitScanResult();
  return {
    phone: { listener: phone.listener, connection: await phone.attempt },
    watch: { listener: watch.listener, connection: await watch.attempt },
  };
}

describe.each([
  ['watch', 'phone'],
  ['phone', 'watch'],
])('from the %s to the %s', (sender, receiver) => {
  let devices;

  beforeEach(async () => {
    devices = await connectDevices();
  });

  afterEach(async () => {
    devices[sender].connection.close();
    await flushPromises();
  });

  test('a frame of the maximum length arrives unchanged', async () => {
    const { connection } = devices[sender];
    const frame = Uint8Array.from(
      { length: connection.maxFrameLength },
      (_, index) => index,
    );

    await connection.sendFrame(frame);

    expect(devices[receiver].listener.onFrame.mock.calls).toEqual([[frame]]);
  });

  test('closing is reported without a radio disconnection', async () => {
    devices[sender].connection.close();
    await flushPromises();

    expect(devices[receiver].listener.onLost).toHaveBeenCalledTimes(1);
  });
});
