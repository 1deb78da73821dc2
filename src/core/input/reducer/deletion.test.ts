import {
  createTestKeyboard,
  typeScript,
} from '../../../../test/support/testKeyboard';

describe('Backspace', () => {
  test.each([
    ['removes one pending digit', '937 backspace', 'we'],
    ['removes the only pending digit', '4 backspace', ''],
    ['removes an unmatched digit', '946627 backspace', 'whom2'],
    [
      'removes a pending mark and keeps the word pending',
      '46631 backspace select:home',
      'home',
    ],
    ['returns to the mark that a letter followed', '36618 backspace 1', 'don,'],
    [
      'recomposes a word after Space',
      '4663 space backspace select:home',
      'home',
    ],
    [
      'recomposes a selected word as it was selected',
      '4663 select:gone backspace',
      'gone',
    ],
    [
      'recomposes a predicted word',
      '937 space select:home backspace select:gone',
      'yes gone',
    ],
    ['removes only the space after a mark', '9371 space backspace', 'yes.'],
    [
      'removes only the second of two spaces',
      '937 space space backspace',
      'yes ',
    ],
    ['removes a letter after a change of mode', '937 mode backspace', 'ye'],
    ['removes a pending multi-tap letter', 'mode 233 backspace', 'a'],
    ['does nothing in an empty field', 'backspace', ''],
  ])('%s', async (_, script, expectedText) => {
    expect(await typeScript(script)).toBe(expectedText);
  });

  test.each(['👍🏽', '👨‍👩‍👧‍👦', '🇳🇱', '1️⃣', 'e\u0301', '\r\n'])(
    'removes the grapheme %j whole',
    async grapheme => {
      const initialText = grapheme.repeat(100);

      expect(await typeScript('backspace', { initialText })).toBe(
        grapheme.repeat(99),
      );
    },
  );

  test('removes the selection', async () => {
    const keyboard = await createTestKeyboard({ initialText: 'one two three' });
    keyboard.editor.setSelection({ start: 3, end: 7 });
    await keyboard.waitForEditor();

    keyboard.type('backspace');

    expect(keyboard.getText()).toBe('one three');
  });
});
