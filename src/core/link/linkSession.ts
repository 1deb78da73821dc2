import { encode } from '@msgpack/msgpack';
import { z } from 'zod';
import { bytesSchema, decodeMessage } from './messageCodec';
import type { PacketConnection } from './packetConnection';

const HEARTBEAT_INTERVAL_MS = 5000;
const MAX_PEER_NAME_LENGTH = 64;

const identitySchema = z.object({ name: z.string() });

const sessionMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('chunk'), chunk: bytesSchema }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('unpair') }),
]);

type SessionMessage = z.infer<typeof sessionMessageSchema>;

type SessionEndReason = 'lost' | 'unpaired';

/** One authenticated connection. */
export interface LinkSession {
  peerName: string;
  sendMessage(message: SessionMessage): Promise<void>;
  /** Delivers chunks and sends heartbeats until the session ends. An invalid message ends it as 'lost'. */
  receiveChunks(
    onChunk: (chunk: Uint8Array) => void,
  ): Promise<SessionEndReason>;
}

/** Exchanges device names over `connection`, which must be encrypted. */
export async function openSession(
  connection: PacketConnection,
  deviceName: string,
): Promise<LinkSession> {
  await connection.sendPacket(encode({ name: deviceName }));
  const identity = decodeMessage(
    await connection.receivePacket(),
    identitySchema,
  );

  function sendMessage(message: SessionMessage): Promise<void> {
    return connection.sendPacket(encode(message));
  }

  function sendHeartbeat(): void {
    // A failed send closes the connection, which `receiveChunks` reports.
    sendMessage({ type: 'heartbeat' }).catch(() => {});
  }

  return {
    peerName: identity.name.slice(0, MAX_PEER_NAME_LENGTH),
    sendMessage,
    async receiveChunks(onChunk) {
      const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
      try {
        while (true) {
          const message = decodeMessage(
            await connection.receivePacket(),
            sessionMessageSchema,
          );
          if (message.type === 'unpair') {
            return 'unpaired';
          }
          if (message.type === 'chunk') {
            onChunk(message.chunk);
          }
        }
      } catch {
        return 'lost';
      } finally {
        clearInterval(heartbeatTimer);
      }
    },
  };
}
