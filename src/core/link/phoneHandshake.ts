import { encode } from '@msgpack/msgpack';
import { equalBytes } from '@noble/curves/utils.js';
import type { z } from 'zod';
import {
  confirmationSchema,
  PROTOCOL_VERSION,
  refusalSchema,
  shareSchema,
  versionSchema,
  type Credential,
} from './handshakeMessages';
import {
  deriveSessionKeys,
  startSecretExchange,
  type SessionKeys,
} from './keyExchange';
import { LinkError, RefusalError } from './linkErrors';
import { decodeMessage } from './messageCodec';
import type { PacketConnection } from './packetConnection';
import { startCodeExchange } from './spake2';

async function receiveReply<Reply>(
  connection: PacketConnection,
  schema: z.ZodType<Reply>,
): Promise<Reply> {
  const packet = await connection.receivePacket();
  const { refusal } = decodeMessage(packet, refusalSchema.partial());
  if (refusal) {
    throw new RefusalError(
      refusal,
      `watch refused the handshake with reason ${refusal}`,
    );
  }
  return decodeMessage(packet, schema);
}

/** Rejects with a `RefusalError` if the watch refuses `credential`. */
export async function performPhoneHandshake(
  connection: PacketConnection,
  credential: Credential<string>,
): Promise<SessionKeys> {
  // The watch's first message shows that it has subscribed to notifications.
  await receiveReply(connection, versionSchema);
  const exchange =
    credential.method === 'code'
      ? startCodeExchange('A', credential.code)
      : startSecretExchange('A', credential.secret);
  await connection.sendPacket(
    encode({
      version: PROTOCOL_VERSION,
      method: credential.method,
      share: exchange.share,
    }),
  );
  const { share } = await receiveReply(connection, shareSchema);
  const { sharedKey, confirmations } = exchange.finish(share);
  await connection.sendPacket(encode({ confirmation: confirmations.A }));
  const { confirmation } = await receiveReply(connection, confirmationSchema);
  if (!equalBytes(confirmation, confirmations.B)) {
    throw new LinkError(
      'invalidMessage',
      'key confirmation of the watch does not match',
    );
  }
  return deriveSessionKeys('A', sharedKey);
}
