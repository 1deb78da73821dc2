import type { UserData } from '../../../../src/core/backup/createBackup';
import type { WatchDataAccess } from '../../../../src/core/companion/watchCompanion';
import { preferencesSchema } from '../../../../src/core/settings/preferences';
import { FileError } from '../../../../src/core/storage/fileStorage';
import type { WatchData } from '../runtime/watchData';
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
  await store.flushStorage();
  if (
    store.getState().storageStatus.hasWriteFailure &&
    !previousState.storageStatus.hasWriteFailure
  ) {
    store.dispatch(backupRestored(selectUserData(previousState)));
    throw new FileError('storageFull', 'restored data could not be written');
  }
}

export function createWatchDataAccess({
  store,
  packLibrary,
}: WatchData): WatchDataAccess {
  return {
    getUserData: () => selectUserData(store.getState()),
    replaceUserData: userData => replaceUserData(store, userData),
    installPack: packLibrary.installArchive,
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
