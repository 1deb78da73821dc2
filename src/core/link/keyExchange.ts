import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

const KEY_BYTES = 32;
const NONCE_BYTES = 32;

/** The names of RFC 9382. The phone is A and the watch is B. */
export type Party = 'A' | 'B';

export interface ExchangeResult {
  sharedKey: Uint8Array;
  /** Each party sends its value to prove that it has derived `sharedKey`. */
  confirmations: Record<Party, Uint8Array>;
}

export interface KeyExchange {
  /** The public value to send to the peer. */
  share: Uint8Array;
  /** Throws if `peerShare` is malformed. */
  finish(peerShare: Uint8Array): ExchangeResult;
}

export interface SessionKeys {
  sendKey: Uint8Array;
  receiveKey: Uint8Array;
  /** Stored after pairing with a code. */
  pairingSecret: Uint8Array;
}

function deriveKey(
  key: Uint8Array,
  label: string,
  salt?: Uint8Array,
): Uint8Array {
  return hkdf(sha256, key, salt, utf8ToBytes(`nonet ${label}`), KEY_BYTES);
}

/** Derives new keys from the stored secret and a random nonce of each party. */
export function startSecretExchange(
  party: Party,
  secret: Uint8Array,
): KeyExchange {
  const share = randomBytes(NONCE_BYTES);
  return {
    share,
    finish(peerShare) {
      if (peerShare.length !== NONCE_BYTES) {
        throw new RangeError(
          `peerShare has ${peerShare.length} bytes, expected ${NONCE_BYTES}`,
        );
      }
      const salt =
        party === 'A'
          ? concatBytes(share, peerShare)
          : concatBytes(peerShare, share);
      return {
        sharedKey: deriveKey(secret, 'shared key', salt),
        confirmations: {
          A: deriveKey(secret, 'confirmation A', salt),
          B: deriveKey(secret, 'confirmation B', salt),
        },
      };
    },
  };
}

export function deriveSessionKeys(
  party: Party,
  sharedKey: Uint8Array,
): SessionKeys {
  const peer = party === 'A' ? 'B' : 'A';
  return {
    sendKey: deriveKey(sharedKey, `messages from ${party}`),
    receiveKey: deriveKey(sharedKey, `messages from ${peer}`),
    pairingSecret: deriveKey(sharedKey, 'pairing secret'),
  };
}
