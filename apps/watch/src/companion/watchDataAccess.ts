import type { WatchDataAccess } from '../../../../src/core/companion/watchCompanion';
import { preferencesSchema } from '../../../../src/core/settings/preferences';
import type { WatchData } from '../runtime/watchData';
import { selectUserDictionary } from '../store/selectors';
import { backupRestored } from '../store/sharedActions';

export function createWatchDataAccess({
  store,
  packLibrary,
}: WatchData): WatchDataAccess {
  return {
    getUserData() {
      const state = store.getState();
      return {
        ...selectUserDictionary(state),
        // Parsing drops the persistence metadata of the slice.
        preferences: preferencesSchema.parse(state.preferences),
        languageOrder: state.languages.installed.map(({ code }) => code),
      };
    },
    async replaceUserData(userData) {
      store.dispatch(backupRestored(userData));
      await store.flushStorage();
    },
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
