import { createMemoryEditor } from './memoryEditor';

function connectEditor(options) {
  const editor = createMemoryEditor(options);
  const events = [];
  editor.subscribe(event => events.push(event));
  return { editor, events, sessionId: events[0].session.id };
}

test.each([
  [
    'commitText replaces the composing text',
    [
      { type: 'setComposingText', text: 'x' },
      { type: 'commitText', text: 'yz' },
    ],
    'abcdyz',
  ],
  [
    'commitText replaces the selection',
    [
      { type: 'setSelection', range: { start: 1, end: 3 } },
      { type: 'commitText', text: 'x' },
    ],
    'axd',
  ],
  [
    'finishComposingText keeps the text',
    [
      { type: 'setComposingText', text: 'x' },
      { type: 'finishComposingText' },
      { type: 'commitText', text: 'y' },
    ],
    'abcdxy',
  ],
  [
    'deleteSurroundingText spares the composing text',
    [
      { type: 'setComposingText', text: 'x' },
      { type: 'deleteSurroundingText', beforeLength: 1, afterLength: 0 },
    ],
    'abcx',
  ],
  [
    'deleteSurroundingText stops at the ends of the text',
    [
      { type: 'setSelection', range: { start: 1, end: 3 } },
      { type: 'deleteSurroundingText', beforeLength: 9, afterLength: 9 },
    ],
    'bc',
  ],
])('%s', (_, commands, expectedText) => {
  const { editor, sessionId } = connectEditor({ initialText: 'abcd' });

  editor.applyEdits(sessionId, commands);

  expect(editor.text.getValue()).toBe(expectedText);
});

test('a batch that moves no range has no echo', () => {
  const { editor, events, sessionId } = connectEditor();

  editor.applyEdits(sessionId, [{ type: 'setComposingText', text: 'a' }]);
  editor.applyEdits(sessionId, [{ type: 'setComposingText', text: 'b' }]);

  expect(events.map(event => event.type)).toEqual([
    'sessionStarted',
    'selectionChanged',
  ]);
});

test('edits of an earlier session are ignored', () => {
  const { editor, sessionId } = connectEditor();
  editor.focus();

  editor.applyEdits(sessionId, [{ type: 'commitText', text: 'a' }]);

  expect(editor.text.getValue()).toBe('');
});
