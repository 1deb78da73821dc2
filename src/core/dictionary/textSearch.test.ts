import { searchAliases } from './textSearch';

function searchTriggers(triggers: string[], query: string) {
  const aliases = triggers.map(trigger => ({
    trigger,
    replacement: 'text',
    createdAt: 0,
  }));
  return searchAliases(aliases, query).map(({ trigger }) => trigger);
}

test.each([
  ['spati', 'Späti'],
  ['SPÄ', 'spati'],
  ['lodz', 'Łódź'],
  ['strasse', 'Straße'],
  ['iyi', 'İyi'],
  ['dont', "don't"],
  ['2', 'R2D2'],
  [':)', ':)'],
])('"%s" finds only "%s"', (query, expectedText) => {
  expect(searchTriggers(['other', expectedText], query)).toEqual([
    expectedText,
  ]);
});

test('an empty query lists everything alphabetically, ignoring case and diacritics', () => {
  expect(searchTriggers(['Zoo', 'école', 'fig', 'ant'], '')).toEqual([
    'ant',
    'école',
    'fig',
    'Zoo',
  ]);
});

test('prefix matches come before inner matches', () => {
  expect(searchTriggers(['parkrun', 'runway'], 'run')).toEqual([
    'runway',
    'parkrun',
  ]);
});
