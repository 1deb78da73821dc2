import { fireEventAsync, screen } from '@testing-library/react-native';
import { CHUNK_BYTES } from '../../../../src/core/transfer/chunkedFile';
import { renderPairedScreen } from '../../../../test/support/companionScreens';
import { advanceTime } from '../../../../test/support/fakeTime';

beforeEach(() => jest.useFakeTimers());

/** Returns halfway through the second chunk. */
async function renderPackTransfer() {
  const devices = await renderPairedScreen();
  devices.transports.setBytesPerSecond(10 * CHUNK_BYTES);
  const jobId = devices.phone.companion.installPack('pl');
  await advanceTime(150);
  return { ...devices, jobId };
}

test('shows the language and the progress', async () => {
  const { phone, jobId } = await renderPackTransfer();

  const percent = Math.round(
    (100 * CHUNK_BYTES) / phone.getJob(jobId).bytesTotal,
  );
  expect(screen.getByText(`${percent}%`)).toBeOnTheScreen();
  expect(
    screen.getByText('Receiving Polski from your phone'),
  ).toBeOnTheScreen();
});

test('reports success', async () => {
  await renderPackTransfer();

  await advanceTime(1000);

  expect(screen.getByText('Polski installed')).toBeOnTheScreen();
});

test('returns to the screen below 3 s after a success', async () => {
  await renderPackTransfer();
  await advanceTime(1000);

  await advanceTime(3000);

  expect(screen.getByText('Pixel 9 connected')).toBeOnTheScreen();
});

test('cancels the transfer', async () => {
  const { phone, jobId } = await renderPackTransfer();

  await fireEventAsync.press(screen.getByRole('button', { name: 'Cancel' }));
  await advanceTime(1000);

  expect(phone.getJob(jobId).errorCode).toBe('cancelledOnWatch');
});

test.each([
  [
    /Keep Nonet open on both devices/,
    ({ transports }) => transports.setInRange(false),
  ],
  [/out of space/, ({ watch }) => (watch.conditions.isStorageFull = true)],
])('explains a failure with %s', async (expectedText, injectFault) => {
  injectFault(await renderPackTransfer());

  await advanceTime(1000);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('keeps the screen on until the phone disconnects', async () => {
  const { watch, phone } = await renderPackTransfer();
  const connectedCount = watch.counters.keepScreenOnCount;

  phone.isForeground.setValue(false);
  await advanceTime(1000);

  expect([connectedCount, watch.counters.keepScreenOnCount]).toEqual([1, 0]);
});
