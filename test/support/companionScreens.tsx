import { NavigationContainer } from '@react-navigation/native';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { CompanionProvider } from '../../apps/watch/src/companion/CompanionProvider';
import { PairingScreen } from '../../apps/watch/src/companion/PairingScreen';
import { WatchProvider } from '../../apps/watch/src/runtime/WatchProvider';
import { createFakeTransportPair } from '../../dev/fakes/fakeFrameTransport';
import { enterCode, startPhone } from './testCompanions';
import { createTestWatch, type TestWatchOptions } from './testWatch';

/** Renders the watch's Pairing screen beside a phone without a user interface. */
export async function renderPairingScreen(options?: TestWatchOptions) {
  const transports = createFakeTransportPair();
  const watch = await createTestWatch(options);
  const phone = await startPhone(transports);
  const frameTransport = transports.createTransport('watch');
  await renderAsync(<PairingScreen />, {
    wrapper: ({ children }) => (
      <WatchProvider runtime={watch.runtime}>
        <CompanionProvider frameTransport={frameTransport}>
          <NavigationContainer>{children}</NavigationContainer>
        </CompanionProvider>
      </WatchProvider>
    ),
  });
  return { transports, watch, phone };
}

export function readPairingCode(): string {
  return screen.getByTestId('pairing-code').props.children.replace(/\D/g, '');
}

export async function renderPairedScreen() {
  const devices = await renderPairingScreen();
  await act(() => enterCode(devices.phone, readPairingCode()));
  return devices;
}
