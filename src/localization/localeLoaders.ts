import type { ResourceKey } from 'i18next';

type LocaleLoader = () => Promise<[{ default: ResourceKey }, unknown]>;

/** Each loader imports the strings of one language and its plural rules. */
export const LOCALE_LOADERS: Record<string, LocaleLoader> = {
  en: () =>
    Promise.all([
      import('./locales/en.json'),
      import('@formatjs/intl-pluralrules/locale-data/en.js'),
    ]),
};
