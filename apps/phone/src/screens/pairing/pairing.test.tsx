import { act, screen } from '@testing-library/react-native';
import { createDeviceConditions } from '../../../../../dev/fakes/deviceConditions';
import { advanceTime } from '../../../../../test/support/fakeTime';
import {
  pressOnPhone,
  renderPairedPhoneApp,
  renderPhoneApp,
  submitPairingCode,
  typeOnPhone,
} from '../../../../../test/support/phoneApp';
import {
  getWrongCode,
  startWatch,
} from '../../../../../test/support/testCompanions';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function renderPairScreen() {
  const devices = await renderPhoneApp();
  await pressOnPhone('Pair your watch');
  return { ...devices, code: devices.watch.companion.startPairing() };
}

test('shows the connected watch on Home after pairing', async () => {
  const { code } = await renderPairScreen();

  await submitPairingCode(code.digits);
  await pressOnPhone('Done');

  expect(screen.getByText('Pixel Watch 3')).toBeOnTheScreen();
  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test('keeps only the digits of a pasted code', async () => {
  await renderPairScreen();

  await typeOnPhone('Pairing code', '482 913');

  expect(screen.getByLabelText('Pairing code')).toHaveDisplayValue('482913');
});

test('disables Pair while the code is incomplete', async () => {
  await renderPairScreen();

  await typeOnPhone('Pairing code', '48291');

  expect(screen.getByLabelText('Pair')).toBeDisabled();
});

test('reports a wrong code', async () => {
  const { code } = await renderPairScreen();

  await submitPairingCode(getWrongCode(code.digits));

  expect(screen.getByRole('alert')).toHaveTextContent(/doesn’t match/);
});

test('reports an expired code', async () => {
  const { code } = await renderPairScreen();
  code.expire();

  await submitPairingCode(code.digits);

  expect(screen.getByRole('alert')).toHaveTextContent(/has expired/);
});

test('reports a watch that is out of range', async () => {
  const { code, transports } = await renderPairScreen();
  transports.setInRange(false);

  await submitPairingCode(code.digits);
  await advanceTime(60_000);

  expect(screen.getByRole('alert')).toHaveTextContent(/No watch found/);
});

test('stops pairing when the user leaves the screen', async () => {
  const { code, transports, phone } = await renderPairScreen();
  transports.setInRange(false);
  await submitPairingCode(code.digits);

  await pressOnPhone('Back');

  expect(phone.runtime.companion.state.getValue().pairingState).toBe(
    'unpaired',
  );
});

test('offers to turn Bluetooth on', async () => {
  const { transports } = await renderPairScreen();
  await act(async () => transports.setBluetoothState('phone', 'off'));

  await pressOnPhone('Turn on Bluetooth');

  expect(screen.getByText('Bluetooth is on')).toBeOnTheScreen();
});

test('opens the system settings for a blocked permission', async () => {
  const conditions = createDeviceConditions();
  conditions.permissions.bluetooth = 'blocked';
  const { phone } = await renderPhoneApp({ conditions });

  await pressOnPhone('Pair your watch', 'Allow', 'Open settings');

  expect(phone.counters.appSettingsOpenCount).toBe(1);
});

test.each([
  ['Language packs', 'Install Polski'],
  ['Backup', 'Download dictionary from watch'],
])('in %s, %s opens Pair while no watch is paired', async (section, label) => {
  await renderPhoneApp();

  await pressOnPhone(section, label);

  expect(screen.getByLabelText('Pairing code')).toBeOnTheScreen();
});

test('pairs with a reinstalled watch from Backup', async () => {
  const { transports } = await renderPairedPhoneApp();
  const watch = await act(() => startWatch(transports));

  await pressOnPhone('Backup', 'Pair again');
  await submitPairingCode(watch.companion.startPairing().digits);

  expect(screen.getByText('Paired with Pixel Watch 3')).toBeOnTheScreen();
});

test('says on Home that Bluetooth is off', async () => {
  const { transports } = await renderPairedPhoneApp();

  await act(async () => transports.setBluetoothState('phone', 'off'));

  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
});

test('unpairs after a confirmation', async () => {
  await renderPairedPhoneApp();

  await pressOnPhone('Connected', 'Unpair', 'Unpair');

  expect(screen.getByText('No watch paired yet')).toBeOnTheScreen();
});
