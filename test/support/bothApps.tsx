import {
  fireEvent,
  renderAsync,
  screen,
  within,
} from '@testing-library/react-native';
import { View } from 'react-native';
import { SettingsApp } from '../../apps/watch/SettingsApp';
import {
  createFakeTransportPair,
  type FakeTransportPair,
} from '../../dev/fakes/fakeFrameTransport';
import { readPairingCode } from './companionScreens';
import { advanceTime, waitForTransition } from './fakeTime';
import {
  createPhoneElement,
  createTestPhone,
  pressOnPhone,
  submitPairingCode,
  type TestPhone,
} from './phoneApp';
import type { TestWatch } from './testWatch';

const TRANSFER_DURATION_MS = 5000;

export function waitForTransfer() {
  return advanceTime(TRANSFER_DURATION_MS);
}

export function getWatchScreen() {
  return within(screen.getByTestId('watch'));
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
