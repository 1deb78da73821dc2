import { advanceTimeSync } from '../support/fakeTime';
import { renderKeyboard, tapDigits, tapKey } from '../support/keyboard';

jest.useFakeTimers();

test('three taps on 3 in multi-tap mode commit "f" after one second', async () => {
  const { editor } = await renderKeyboard({ languages: ['en'] });
  tapKey('mode');

  tapDigits('333');
  advanceTimeSync(1000);

  expect(editor.buffer.getValue()).toMatchObject({
    text: 'f',
    composingRange: null,
  });
});
