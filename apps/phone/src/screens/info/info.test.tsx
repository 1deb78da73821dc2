import { screen } from '@testing-library/react-native';
import { createDeviceMemory } from '../../../../../dev/fakes/deviceMemory';
import {
  pressOnPhone,
  renderPhoneApp,
} from '../../../../../test/support/phoneApp';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('opens a help article', async () => {
  await renderPhoneApp();

  await pressOnPhone('Help', 'Pairing');

  expect(screen.getByText(/6-digit code/)).toBeOnTheScreen();
});

test('opens another article of the section from an article', async () => {
  await renderPhoneApp();

  await pressOnPhone('Help', 'Install from phone', 'Pairing');

  expect(screen.getByText(/6-digit code/)).toBeOnTheScreen();
});

test('shows the version in About', async () => {
  const { phone } = await renderPhoneApp();

  await pressOnPhone('About');

  expect(
    screen.getByText(`Version ${phone.services.deviceInfo.appVersion}`),
  ).toBeOnTheScreen();
});

test('applies the interface language at once', async () => {
  await renderPhoneApp();

  await pressOnPhone('Interface language', 'Deutsch');
  await screen.findByText('Polnisch');

  expect(screen.getByRole('radio', { name: 'Deutsch' })).toBeChecked();
});

test('reports stored data that cannot be read', async () => {
  const memory = createDeviceMemory();
  memory.values.set('persist:unsentList/words', '{');

  await renderPhoneApp({ memory });

  expect(
    screen.getByText('Some saved data couldn’t be read'),
  ).toBeOnTheScreen();
});
