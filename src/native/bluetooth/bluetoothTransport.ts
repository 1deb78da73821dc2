import { base64 } from '@scure/base';
import { State, type BleManager } from 'react-native-ble-plx';
import { subscribeToAbort } from '../../core/link/abortSignals';
import type {
  BluetoothState,
  FrameTransport,
} from '../../core/link/frameTransport';
import { fromNativeEvent } from '../fromNativeEvent';
import NativeDevice from '../specs/NativeDevice';
import { createConnectionScope, type ConnectionScope } from './connectionScope';
import { computeMaxFrameLength } from './gattProfile';

export interface GattChannel {
  mtu: number;
  sendValue(base64Value: string): Promise<unknown>;
}

/** Connects in one Bluetooth role. It registers its cleanups with `scope`, and ends `scope` if the peer is lost. */
type OpenChannel = (
  scope: ConnectionScope,
  onValue: (base64Value: string) => void,
) => Promise<GattChannel>;

function toBluetoothState(state: State): BluetoothState {
  if (state === State.Unsupported) {
    return 'unsupported';
  }
  return state === State.PoweredOn ? 'on' : 'off';
}

/** The part of the transport that is the same for the central and the peripheral. */
export function createBluetoothTransport(
  manager: BleManager,
  openChannel: OpenChannel,
): FrameTransport {
  const onBluetoothStateChange = fromNativeEvent<BluetoothState>(listener =>
    manager.onStateChange(state => listener(toBluetoothState(state))),
  );

  function endWhenBluetoothStops(scope: ConnectionScope): void {
    const unsubscribe = onBluetoothStateChange(state => {
      if (state !== 'on') {
        scope.end(new Error(`Bluetooth state changed to ${state}`));
      }
    });
    scope.addCleanup(unsubscribe);
  }

  return {
    getBluetoothState: async () => toBluetoothState(await manager.state()),
    onBluetoothStateChange,
    openBluetoothSettings: async () => {
      await NativeDevice.openSystemSettings(
        'android.settings.BLUETOOTH_SETTINGS',
      );
    },
    openConnection: async (listener, signal) => {
      const scope = createConnectionScope();
      let isClosedLocally = false;

      function close(): void {
        isClosedLocally = true;
        scope.end(new Error('connection was closed or aborted'));
      }

      function deliverValue(base64Value: string): void {
        if (!scope.hasEnded()) {
          listener.onFrame(base64.decode(base64Value));
        }
      }

      endWhenBluetoothStops(scope);
      const unsubscribeFromAbort = subscribeToAbort(signal, close);
      try {
        const channel = await scope.runOperation(() =>
          openChannel(scope, deliverValue),
        );
        scope.addCleanup(() => {
          if (!isClosedLocally) {
            listener.onLost();
          }
        });
        return {
          maxFrameLength: computeMaxFrameLength(channel.mtu),
          sendFrame: async frame => {
            await scope.runOperation(() =>
              channel.sendValue(base64.encode(frame)),
            );
          },
          close,
        };
      } catch (error) {
        close();
        throw error;
      } finally {
        unsubscribeFromAbort();
      }
    },
  };
}
