import {
  createTestKeyboard,
  typeScript,
} from '../../../../test/support/testKeyboard';

const aliases = {
  omw: 'on my way',
  way: 'road',
  xd: 'xD',
  ':)': '🙂',
  b4: 'before',
};

describe('an alias', () => {
  test.each([
    ['expands on a tap', '669 select:omw 76', 'on my way so'],
    ['expands on Space, and not recursively', '669 space', 'on my way '],
    [
      'does not expand its replacement on a later Space',
      '669 select:omw space',
      'on my way ',
    ],
    ['expands before punctuation', '6691 76', 'on my way. so'],
    ['expands inside brackets', '( 669 )', '(on my way)'],
    ['ignores the case of the trigger', 'shift shift 669 space', 'on my way '],
    ['expands in multi-tap', 'mode 666 wait 69 space', 'on my way '],
    ['expands before multi-tap punctuation', 'mode 99311 wait', 'xD,'],
    ['does not expand the end of a longer word', 'mode 2993 space', 'axd '],
    [
      'does not expand the start of a longer word',
      'mode 993 wait 2 space',
      'xda ',
    ],
    ['does not expand before a joining mark', '669 @', 'omw@'],
    ['does not expand after a joining mark', '2 / 669 space', 'a/omw '],
    ['can have a trigger of symbols', ': ) space', '🙂 '],
    ['can have a trigger with a digit', 'mode 22 hold:4 space', 'before '],
    ['is undone by Backspace', '669 space backspace', 'omw'],
    ['is undone by Backspace after a mark', '669 , backspace 76', 'omw, so'],
    ['stays undone', '669 space backspace space', 'omw '],
    ['stays undone in multi-tap', 'mode 993 space backspace space', 'xd '],
    [
      'expands the next trigger after an undo',
      '669 space backspace space 669 space',
      'omw on my way ',
    ],
    [
      'expands a trigger that is typed again',
      '669 space backspace backspace backspace backspace 669 space',
      'on my way ',
    ],
  ])('%s', async (_, script, expectedText) => {
    expect(await typeScript(script, { aliases })).toBe(expectedText);
  });

  test.each([
    ['capitalises a phrase', '669 select:Omw', 'On my way'],
    ['keeps any other replacement as stored', '93 select:Xd', 'xD'],
  ])('at a sentence start %s', async (_, script, expectedText) => {
    expect(
      await typeScript(script, {
        aliases,
        field: { capitalization: 'sentences' },
      }),
    ).toBe(expectedText);
  });

  test('expands before the message is sent', async () => {
    const keyboard = await createTestKeyboard({
      aliases,
      field: { action: 'send' },
    });

    keyboard.type('669 action');

    expect(keyboard.editor.performedActions.getValue()).toEqual([
      { action: 'send', text: 'on my way' },
    ]);
  });

  test('is marked in the strip', async () => {
    const keyboard = await createTestKeyboard({ aliases });

    keyboard.type('669');

    expect(keyboard.getSnapshot().strip.items[0]).toEqual({
      kind: 'alias',
      text: 'omw',
      dictionaryText: null,
    });
  });

  test('is marked in the strip when it is also a frequent word', async () => {
    const keyboard = await createTestKeyboard({ aliases: { good: 'great' } });

    keyboard.type('4663');

    expect(keyboard.getSnapshot().strip.items[0]).toMatchObject({
      kind: 'alias',
      text: 'good',
    });
  });
});
