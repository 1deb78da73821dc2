import type { Subscribe } from '../common/emitter';
import type { Observable } from '../common/observable';
import type { RefusalReason } from './linkErrors';
import type { LinkState } from './linkState';

export type ConnectResult = 'paired' | 'cancelled' | RefusalReason;

/** Encrypted, authenticated and ordered messages of up to 64 KB plus a small envelope. */
export interface ChunkChannel {
  /** Rejects with a `LinkError` unless the peer is connected. */
  send(chunk: Uint8Array): Promise<void>;
  onChunk: Subscribe<Uint8Array>;
  /** Emits when a connection ends, for any reason. */
  onLost: Subscribe<void>;
}

/**
 * The link to the other device. Once paired, it reconnects by itself while
 * Bluetooth is available and the app is in the foreground.
 */
export interface DeviceLink<Code> extends ChunkChannel {
  state: Observable<LinkState>;
  isConnected: Observable<boolean>;
  /**
   * Pairs with the peer that has the same code. An earlier pairing is replaced
   * only on success. The watch keeps waiting after it has refused a phone.
   */
  connect(code: Code): Promise<ConnectResult>;
  /** Resolves a pending `connect` with 'cancelled'. */
  cancelConnect(): void;
  /** Removes the stored secret, on the peer too if it is connected. */
  unpair(): Promise<void>;
  /** Emits when either device has ended the pairing. */
  onUnpaired: Subscribe<void>;
  /** Shows the system prompt, or the app's settings if the permission is blocked. */
  requestPermission(): Promise<void>;
  dispose(): void;
}
