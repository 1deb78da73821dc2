import {
  BleManager,
  ConnectionPriority,
  ScanMode,
  type Device,
} from 'react-native-ble-plx';
import type { FrameTransport } from '../../core/link/frameTransport';
import {
  createBluetoothTransport,
  type GattChannel,
} from './bluetoothTransport';
import { ignoreCleanupError, type ConnectionScope } from './connectionScope';
import {
  CLOSING_MTU,
  CLOSING_NOTIFICATION,
  CONTROL_UUID,
  encodeControlValue,
  MAX_MTU,
  SERVICE_UUID,
  TO_PHONE_UUID,
  TO_WATCH_UUID,
} from './gattProfile';

function scanForPhone(
  manager: BleManager,
  scope: ConnectionScope,
): Promise<Device> {
  function stopScan(): void {
    manager.stopDeviceScan().catch(ignoreCleanupError);
  }

  scope.addCleanup(stopScan);
  return new Promise<Device>((resolve, reject) => {
    manager
      .startDeviceScan(
        [SERVICE_UUID],
        { scanMode: ScanMode.LowLatency },
        (error, device) => (device ? resolve(device) : reject(error)),
      )
      .catch(reject);
  }).finally(stopScan);
}

function writeControlValue(phone: Device, mtu: number): Promise<unknown> {
  return phone.writeCharacteristicWithResponseForService(
    SERVICE_UUID,
    CONTROL_UUID,
    encodeControlValue(mtu),
  );
}

function monitorPhone(
  phone: Device,
  scope: ConnectionScope,
  onValue: (base64Value: string) => void,
): void {
  const disconnection = phone.onDisconnected(() =>
    scope.end(new Error('phone disconnected')),
  );
  const notifications = phone.monitorCharacteristicForService(
    SERVICE_UUID,
    TO_WATCH_UUID,
    (error, characteristic) => {
      const value = characteristic?.value ?? CLOSING_NOTIFICATION;
      if (value === CLOSING_NOTIFICATION) {
        scope.end(error ?? new Error('phone closed the connection'));
      } else {
        onValue(value);
      }
    },
  );
  scope.addCleanup(() => {
    disconnection.remove();
    notifications.remove();
  });
}

async function connectToPhone(
  phone: Device,
  scope: ConnectionScope,
  onValue: (base64Value: string) => void,
): Promise<GattChannel> {
  const { runOperation } = scope;
  // Android caches the services of a bonded phone, and ours exists only while its app is open.
  await runOperation(() => phone.connect({ refreshGatt: 'OnConnected' }));
  await runOperation(() =>
    phone.requestConnectionPriority(ConnectionPriority.High),
  );
  const { mtu } = await runOperation(() => phone.requestMTU(MAX_MTU));
  await runOperation(() => phone.discoverAllServicesAndCharacteristics());
  // GATT operations run in call order, so notifications are on before the phone sees the write.
  monitorPhone(phone, scope, onValue);
  await runOperation(() => writeControlValue(phone, mtu));
  return {
    mtu,
    // This resolves once the Bluetooth stack has room for the next write.
    sendValue: value =>
      phone.writeCharacteristicWithoutResponseForService(
        SERVICE_UUID,
        TO_PHONE_UUID,
        value,
      ),
  };
}

async function disconnectFromPhone(phone: Device): Promise<void> {
  // The response also confirms that all earlier frames have arrived.
  await writeControlValue(phone, CLOSING_MTU).catch(ignoreCleanupError);
  await phone.cancelConnection().catch(ignoreCleanupError);
}

/** The watch's transport: it scans for the phone's service and connects. */
export function createCentralTransport(): FrameTransport {
  const manager = new BleManager();
  let previousDisconnection = Promise.resolve();

  return createBluetoothTransport(manager, async (scope, onValue) => {
    // An unfinished disconnection would cancel the new connection to the same address.
    await previousDisconnection;
    const phone = await scope.runOperation(() => scanForPhone(manager, scope));
    scope.addCleanup(() => {
      previousDisconnection = disconnectFromPhone(phone);
    });
    return connectToPhone(phone, scope, onValue);
  });
}
