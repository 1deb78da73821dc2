import { memoizeByIdentity } from '../../../../src/core/common/memoizeByIdentity';
import type { LanguageCode } from '../../../../src/core/languages/languageCodes';
import type { LanguagePack } from '../../../../src/core/packs/languagePack';
import type { FileStorage } from '../../../../src/core/storage/fileStorage';
import type { InstalledLanguage } from '../store/languagesSlice';
import { getInstalledPackPath, readPack } from './packFiles';

/** The enabled languages, split by whether their pack could be opened. */
export interface OpenPacks {
  /** In priority order. */
  packs: readonly LanguagePack[];
  damagedLanguageCodes: readonly LanguageCode[];
}

/** Returns a memoised function. A pack is read again only if its `InstalledLanguage` object changes. */
export function createPackOpener(
  fileStorage: FileStorage,
): (languages: readonly InstalledLanguage[]) => OpenPacks {
  const openLanguage = memoizeByIdentity(({ code }: InstalledLanguage) => {
    try {
      return {
        code,
        pack: readPack(fileStorage, getInstalledPackPath(code), code),
      };
    } catch {
      return { code, pack: null };
    }
  });

  return memoizeByIdentity(languages => {
    const results = languages
      .filter(({ isEnabled }) => isEnabled)
      .map(openLanguage);
    return {
      packs: results.flatMap(({ pack }) => pack ?? []),
      damagedLanguageCodes: results
        .filter(({ pack }) => !pack)
        .map(({ code }) => code),
    };
  });
}
