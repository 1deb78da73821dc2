import type { LanguageCode } from '../languages/languageCodes';

/** Google Speech-to-Text has no model for West Frisian. */
export type SpeechLanguageCode = Exclude<LanguageCode, 'fy'>;

/** A request takes one primary language and three alternatives. */
const MAX_LANGUAGE_COUNT = 4;

export function isSpeechLanguage(
  languageCode: LanguageCode,
): languageCode is SpeechLanguageCode {
  return languageCode !== 'fy';
}

/** `languageCodes` and the result are in priority order. */
export function selectSpeechLanguages(
  languageCodes: readonly LanguageCode[],
): SpeechLanguageCode[] {
  return languageCodes.filter(isSpeechLanguage).slice(0, MAX_LANGUAGE_COUNT);
}
