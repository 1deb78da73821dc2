import {
  isLanguageCode,
  type LanguageCode,
} from '../core/languages/languageCodes';

const NORWEGIAN_SUBTAGS = ['nb', 'nn'];

function getLanguageSubtag(languageTag: string): string {
  const [subtag] = languageTag.toLowerCase().split('-');
  return NORWEGIAN_SUBTAGS.includes(subtag) ? 'no' : subtag;
}

/** Returns `selectedLanguage`, else the first supported device language, else English. */
export function resolveUiLanguage(
  selectedLanguage: LanguageCode | null,
  deviceLanguageTags: readonly string[],
): LanguageCode {
  return (
    selectedLanguage ??
    deviceLanguageTags.map(getLanguageSubtag).find(isLanguageCode) ??
    'en'
  );
}
