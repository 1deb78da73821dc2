import { loadTestCatalog } from '../../../test/support/emoji';
import { searchEmojis } from './searchEmojis';

async function searchCharacters(query, uiLanguage = 'en') {
  const { emojis } = await loadTestCatalog({ uiLanguage });
  return searchEmojis(emojis, query).map(({ character }) => character);
}

test.each([
  ['heart', 'en', '❤️'],
  ['hea', 'en', '❤️'],
  ['love', 'en', '❤️'],
  ['pizza', 'en', '🍕'],
  ['cat', 'en', '🐈'],
  ['heart blue', 'en', '💙'],
  ['germany', 'en', '🇩🇪'],
  ['herz', 'de', '❤️'],
  ['heart', 'de', '❤️'],
  ['heart', 'fy', '❤️'],
])(
  '"%s" with the interface in %s gives %s first',
  async (query, uiLanguage, expected) => {
    const [firstResult] = await searchCharacters(query, uiLanguage);

    expect(firstResult).toBe(expected);
  },
);

test.each([
  ['HEART', 'en', '❤️'],
  ['kase', 'de', '🧀'],
  ['KÄSE', 'de', '🧀'],
  ['fussball', 'de', '⚽'],
  ['coeur', 'fr', '❤️'],
  ['zolw', 'pl', '🐢'],
  ['KIRMIZI kalp', 'tr', '❤️'],
])(
  'ignores case and diacritics in "%s" (%s)',
  async (query, uiLanguage, expected) => {
    expect(await searchCharacters(query, uiLanguage)).toContain(expected);
  },
);

test('lists an emoji once when both languages match', async () => {
  const characters = await searchCharacters('pizza', 'de');

  expect(characters.filter(character => character === '🍕')).toHaveLength(1);
});

test.each(['', '  ', '.*(', 'qqqq', 'izza'])(
  'finds nothing for "%s"',
  async query => {
    const characters = await searchCharacters(query);

    expect(characters).toEqual([]);
  },
);
