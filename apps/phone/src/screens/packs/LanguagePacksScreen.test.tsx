import { act, screen } from '@testing-library/react-native';
import {
  pressOnPhone,
  renderPairedPhoneApp,
  renderPhoneApp,
  typeOnPhone,
} from '../../../../../test/support/phoneApp';

const SLOW_BYTES_PER_SECOND = 20_000;

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function startSlowInstall() {
  const devices = await renderPairedPhoneApp();
  devices.transports.setBytesPerSecond(SLOW_BYTES_PER_SECOND);
  await pressOnPhone('Language packs', 'Install Polski');
  return devices;
}

test('lists 20 packs with their sizes', async () => {
  await renderPhoneApp();

  await pressOnPhone('Language packs');

  expect(screen.getAllByText(/\d [KM]B$/)).toHaveLength(20);
});

test.each(['cestina', 'CZECH'])('finds only Čeština by %j', async query => {
  await renderPhoneApp();
  await pressOnPhone('Language packs');

  await typeOnPhone('Search languages', query);

  expect(screen.getByLabelText(/^Install /)).toHaveAccessibleName(
    'Install Čeština',
  );
});

test('queues a second pack behind the one that is being sent', async () => {
  await startSlowInstall();

  await pressOnPhone('Install Dansk');

  expect(screen.getByText(/^Sending · /)).toBeOnTheScreen();
  expect(screen.getByText('Waiting')).toBeOnTheScreen();
});

test('shows the progress on Home', async () => {
  await startSlowInstall();

  await pressOnPhone('Back');

  expect(
    screen.getByRole('button', { name: 'Language packs' }),
  ).toHaveTextContent(/Sending · /);
});

test('offers Install again after Cancel', async () => {
  await startSlowInstall();

  await pressOnPhone('Cancel: Polski');

  expect(screen.getByLabelText('Install Polski')).toBeEnabled();
});

test('names a lost link as the cause of a failure', async () => {
  const { transports } = await startSlowInstall();

  await act(async () => {
    transports.setInRange(false);
    await jest.advanceTimersByTimeAsync(1000);
  });

  expect(screen.getByText(/went out of range/)).toBeOnTheScreen();
});

test('installs on Retry once the watch has space again', async () => {
  const { watch } = await renderPairedPhoneApp();
  watch.conditions.isStorageFull = true;
  await pressOnPhone('Language packs', 'Install Frysk');
  expect(screen.getByText(/watch is out of space/)).toBeOnTheScreen();
  watch.conditions.isStorageFull = false;

  await pressOnPhone('Retry');

  expect(screen.getByLabelText('Frysk is installed')).toBeOnTheScreen();
});
