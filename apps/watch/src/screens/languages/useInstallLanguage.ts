import type { LanguageCode } from '../../../../../src/core/languages/languageCodes';
import { useWatchNavigation } from '../../navigation/routes';
import { useWatchRuntime } from '../../runtime/WatchProvider';

/** Returns a function that installs a bundled pack and opens its progress. */
export function useInstallLanguage(): (languageCode: LanguageCode) => void {
  const { packLibrary } = useWatchRuntime();
  const navigation = useWatchNavigation();
  return languageCode => {
    packLibrary.installBundledPack(languageCode);
    navigation.navigate('Install', { languageCode });
  };
}
