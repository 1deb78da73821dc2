import { loadTestCatalog } from '../../../test/support/emoji';
import { LANGUAGE_CODES } from '../languages/languageCodes';

test('offers more than 1,800 emojis on the oldest supported Android version', async () => {
  const { emojis } = await loadTestCatalog({ androidApiLevel: 30 });

  expect(emojis.length).toBeGreaterThan(1800);
});

test.each([
  ['❤️‍🔥', 31],
  ['🫠', 33],
  ['🩷', 34],
  ['🍋‍🟩', 35],
  ['🫩', 36],
])('offers %s from API level %i', async (character, androidApiLevel) => {
  const olderCatalog = await loadTestCatalog({
    androidApiLevel: androidApiLevel - 1,
  });
  const catalog = await loadTestCatalog({ androidApiLevel });

  expect(olderCatalog.emojisByCharacter.has(character)).toBe(false);
  expect(catalog.emojisByCharacter.has(character)).toBe(true);
});

test('lists skin tones from light to dark', async () => {
  const { emojisByCharacter } = await loadTestCatalog();

  expect(emojisByCharacter.get('👍').skinTones).toEqual([
    '👍🏻',
    '👍🏼',
    '👍🏽',
    '👍🏾',
    '👍🏿',
  ]);
});

test('omits skin tones that are newer than the device', async () => {
  const { emojisByCharacter } = await loadTestCatalog({ androidApiLevel: 30 });

  expect(emojisByCharacter.get('🤝').skinTones).toEqual([]);
});

test('maps a skin tone variant to its base emoji', async () => {
  const { emojisByCharacter } = await loadTestCatalog();

  expect(emojisByCharacter.get('👍🏽').character).toBe('👍');
});

test.each([
  ['en', ['emoji/keywords/en.json']],
  ['de', ['emoji/keywords/de.json', 'emoji/keywords/en.json']],
  ['fy', ['emoji/keywords/en.json']],
])(
  'reads only the keyword files that %s needs',
  async (uiLanguage, expectedPaths) => {
    const { readPaths } = await loadTestCatalog({ uiLanguage });

    expect(readPaths).toEqual(['emoji/catalog.json', ...expectedPaths]);
  },
);

test.each(LANGUAGE_CODES.filter(code => code !== 'en' && code !== 'fy'))(
  'names emojis in %s',
  async uiLanguage => {
    const { emojisByCharacter } = await loadTestCatalog({ uiLanguage });

    expect(emojisByCharacter.get('❤️').name).not.toBe('red heart');
  },
);
