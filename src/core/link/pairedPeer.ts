import { hex } from '@scure/base';
import { z } from 'zod';
import { createTaskQueue } from '../common/taskQueue';
import type { SecretStorage } from '../storage/secretStorage';

const SECRET_NAME = 'pairing';
const FORMAT_VERSION = 1;

const storedPeerSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  name: z.string(),
  secret: z.string(),
});

/** Bluetooth addresses rotate, so `secret` is the peer's only identity. */
interface PairedPeer {
  name: string;
  secret: Uint8Array;
}

export interface PeerStore {
  getPeer(): PairedPeer | null;
  /** Takes effect at once, and resolves when it is stored. Null removes the pairing. */
  setPeer(peer: PairedPeer | null): Promise<void>;
}

/** An unreadable secret counts as no pairing, so that the user can pair again. */
async function readPeer(
  secretStorage: SecretStorage,
): Promise<PairedPeer | null> {
  try {
    const text = await secretStorage.getSecret(SECRET_NAME);
    if (text === null) {
      return null;
    }
    const { name, secret } = storedPeerSchema.parse(JSON.parse(text));
    return { name, secret: hex.decode(secret) };
  } catch {
    return null;
  }
}

function writePeer(
  secretStorage: SecretStorage,
  peer: PairedPeer | null,
): Promise<void> {
  if (!peer) {
    return secretStorage.removeSecret(SECRET_NAME);
  }
  return secretStorage.setSecret(
    SECRET_NAME,
    JSON.stringify({
      version: FORMAT_VERSION,
      name: peer.name,
      secret: hex.encode(peer.secret),
    }),
  );
}

export async function createPeerStore(
  secretStorage: SecretStorage,
): Promise<PeerStore> {
  const enqueueTask = createTaskQueue();
  let storedPeer = await readPeer(secretStorage);
  let currentPeer = storedPeer;

  async function storePeer(peer: PairedPeer | null): Promise<void> {
    if (
      peer?.secret !== storedPeer?.secret ||
      peer?.name !== storedPeer?.name
    ) {
      await writePeer(secretStorage, peer);
      storedPeer = peer;
    }
  }

  return {
    getPeer: () => currentPeer,
    setPeer(peer) {
      currentPeer = peer;
      return enqueueTask(() => storePeer(peer));
    },
  };
}
