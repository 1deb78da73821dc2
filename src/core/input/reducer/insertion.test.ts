import { createTestKeyboard } from '../../../../test/support/testKeyboard';
import { addWord } from '../../../../apps/watch/src/store/dictionaryThunks';

describe('inserted text', () => {
  test.each([
    ['', 'See you'],
    ['Hi.', 'Hi. See you'],
    ['Hi ', 'Hi See you'],
    ['Hi (', 'Hi (See you'],
  ])('is spaced like a word after %j', async (initialText, expectedText) => {
    const keyboard = await createTestKeyboard({ initialText });

    keyboard.controller.insertText('See you');

    expect(keyboard.getText()).toBe(expectedText);
  });

  test('is separated from the words around it, in NFC', async () => {
    const keyboard = await createTestKeyboard();
    keyboard.type('937');

    keyboard.controller.insertText('cafe\u0301');
    keyboard.type('76');

    expect(keyboard.getText()).toBe('yes café so');
  });
});

test.each([
  ['zork', 'Zork so'],
  ['zOrk', 'zOrk so'],
])(
  'the added word %j replaces the pending word',
  async (text, expectedText) => {
    const keyboard = await createTestKeyboard({
      field: { capitalization: 'sentences' },
    });
    keyboard.type('9675');

    const { value } = keyboard.store.dispatch(
      addWord({ text, target: 'personal' }),
    );
    keyboard.controller.insertAddedWord(value.key);
    keyboard.type('76');

    expect(keyboard.getText()).toBe(expectedText);
  },
);

describe('Replace', () => {
  test('replaces the whole text, pending word included', async () => {
    const { controller, ...keyboard } = await createTestKeyboard({
      initialText: 'so ',
    });
    keyboard.type('4663');

    await controller.replaceText(controller.captureText(), 'muy bien');

    expect(keyboard.getText()).toBe('muy bien');
  });

  test('replaces only the selection', async () => {
    const { controller, ...keyboard } = await createTestKeyboard({
      initialText: 'say hello now',
    });
    keyboard.editor.setSelection({ start: 4, end: 9 });
    await keyboard.waitForEditor();

    await controller.replaceText(controller.captureText(), 'hola');

    expect(keyboard.getText()).toBe('say hola now');
  });

  test('is undone by Backspace', async () => {
    const { controller, ...keyboard } = await createTestKeyboard({
      initialText: 'hello',
    });
    await controller.replaceText(controller.captureText(), 'hola');

    keyboard.type('backspace');

    expect(keyboard.getText()).toBe('hello');
  });

  test.each([
    [
      'a change that the host has not reported yet',
      editor => editor.setText('howdy'),
      'howdy',
    ],
    ['a change of field', editor => editor.focus(), 'hello'],
    ['the keyboard has hidden', editor => editor.blur(), 'hello'],
  ])('is refused after %s', async (_, changeEditor, expectedText) => {
    const { controller, editor } = await createTestKeyboard({
      initialText: 'hello',
      echoDelayMs: 200,
    });
    const captured = controller.captureText();
    changeEditor(editor);

    const isReplaced = await controller.replaceText(captured, 'hola');

    expect(isReplaced).toBe(false);
    expect(editor.text.getValue()).toBe(expectedText);
  });
});
