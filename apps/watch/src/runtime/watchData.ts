import type { StorageServices } from '../../../../src/core/device/services';
import { createPackLibrary, type PackLibrary } from '../packs/packLibrary';
import { createWatchStore, type WatchStore } from '../store/watchStore';

/** The user data and language packs, which need no user interface. */
export interface WatchData {
  store: WatchStore;
  packLibrary: PackLibrary;
}

export async function createWatchData(
  services: StorageServices,
): Promise<WatchData> {
  const store = await createWatchStore(services.keyValueStorage);
  return { store, packLibrary: createPackLibrary(services, store) };
}
