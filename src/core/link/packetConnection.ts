import { createTaskQueue } from '../common/taskQueue';
import { subscribeToAbort } from './abortSignals';
import type { FrameListener, FrameTransport } from './frameTransport';
import { createPacketAssembler, splitPacket } from './framing';
import { LinkError } from './linkErrors';

/** A connection that receives no frame during one whole interval is lost. */
const INACTIVITY_INTERVAL_MS = 20_000;

export type OpenFrameConnection = FrameTransport['openConnection'];

/** Ordered packets of any size up to one chunk. */
export interface PacketConnection {
  sendPacket(packet: Uint8Array): Promise<void>;
  /** Allows one pending call. After a loss it rejects, once every received packet has been read. */
  receivePacket(): Promise<Uint8Array>;
}

interface PacketInbox extends FrameListener {
  receivePacket(): Promise<Uint8Array>;
  /** Ends the inbox unless a frame has arrived since the previous call. */
  checkActivity(): void;
}

function createPacketInbox(): PacketInbox {
  const assemblePacket = createPacketAssembler();
  const packets: Uint8Array[] = [];
  let notifyReader: (() => void) | undefined;
  let hasActivity = false;
  let isLost = false;

  function markLost(): void {
    isLost = true;
    notifyReader?.();
  }

  async function receivePacket(): Promise<Uint8Array> {
    if (packets.length === 0 && !isLost) {
      await new Promise<void>(resolve => {
        notifyReader = resolve;
      });
    }
    const packet = packets.shift();
    if (!packet) {
      throw new LinkError('linkLost', 'connection was lost while receiving');
    }
    return packet;
  }

  return {
    receivePacket,
    onLost: markLost,
    onFrame(frame) {
      hasActivity = true;
      try {
        const packet = isLost ? null : assemblePacket(frame);
        if (packet) {
          packets.push(packet);
          notifyReader?.();
        }
      } catch {
        markLost();
      }
    },
    checkActivity() {
      if (!hasActivity) {
        markLost();
      }
      hasActivity = false;
    },
  };
}

/** Opens a connection, passes it to `exchangePackets`, and closes it when that ends or `signal` aborts. */
export async function runPacketConnection(
  openConnection: OpenFrameConnection,
  signal: AbortSignal,
  exchangePackets: (connection: PacketConnection) => Promise<void>,
): Promise<void> {
  const inbox = createPacketInbox();
  const frameConnection = await openConnection(inbox, signal);
  const enqueueTask = createTaskQueue();
  const inactivityTimer = setInterval(
    inbox.checkActivity,
    INACTIVITY_INTERVAL_MS,
  );
  let isClosed = false;

  function closeConnection(): void {
    if (!isClosed) {
      isClosed = true;
      clearInterval(inactivityTimer);
      frameConnection.close();
      inbox.onLost();
    }
  }

  async function sendFrames(packet: Uint8Array): Promise<void> {
    try {
      for (const frame of splitPacket(packet, frameConnection.maxFrameLength)) {
        if (isClosed) {
          throw new Error('connection is closed');
        }
        await frameConnection.sendFrame(frame);
      }
    } catch (cause) {
      closeConnection();
      throw new LinkError('linkLost', 'connection was lost while sending', {
        cause,
      });
    }
  }

  const unsubscribe = subscribeToAbort(signal, closeConnection);
  try {
    await exchangePackets({
      sendPacket: packet => enqueueTask(() => sendFrames(packet)),
      receivePacket: inbox.receivePacket,
    });
  } finally {
    unsubscribe();
    closeConnection();
  }
}
