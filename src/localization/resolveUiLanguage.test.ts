import { resolveUiLanguage } from './resolveUiLanguage';

test('prefers the selected language to the device language', () => {
  expect(resolveUiLanguage('pl', ['de-DE'])).toBe('pl');
});

test.each([
  [['ja-JP', 'pt-BR'], 'pt'],
  [['nb-NO'], 'no'],
  [['ja-JP'], 'en'],
])('resolves the device languages %j to %s', (languageTags, expected) => {
  expect(resolveUiLanguage(null, languageTags)).toBe(expected);
});
