import { useTranslation } from 'react-i18next';
import type { LanguageCode } from '../core/languages/languageCodes';

export function useUiLanguage(): LanguageCode {
  // `createI18n` sets no other language.
  return useTranslation().i18n.language as LanguageCode;
}
