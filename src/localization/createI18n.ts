// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import { createInstance, type i18n as I18n, type ResourceKey } from 'i18next';
import resourcesToBackend from 'i18next-resources-to-backend';
import type { Subscribe } from '../core/common/emitter';
import type { LanguageCode } from '../core/languages/languageCodes';
import { LOCALE_LOADERS } from './localeLoaders';
import { resolveUiLanguage } from './resolveUiLanguage';

interface UiLanguageSource {
  deviceLanguageTags: readonly string[];
  /** Returns null to follow the device. */
  getSelectedLanguage: () => LanguageCode | null;
  /** Notifies when the selected language may have changed. */
  subscribe: Subscribe<void>;
}

async function loadStrings(languageCode: LanguageCode): Promise<ResourceKey> {
  const [strings] = await Promise.all(LOCALE_LOADERS[languageCode]());
  return strings.default;
}

/** Creates an instance that follows `source` and loads a language only when it becomes active. */
export async function createI18n(source: UiLanguageSource): Promise<I18n> {
  function getUiLanguage(): LanguageCode {
    return resolveUiLanguage(
      source.getSelectedLanguage(),
      source.deviceLanguageTags,
    );
  }

  let requestedLanguage = getUiLanguage();
  const i18n = createInstance().use(resourcesToBackend(loadStrings));
  await i18n.init({
    lng: requestedLanguage,
    // Every locale is complete, and a fallback would be loaded at each start.
    fallbackLng: false,
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
    // Timers do not run while the React host is paused.
    initAsync: false,
  });
  source.subscribe(() => {
    if (getUiLanguage() !== requestedLanguage) {
      requestedLanguage = getUiLanguage();
      i18n.changeLanguage(requestedLanguage);
    }
  });
  return i18n;
}
