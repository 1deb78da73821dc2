import {
  createTestKeyboard,
  typeScript,
} from '../../../../test/support/testKeyboard';

describe('the deferred space', () => {
  test.each([
    ['is not typed at the end', '', 'yes'],
    ['precedes a word', '76', 'yes so'],
    ['precedes a number', 'hold:7', 'yes 7'],
    ['precedes a price', '€ hold:7', 'yes €7'],
    ['precedes an emoji', '👍🏽 ✅', 'yes 👍🏽✅'],
    ['is not doubled by Space', 'space 76', 'yes so'],
    ['moves after closing marks', '? ! 76', 'yes?! so'],
    ['precedes an opening mark', '( 76 ) 76', 'yes (so) so'],
    ['stays outside quotes', '" 76 " 76', 'yes "so" so'],
    ['stays outside German quotes', '„ 76 “ 76', 'yes „so“ so'],
    ['is cancelled by a joining mark', '/ 76', 'yes/so'],
    ['survives a deleted mark', '1 backspace 76', 'yes so'],
    ['survives a change of mode', 'mode 2', 'yes a'],
  ])('%s', async (_, script, expectedText) => {
    expect(await typeScript(`937 select:yes ${script}`.trim())).toBe(
      expectedText,
    );
  });

  test('does not follow a mark after a digit', async () => {
    expect(await typeScript('hold:3 . hold:1 hold:4')).toBe('3.14');
  });

  test('does not follow an elision', async () => {
    expect(await typeScript("5 select:l' 264", { languages: ['fr'] })).toBe(
      "l'ami",
    );
  });

  test('is dropped by a new line', async () => {
    expect(
      await typeScript('937 select:yes action 76', {
        field: { action: 'newline' },
      }),
    ).toBe('yes\nso');
  });

  test('is dropped when the cursor moves', async () => {
    const keyboard = await createTestKeyboard();
    keyboard.type('937 select:yes');

    keyboard.controller.moveCursor(-3);
    keyboard.type('hold:7');

    expect(keyboard.getText()).toBe('7yes');
  });
});

describe('a typed space', () => {
  test.each([
    ['moves after a full stop', '. 76', 'yes. so'],
    ['moves after a question mark', '111 76', 'yes? so'],
    ['stays before a smiley', ': )', 'yes :)'],
    ['returns when key 1 cycles on to a hyphen', '111111', 'yes -'],
    ['returns when the pending mark is deleted', '1 backspace', 'yes '],
  ])('%s', async (_, script, expectedText) => {
    expect(await typeScript(`937 space ${script}`)).toBe(expectedText);
  });

  test('stays before a question mark in French', async () => {
    expect(await typeScript('684 space ? 684', { languages: ['fr'] })).toBe(
      'oui ? oui',
    );
  });
});

test('no space is added or removed if the preference is off', async () => {
  const options = { preferences: { autoSpacing: false } };

  expect(await typeScript('937 select:yes 76 space . 76', options)).toBe(
    'yesso .so',
  );
});
