import type { LanguageCode } from '../../../../../src/core/languages/languageCodes';
import { getBundledPack } from '../../../../../src/core/packs/packCatalog';
import { useWatchRuntime } from '../../runtime/WatchProvider';
import { useWatchSelector } from '../../store/hooks';
import type { InstalledLanguage } from '../../store/languagesSlice';

export function useDamagedLanguageCodes(): readonly LanguageCode[] {
  const { packLibrary } = useWatchRuntime();
  return useWatchSelector(
    () => packLibrary.getOpenPacks().damagedLanguageCodes,
  );
}

/** Returns the reason to install the bundled pack over `language`, if there is one. */
export function usePackProblem(
  language: InstalledLanguage,
): 'damaged' | 'outdated' | null {
  const damagedLanguageCodes = useDamagedLanguageCodes();
  if (damagedLanguageCodes.includes(language.code)) {
    return 'damaged';
  }
  return getBundledPack(language.code).packVersion > language.packVersion
    ? 'outdated'
    : null;
}
