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
import { SettingsApp } from '../../apps/watch/SettingsApp';
import {
  createFakeTransportPair,
  type FakeTransportPair,
} from '../../dev/fakes/fakeFrameTransport';
import {
  createFakePhone,
  type FakePhoneOptions,
} from '../../dev/fakes/fakePhone';
import { readAssetFromDisk } from '../../dev/fakes/readAssetFromDisk';
import { advanceLinkTime, readPairingCode } from './companionScreens';
import { startWatch } from './testCompanions';
import type { TestWatch } from './testWatch';
import { waitForTransition } from './watchApp';

// These utilities need `jest.useFakeTimers()`.

const PAIRING_DURATION_MS = 2000;

type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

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

export function getWatchScreen() {
  return within(screen.getByTestId('watch'));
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
  await advanceLinkTime(PAIRING_DURATION_MS);
}

function createPhoneElement(phone: TestPhone) {
  return (
    <View testID="phone">
      <App runtime={phone.runtime} />
    </View>
  );
}

/** Renders the phone app beside a watch without a user interface. */
export async function renderPhoneApp(options?: Partial<FakePhoneOptions>) {
  const transports = createFakeTransportPair();
  const watch = await startWatch(transports);
  const phone = await createTestPhone(transports, options);
  await renderAsync(createPhoneElement(phone));
  await waitForTransition();
  return { transports, watch, phone };
}

export async function renderPairedPhoneApp() {
  const devices = await renderPhoneApp();
  const { digits } = devices.watch.companion.startPairing();
  await act(() => devices.phone.runtime.companion.pair(digits));
  await waitForTransition();
  return devices;
}

/** Renders both apps, with the watch on its Pairing screen. */
export async function renderBothApps(
  transports: FakeTransportPair,
  phone: TestPhone,
  watch: TestWatch,
) {
  await renderAsync(
    <View>
      {createPhoneElement(phone)}
      <View testID="watch">
        <SettingsApp
          runtime={watch.runtime}
          frameTransport={transports.createTransport('watch')}
        />
      </View>
    </View>,
  );
  await waitForTransition();
  fireEvent.press(getWatchScreen().getByTestId('home-pairing'));
  await waitForTransition();
}

/** Renders a new phone beside `watch` and pairs them through their screens. */
export async function renderPairedApps(watch: TestWatch) {
  const transports = createFakeTransportPair();
  const phone = await createTestPhone(transports);
  await renderBothApps(transports, phone, watch);
  await pressOnPhone('Pair your watch');
  await submitPairingCode(readPairingCode());
  await pressOnPhone('Done');
  return { transports, phone };
}
