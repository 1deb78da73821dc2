import { renderKeyboard, swipeAcrossKeys, tapKey } from '../support/keyboard';

jest.useFakeTimers();

test('a swipe across 1, 5 and 9 in 123 mode inserts "159"', async () => {
  const { editor } = await renderKeyboard();
  tapKey('mode');
  tapKey('mode');

  swipeAcrossKeys('159');

  expect(editor.buffer.getValue()).toMatchObject({
    text: '159',
    composingRange: null,
  });
});
