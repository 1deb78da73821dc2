import {
  createObservable,
  type Observable,
} from '../../../../src/core/common/observable';
import { createTaskQueue } from '../../../../src/core/common/taskQueue';
import type { StorageServices } from '../../../../src/core/device/services';
import type { LanguageCode } from '../../../../src/core/languages/languageCodes';
import {
  getBundledPack,
  getPackAssetPath,
} from '../../../../src/core/packs/packCatalog';
import { isStorageFullError } from '../../../../src/core/storage/fileStorage';
import { languageInstalled } from '../store/languagesSlice';
import { languageRemoved } from '../store/sharedActions';
import type { WatchStore } from '../store/watchStore';
import { createPackOpener, type OpenPacks } from './openPacks';
import {
  getInstalledPackPath,
  installPackFile,
  PACK_DIRECTORY,
  type PackArchive,
} from './packFiles';

const BUNDLED_ARCHIVE_PATH = `${PACK_DIRECTORY}/bundled.zip`;

/** `progress` is the fraction of the steps, copying and unpacking, that are complete. */
export type InstallStatus =
  | { state: 'installing'; progress: number }
  | { state: 'failed'; errorCode: 'storageFull' | 'installFailed' };

export type InstallStatuses = Partial<Record<LanguageCode, InstallStatus>>;

export interface PackLibrary {
  /** The result keeps its identity until the store's languages change. */
  getOpenPacks(): OpenPacks;
  /** The running and failed calls of `installBundledPack`. */
  installStatuses: Observable<InstallStatuses>;
  /** Installs the watch's own copy. Reports a failure through `installStatuses` only. */
  installBundledPack(languageCode: LanguageCode): Promise<void>;
  /** Installs and enables a received archive, which the caller removes. Rejects on failure. */
  installArchive(archive: PackArchive): Promise<void>;
  removeLanguage(
    languageCode: LanguageCode,
    keepUserWords: boolean,
  ): Promise<void>;
}

export function createPackLibrary(
  services: StorageServices,
  store: WatchStore,
): PackLibrary {
  const { fileStorage } = services;
  const openPacks = createPackOpener(fileStorage);
  const installStatuses = createObservable<InstallStatuses>({});
  // Installs run one at a time, because they share temporary paths. Each thus also
  // removes the temporary files of an interrupted install.
  const enqueueTask = createTaskQueue();

  function setStatus(
    languageCode: LanguageCode,
    status: InstallStatus | undefined,
  ): void {
    installStatuses.setValue({
      ...installStatuses.getValue(),
      [languageCode]: status,
    });
  }

  async function installArchive(archive: PackArchive): Promise<void> {
    const { languageCode, packVersion, wordCount } = await installPackFile(
      services,
      archive,
    );
    store.dispatch(
      languageInstalled({ code: languageCode, packVersion, wordCount }),
    );
  }

  async function installAsset(languageCode: LanguageCode): Promise<void> {
    const { sha256 } = getBundledPack(languageCode);
    try {
      await fileStorage.copyAsset(
        getPackAssetPath(languageCode),
        BUNDLED_ARCHIVE_PATH,
      );
      setStatus(languageCode, { state: 'installing', progress: 0.5 });
      await installArchive({
        languageCode,
        path: BUNDLED_ARCHIVE_PATH,
        sha256,
      });
    } finally {
      await fileStorage.removePath(BUNDLED_ARCHIVE_PATH);
    }
  }

  return {
    getOpenPacks: () => openPacks(store.getState().languages.installed),
    installStatuses,
    async installBundledPack(languageCode) {
      setStatus(languageCode, { state: 'installing', progress: 0 });
      try {
        await enqueueTask(() => installAsset(languageCode));
        setStatus(languageCode, undefined);
      } catch (error) {
        const errorCode = isStorageFullError(error)
          ? 'storageFull'
          : 'installFailed';
        setStatus(languageCode, { state: 'failed', errorCode });
      }
    },
    installArchive: archive => enqueueTask(() => installArchive(archive)),
    removeLanguage: (languageCode, keepUserWords) =>
      enqueueTask(async () => {
        store.dispatch(languageRemoved({ languageCode, keepUserWords }));
        await fileStorage.removePath(getInstalledPackPath(languageCode));
      }),
  };
}
