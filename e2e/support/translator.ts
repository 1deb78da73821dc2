import type { Page } from '@playwright/test';
import { createInstance } from 'i18next';
import { parsePreviewOptions } from '../../dev/preview/previewOptions';

/** Resolves with `t` for the preview's language. Playwright cannot run the app's dynamic JSON imports. */
export function createTranslator(page: Page) {
  const { language } = parsePreviewOptions(new URL(page.url()).search);
  const translation = require(`../../src/localization/locales/${language}.json`);
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
}
