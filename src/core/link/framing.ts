import { LinkError } from './linkErrors';

const HEADER_BYTES = 4;
/** One 64 KB chunk with its envelopes. */
const MAX_PACKET_BYTES = 65 * 1024;

/** The first frame starts with the packet length, as a big-endian uint32. */
export function splitPacket(
  packet: Uint8Array,
  maxFrameLength: number,
): Uint8Array[] {
  const bytes = new Uint8Array(HEADER_BYTES + packet.length);
  new DataView(bytes.buffer).setUint32(0, packet.length);
  bytes.set(packet, HEADER_BYTES);
  const frames = [];
  for (let offset = 0; offset < bytes.length; offset += maxFrameLength) {
    frames.push(bytes.subarray(offset, offset + maxFrameLength));
  }
  return frames;
}

function readPacketLength(frame: Uint8Array): number {
  const length = new DataView(
    frame.buffer,
    frame.byteOffset,
    frame.length,
  ).getUint32(0);
  if (length > MAX_PACKET_BYTES) {
    throw new LinkError(
      'invalidMessage',
      `packet length ${length} exceeds ${MAX_PACKET_BYTES}`,
    );
  }
  return length;
}

/**
 * Returns a function that takes frames in order and returns each packet with
 * its last frame. It throws if a frame does not fit the packet, which detects a
 * dropped frame at the next heartbeat at the latest.
 */
export function createPacketAssembler(): (
  frame: Uint8Array,
) => Uint8Array | null {
  let bytes = new Uint8Array(0);
  let offset = 0;
  let firstFrameLength = 0;
  return frame => {
    if (offset === bytes.length) {
      bytes = new Uint8Array(HEADER_BYTES + readPacketLength(frame));
      offset = 0;
      firstFrameLength = frame.length;
    }
    const expectedLength = Math.min(firstFrameLength, bytes.length - offset);
    if (frame.length !== expectedLength) {
      throw new LinkError(
        'invalidMessage',
        `frame has length ${frame.length}, expected ${expectedLength}`,
      );
    }
    bytes.set(frame, offset);
    offset += frame.length;
    return offset === bytes.length ? bytes.subarray(HEADER_BYTES) : null;
  };
}
