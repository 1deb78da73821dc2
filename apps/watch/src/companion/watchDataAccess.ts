import type { UserData } from '../../../../src/core/backup/createBackup';
import type { WatchDataAccess } from '../../../../src/core/companion/watchCompanion';
import { preferencesSchema } from '../../../../src/core/settings/preferences';
import { FileError } from '../../../../src/core/storage/fileStorage';
import type { WatchRuntime } from '../runtime/watchRuntime';
import { selectUserDictionary } from '../store/selectors';
import { backupRestored } from '../store/sharedActions';
import type { WatchState, WatchStore } from '../store/watchStore';

function selectUserData(state: WatchState): UserData {
  return {
    ...selectUserDictionary(state),
    // Parsing drops the persistence metadata of the slice.
    preferences: preferencesSchema.parse(state.preferences),
    languageOrder: state.languages.installed.map(({ code }) => code),
  };
}

/** Rolls back if the write fails, so that a restore is never half stored. */
async function replaceUserData(
  store: WatchStore,
  userData: UserData,
): Promise<void> {
  const previousState = store.getState();
  store.dispatch(backupRestored(userData));
  const isStored = await store.flushStorage();
  if (!isStored) {
    store.dispatch(backupRestored(selectUserData(previousState)));
    throw new FileError('storageFull', 'restored data could not be written');
  }
}

export function createWatchDataAccess({
  store,
  packLibrary,
  endpointStore,
}: Pick<
  WatchRuntime,
  'store' | 'packLibrary' | 'endpointStore'
>): WatchDataAccess {
  return {
    getUserData: () => selectUserData(store.getState()),
    replaceUserData: userData => replaceUserData(store, userData),
    installPack: packLibrary.installArchive,
    writeEndpoint: endpointStore.writeEndpoint,
    onLanguagesChange(listener) {
      let previousLanguages = store.getState().languages.installed;
      return store.subscribe(() => {
        const languages = store.getState().languages.installed;
        if (languages !== previousLanguages) {
          previousLanguages = languages;
          listener();
        }
      });
    },
  };
}
