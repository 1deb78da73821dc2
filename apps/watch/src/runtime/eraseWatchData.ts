import { SERVICE_NAMES } from '../../../../src/core/online/endpoint';
import { listQuarantinedKeys } from '../../../../src/core/storage/quarantine';
import { PACK_DIRECTORY } from '../packs/packFiles';
import { learnedDataCleared, userDataErased } from '../store/sharedActions';
import type { WatchRuntime } from './watchRuntime';

/** Clears usage counts, bigrams and recents, in the storage file too. Rejects if the write fails. */
export async function clearLearnedData({
  store,
  services,
}: WatchRuntime): Promise<void> {
  store.dispatch(learnedDataCleared());
  const isStored = await store.flushStorage();
  if (!isStored) {
    throw new Error('learned data could not be removed from storage');
  }
  services.keyValueStorage.compactFile();
}

/** Erases API keys, the store, quarantined data and packs. The caller unpairs the phone. */
export async function eraseWatchData({
  store,
  services,
  endpointStore,
}: WatchRuntime): Promise<void> {
  const { keyValueStorage, fileStorage } = services;
  for (const service of SERVICE_NAMES) {
    await endpointStore.writeEndpoint(service, null);
  }
  await fileStorage.removePath(PACK_DIRECTORY);
  // This closes the screen that offers Retry, so every step that can reject comes first.
  store.dispatch(userDataErased());
  await store.flushStorage();
  listQuarantinedKeys(keyValueStorage).forEach(key =>
    keyValueStorage.removeKey(key),
  );
  keyValueStorage.compactFile();
}
