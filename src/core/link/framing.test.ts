import fc from 'fast-check';
import { createPacketAssembler, splitPacket } from './framing';

test('reassembles consecutive packets at any frame length', () => {
  const packetsArbitrary = fc.array(
    fc.uint8Array({ maxLength: 1200, size: 'max' }),
    { maxLength: 3 },
  );

  fc.assert(
    fc.property(
      packetsArbitrary,
      fc.integer({ min: 20, max: 512 }),
      (packets, maxFrameLength) => {
        const frames = packets.flatMap(packet =>
          splitPacket(packet, maxFrameLength),
        );

        expect(frames.map(createPacketAssembler()).filter(Boolean)).toEqual(
          packets,
        );
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});

test('rejects an oversized packet at its first frame', () => {
  const [firstFrame] = splitPacket(new Uint8Array(100_000), 20);

  expect(() => createPacketAssembler()(firstFrame)).toThrow(
    'packet length 100000 exceeds',
  );
});

test('rejects a frame that runs past the declared length', () => {
  expect(() =>
    createPacketAssembler()(Uint8Array.of(0, 0, 0, 1, 7, 7)),
  ).toThrow('frame has length 6, expected 5');
});

test('rejects a packet from which a frame is missing', () => {
  const [firstFrame, , lastFrame] = splitPacket(new Uint8Array(50), 20);

  expect(() => [firstFrame, lastFrame].map(createPacketAssembler())).toThrow(
    'frame has length 14, expected 20',
  );
});
