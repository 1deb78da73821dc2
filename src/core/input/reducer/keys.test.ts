import {
  createTestKeyboard,
  typeScript,
} from '../../../../test/support/testKeyboard';

test.each([
  ['mode', 'multitap'],
  ['# mode', 'numeric'],
  ['# mode #', 't9'],
])('%j selects the mode %s', async (script, expectedMode) => {
  const keyboard = await createTestKeyboard();

  keyboard.type(script);

  expect(keyboard.getSnapshot().mode).toBe(expectedMode);
});

test('every digit key types its digit in 123 mode', async () => {
  expect(await typeScript('## 1234567890 space 7 select:: 30')).toBe(
    '1234567890 7:30',
  );
});

test('a long press on Mode switches the input method', async () => {
  const keyboard = await createTestKeyboard();

  keyboard.type('937 hold:mode');

  expect(keyboard.editor.performedActions.getValue()).toEqual([
    { action: 'switchInputMethod', text: 'yes' },
  ]);
});

test('the side keys open their panels', async () => {
  const keyboard = await createTestKeyboard();

  keyboard.type('937 emoji mic translate settings');

  expect(keyboard.openedDestinations).toEqual([
    'emoji',
    'voice',
    'translate',
    'settings',
  ]);
});

test('a screen reader types without touches', async () => {
  const { controller, getText } = await createTestKeyboard();

  ['9', '3', '7', '1', '1', 'space'].forEach(controller.pressKey);
  controller.longPressKey('7');

  expect(getText()).toBe('yes, 7');
});
