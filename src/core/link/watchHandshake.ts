import { encode } from '@msgpack/msgpack';
import { equalBytes } from '@noble/curves/utils.js';
import {
  confirmationSchema,
  offerSchema,
  PROTOCOL_VERSION,
  versionSchema,
  type Credential,
} from './handshakeMessages';
import {
  deriveSessionKeys,
  startSecretExchange,
  type ExchangeResult,
  type KeyExchange,
  type SessionKeys,
} from './keyExchange';
import { LinkError, type RefusalReason } from './linkErrors';
import { decodeMessage } from './messageCodec';
import type { PacketConnection } from './packetConnection';
import type { PairingCode } from './pairingCode';
import { startCodeExchange } from './spake2';

async function refusePeer(
  connection: PacketConnection,
  reason: RefusalReason,
): Promise<never> {
  await connection.sendPacket(encode({ refusal: reason }));
  // The phone disconnects first, so that the refusal is not dropped from a send buffer.
  await connection.receivePacket().catch(() => {});
  throw new LinkError(
    'peerRefused',
    `refused the handshake with reason ${reason}`,
  );
}

/** Resolves with null if the phone has derived a different key. */
async function verifyPeer(
  connection: PacketConnection,
  exchange: KeyExchange,
  peerShare: Uint8Array,
): Promise<ExchangeResult | null> {
  await connection.sendPacket(encode({ share: exchange.share }));
  const result = exchange.finish(peerShare);
  const { confirmation } = decodeMessage(
    await connection.receivePacket(),
    confirmationSchema,
  );
  return equalBytes(confirmation, result.confirmations.A) ? result : null;
}

async function requireActiveCode(
  connection: PacketConnection,
  code: PairingCode,
): Promise<void> {
  const status = code.checkStatus();
  if (status !== 'active') {
    await refusePeer(connection, status);
  }
}

async function verifyCode(
  connection: PacketConnection,
  code: PairingCode,
  peerShare: Uint8Array,
): Promise<ExchangeResult> {
  await requireActiveCode(connection, code);
  let result: ExchangeResult | null = null;
  try {
    result = await verifyPeer(
      connection,
      startCodeExchange('B', code.digits),
      peerShare,
    );
  } finally {
    // An abandoned attempt counts like a wrong code.
    if (!result) {
      code.recordFailedAttempt();
    }
  }
  await requireActiveCode(connection, code);
  return result ?? refusePeer(connection, 'wrongCode');
}

async function verifySecret(
  connection: PacketConnection,
  secret: Uint8Array,
  peerShare: Uint8Array,
): Promise<ExchangeResult> {
  const result = await verifyPeer(
    connection,
    startSecretExchange('B', secret),
    peerShare,
  );
  return result ?? refusePeer(connection, 'unknownPeer');
}

export async function performWatchHandshake(
  connection: PacketConnection,
  credential: Credential<PairingCode>,
): Promise<SessionKeys> {
  await connection.sendPacket(encode({ version: PROTOCOL_VERSION }));
  const offerPacket = await connection.receivePacket();
  if (decodeMessage(offerPacket, versionSchema).version !== PROTOCOL_VERSION) {
    return refusePeer(connection, 'incompatibleVersion');
  }
  const { method, share } = decodeMessage(offerPacket, offerSchema);
  if (method !== credential.method) {
    return refusePeer(
      connection,
      method === 'code' ? 'noCodeShown' : 'unknownPeer',
    );
  }
  const { sharedKey, confirmations } =
    credential.method === 'code'
      ? await verifyCode(connection, credential.code, share)
      : await verifySecret(connection, credential.secret, share);
  await connection.sendPacket(encode({ confirmation: confirmations.B }));
  return deriveSessionKeys('B', sharedKey);
}
