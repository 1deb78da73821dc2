import { createTestKeyboard } from '../../../../test/support/testKeyboard';

describe('the cursor', () => {
  test('moves by graphemes', async () => {
    const keyboard = await createTestKeyboard({ initialText: 'a👍🏽🇳🇱' });

    keyboard.controller.moveCursor(-2);
    keyboard.controller.moveCursor(1);

    expect(keyboard.getSnapshot().preview).toMatchObject({
      textBefore: 'a👍🏽',
      textAfter: '🇳🇱',
    });
  });

  test('stops at the start of the text', async () => {
    const keyboard = await createTestKeyboard({ initialText: 'good' });

    keyboard.controller.moveCursor(-10);
    keyboard.type('76 space');

    expect(keyboard.getText()).toBe('so good');
  });

  test('collapses a selection with its first step', async () => {
    const keyboard = await createTestKeyboard({ initialText: 'so good' });
    keyboard.editor.setSelection({ start: 0, end: 2 });
    await keyboard.waitForEditor();

    keyboard.controller.moveCursor(1);

    expect(keyboard.editor.buffer.getValue().selection).toEqual({
      start: 2,
      end: 2,
    });
  });
});

describe('the crown', () => {
  test.each([
    ['moves the highlight of a pending word', '4663', 1, 'home '],
    ['stops at the last candidate', '4663', 9, 'gone '],
    ['moves the highlight of a pending mark', '46631', 2, 'good? '],
    [
      'moves the cursor while nothing is pending',
      '4663 select:good',
      -2,
      'go od',
    ],
  ])('%s', async (_, script, stepCount, expectedText) => {
    const keyboard = await createTestKeyboard();
    keyboard.type(script);

    keyboard.controller.rotateCrown(stepCount);
    keyboard.type('space');

    expect(keyboard.getText()).toBe(expectedText);
  });
});

describe('a tap on the preview', () => {
  test.each([
    ['so good, yes', 'home', 'so home, yes'],
    ['so Good, yes', 'Home', 'so Home, yes'],
    ['so GOOD, yes', 'HOME', 'so HOME, yes'],
  ])(
    'recomposes the word in %j with its case',
    async (initialText, candidate, expectedText) => {
      const keyboard = await createTestKeyboard({ initialText });

      keyboard.controller.recomposeWord(4);
      keyboard.type(`select:${candidate}`);

      expect(keyboard.getText()).toBe(expectedText);
    },
  );

  test.each(['gone', "don't", 'Gnod'])(
    'leaves the spelling of %j as it is',
    async word => {
      const keyboard = await createTestKeyboard({ initialText: `${word} so` });

      keyboard.controller.recomposeWord(1);

      expect(keyboard.getSnapshot().preview).toMatchObject({
        composingText: word,
        textAfter: ' so',
      });
    },
  );

  test('commits the pending word as shown', async () => {
    const keyboard = await createTestKeyboard({
      initialText: 'good ',
      aliases: { omw: 'on my way' },
    });
    keyboard.type('669');

    keyboard.controller.recomposeWord(1);
    keyboard.type('select:home');

    expect(keyboard.getText()).toBe('home omw');
  });

  test.each([
    ['a number', '1234', {}, 1],
    ['an emoji', '👍🏽👍🏽', {}, 4],
    ['another script', 'привет', {}, 1],
    ['a password', 'good', { type: 'password' }, 1],
  ])(
    'only moves the cursor in %s',
    async (_, initialText, field, expectedOffset) => {
      const keyboard = await createTestKeyboard({ initialText, field });

      keyboard.controller.recomposeWord(1);

      expect(keyboard.editor.buffer.getValue()).toMatchObject({
        selection: { end: expectedOffset },
        composingRange: null,
      });
    },
  );
});
