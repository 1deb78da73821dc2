// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import { createInstance, type i18n, type ResourceKey } from 'i18next';
import resourcesToBackend from 'i18next-resources-to-backend';
import type { LanguageCode } from '../core/languages/languageCodes';
import { LOCALE_LOADERS } from './localeLoaders';

async function loadStrings(languageCode: LanguageCode): Promise<ResourceKey> {
  const [strings] = await LOCALE_LOADERS[languageCode]();
  return strings.default;
}

/** Creates an instance that loads a language only when it becomes active. */
export async function createI18n(languageCode: LanguageCode): Promise<i18n> {
  const instance = createInstance().use(resourcesToBackend(loadStrings));
  await instance.init({
    lng: languageCode,
    fallbackLng: 'en',
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  });
  return instance;
}
