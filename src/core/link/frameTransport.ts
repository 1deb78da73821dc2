import type { Subscribe } from '../common/emitter';

export type BluetoothState = 'on' | 'off' | 'unsupported';

export interface FrameListener {
  onFrame(frame: Uint8Array): void;
  /** Called once if the connection is lost, and not after `close`. */
  onLost(): void;
}

export interface FrameConnection {
  /** In bytes: `min(mtu - 3, 512)`. */
  maxFrameLength: number;
  /** Resolves when the next frame may be sent. Rejects if the connection is lost. */
  sendFrame(frame: Uint8Array): Promise<void>;
  close(): void;
}

/** Ordered, unauthenticated frames between the watch and the phone. */
export interface FrameTransport {
  getBluetoothState(): Promise<BluetoothState>;
  onBluetoothStateChange: Subscribe<BluetoothState>;
  openBluetoothSettings(): Promise<void>;
  /**
   * Makes one attempt: the watch scans and connects, and the phone advertises
   * and accepts. Stays pending until a peer connects. Rejects on a Bluetooth
   * failure or when `signal` aborts. The caller owns timeouts and retries.
   */
  openConnection(
    listener: FrameListener,
    signal: AbortSignal,
  ): Promise<FrameConnection>;
}
