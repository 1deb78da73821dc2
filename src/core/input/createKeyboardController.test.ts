import { createTestKeyboard } from '../../../test/support/testKeyboard';
import fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 9, numRuns: 80 };
const LONE_SURROGATE = /\p{Surrogate}/u;

const TOKENS = [
  ...'0123456789*#',
  ...'4663 366 48 669 1 space space shift backspace backspace backspace action wait'.split(
    ' ',
  ),
  ...'hold:7 swipe:463 swipe:159 . , ( " \' ¿ 😀 👍🏽 🇳🇱 👨‍👩‍👧'.split(' '),
];

const userAction = fc.oneof(
  {
    weight: 10,
    arbitrary: fc.tuple(fc.constant('type'), fc.constantFrom(...TOKENS)),
  },
  fc.tuple(
    fc.constantFrom('moveCursor', 'rotateCrown'),
    fc.integer({ min: -4, max: 4 }),
  ),
  fc.tuple(fc.constant('recomposeWord'), fc.nat(20)),
  fc.tuple(fc.constant('selectStripItem'), fc.nat(5)),
  fc.tuple(fc.constant('insertText'), fc.constantFrom('see you 😀', '🙂', '')),
  fc.tuple(fc.constant('replaceText'), fc.constantFrom('hola 😀', '')),
);

const hostAction = fc.oneof(
  fc.tuple(fc.constant('setText'), fc.constantFrom('', 'so good', '😀 yes ')),
  fc.tuple(fc.constant('selectAll'), fc.boolean()),
);

const keyboardOptions = fc.record({
  languages: fc.constantFrom(['en'], ['tr', 'fr', 'en'], []),
  aliases: fc.constant({ omw: 'on my way 🏃', a: '😀' }),
  initialText: fc.constantFrom('', 'so 👍🏽', `a${'😀'.repeat(70)}b`),
  field: fc.record({
    type: fc.constantFrom('text', 'email', 'phone'),
    action: fc.constantFrom('send', 'newline'),
    capitalization: fc.constantFrom('none', 'sentences', 'characters'),
  }),
  echoDelayMs: fc.constantFrom(0, 200),
  coalescesEchoes: fc.boolean(),
});

function listActions(action) {
  return fc.array(action, { maxLength: 40, size: 'max' });
}

async function runAction(keyboard, [name, argument]) {
  const { controller, editor } = keyboard;
  if (name === 'replaceText') {
    await controller.replaceText(controller.captureText(), argument);
  } else if (name === 'selectAll') {
    editor.setSelection({
      start: 0,
      end: argument ? keyboard.getText().length : 0,
    });
  } else {
    await (keyboard[name] ?? controller[name])(argument);
  }
  await keyboard.waitForEditor();
}

function expectPreviewToMatchEditor(keyboard) {
  const { text, selection, composingRange } = keyboard.editor.buffer.getValue();
  const { textBefore, composingText, selectedText, textAfter } =
    keyboard.getSnapshot().preview;
  const { start } = composingRange ?? selection;

  expect(textBefore.slice(-100)).toBe(text.slice(0, start).slice(-100));
  expect(composingText).toBe(text.slice(start, selection.start));
  expect((selectedText + textAfter).slice(0, 100)).toBe(
    text.slice(selection.start).slice(0, 100),
  );
}

function assertAfterEveryInput(expectInvariant) {
  return fc.assert(
    fc.asyncProperty(
      keyboardOptions,
      listActions(userAction),
      async (options, actions) => {
        const keyboard = await createTestKeyboard(options);
        for (const action of actions) {
          await runAction(keyboard, action);
          expectInvariant(keyboard);
        }
      },
    ),
    PROPERTY_OPTIONS,
  );
}

test('no sequence of input throws or leaves half a surrogate pair', () =>
  assertAfterEveryInput(keyboard => {
    const previewParts = Object.values(keyboard.getSnapshot().preview);

    expect([keyboard.getText(), ...previewParts].join(' ')).not.toMatch(
      LONE_SURROGATE,
    );
  }));

test('the local buffer equals the editor’s text after every input', () =>
  assertAfterEveryInput(expectPreviewToMatchEditor));

test('the local buffer catches up with any interleaved changes by the host', () =>
  fc.assert(
    fc.asyncProperty(
      keyboardOptions,
      listActions(fc.oneof({ weight: 4, arbitrary: userAction }, hostAction)),
      async (options, actions) => {
        const keyboard = await createTestKeyboard(options);

        for (const action of [...actions, ['type', 'wait'], ['type', 'wait']]) {
          await runAction(keyboard, action);
        }

        expectPreviewToMatchEditor(keyboard);
      },
    ),
    PROPERTY_OPTIONS,
  ));
