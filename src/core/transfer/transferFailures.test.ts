import {
  concatenateFrames,
  flushLink,
  startPairedDevices,
  startPhone,
  waitForReconnection,
} from '../../../test/support/testCompanions';
import {
  CHUNK_BYTES,
  getTransferPath,
  MAX_TRANSFER_BYTES,
} from './chunkedFile';

const EARLIER_PACK = Uint8Array.of(1, 2, 3);

beforeEach(() => jest.useFakeTimers());

/** Starts to replace an installed pack, and returns halfway through the second chunk. */
async function startPackUpdate() {
  const { transports, watch, phone } = await startPairedDevices();
  watch.memory.files.set('packs/pl.pack', EARLIER_PACK);
  const earlierState = watch.store.getState();
  transports.setBytesPerSecond(10 * CHUNK_BYTES);
  const jobId = phone.companion.installPack('pl');
  await jest.advanceTimersByTimeAsync(150);

  function expectWatchUnchanged() {
    expect([...watch.memory.files]).toEqual([['packs/pl.pack', EARLIER_PACK]]);
    expect(watch.store.getState().languages).toBe(earlierState.languages);
  }
  return { transports, watch, phone, jobId, expectWatchUnchanged };
}

function corruptPartialFile({ watch, jobId }) {
  watch.memory.files.get(getTransferPath(jobId))[100] += 1;
}

test.each([
  ['checksumMismatch', corruptPartialFile],
  ['watchStorageFull', ({ watch }) => (watch.conditions.isStorageFull = true)],
  ['cancelledOnWatch', ({ watch }) => watch.companion.removeJob()],
])(
  'fails with %s and leaves the earlier pack untouched',
  async (errorCode, injectFault) => {
    const update = await startPackUpdate();

    injectFault(update);
    await jest.advanceTimersByTimeAsync(1000);

    expect(update.phone.getJob(update.jobId)).toMatchObject({
      state: 'failed',
      errorCode,
    });
    update.expectWatchUnchanged();
  },
);

test('cancelling on the phone ends the job on both devices and leaves the earlier pack untouched', async () => {
  const { watch, phone, jobId, expectWatchUnchanged } = await startPackUpdate();

  phone.companion.removeJob(jobId);
  await jest.advanceTimersByTimeAsync(1000);

  expect(phone.getState().jobs).toEqual([]);
  expect(watch.companion.job.getValue()).toBeNull();
  expectWatchUnchanged();
});

test('a cancel while the link is lost ends the job on the watch after reconnection', async () => {
  const { transports, watch, phone, jobId } = await startPackUpdate();
  transports.setInRange(false);
  await flushLink();

  phone.companion.removeJob(jobId);
  transports.setInRange(true);
  await waitForReconnection();

  expect(watch.companion.job.getValue()).toBeNull();
});

test.each([
  ['a checksum mismatch', corruptPartialFile],
  ['a cancel on the watch', ({ watch }) => watch.companion.removeJob()],
])('retries from zero after %s', async (_, injectFault) => {
  const { transports, watch, phone, jobId } = await startPackUpdate();
  injectFault({ watch, jobId });
  await jest.advanceTimersByTimeAsync(1000);
  const frames = transports.recordFrames();

  phone.companion.retryJob(jobId);
  await jest.advanceTimersByTimeAsync(1000);

  expect(phone.getJob(jobId).state).toBe('done');
  expect(concatenateFrames(frames).length).toBeGreaterThan(
    phone.getJob(jobId).bytesTotal,
  );
});

test('refuses a file above the size limit before it sends a chunk', async () => {
  const {
    transports,
    phone: { memory },
  } = await startPairedDevices();
  const phone = await startPhone(transports, {
    memory,
    readAsset: async () => new Uint8Array(MAX_TRANSFER_BYTES + 1),
  });
  await waitForReconnection();
  const frames = transports.recordFrames();

  const jobId = phone.companion.installPack('pl');
  await flushLink();

  expect(phone.getJob(jobId).errorCode).toBe('fileTooLarge');
  expect(concatenateFrames(frames).length).toBeLessThan(CHUNK_BYTES);
});

describe('a download', () => {
  function corruptNextWrite({ services: { fileStorage } }) {
    const { appendChunk } = fileStorage;
    jest
      .spyOn(fileStorage, 'appendChunk')
      .mockImplementationOnce((path, bytes) =>
        appendChunk(path, bytes.fill(0, 0, 1)),
      );
  }

  test.each([
    ['checksumMismatch', corruptNextWrite],
    ['phoneStorageFull', ({ conditions }) => (conditions.isStorageFull = true)],
  ])(
    'fails with %s and keeps the earlier backup',
    async (errorCode, injectFault) => {
      const { phone } = await startPairedDevices();
      phone.companion.downloadBackup();
      await jest.advanceTimersByTimeAsync(1000);
      const [earlierBackup] = phone.getState().backups;

      injectFault(phone);
      const jobId = phone.companion.downloadBackup();
      await flushLink();

      expect(phone.getJob(jobId).errorCode).toBe(errorCode);
      expect(phone.getState().backups).toEqual([earlierBackup]);
    },
  );

  test('succeeds on Retry after a checksum mismatch', async () => {
    const { phone } = await startPairedDevices();
    corruptNextWrite(phone);
    const jobId = phone.companion.downloadBackup();
    await flushLink();

    phone.companion.retryJob(jobId);
    await flushLink();

    expect(phone.getState().backups).toHaveLength(1);
  });
});
