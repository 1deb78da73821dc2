import { BleManager } from 'react-native-ble-plx';
import type { FrameTransport } from '../../core/link/frameTransport';
import { fromNativeEvent } from '../fromNativeEvent';
import NativeGattServer from '../specs/NativeGattServer';
import { createBluetoothTransport } from './bluetoothTransport';
import { ignoreCleanupError, type ConnectionScope } from './connectionScope';
import {
  CLOSING_MTU,
  CLOSING_NOTIFICATION,
  CONTROL_UUID,
  decodeControlValue,
  MIN_MTU,
} from './gattProfile';
import { createGattServer } from './gattServer';

interface Watch {
  address: string;
  mtu: number;
  /** False once the watch has closed the connection or disconnected. */
  isListening: boolean;
}

const onWrite = fromNativeEvent(NativeGattServer.onCharacteristicWrite);
const onDisconnected = fromNativeEvent(NativeGattServer.onDeviceDisconnected);

/** Resolves with the first device that writes a valid MTU. */
function waitForWatch(scope: ConnectionScope): Promise<Watch> {
  return new Promise(resolve => {
    const unsubscribe = onWrite(
      ({ address, characteristicUuid, base64Value }) => {
        if (characteristicUuid === CONTROL_UUID) {
          const mtu = decodeControlValue(base64Value);
          if (mtu >= MIN_MTU) {
            resolve({ address, mtu, isListening: true });
          }
        }
      },
    );
    scope.addCleanup(unsubscribe);
  });
}

function monitorWatch(
  watch: Watch,
  scope: ConnectionScope,
  onValue: (base64Value: string) => void,
): void {
  const unsubscribeFromWrites = onWrite(write => {
    if (write.address !== watch.address) {
      return;
    }
    if (write.characteristicUuid === CONTROL_UUID) {
      // A second MTU means that the watch app restarted. It is told to connect again.
      watch.isListening = decodeControlValue(write.base64Value) !== CLOSING_MTU;
      scope.end(new Error('watch closed the connection'));
    } else {
      onValue(write.base64Value);
    }
  });
  const unsubscribeFromDisconnections = onDisconnected(address => {
    if (address === watch.address) {
      watch.isListening = false;
      scope.end(new Error('watch disconnected'));
    }
  });
  scope.addCleanup(unsubscribeFromWrites);
  scope.addCleanup(unsubscribeFromDisconnections);
}

/** The phone's transport: it advertises the service and accepts one watch. */
export function createPeripheralTransport(): FrameTransport {
  const server = createGattServer();

  return createBluetoothTransport(new BleManager(), async (scope, onValue) => {
    let acceptedWatch: Watch | null = null;
    scope.addCleanup(() => {
      if (acceptedWatch?.isListening) {
        server
          .sendNotification(acceptedWatch.address, CLOSING_NOTIFICATION)
          .catch(ignoreCleanupError);
      }
      server.stopServer();
    });

    const [watch] = await Promise.all([
      waitForWatch(scope),
      server.startServer(),
    ]);
    acceptedWatch = watch;
    monitorWatch(watch, scope, onValue);
    return {
      mtu: watch.mtu,
      sendValue: value => server.sendNotification(watch.address, value),
    };
  });
}
