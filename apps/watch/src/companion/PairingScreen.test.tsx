import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { createDeviceConditions } from '../../../../dev/fakes/deviceConditions';
import {
  readPairingCode,
  renderPairedScreen,
  renderPairingScreen,
} from '../../../../test/support/companionScreens';
import { advanceTime } from '../../../../test/support/fakeTime';
import {
  enterCode,
  getWrongCode,
} from '../../../../test/support/testCompanions';
import { DOUBLE_TAP_TIMEOUT_MS } from '../components/Confirmation';

beforeEach(() => jest.useFakeTimers());

function pressButton(name) {
  return fireEventAsync.press(screen.getByRole('button', { name }));
}

function renderWithPermission(status) {
  const conditions = createDeviceConditions();
  conditions.permissions.bluetooth = status;
  return renderPairingScreen({ conditions });
}

test('opens on a six-digit code that counts down', async () => {
  await renderPairingScreen();

  await advanceTime(52_000);

  expect(readPairingCode()).toMatch(/^\d{6}$/);
  expect(screen.getByText('Expires in 4:08')).toBeOnTheScreen();
});

test('names the phone that entered the code', async () => {
  await renderPairedScreen();

  expect(screen.getByText('Pixel 9 connected')).toBeOnTheScreen();
});

test('says so when the code expires', async () => {
  await renderPairingScreen();

  await advanceTime(5 * 60_000);

  expect(screen.getByRole('heading')).toHaveTextContent('Code expired');
});

test('offers a working new code after the expiry', async () => {
  const { phone } = await renderPairingScreen();
  await advanceTime(5 * 60_000);

  await pressButton('New code');
  await act(() => enterCode(phone, readPairingCode()));

  expect(screen.getByText('Pixel 9 connected')).toBeOnTheScreen();
});

test('keeps the screen on until the code expires', async () => {
  const { watch } = await renderPairingScreen();
  const initialCount = watch.counters.keepScreenOnCount;

  await advanceTime(5 * 60_000);

  expect([initialCount, watch.counters.keepScreenOnCount]).toEqual([1, 0]);
});

test('withdraws the code after five wrong attempts', async () => {
  const { phone } = await renderPairingScreen();
  const wrongCode = getWrongCode(readPairingCode());

  for (let attempt = 0; attempt < 5; attempt++) {
    await act(() => enterCode(phone, wrongCode));
  }

  expect(screen.getByText('Too many tries')).toBeOnTheScreen();
});

test('stops accepting the code when the screen closes', async () => {
  const { phone } = await renderPairingScreen();
  const code = readPairingCode();

  await screen.rerenderAsync(<></>);

  expect(await enterCode(phone, code)).toBe('watchNotFound');
});

test('shows a lost connection', async () => {
  const { transports } = await renderPairedScreen();

  await act(async () => transports.setInRange(false));

  expect(screen.getByText('Not connected')).toBeOnTheScreen();
});

test('a double tap on Unpair does not confirm it', async () => {
  const { phone } = await renderPairedScreen();

  await pressButton('Unpair');
  await pressButton('Unpair');

  expect(phone.getState().pairingState).toBe('paired');
});

test('unpairs after a confirmation', async () => {
  await renderPairedScreen();

  await pressButton('Unpair');
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  await pressButton('Unpair');

  expect(screen.getByText('No phone paired')).toBeOnTheScreen();
});

test('shows a code once the permission is granted', async () => {
  const { watch } = await renderWithPermission('denied');

  watch.conditions.permissions.bluetooth = 'granted';
  await pressButton('Allow');

  expect(screen.getByTestId('pairing-code')).toBeOnTheScreen();
});

test('leads to the app settings if the permission is blocked', async () => {
  const { watch } = await renderWithPermission('blocked');

  await pressButton('Allow');
  await pressButton('Open settings');

  expect(watch.counters.appSettingsOpenCount).toBe(1);
});

test('replaces the code with a notice while Bluetooth is off', async () => {
  const { transports } = await renderPairingScreen();

  await act(async () => transports.setBluetoothState('watch', 'off'));

  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
});

test('shows a code once Bluetooth is turned on in the settings', async () => {
  const { transports } = await renderPairingScreen();
  await act(async () => transports.setBluetoothState('watch', 'off'));

  await pressButton('Open settings');

  expect(screen.getByTestId('pairing-code')).toBeOnTheScreen();
});
