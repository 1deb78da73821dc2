import { createEmitter } from '../../src/core/common/emitter';
import { createObservable } from '../../src/core/common/observable';
import { subscribeToAbort } from '../../src/core/link/abortSignals';
import type {
  BluetoothState,
  FrameConnection,
  FrameListener,
  FrameTransport,
} from '../../src/core/link/frameTransport';

const DEFAULT_MTU = 517;
const ATT_HEADER_BYTES = 3;
const MAX_ATTRIBUTE_BYTES = 512;
/** Only a file chunk makes one side send this many bytes in a row. */
const MIN_CHUNK_BYTES = 400;
/** Shorter transmission times accumulate, because timers are not that precise. */
const MIN_DELAY_MS = 20;

type LinkSide = 'watch' | 'phone';

export interface RecordedFrame {
  sender: LinkSide;
  bytes: Uint8Array;
}

export interface FakeTransportPair {
  /**
   * Returns the transport of one device. Calling it again for the same `side`
   * simulates a restarted or new device: the earlier transport stops working.
   */
  createTransport(side: LinkSide): FrameTransport;
  /** Applies from the next connection. */
  setMtu(mtu: number): void;
  /** The default is `Infinity`, which uses no timer. */
  setBytesPerSecond(bytesPerSecond: number): void;
  /** Out of range, the connection is lost and no new one opens. */
  setInRange(isInRange: boolean): void;
  setBluetoothState(side: LinkSide, state: BluetoothState): void;
  /** Alters one byte of the next file chunk. */
  corruptNextChunk(): void;
  /** Delivers `frameCount` more frames, then loses the connection once. */
  disconnectAfterFrames(frameCount: number): void;
  /** Returns an array that receives every frame delivered from now on. */
  recordFrames(): RecordedFrame[];
}

interface Endpoint {
  listener: FrameListener;
  onConnected(connection: FrameConnection): void;
}

type Endpoints = Record<LinkSide, Endpoint>;

const PEER_SIDES = { watch: 'phone', phone: 'watch' } as const;

export function createFakeTransportPair(): FakeTransportPair {
  const bluetoothStates = {
    watch: createObservable<BluetoothState>('on'),
    phone: createObservable<BluetoothState>('on'),
  };
  const deliveries = createEmitter<RecordedFrame>();
  const transports: Partial<Record<LinkSide, FrameTransport>> = {};
  let pendingEndpoints: Partial<Endpoints> = {};
  let connectedEndpoints: Endpoints | null = null;
  let mtu = DEFAULT_MTU;
  let bytesPerSecond = Infinity;
  let isInRange = true;
  let shouldCorruptChunk = false;
  let framesUntilDisconnect = Infinity;
  let pendingDelayMs = 0;
  let lastSender: LinkSide | null = null;
  let consecutiveByteCount = 0;

  function disconnect(notifiedSides: LinkSide[] = ['watch', 'phone']): void {
    const endpoints = connectedEndpoints;
    connectedEndpoints = null;
    notifiedSides.forEach(side => endpoints?.[side].listener.onLost());
  }

  async function waitForTransmission(byteCount: number): Promise<void> {
    pendingDelayMs += (byteCount / bytesPerSecond) * 1000;
    if (pendingDelayMs >= MIN_DELAY_MS) {
      const delayMs = pendingDelayMs;
      pendingDelayMs = 0;
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
  }

  function applyCorruption(sender: LinkSide, frame: Uint8Array): Uint8Array {
    consecutiveByteCount =
      frame.length + (sender === lastSender ? consecutiveByteCount : 0);
    lastSender = sender;
    const bytes = frame.slice();
    if (shouldCorruptChunk && consecutiveByteCount >= MIN_CHUNK_BYTES) {
      shouldCorruptChunk = false;
      bytes[bytes.length - 1] += 1;
    }
    return bytes;
  }

  function createConnection(
    side: LinkSide,
    endpoints: Endpoints,
  ): FrameConnection {
    const maxFrameLength = Math.min(
      mtu - ATT_HEADER_BYTES,
      MAX_ATTRIBUTE_BYTES,
    );
    return {
      maxFrameLength,
      async sendFrame(frame) {
        if (frame.length > maxFrameLength) {
          throw new RangeError(
            `frame length ${frame.length} exceeds maxFrameLength ${maxFrameLength}`,
          );
        }
        await waitForTransmission(frame.length);
        if (connectedEndpoints === endpoints && framesUntilDisconnect-- === 0) {
          framesUntilDisconnect = Infinity;
          disconnect();
        }
        if (connectedEndpoints !== endpoints) {
          throw new Error('connection is closed');
        }
        const bytes = applyCorruption(side, frame);
        deliveries.emit({ sender: side, bytes });
        endpoints[PEER_SIDES[side]].listener.onFrame(bytes);
      },
      close() {
        if (connectedEndpoints === endpoints) {
          disconnect([PEER_SIDES[side]]);
        }
      },
    };
  }

  function updateConnection(): void {
    const { watch, phone } = pendingEndpoints;
    const isReachable =
      isInRange &&
      Object.values(bluetoothStates).every(state => state.getValue() === 'on');
    if (!isReachable) {
      disconnect();
    } else if (watch && phone) {
      pendingEndpoints = {};
      connectedEndpoints = { watch, phone };
      watch.onConnected(createConnection('watch', connectedEndpoints));
      phone.onConnected(createConnection('phone', connectedEndpoints));
    }
  }

  function setBluetoothState(side: LinkSide, state: BluetoothState): void {
    bluetoothStates[side].setValue(state);
    updateConnection();
  }

  function createTransport(side: LinkSide): FrameTransport {
    const transport: FrameTransport = {
      getBluetoothState: async () => bluetoothStates[side].getValue(),
      onBluetoothStateChange: bluetoothStates[side].subscribe,
      // Simulates a user who turns Bluetooth on in the system settings.
      openBluetoothSettings: async () => setBluetoothState(side, 'on'),
      openConnection: (listener, signal) =>
        new Promise((resolve, reject) => {
          const isCurrent = transports[side] === transport;
          const unsubscribe = subscribeToAbort(signal, () => {
            if (pendingEndpoints[side]?.listener === listener) {
              delete pendingEndpoints[side];
            }
            reject(new Error('openConnection was aborted'));
          });
          function onConnected(connection: FrameConnection): void {
            unsubscribe();
            resolve(connection);
          }
          if (isCurrent && !signal.aborted) {
            pendingEndpoints[side] = { listener, onConnected };
            updateConnection();
          }
        }),
    };
    transports[side] = transport;
    delete pendingEndpoints[side];
    disconnect();
    return transport;
  }

  return {
    createTransport,
    setBluetoothState,
    setMtu(value) {
      mtu = value;
    },
    setBytesPerSecond(value) {
      bytesPerSecond = value;
    },
    setInRange(value) {
      isInRange = value;
      updateConnection();
    },
    corruptNextChunk() {
      shouldCorruptChunk = true;
    },
    disconnectAfterFrames(frameCount) {
      framesUntilDisconnect = frameCount;
    },
    recordFrames() {
      const frames: RecordedFrame[] = [];
      deliveries.subscribe(frame => frames.push(frame));
      return frames;
    },
  };
}
