import {
  concatenateFrames,
  flushLink,
  POLISH_PACK,
  startPairedDevices,
  waitForReconnection,
} from '../../../test/support/testCompanions';

beforeEach(() => jest.useFakeTimers());

/** Returns a set that receives the selected value of every phone state. */
function recordValues(phone, selectValue) {
  const values = new Set();
  phone.companion.state.subscribe(({ jobs }) => values.add(selectValue(jobs)));
  return values;
}

test('takes a job through its states', async () => {
  const { phone } = await startPairedDevices();
  const states = recordValues(phone, ([job]) => job.state);

  phone.companion.installPack('pl');
  await flushLink();

  expect([...states]).toEqual(['queued', 'sending', 'verifying', 'done']);
});

test('installs and enables a pack, and reports it to the phone', async () => {
  const { watch, phone } = await startPairedDevices();

  phone.companion.installPack('pl');
  await flushLink();

  expect(
    Buffer.compare(watch.memory.files.get('packs/pl.pack'), POLISH_PACK),
  ).toBe(0);
  expect(watch.store.getState().languages.installed).toMatchObject([
    { code: 'pl', isEnabled: true },
  ]);
  expect(phone.getState().installedLanguages).toEqual(['pl']);
});

test('advances in chunks of 64 KB', async () => {
  const { phone } = await startPairedDevices();
  const offsets = recordValues(phone, ([job]) => job.bytesDone);

  phone.companion.installPack('pl');
  await flushLink();

  expect([...offsets].slice(0, 3)).toEqual([0, 65_536, 131_072]);
});

test('has at most 5% overhead at MTU 517 and 5 kB/s', async () => {
  const { transports, phone } = await startPairedDevices();
  transports.setBytesPerSecond(5000);
  const frames = transports.recordFrames();

  const jobId = phone.companion.installPack('pl');
  await jest.advanceTimersByTimeAsync(60_000);

  const attHeaderBytes = 3 * frames.length;
  const { state, bytesTotal } = phone.getJob(jobId);
  expect(state).toBe('done');
  expect(
    (concatenateFrames(frames).length + attHeaderBytes) / bytesTotal,
  ).toBeLessThanOrEqual(1.05);
});

test('does not time out while one chunk takes a minute', async () => {
  const { transports, phone } = await startPairedDevices();
  transports.setBytesPerSecond(1000);

  const jobId = phone.companion.installPack('pl');
  await jest.advanceTimersByTimeAsync(70_000);

  expect(phone.getJob(jobId)).toMatchObject({
    state: 'sending',
    bytesDone: 65_536,
  });
});

test('runs jobs in order once the watch is in range', async () => {
  const { transports, phone } = await startPairedDevices();
  transports.setInRange(false);
  await flushLink();
  phone.companion.installPack('pl');
  const states = recordValues(phone, jobs => jobs.map(job => job.state).join());

  phone.companion.downloadBackup();
  transports.setInRange(true);
  await waitForReconnection();

  expect([...states]).toEqual([
    'queued,queued',
    'sending,queued',
    'verifying,queued',
    'done,queued',
    'done,sending',
    'done,verifying',
    'done,done',
  ]);
});

test("keeps the phone's screen on only while a job runs", async () => {
  const { phone } = await startPairedDevices();

  phone.companion.installPack('pl');
  const runningCount = phone.counters.keepScreenOnCount;
  await flushLink();

  expect([runningCount, phone.counters.keepScreenOnCount]).toEqual([1, 0]);
});

test('leaves no temporary file on either device', async () => {
  const { watch, phone } = await startPairedDevices();

  phone.companion.installPack('pl');
  phone.companion.downloadBackup();
  await flushLink();

  expect([...watch.memory.files.keys()]).toEqual(['packs/pl.pack']);
  expect([...phone.memory.files.keys()]).toEqual([
    phone.getState().backups[0].path,
  ]);
});

test('retries a failed job when its pack is installed again', async () => {
  const { watch, phone } = await startPairedDevices();
  watch.conditions.isStorageFull = true;
  const jobId = phone.companion.installPack('pl');
  await flushLink();
  watch.conditions.isStorageFull = false;

  phone.companion.installPack('pl');
  await flushLink();

  expect(phone.getState().jobs).toMatchObject([{ id: jobId, state: 'done' }]);
});

test('removes every job on unpairing', async () => {
  const { transports, phone } = await startPairedDevices();
  transports.setInRange(false);
  phone.companion.downloadBackup();

  await phone.companion.unpair();

  expect(phone.getState().jobs).toEqual([]);
});
