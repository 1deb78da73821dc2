import { createObservable } from '../core/common/observable';
import { createI18n } from './createI18n';
import { formatFileSize } from './formatters';

function createTestI18n(selectedLanguage) {
  return createI18n({
    deviceLanguageTags: ['en-US'],
    getSelectedLanguage: selectedLanguage.getValue,
    subscribe: selectedLanguage.subscribe,
  });
}

test('loads only the active language', async () => {
  const i18n = await createTestI18n(createObservable('de'));

  expect(Object.keys(i18n.store.data)).toEqual(['de']);
});

test('follows a change of the selected language', async () => {
  const selectedLanguage = createObservable(null);
  const i18n = await createTestI18n(selectedLanguage);

  selectedLanguage.setValue('de');
  await new Promise(resolve => i18n.on('languageChanged', resolve));

  expect(i18n.t('common.back')).toBe('Zurück');
});

test.each([
  [1, '1 słowo'],
  [22, '22 słowa'],
  [25, '25 słów'],
])('selects the Polish plural form for %i', async (count, expectedText) => {
  const i18n = await createTestI18n(createObservable('pl'));

  expect(i18n.t('common.wordCount', { count })).toBe(expectedText);
});

test('formats a file size with the local separator and unit', async () => {
  const i18n = await createTestI18n(createObservable('fr'));

  expect(formatFileSize(1_240_000, i18n.t)).toMatch(/^1,2\sMo$/);
});
