import { DeviceEventEmitter } from 'react-native';
import {
  emitAdapterState,
  emitDisconnection,
  emitNotification,
  emitScanError,
  emitScanResult,
  nativeBle,
} from '../../../test/nativeModules/bleModule';
import '../../../test/nativeModules/deviceModules';
import { flushPromises } from '../../../test/nativeModules/registerNativeModule';
import { startConnectionAttempt } from '../../../test/nativeModules/startConnectionAttempt';
import { createCentralTransport } from './centralTransport';
import {
  CLOSING_MTU,
  CLOSING_NOTIFICATION,
  CONTROL_UUID,
  encodeControlValue,
  TO_PHONE_UUID,
} from './gattProfile';

const SCAN_START_FAILED = 600;

afterEach(() => {
  DeviceEventEmitter.removeAllListeners();
  jest.clearAllMocks();
});

async function connectToPhone() {
  const context = await startConnectionAttempt(createCentralTransport());
  emitScanResult();
  return { ...context, connection: await context.attempt };
}

function getLastWrite() {
  const [, , uuid, value] =
    nativeBle.writeCharacteristicForDevice.mock.lastCall;
  return { uuid, value };
}

test.each([
  ['PoweredOn', 'on'],
  ['PoweredOff', 'off'],
  ['Resetting', 'off'],
  ['Unsupported', 'unsupported'],
])('reports the adapter state %s as %s', async (state, expected) => {
  nativeBle.state.mockResolvedValueOnce(state);

  expect(await createCentralTransport().getBluetoothState()).toBe(expected);
});

describe('an attempt', () => {
  test.each([
    [23, 20],
    [185, 182],
    [517, 512],
  ])('turns MTU %d into frames of %d bytes', async (mtu, expectedLength) => {
    nativeBle.requestMTUForDevice.mockResolvedValueOnce({ mtu });

    const { connection } = await connectToPhone();

    expect(connection.maxFrameLength).toBe(expectedLength);
  });

  test('tells the phone the negotiated MTU', async () => {
    nativeBle.requestMTUForDevice.mockResolvedValueOnce({ mtu: 185 });

    await connectToPhone();

    expect(getLastWrite()).toEqual({
      uuid: CONTROL_UUID,
      value: encodeControlValue(185),
    });
  });

  test('stops the scan when it finds the phone', async () => {
    await connectToPhone();

    expect(nativeBle.stopDeviceScan).toHaveBeenCalled();
  });

  test('stops the scan on abort', async () => {
    const { attempt, controller } = await startConnectionAttempt(
      createCentralTransport(),
    );

    controller.abort();

    await expect(attempt).rejects.toThrow('aborted');
    expect(nativeBle.stopDeviceScan).toHaveBeenCalled();
  });

  test('does not scan with an aborted signal', async () => {
    const attempt = createCentralTransport().openConnection(
      {},
      AbortSignal.abort(),
    );

    await expect(attempt).rejects.toThrow('aborted');
    expect(nativeBle.startDeviceScan).not.toHaveBeenCalled();
  });

  test('rejects on a scan error', async () => {
    const { attempt } = await startConnectionAttempt(createCentralTransport());

    emitScanError(SCAN_START_FAILED);

    await expect(attempt).rejects.toMatchObject({
      errorCode: SCAN_START_FAILED,
    });
  });

  test('cancels a pending connection on abort', async () => {
    nativeBle.connectToDevice.mockReturnValueOnce(new Promise(() => {}));
    const { controller } = await startConnectionAttempt(
      createCentralTransport(),
    );
    emitScanResult();
    await flushPromises();

    controller.abort();
    await flushPromises();

    expect(nativeBle.cancelDeviceConnection).toHaveBeenCalled();
  });

  test('disconnects if service discovery fails', async () => {
    nativeBle.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValueOnce(
      new Error('status 133'),
    );

    await expect(connectToPhone()).rejects.toMatchObject({
      reason: 'status 133',
    });
    await flushPromises();

    expect(nativeBle.cancelDeviceConnection).toHaveBeenCalled();
  });

  test('waits for the previous disconnection', async () => {
    const { transport, connection } = await connectToPhone();
    nativeBle.cancelDeviceConnection.mockReturnValueOnce(new Promise(() => {}));
    connection.close();

    await startConnectionAttempt(transport);

    expect(nativeBle.startDeviceScan).toHaveBeenCalledTimes(1);
  });
});

describe('a connection', () => {
  test('writes a frame', async () => {
    const { connection } = await connectToPhone();

    await connection.sendFrame(Uint8Array.of(1, 2, 3));

    expect(getLastWrite()).toEqual({ uuid: TO_PHONE_UUID, value: 'AQID' });
  });

  test('delivers a notification as a frame', async () => {
    const { listener } = await connectToPhone();

    emitNotification('AQID');

    expect(listener.onFrame).toHaveBeenCalledWith(Uint8Array.of(1, 2, 3));
  });

  test('stays open when the signal of its attempt aborts', async () => {
    const { connection, controller } = await connectToPhone();

    controller.abort();

    await expect(
      connection.sendFrame(Uint8Array.of(1)),
    ).resolves.toBeUndefined();
  });

  test.each([
    ['the phone disconnects', emitDisconnection],
    ['the phone closes it', () => emitNotification(CLOSING_NOTIFICATION)],
    ['Bluetooth turns off', () => emitAdapterState('PoweredOff')],
  ])('reports one loss when %s', async (_name, emitLoss) => {
    const { listener } = await connectToPhone();

    emitLoss();
    emitLoss();

    expect(listener.onLost).toHaveBeenCalledTimes(1);
  });

  test('rejects a pending write when it is lost', async () => {
    const { connection } = await connectToPhone();
    nativeBle.writeCharacteristicForDevice.mockReturnValueOnce(
      new Promise(() => {}),
    );
    const pendingWrite = connection.sendFrame(Uint8Array.of(1));

    emitDisconnection();

    await expect(pendingWrite).rejects.toThrow('phone disconnected');
  });

  test('tells the phone when it is closed', async () => {
    const { connection } = await connectToPhone();

    connection.close();

    expect(getLastWrite()).toEqual({
      uuid: CONTROL_UUID,
      value: encodeControlValue(CLOSING_MTU),
    });
  });

  test('does not call the listener after it is closed', async () => {
    const { connection, listener } = await connectToPhone();

    connection.close();
    emitNotification('AQID');
    emitDisconnection();

    expect(listener.onFrame).not.toHaveBeenCalled();
    expect(listener.onLost).not.toHaveBeenCalled();
  });
});
