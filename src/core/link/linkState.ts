import type { PermissionStatus } from '../device/permissions';
import type { BluetoothState } from './frameTransport';

/**
 * 'pending': a pairing code is in use. 'paired': connected. 'lost': a secret is
 * stored but the peer is not connected.
 */
export type PairingState = 'unpaired' | 'pending' | 'paired' | 'lost';

export interface BluetoothStatus {
  bluetoothState: BluetoothState;
  /** 'denied' also covers a permission that has not been requested yet. */
  permissionStatus: PermissionStatus;
}

export interface LinkState extends BluetoothStatus {
  pairingState: PairingState;
  /** The device name of the paired peer. Null if no secret is stored. */
  peerName: string | null;
}
