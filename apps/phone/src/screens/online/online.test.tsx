import { screen } from '@testing-library/react-native';
import { SAMPLE_ENDPOINTS } from '../../../../../dev/fakes/sampleEndpoints';
import { waitForTransition } from '../../../../../test/support/fakeTime';
import {
  pressOnPhone,
  renderPairedPhoneApp,
  renderPhoneApp,
  typeOnPhone,
} from '../../../../../test/support/phoneApp';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const ENDPOINT = SAMPLE_ENDPOINTS.translation;
const SAVE_LABEL = 'Save and send to watch';

async function fillTranslationForm(url = ENDPOINT.url) {
  await pressOnPhone('Online services', 'Translation');
  await typeOnPhone('Address', url);
  await typeOnPhone('API key', ` ${ENDPOINT.key} `);
}

async function runTest() {
  await pressOnPhone('Test');
  await waitForTransition();
}

function failNextSecretWrite({ services }) {
  jest
    .spyOn(services.secretStorage, 'setSecret')
    .mockRejectedValueOnce(new Error('keystore is unavailable'));
}

test('Save sends the service to the watch', async () => {
  const { watch } = await renderPairedPhoneApp();
  await fillTranslationForm();

  await pressOnPhone(SAVE_LABEL);

  expect(screen.getByText('Sent to your watch')).toBeOnTheScreen();
  expect(await watch.endpointStore.readEndpoint('translation')).toEqual(
    ENDPOINT,
  );
});

test('a saved service waits while no watch is connected', async () => {
  await renderPhoneApp();
  await fillTranslationForm();

  await pressOnPhone(SAVE_LABEL);

  expect(screen.getByText('Waiting for your watch')).toBeOnTheScreen();
});

test('Send to watch repeats a failed delivery', async () => {
  const { watch } = await renderPairedPhoneApp();
  failNextSecretWrite(watch);
  await fillTranslationForm();
  await pressOnPhone(SAVE_LABEL);

  await pressOnPhone('Send to watch');

  expect(screen.getByText('Sent to your watch')).toBeOnTheScreen();
});

test('refuses an HTTP address', async () => {
  await renderPhoneApp();
  await fillTranslationForm('http://translate.test');

  await pressOnPhone(SAVE_LABEL);

  expect(screen.getByRole('alert')).toHaveTextContent(/starts with https/);
});

test('a failed save keeps what was typed', async () => {
  const { phone } = await renderPhoneApp();
  failNextSecretWrite(phone);
  await fillTranslationForm();

  await pressOnPhone(SAVE_LABEL);

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(
    screen.getByDisplayValue(ENDPOINT.url, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test.each([
  [{}, 'The service works'],
  [{ serviceFault: 'rejectedKey' }, 'API key rejected'],
  [{ isOnline: false }, 'Translation needs a connection'],
])('Test with %j says "%s"', async (conditions, expectedMessage) => {
  const { phone } = await renderPhoneApp();
  Object.assign(phone.conditions, conditions);
  await fillTranslationForm();

  await runTest();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('an edit clears the result of Test', async () => {
  await renderPhoneApp();
  await fillTranslationForm();
  await runTest();

  await typeOnPhone('API key', 'other');

  expect(screen.queryByText('The service works')).toBeNull();
});

test('an edit clears the field error that Test found', async () => {
  await renderPhoneApp();
  await fillTranslationForm('translate.test');
  await runTest();
  expect(screen.getByRole('alert')).toBeOnTheScreen();

  await typeOnPhone('Address', ENDPOINT.url);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('Delete removes the service from both devices', async () => {
  const { watch } = await renderPairedPhoneApp();
  await fillTranslationForm();
  await pressOnPhone(SAVE_LABEL);

  await pressOnPhone('Translation', 'Delete', 'Delete');

  expect(screen.getAllByText('Not set up')).toHaveLength(3);
  expect(await watch.endpointStore.readEndpoint('translation')).toBeNull();
});
