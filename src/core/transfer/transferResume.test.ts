import fc from 'fast-check';
import { createFakeTransportPair } from '../../../dev/fakes/fakeFrameTransport';
import { createIncompressibleWords } from '../../../test/support/backupFixtures';
import {
  concatenateFrames,
  flushLink,
  startPairedDevices,
  startPhone,
  startWatch,
  waitForReconnection,
} from '../../../test/support/testCompanions';
import { createWordTable } from '../dictionary/wordTable';
import { CHUNK_BYTES, getTransferPath } from './chunkedFile';

const WORDS = createWordTable(createIncompressibleWords(4000));
/** At MTU 517. */
const FRAMES_INTO_SECOND_CHUNK = 200;
/** An upper bound for one connection's handshake, envelopes and heartbeats. */
const CONNECTION_OVERHEAD_BYTES = 3000;

beforeEach(() => jest.useFakeTimers());

async function startJob({ watch, phone }, kind) {
  if (kind === 'pack') {
    return phone.companion.installPack('pl');
  }
  await watch.setUserData({ words: WORDS });
  return phone.companion.downloadBackup();
}

async function interruptJob(kind) {
  const devices = await startPairedDevices();
  devices.transports.disconnectAfterFrames(FRAMES_INTO_SECOND_CHUNK);
  const jobId = await startJob(devices, kind);
  await flushLink();
  return { ...devices, jobId };
}

describe.each([
  { kind: 'pack', sender: 'phone', receiver: 'watch' },
  { kind: 'backup', sender: 'watch', receiver: 'phone' },
])('a $kind job', ({ kind, sender, receiver }) => {
  async function transferWithCuts(mtu, cutDistances) {
    jest.clearAllTimers();
    const transports = createFakeTransportPair();
    transports.setMtu(mtu);
    const devices = await startPairedDevices(transports);
    const frames = transports.recordFrames();
    const writeFile = jest.spyOn(devices[sender].memory.files, 'set');
    const appendChunk = jest.spyOn(
      devices[receiver].services.fileStorage,
      'appendChunk',
    );
    const jobId = await startJob(devices, kind);

    for (const byteCount of [...cutDistances, Infinity]) {
      const frameCount = Math.ceil(byteCount / (mtu - 3));
      const cutIndex = frames.length + frameCount;
      transports.disconnectAfterFrames(frameCount);
      while (
        frames.length < cutIndex &&
        devices.phone.getJob(jobId).state !== 'done'
      ) {
        expect([null, 'linkLost']).toContain(
          devices.phone.getJob(jobId).errorCode,
        );
        await jest.advanceTimersByTimeAsync(250);
      }
    }
    return {
      sourceBytes: writeFile.mock.calls.find(
        ([path]) => path === getTransferPath(jobId),
      )[1],
      receivedBytes: Buffer.concat(
        appendChunk.mock.calls.map(([, bytes]) => bytes),
      ),
      sentByteCount: concatenateFrames(frames).length,
    };
  }

  test('resumes to identical bytes after any cuts, and resends at most one chunk for each', async () => {
    // Short distances, in bytes, cut the next handshake.
    const cutDistance = fc.oneof(
      fc.integer({ min: 1, max: 3000 }),
      fc.integer({ min: 1, max: 150_000 }),
    );

    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 23, max: 517 }),
        fc.array(cutDistance, { minLength: 1, maxLength: 4 }),
        async (mtu, cutDistances) => {
          const { sourceBytes, receivedBytes, sentByteCount } =
            await transferWithCuts(mtu, cutDistances);

          expect(Buffer.compare(receivedBytes, sourceBytes)).toBe(0);
          expect(sentByteCount - sourceBytes.length).toBeLessThanOrEqual(
            CONNECTION_OVERHEAD_BYTES +
              cutDistances.length * (CHUNK_BYTES + CONNECTION_OVERHEAD_BYTES),
          );
        },
      ),
      {
        seed: 9,
        numRuns: 15,
        unbiased: true,
        examples: [
          [23, [100_000, 100]],
          [517, [135_000]],
        ],
      },
    );
  });

  test('fails with its progress kept when the link is lost', async () => {
    const { phone, jobId } = await interruptJob(kind);

    expect(phone.getState().pairingState).toBe('lost');
    expect(phone.getJob(jobId)).toMatchObject({
      state: 'failed',
      errorCode: 'linkLost',
      bytesDone: CHUNK_BYTES,
    });
  });

  test.each([
    ['watch', startWatch],
    ['phone', startPhone],
  ])('resumes after the %s app restarts', async (side, startDevice) => {
    const { transports, jobId, ...devices } = await interruptJob(kind);
    const frames = transports.recordFrames();

    devices[side] = await startDevice(transports, {
      memory: devices[side].memory,
    });
    await waitForReconnection();

    const { state, bytesTotal } = devices.phone.getJob(jobId);
    expect(state).toBe('done');
    expect(concatenateFrames(frames).length).toBeLessThan(
      bytesTotal - CHUNK_BYTES + CONNECTION_OVERHEAD_BYTES,
    );
  });
});

test('recovers from a chunk that is corrupted in transit', async () => {
  const { transports, phone } = await startPairedDevices();

  transports.corruptNextChunk();
  const jobId = phone.companion.installPack('pl');
  await flushLink();
  const { errorCode } = phone.getJob(jobId);
  await waitForReconnection();

  expect([errorCode, phone.getJob(jobId).state]).toEqual(['linkLost', 'done']);
});

test.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'merges a restore exactly once when the link is cut after frame %i',
  async frameCount => {
    const { transports, phone } = await startPairedDevices();

    transports.disconnectAfterFrames(frameCount);
    const { value: jobId } = await phone.companion.sendEntries({
      words: [{ text: 'Nonet', target: 'personal' }],
      aliases: [],
    });
    await waitForReconnection();

    expect(phone.getJob(jobId)).toMatchObject({
      state: 'done',
      summary: { addedWordCount: 1 },
    });
  },
);

test('restarts a download if the watch no longer has the archive', async () => {
  const { watch, phone } = await interruptJob('backup');

  watch.memory.files.clear();
  await waitForReconnection();

  expect(phone.getState().backups).toMatchObject([{ wordCount: 4000 }]);
});
