import { getSuggestions, renderKeyboard, tapDigits } from '../support/keyboard';

jest.useFakeTimers();

async function getSuggestionsFor4663(languages) {
  await renderKeyboard({ languages });
  tapDigits('4663');
  return getSuggestions();
}

test('4-6-6-3 offers English and German words, the most frequent first', async () => {
  const suggestions = await getSuggestionsFor4663(['en', 'de']);

  expect(suggestions.slice(0, 3)).toEqual(['good', 'home', 'gone']);
  expect(suggestions).toContain('inne');
});

test('an exact match precedes a more frequent completion', async () => {
  const suggestions = await getSuggestionsFor4663(['en', 'de']);

  expect(
    suggestions.filter(word => word === 'immer' || word === 'inne'),
  ).toEqual(['inne', 'immer']);
});

test('a word of both languages appears once', async () => {
  const suggestions = await getSuggestionsFor4663(['en', 'de']);

  expect(suggestions).toEqual([...new Set(suggestions)]);
});

test('German words need German to be enabled', async () => {
  const suggestions = await getSuggestionsFor4663(['en']);

  expect(suggestions).not.toContain('immer');
});
