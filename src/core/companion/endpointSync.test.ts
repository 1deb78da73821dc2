import { strFromU8, unzipSync } from 'fflate';
import { SAMPLE_ENDPOINTS } from '../../../dev/fakes/sampleEndpoints';
import {
  flushLink,
  pairDevices,
  startDevices,
  startPairedDevices,
  startPhone,
  waitForReconnection,
} from '../../../test/support/testCompanions';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const ENDPOINT = SAMPLE_ENDPOINTS.speech;

async function saveOnPhone(phone, endpoint = ENDPOINT) {
  await phone.companion.endpointStore.writeEndpoint('speech', endpoint);
  await flushLink();
}

test('sends a saved endpoint to the watch', async () => {
  const { phone, watch } = await startPairedDevices();

  await saveOnPhone(phone);

  expect(await watch.endpointStore.readEndpoint('speech')).toEqual(ENDPOINT);
});

test('removes a deleted endpoint from the watch', async () => {
  const { phone, watch } = await startPairedDevices();
  await saveOnPhone(phone);

  await saveOnPhone(phone, null);

  expect(await watch.endpointStore.readEndpoint('speech')).toBeNull();
});

test('sends an endpoint that was saved before pairing', async () => {
  const { phone, watch } = await startDevices();
  await saveOnPhone(phone);

  await pairDevices({ phone, watch });
  await flushLink();

  expect(phone.getState().endpointDeliveries).toEqual([
    { service: 'speech', state: 'sent', isDeletion: false },
  ]);
});

test('sends a pending endpoint after the phone app restarts', async () => {
  const { phone, watch, transports } = await startPairedDevices();
  transports.setInRange(false);
  await saveOnPhone(phone);
  phone.companion.dispose();

  await startPhone(transports, { memory: phone.memory });
  transports.setInRange(true);
  await waitForReconnection();

  expect(await watch.endpointStore.readEndpoint('speech')).toEqual(ENDPOINT);
});

test('reports a failure if the watch cannot store the key', async () => {
  const { phone, watch } = await startPairedDevices();
  jest
    .spyOn(watch.services.secretStorage, 'setSecret')
    .mockRejectedValue(new Error('keystore is unavailable'));

  await saveOnPhone(phone);

  expect(phone.getState().endpointDeliveries[0].state).toBe('failed');
});

test("keeps the watch's endpoint if the phone cannot read its own", async () => {
  const { phone, watch } = await startPairedDevices();
  await saveOnPhone(phone);
  jest
    .spyOn(phone.services.secretStorage, 'getSecret')
    .mockRejectedValue(new Error('keystore is unavailable'));

  phone.companion.sendEndpoint('speech');
  await flushLink();

  expect(await watch.endpointStore.readEndpoint('speech')).toEqual(ENDPOINT);
});

test('no longer reports an endpoint as sent after unpairing', async () => {
  const { phone } = await startPairedDevices();
  await saveOnPhone(phone);

  await phone.companion.unpair();

  expect(phone.getState().endpointDeliveries).toEqual([]);
});

test('keeps the key out of plain storage, Redux state and backups', async () => {
  const { phone, watch } = await startPairedDevices();
  await saveOnPhone(phone);

  phone.companion.downloadBackup();
  await flushLink();

  const [backup] = phone.getState().backups;
  const backupFiles = unzipSync(
    phone.services.fileStorage.readBytesSync(backup.path),
  );
  const plainData = JSON.stringify([
    Object.values(backupFiles).map(bytes => strFromU8(bytes)),
    [...phone.memory.values.values(), ...watch.memory.values.values()],
    [phone.getState(), watch.store.getState()],
  ]);
  expect(plainData).not.toContain(ENDPOINT.key);
});
