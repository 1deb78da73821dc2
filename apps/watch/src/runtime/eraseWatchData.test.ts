import { writeSampleEndpoints } from '../../../../dev/fakes/sampleEndpoints';
import { loadSampleData } from '../../../../dev/preview/sampleData';
import { quarantineValue } from '../../../../src/core/storage/quarantine';
import { createTestWatch } from '../../../../test/support/testWatch';
import { eraseWatchData } from './eraseWatchData';

test('leaves no user text in storage, quarantined copies included', async () => {
  const { runtime, store, services, memory } = await createTestWatch();
  await loadSampleData(runtime);
  await store.flushStorage();
  quarantineValue(services.keyValueStorage, 'persist:aliases/entries');

  await eraseWatchData(runtime);

  expect([...memory.values.values()].join()).not.toMatch(/parkrun|omw|hoof|👍/);
});

test('removes the API keys', async () => {
  const { runtime, memory } = await createTestWatch();
  await writeSampleEndpoints(runtime.endpointStore);

  await eraseWatchData(runtime);

  expect(memory.secrets.size).toBe(0);
});

test('removes the installed packs', async () => {
  const { runtime, memory } = await createTestWatch({ languages: ['en'] });

  await eraseWatchData(runtime);

  expect(memory.files.size).toBe(0);
});
