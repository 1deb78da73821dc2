import type { LanguageCode } from '../../../../src/core/languages/languageCodes';
import { useUiLanguage } from '../../../../src/hooks/useUiLanguage';

/** Returns the packs that a new user most likely needs, likeliest first. */
export function useSuggestedLanguageCodes(): LanguageCode[] {
  const uiLanguage = useUiLanguage();
  return uiLanguage === 'en' ? ['en'] : [uiLanguage, 'en'];
}
