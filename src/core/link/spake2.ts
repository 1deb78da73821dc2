import {
  getMinHashLength,
  mapHashToField,
} from '@noble/curves/abstract/modular.js';
import { p256 } from '@noble/curves/nist.js';
import { bytesToNumberBE, numberToBytesLE } from '@noble/curves/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { ExchangeResult, KeyExchange, Party } from './keyExchange';

// SPAKE2-P256-SHA256-HKDF-HMAC, as specified by RFC 9382.

/** M and N of section 6. */
const MASK_POINTS: Record<Party, string> = {
  A: '02886e2f97ace46e55ba9dd7242579f2993b64e16ef3dcab95afd497333d8fa12f',
  B: '03d8bbd6c639c62937b04d997f38c3770719c629d7014d49a24b4f98baa1292b49',
};
const LENGTH_PREFIX_BYTES = 8;
const KEY_BYTES = 16;

interface Spake2Parameters {
  party: Party;
  identities: Record<Party, string>;
  /** w, as 32 big-endian bytes. */
  passwordScalar: Uint8Array;
  /** x or y, as 32 big-endian bytes. It must be random and used once. */
  privateScalar: Uint8Array;
}

/** TT of section 3.3. */
function encodeTranscript(fields: Uint8Array[]): Uint8Array {
  return concatBytes(
    ...fields.flatMap(field => [
      numberToBytesLE(field.length, LENGTH_PREFIX_BYTES),
      field,
    ]),
  );
}

/** The key schedule of section 4. */
function deriveResult(transcript: Uint8Array): ExchangeResult {
  const digest = sha256(transcript);
  const confirmationKeys = hkdf(
    sha256,
    digest.subarray(KEY_BYTES),
    undefined,
    utf8ToBytes('ConfirmationKeys'),
    2 * KEY_BYTES,
  );
  return {
    sharedKey: digest.subarray(0, KEY_BYTES),
    confirmations: {
      A: hmac(sha256, confirmationKeys.subarray(0, KEY_BYTES), transcript),
      B: hmac(sha256, confirmationKeys.subarray(KEY_BYTES), transcript),
    },
  };
}

export function startSpake2({
  party,
  identities,
  passwordScalar,
  privateScalar,
}: Spake2Parameters): KeyExchange {
  const { Point } = p256;
  const password = bytesToNumberBE(passwordScalar);
  const scalar = bytesToNumberBE(privateScalar);
  const mask = Point.fromHex(MASK_POINTS[party]).multiply(password);
  const share = Point.BASE.multiply(scalar).add(mask).toBytes(false);
  return {
    share,
    finish(peerShare) {
      const peer = party === 'A' ? 'B' : 'A';
      const peerMask = Point.fromHex(MASK_POINTS[peer]).multiply(password);
      // `fromBytes` rejects a point off the curve, and `toBytes` the identity.
      const sharedPoint = Point.fromBytes(peerShare)
        .subtract(peerMask)
        .multiply(scalar)
        .toBytes(false);
      return deriveResult(
        encodeTranscript([
          utf8ToBytes(identities.A),
          utf8ToBytes(identities.B),
          ...(party === 'A' ? [share, peerShare] : [peerShare, share]),
          sharedPoint,
          passwordScalar,
        ]),
      );
    },
  };
}

/** The code is short-lived and never stored, so w needs no memory-hard function. */
export function startCodeExchange(party: Party, code: string): KeyExchange {
  const order = p256.Point.Fn.ORDER;
  const digest = hkdf(
    sha256,
    utf8ToBytes(code),
    undefined,
    utf8ToBytes('nonet pairing code'),
    getMinHashLength(order),
  );
  return startSpake2({
    party,
    identities: { A: 'nonet phone', B: 'nonet watch' },
    passwordScalar: mapHashToField(digest, order),
    privateScalar: p256.utils.randomSecretKey(),
  });
}
