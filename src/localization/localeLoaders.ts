import type { ResourceKey } from 'i18next';
import type { LanguageCode } from '../core/languages/languageCodes';

type LocaleLoader = () => [
  strings: Promise<{ default: ResourceKey }>,
  pluralRules: Promise<unknown>,
];

/** Metro resolves only literal import paths, so each language is listed. */
export const LOCALE_LOADERS: Record<LanguageCode, LocaleLoader> = {
  ca: () => [
    import('./locales/ca.json'),
    import('@formatjs/intl-pluralrules/locale-data/ca.js'),
  ],
  cs: () => [
    import('./locales/cs.json'),
    import('@formatjs/intl-pluralrules/locale-data/cs.js'),
  ],
  da: () => [
    import('./locales/da.json'),
    import('@formatjs/intl-pluralrules/locale-data/da.js'),
  ],
  de: () => [
    import('./locales/de.json'),
    import('@formatjs/intl-pluralrules/locale-data/de.js'),
  ],
  en: () => [
    import('./locales/en.json'),
    import('@formatjs/intl-pluralrules/locale-data/en.js'),
  ],
  es: () => [
    import('./locales/es.json'),
    import('@formatjs/intl-pluralrules/locale-data/es.js'),
  ],
  fr: () => [
    import('./locales/fr.json'),
    import('@formatjs/intl-pluralrules/locale-data/fr.js'),
  ],
  fy: () => [
    import('./locales/fy.json'),
    import('@formatjs/intl-pluralrules/locale-data/fy.js'),
  ],
  it: () => [
    import('./locales/it.json'),
    import('@formatjs/intl-pluralrules/locale-data/it.js'),
  ],
  lt: () => [
    import('./locales/lt.json'),
    import('@formatjs/intl-pluralrules/locale-data/lt.js'),
  ],
  lv: () => [
    import('./locales/lv.json'),
    import('@formatjs/intl-pluralrules/locale-data/lv.js'),
  ],
  nl: () => [
    import('./locales/nl.json'),
    import('@formatjs/intl-pluralrules/locale-data/nl.js'),
  ],
  no: () => [
    import('./locales/no.json'),
    import('@formatjs/intl-pluralrules/locale-data/no.js'),
  ],
  pl: () => [
    import('./locales/pl.json'),
    import('@formatjs/intl-pluralrules/locale-data/pl.js'),
  ],
  pt: () => [
    import('./locales/pt.json'),
    import('@formatjs/intl-pluralrules/locale-data/pt.js'),
  ],
  ro: () => [
    import('./locales/ro.json'),
    import('@formatjs/intl-pluralrules/locale-data/ro.js'),
  ],
  sk: () => [
    import('./locales/sk.json'),
    import('@formatjs/intl-pluralrules/locale-data/sk.js'),
  ],
  sl: () => [
    import('./locales/sl.json'),
    import('@formatjs/intl-pluralrules/locale-data/sl.js'),
  ],
  sv: () => [
    import('./locales/sv.json'),
    import('@formatjs/intl-pluralrules/locale-data/sv.js'),
  ],
  tr: () => [
    import('./locales/tr.json'),
    import('@formatjs/intl-pluralrules/locale-data/tr.js'),
  ],
};
