import { createTestKeyboard } from '../../../test/support/testKeyboard';
import { MAX_SURROUNDING_TEXT_LENGTH } from './textEditor';

/** Lets reloads finish between the tokens, as they would between real key presses. */
async function typeWithPauses(keyboard, script) {
  for (const token of script.split(' ')) {
    keyboard.type(token);
    await keyboard.waitForEditor();
  }
}

describe.each([
  ['immediate', {}],
  ['200 ms late', { echoDelayMs: 200 }],
  ['200 ms late and coalesced', { echoDelayMs: 200, coalescesEchoes: true }],
])('with echoes that are %s', (_, echoOptions) => {
  test('typing needs no reload', async () => {
    const keyboard = await createTestKeyboard(echoOptions);
    const readContent = jest.spyOn(keyboard.editor, 'readContent');

    await typeWithPauses(
      keyboard,
      '4 6 6 9 backspace 3 space backspace select:home 1 1 9 3 7',
    );

    expect(keyboard.getText()).toBe('home, yes');
    expect(readContent).not.toHaveBeenCalled();
  });

  test('new text from the host drops the pending word, even if it ends with that word', async () => {
    const keyboard = await createTestKeyboard(echoOptions);
    keyboard.type('4663');

    keyboard.editor.setText('so good');
    await typeWithPauses(keyboard, 'wait backspace');

    expect(keyboard.getText()).toBe('so goo');
  });

  test('a word that starts right after a change by the host stays whole', async () => {
    const keyboard = await createTestKeyboard(echoOptions);

    keyboard.editor.setText('see you ');
    await typeWithPauses(keyboard, '7 3 6 7 5 3 space');

    expect(keyboard.getText()).toBe('see you people ');
  });

  test('a cursor move by the host keeps the pending word as text', async () => {
    const keyboard = await createTestKeyboard(echoOptions);
    keyboard.type('4663');

    keyboard.editor.setSelection({ start: 0, end: 0 });
    await typeWithPauses(keyboard, 'wait 76 space');

    expect(keyboard.getText()).toBe('so good');
  });
});

describe('key presses during a reload', () => {
  test('apply in order to the new text', async () => {
    const keyboard = await createTestKeyboard({
      initialText: 'a ',
      field: { capitalization: 'sentences' },
    });

    keyboard.editor.setText('Hi. ');
    keyboard.type('937 space 76');
    await keyboard.waitForEditor();

    expect(keyboard.getText()).toBe('Hi. Yes so');
  });

  test.each([
    ['follow a restart of the same field', 'password', 'ad'],
    ['never reach another kind of field', 'text', ''],
  ])('%s', async (_, type, expectedText) => {
    const keyboard = await createTestKeyboard({ field: { type: 'password' } });
    keyboard.editor.setText('');
    keyboard.type('23');

    keyboard.editor.focus({ type });
    await keyboard.waitForEditor();

    expect(keyboard.getText()).toBe(expectedText);
  });

  test('apply even if the editor cannot be read', async () => {
    const keyboard = await createTestKeyboard();
    jest
      .spyOn(keyboard.editor, 'readContent')
      .mockRejectedValue(new Error('connection lost'));

    keyboard.editor.setText('');
    keyboard.type('937');
    await keyboard.waitForEditor();

    expect(keyboard.getText()).toBe('yes');
  });
});

test('the latest of two changes by the host wins', async () => {
  const keyboard = await createTestKeyboard();

  keyboard.editor.setText('one');
  await keyboard.setText('two');

  expect(keyboard.getSnapshot().preview.textBefore).toBe('two');
});

test('a repeated report of the same selection keeps the word pending', async () => {
  const keyboard = await createTestKeyboard();
  keyboard.type('46');

  keyboard.editor.setSelection({ start: 2, end: 2 });
  await typeWithPauses(keyboard, '63');

  expect(keyboard.getText()).toBe('good');
});

test('an edit that the field rejects disappears from the preview', async () => {
  const keyboard = await createTestKeyboard({
    initialText: '1234',
    field: { type: 'number' },
  });
  jest.spyOn(keyboard.editor, 'applyEdits').mockImplementation(() => {});

  await typeWithPauses(keyboard, '5 wait 5 wait');

  expect(keyboard.getSnapshot().preview.textBefore).toBe('1234');
});

test('a change by the host that looks like an echo is noticed after a pause', async () => {
  const keyboard = await createTestKeyboard({
    echoDelayMs: 200,
    coalescesEchoes: true,
  });
  keyboard.type('937 space');

  keyboard.editor.setText('okay');
  await typeWithPauses(keyboard, 'wait');

  expect(keyboard.getSnapshot().preview.textBefore).toBe('okay');
});

test('a field that never echoes is not read over and over', async () => {
  const keyboard = await createTestKeyboard({ echoDelayMs: Infinity });
  const readContent = jest.spyOn(keyboard.editor, 'readContent');

  await typeWithPauses(keyboard, '46 wait wait wait 63');

  expect(keyboard.getText()).toBe('good');
  expect(readContent).toHaveBeenCalledTimes(1);
});

test('the cursor reaches text beyond the buffered part', async () => {
  const family = '👨‍👩‍👧‍👦';
  const stepCount = Math.ceil(
    MAX_SURROUNDING_TEXT_LENGTH / family.length / 100,
  );
  const keyboard = await createTestKeyboard({
    initialText: `start${family.repeat(stepCount * 100)}`,
  });

  for (let step = 0; step < stepCount; step++) {
    keyboard.controller.moveCursor(-100);
  }
  await keyboard.waitForEditor();

  expect(keyboard.getSnapshot().preview.textBefore).toBe('start');
});
