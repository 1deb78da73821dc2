import { emojiUsed, recentsSlice } from './recentsSlice';

function getRecentsAfter(emojis: string[]) {
  return emojis
    .map(emoji => emojiUsed(emoji))
    .reduce(recentsSlice.reducer, recentsSlice.getInitialState()).emojis;
}

test('an emoji that is used again moves to the front', () => {
  expect(getRecentsAfter(['👍', '🍕', '👍'])).toEqual(['👍', '🍕']);
});

test('keeps only the last 30 emojis', () => {
  const emojis = Array.from({ length: 31 }, (_, index) =>
    String.fromCodePoint('😀'.codePointAt(0) + index),
  );

  expect(getRecentsAfter(emojis)).toEqual(emojis.slice(1).reverse());
});
