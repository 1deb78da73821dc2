import { LANGUAGE_CODES } from '../core/languages/languageCodes';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(section, prefix = '') {
  return Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenStrings(value, `${prefix}${key}.`),
  );
}

function loadStrings(languageCode) {
  return new Map(flattenStrings(require(`./locales/${languageCode}.json`)));
}

function listPlaceholders(text = '') {
  return (text.match(/{{.*?}}|<\/?\w+>/g) ?? []).sort().join();
}

const englishStrings = loadStrings('en');

describe.each(LANGUAGE_CODES)('locale %s', languageCode => {
  test('has every key, with each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(
      languageCode,
    ).resolvedOptions();
    const expectedKeys = [...englishStrings.keys()].flatMap(key =>
      pluralCategories.map(category =>
        key.replace(PLURAL_SUFFIX, `_${category}`),
      ),
    );

    expect([...loadStrings(languageCode).keys()].sort()).toEqual(
      [...new Set(expectedKeys)].sort(),
    );
  });

  test('has the placeholders of the English strings', () => {
    const mismatches = [...loadStrings(languageCode)].filter(([key, text]) => {
      const englishText = englishStrings.get(
        key.replace(PLURAL_SUFFIX, '_other'),
      );
      return listPlaceholders(text) !== listPlaceholders(englishText);
    });

    expect(mismatches).toEqual([]);
  });

  test('has no empty string', () => {
    expect([...loadStrings(languageCode).values()]).not.toContain('');
  });
});
