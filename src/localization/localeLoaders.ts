import type { ResourceKey } from 'i18next';

type LocaleLoader = () => [
  strings: Promise<{ default: ResourceKey }>,
  pluralRules: Promise<unknown>,
];

/** Metro resolves only literal import paths, so each language is listed. */
export const LOCALE_LOADERS: Record<string, LocaleLoader> = {
  de: () => [
    import('./locales/de.json'),
    import('@formatjs/intl-pluralrules/locale-data/de.js'),
  ],
  en: () => [
    import('./locales/en.json'),
    import('@formatjs/intl-pluralrules/locale-data/en.js'),
  ],
  lt: () => [
    import('./locales/lt.json'),
    import('@formatjs/intl-pluralrules/locale-data/lt.js'),
  ],
  nl: () => [
    import('./locales/nl.json'),
    import('@formatjs/intl-pluralrules/locale-data/nl.js'),
  ],
  pl: () => [
    import('./locales/pl.json'),
    import('@formatjs/intl-pluralrules/locale-data/pl.js'),
  ],
};
