import { screen } from '@testing-library/react-native';
import { SAMPLE_ENDPOINTS } from '../../../../../dev/fakes/sampleEndpoints';
import {
  createConfiguredWatch,
  fillField,
  pressControls,
  renderWatchApp,
} from '../../../../../test/support/watchApp';

jest.useFakeTimers();

async function openOnlineServices() {
  const watch = await createConfiguredWatch();
  const { endpointStore } = watch.runtime;
  await endpointStore.writeEndpoint(
    'translation',
    SAMPLE_ENDPOINTS.translation,
  );
  await renderWatchApp(watch);
  await pressControls('Online services');
  return { store: watch.store, endpointStore };
}

test('turns AI correction off', async () => {
  const { store } = await openOnlineServices();

  await pressControls('Offer AI correction');

  expect(store.getState().preferences.aiCorrection).toBe(false);
});

test('sets up voice input with a typed key and the preset address', async () => {
  await openOnlineServices();
  await pressControls('Voice input, Not set up');

  await fillField('API key', 'adg');
  await pressControls('Save');

  expect(screen.getByLabelText('Voice input, Ready')).toBeOnTheScreen();
});

test('shows an error beside each missing field', async () => {
  await openOnlineServices();

  await pressControls('AI correction, Not set up', 'Save');

  expect(screen.getAllByRole('alert')).toHaveLength(3);
});

test('masks a stored key', async () => {
  await openOnlineServices();

  await pressControls('Translation, Ready');

  expect(screen.getByLabelText(/^API key, •+$/)).toBeOnTheScreen();
});

test('deletes a service after a confirmation', async () => {
  const { endpointStore } = await openOnlineServices();

  await pressControls('Translation, Ready', 'Delete', 'Delete');

  expect(await endpointStore.readEndpoint('translation')).toBeNull();
});
