import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { numberToBytesBE } from '@noble/curves/utils.js';
import type { SessionKeys } from './keyExchange';
import { LinkError } from './linkErrors';
import type { PacketConnection } from './packetConnection';

const NONCE_BYTES = 12;

/**
 * Each direction has its own key and uses its packet counter as the nonce, so
 * an altered, replayed, reordered or reflected packet fails authentication.
 */
export function encryptConnection(
  connection: PacketConnection,
  { sendKey, receiveKey }: SessionKeys,
): PacketConnection {
  let sentCount = 0;
  let receivedCount = 0;
  return {
    sendPacket(packet) {
      const nonce = numberToBytesBE(sentCount++, NONCE_BYTES);
      return connection.sendPacket(
        chacha20poly1305(sendKey, nonce).encrypt(packet),
      );
    },
    async receivePacket() {
      const ciphertext = await connection.receivePacket();
      const nonce = numberToBytesBE(receivedCount++, NONCE_BYTES);
      try {
        return chacha20poly1305(receiveKey, nonce).decrypt(ciphertext);
      } catch (cause) {
        throw new LinkError(
          'invalidMessage',
          `packet ${receivedCount} failed authentication`,
          { cause },
        );
      }
    },
  };
}
