import { createObservable, type Observable } from '../common/observable';
import type { DeviceServices } from '../device/services';
import type { FrameTransport } from './frameTransport';
import type { BluetoothStatus } from './linkState';

export interface BluetoothAccess {
  status: Observable<BluetoothStatus>;
  /** Bluetooth is on and permitted, and the app is in the foreground. */
  isAvailable: Observable<boolean>;
  /** Shows the system prompt, or the app's settings if the permission is blocked. */
  requestPermission(): Promise<void>;
  dispose(): void;
}

export function isBluetoothReady({
  bluetoothState,
  permissionStatus,
}: BluetoothStatus): boolean {
  return bluetoothState === 'on' && permissionStatus === 'granted';
}

export async function createBluetoothAccess(
  { permissions, appLifecycle: { isForeground } }: DeviceServices,
  transport: FrameTransport,
): Promise<BluetoothAccess> {
  const status = createObservable<BluetoothStatus>({
    bluetoothState: 'off',
    permissionStatus: 'denied',
  });
  const isAvailable = createObservable(false);

  function updateStatus(changes: Partial<BluetoothStatus>): void {
    status.setValue({ ...status.getValue(), ...changes });
    isAvailable.setValue(
      isForeground.getValue() && isBluetoothReady(status.getValue()),
    );
  }

  async function refreshStatus(): Promise<void> {
    const isGranted = await permissions.isGranted('bluetooth');
    // Only a request tells 'blocked' from 'denied'.
    const missingStatus =
      status.getValue().permissionStatus === 'blocked' ? 'blocked' : 'denied';
    updateStatus({ permissionStatus: isGranted ? 'granted' : missingStatus });
    updateStatus({ bluetoothState: await transport.getBluetoothState() });
  }

  const subscriptions = [
    transport.onBluetoothStateChange(bluetoothState =>
      updateStatus({ bluetoothState }),
    ),
    isForeground.subscribe(isResumed =>
      isResumed ? refreshStatus() : isAvailable.setValue(false),
    ),
  ];
  await refreshStatus();

  return {
    status,
    isAvailable,
    async requestPermission() {
      const wasBlocked = status.getValue().permissionStatus === 'blocked';
      const permissionStatus = await permissions.requestPermission('bluetooth');
      updateStatus({
        permissionStatus,
        bluetoothState: await transport.getBluetoothState(),
      });
      if (wasBlocked && permissionStatus === 'blocked') {
        await permissions.openAppSettings();
      }
    },
    dispose: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}
