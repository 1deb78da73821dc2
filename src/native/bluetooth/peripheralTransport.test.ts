import { emitAdapterState } from '../../../test/nativeModules/bleModule';
import '../../../test/nativeModules/deviceModules';
import { nativeGattServer } from '../../../test/nativeModules/phoneModules';
import { flushPromises } from '../../../test/nativeModules/registerNativeModule';
import { startConnectionAttempt } from '../../../test/nativeModules/startConnectionAttempt';
import {
  CLOSING_MTU,
  CLOSING_NOTIFICATION,
  CONTROL_UUID,
  encodeControlValue,
  TO_PHONE_UUID,
} from './gattProfile';
import { OPERATION_TIMEOUT_MS } from './gattServer';
import { createPeripheralTransport } from './peripheralTransport';

const WATCH_ADDRESS = 'AA:BB:CC:DD:EE:02';
const OTHER_ADDRESS = 'AA:BB:CC:DD:EE:03';

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

afterEach(async () => {
  emitAdapterState('PoweredOff');
  await flushPromises();
  jest.clearAllTimers();
  jest.clearAllMocks();
});

function emitWrite(characteristicUuid, base64Value, address = WATCH_ADDRESS) {
  nativeGattServer.onCharacteristicWrite.emit({
    address,
    characteristicUuid,
    base64Value,
  });
}

function emitMtu(mtu) {
  emitWrite(CONTROL_UUID, encodeControlValue(mtu));
}

function startAdvertising() {
  return startConnectionAttempt(createPeripheralTransport());
}

async function acceptWatch() {
  const context = await startAdvertising();
  emitMtu(185);
  return { ...context, connection: await context.attempt };
}

describe('an attempt', () => {
  test('uses the first valid MTU that a watch writes', async () => {
    const { attempt } = await startAdvertising();

    emitWrite(CONTROL_UUID, 'AQ==');
    emitMtu(3);
    emitMtu(185);

    expect((await attempt).maxFrameLength).toBe(182);
  });

  test('rejects if advertising fails', async () => {
    nativeGattServer.startServer.mockRejectedValueOnce(
      new Error('errorCode 2'),
    );

    const { attempt } = await startAdvertising();

    await expect(attempt).rejects.toThrow('errorCode 2');
  });

  test('stops the server on abort', async () => {
    const { controller } = await startAdvertising();

    controller.abort();
    await flushPromises();

    expect(nativeGattServer.stopServer).toHaveBeenCalledTimes(1);
  });
});

describe('a connection', () => {
  test('delivers only the writes of the accepted watch', async () => {
    const { listener } = await acceptWatch();

    emitWrite(TO_PHONE_UUID, 'CQ==', OTHER_ADDRESS);
    emitWrite(TO_PHONE_UUID, 'AQID');

    expect(listener.onFrame.mock.calls).toEqual([[Uint8Array.of(1, 2, 3)]]);
  });

  test('keeps one notification outstanding', async () => {
    const { connection } = await acceptWatch();
    nativeGattServer.sendNotification.mockReturnValueOnce(
      new Promise(() => {}),
    );

    Promise.allSettled([
      connection.sendFrame(Uint8Array.of(1)),
      connection.sendFrame(Uint8Array.of(2)),
    ]);
    await flushPromises();

    expect(nativeGattServer.sendNotification.mock.calls).toEqual([
      [WATCH_ADDRESS, 'AQ=='],
    ]);
  });

  test('stops the server if a notification is never confirmed', async () => {
    const { connection } = await acceptWatch();
    nativeGattServer.sendNotification.mockReturnValueOnce(
      new Promise(() => {}),
    );
    connection.sendFrame(Uint8Array.of(1)).catch(() => {});

    await jest.advanceTimersByTimeAsync(OPERATION_TIMEOUT_MS);

    expect(nativeGattServer.stopServer).toHaveBeenCalled();
  });

  test.each([
    [
      'disconnects',
      () => nativeGattServer.onDeviceDisconnected.emit(WATCH_ADDRESS),
    ],
    ['closes it', () => emitMtu(CLOSING_MTU)],
    ['opens another', () => emitMtu(517)],
  ])('is lost when the watch %s', async (_name, emitLoss) => {
    const { listener } = await acceptWatch();

    emitLoss();

    expect(listener.onLost).toHaveBeenCalledTimes(1);
  });

  test('ignores the disconnection of another device', async () => {
    const { listener } = await acceptWatch();

    nativeGattServer.onDeviceDisconnected.emit(OTHER_ADDRESS);

    expect(listener.onLost).not.toHaveBeenCalled();
  });

  test('tells the watch when it is closed', async () => {
    const { connection } = await acceptWatch();

    connection.close();
    await flushPromises();

    expect(nativeGattServer.sendNotification).toHaveBeenCalledWith(
      WATCH_ADDRESS,
      CLOSING_NOTIFICATION,
    );
  });

  test('does not notify a watch that has disconnected', async () => {
    await acceptWatch();

    nativeGattServer.onDeviceDisconnected.emit(WATCH_ADDRESS);
    await flushPromises();

    expect(nativeGattServer.sendNotification).not.toHaveBeenCalled();
  });
});
