import { base64 } from '@scure/base';

export const SERVICE_UUID = 'b7e10001-5c3a-4f6e-9d28-6a41c09f7e53';
/** The watch writes its MTU to open a connection, and `CLOSING_MTU` to close it. */
export const CONTROL_UUID = 'b7e10002-5c3a-4f6e-9d28-6a41c09f7e53';
/** The watch writes frames without response. */
export const TO_PHONE_UUID = 'b7e10003-5c3a-4f6e-9d28-6a41c09f7e53';
/** The phone notifies frames, and `CLOSING_NOTIFICATION` to close the connection. */
export const TO_WATCH_UUID = 'b7e10004-5c3a-4f6e-9d28-6a41c09f7e53';

// Wear OS can hold the same radio link open. The phone then sees neither an
// MTU exchange nor a disconnection, so the profile signals both itself.
export const CLOSING_MTU = 0;
export const CLOSING_NOTIFICATION = '';

export const MIN_MTU = 23;
export const MAX_MTU = 517;
const ATT_HEADER_BYTES = 3;
const MAX_ATTRIBUTE_BYTES = 512;
const CONTROL_VALUE_BYTES = 2;

export function computeMaxFrameLength(mtu: number): number {
  return Math.min(mtu - ATT_HEADER_BYTES, MAX_ATTRIBUTE_BYTES);
}

/** Returns `mtu` as a big-endian 16-bit integer in base64. */
export function encodeControlValue(mtu: number): string {
  const bytes = new Uint8Array(CONTROL_VALUE_BYTES);
  new DataView(bytes.buffer).setUint16(0, mtu);
  return base64.encode(bytes);
}

/** Returns `CLOSING_MTU` for a value of the wrong length. */
export function decodeControlValue(base64Value: string): number {
  const bytes = base64.decode(base64Value);
  return bytes.length === CONTROL_VALUE_BYTES
    ? new DataView(bytes.buffer, bytes.byteOffset).getUint16(0)
    : CLOSING_MTU;
}
