import {
  act,
  fireEvent,
  renderAsync,
  screen,
  within,
} from '@testing-library/react-native';
import { View } from 'react-native';
import { App } from '../../apps/phone/App';
import { createPhoneRuntime } from '../../apps/phone/src/runtime/phoneRuntime';
import { createDeviceMemory } from '../../dev/fakes/deviceMemory';
import type { FakeDeviceOptions } from '../../dev/fakes/fakeDevice';
import {
  createFakeTransportPair,
  type FakeTransportPair,
} from '../../dev/fakes/fakeFrameTransport';
import {
  createFakePhone,
  type FakePhoneOptions,
} from '../../dev/fakes/fakePhone';
import { readAssetFromDisk } from '../../dev/fakes/readAssetFromDisk';
import { advanceTime, waitForTransition } from './fakeTime';
import { flushLink, startWatch } from './testCompanions';

// These utilities need `jest.useFakeTimers()`.

const PAIRING_DURATION_MS = 2000;
const PAIRING_SECRET = 'ab'.repeat(32);

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

/** Starts the shipped runtime on a fake phone. */
export async function createTestPhone(
  transports: FakeTransportPair,
  options: Partial<FakePhoneOptions> = {},
) {
  const phone = createFakePhone({
    readAsset: readAssetFromDisk,
    frameTransport: transports.createTransport('phone'),
    ...options,
  });
  return { ...phone, runtime: await createPhoneRuntime(phone.services) };
}

export function getPhoneScreen() {
  return within(screen.getByTestId('phone'));
}

/** Presses the phone's controls with these accessibility labels or texts in turn. */
export async function pressOnPhone(...names: string[]) {
  for (const name of names) {
    const phoneScreen = getPhoneScreen();
    fireEvent.press(
      phoneScreen.queryByLabelText(name) ?? phoneScreen.getByText(name),
    );
    await waitForTransition();
  }
}

export async function typeOnPhone(label: string, text: string) {
  await act(async () =>
    fireEvent.changeText(getPhoneScreen().getByLabelText(label), text),
  );
}

/** Submits `code` on the Pair screen. */
export async function submitPairingCode(code: string) {
  await typeOnPhone('Pairing code', code);
  await pressOnPhone('Pair');
  await advanceTime(PAIRING_DURATION_MS);
}

export function createPhoneElement(phone: TestPhone) {
  return (
    <View testID="phone">
      <App runtime={phone.runtime} />
    </View>
  );
}

/** Renders the phone app beside a watch without a user interface. */
export async function renderPhoneApp(
  options?: Partial<FakePhoneOptions>,
  watchOptions?: Partial<FakeDeviceOptions>,
) {
  const transports = createFakeTransportPair();
  const watch = await startWatch(transports, watchOptions);
  const phone = await createTestPhone(transports, options);
  await flushLink();
  await renderAsync(createPhoneElement(phone));
  return { transports, watch, phone };
}

function createPairedMemory(peerName: string) {
  const memory = createDeviceMemory();
  memory.secrets.set(
    'pairing',
    JSON.stringify({ version: 1, name: peerName, secret: PAIRING_SECRET }),
  );
  return memory;
}

/** Both devices start with a stored secret, which is faster than pairing with a code. */
export function renderPairedPhoneApp() {
  return renderPhoneApp(
    { memory: createPairedMemory('Pixel Watch 3') },
    { memory: createPairedMemory('Pixel 9') },
  );
}
