import { nativeDevice } from '../../../test/nativeModules/deviceModules';
import { flushPromises } from '../../../test/nativeModules/registerNativeModule';
import {
  createEditorInfo,
  endEditorSession,
  nativeEditor,
  startEditorSession,
} from '../../../test/nativeModules/watchModules';
import { MAX_SURROUNDING_TEXT_LENGTH } from '../../core/input/textEditor';
import { createSystemTextEditor } from './systemTextEditor';

const COMMIT = { type: 'commitText', text: 'a' };
const BACKWARD_SELECTION = {
  sessionId: 1,
  selectionStart: 5,
  selectionEnd: 2,
  composingStart: -1,
  composingEnd: -1,
};

let unsubscribe;

afterEach(() => {
  unsubscribe();
  jest.clearAllMocks();
});

async function attachEditor(session = {}) {
  startEditorSession(session);
  const editor = createSystemTextEditor();
  const events = [];
  unsubscribe = editor.subscribe(event => events.push(event));
  await flushPromises();
  return { editor, events };
}

describe('events', () => {
  test('reports a session that started before the subscription', async () => {
    const { events } = await attachEditor({ textBeforeSelection: 'Hi' });

    expect(events).toMatchObject([
      {
        type: 'sessionStarted',
        session: {
          id: 1,
          content: { textBeforeSelection: 'Hi', selectedText: '' },
        },
      },
    ]);
  });

  test('reports only the last of two sessions that start together', async () => {
    const { events } = await attachEditor();

    startEditorSession({ id: 2 });
    startEditorSession({ id: 3 });
    await flushPromises();

    expect(events.map(event => event.session.id)).toEqual([1, 3]);
  });

  test('ends the reported session when its unreported successor ends', async () => {
    const { events } = await attachEditor();

    startEditorSession({ id: 2 });
    endEditorSession();
    await flushPromises();

    expect(events.at(-1)).toEqual({ type: 'sessionEnded', sessionId: 1 });
  });

  test('normalizes the ranges of a selection update', async () => {
    const { events } = await attachEditor();

    nativeEditor.onSelectionChanged.emit(BACKWARD_SELECTION);

    expect(events.at(-1)).toEqual({
      type: 'selectionChanged',
      sessionId: 1,
      selection: { start: 2, end: 5 },
      composingRange: null,
    });
  });

  test('drops a selection update that precedes the content of its session', async () => {
    const { events } = await attachEditor();

    startEditorSession({ id: 2 });
    nativeEditor.onSelectionChanged.emit({
      ...BACKWARD_SELECTION,
      sessionId: 2,
    });
    await flushPromises();

    expect(events.map(event => event.type)).not.toContain('selectionChanged');
  });

  test('does not deliver a pending start after unsubscribing', async () => {
    const { events } = await attachEditor();

    startEditorSession({ id: 2 });
    unsubscribe();
    await flushPromises();

    expect(events).toHaveLength(1);
  });
});

describe('readContent', () => {
  test.each([
    ['complete', 'Hello', 5],
    ['truncated', 'a'.repeat(MAX_SURROUNDING_TEXT_LENGTH), 20_000],
    ['unavailable', null, 20_000],
  ])(
    'finds selectionStart if the text is %s',
    async (_name, text, expected) => {
      const { editor } = await attachEditor({
        textBeforeSelection: text,
        reportedSelectionStart: 20_000,
      });

      const content = await editor.readContent(1);

      expect(content.selectionStart).toBe(expected);
    },
  );

  test('resolves with null for a replaced session', async () => {
    const { editor } = await attachEditor({ id: 2 });

    expect(await editor.readContent(1)).toBeNull();
  });
});

describe('applyEdits', () => {
  test('sends the edits as one batch', async () => {
    const { editor } = await attachEditor();

    editor.applyEdits(1, [COMMIT]);

    expect(nativeEditor.runCommands).toHaveBeenCalledWith(1, [
      { type: 'beginBatchEdit' },
      COMMIT,
      { type: 'endBatchEdit' },
    ]);
  });

  test('ignores the edits of a replaced session', async () => {
    const { editor } = await attachEditor({ id: 2 });

    editor.applyEdits(1, [COMMIT]);

    expect(nativeEditor.runCommands).not.toHaveBeenCalled();
  });

  test('deletes with key events in a TYPE_NULL field', async () => {
    const { editor } = await attachEditor({
      editorInfo: createEditorInfo({ inputType: 0 }),
    });

    editor.applyEdits(1, [
      { type: 'deleteSurroundingText', beforeLength: 2, afterLength: 0 },
    ]);

    expect(nativeEditor.runCommands).toHaveBeenCalledWith(1, [
      { type: 'beginBatchEdit' },
      { type: 'sendKey', keyCode: 67 },
      { type: 'sendKey', keyCode: 67 },
      { type: 'endBatchEdit' },
    ]);
  });
});

describe('performAction', () => {
  test.each([
    [
      'sends and then hides the keyboard',
      { imeOptions: 4 },
      [{ type: 'performEditorAction', actionId: 4 }, { type: 'hideKeyboard' }],
    ],
    [
      'keeps the keyboard for the next field',
      { imeOptions: 5 },
      [{ type: 'performEditorAction', actionId: 5 }],
    ],
    [
      'presses Enter in a TYPE_NULL field',
      { inputType: 0 },
      [{ type: 'sendKey', keyCode: 66 }, { type: 'hideKeyboard' }],
    ],
  ])('%s', async (_name, overrides, expectedCommands) => {
    const { editor } = await attachEditor({
      editorInfo: createEditorInfo(overrides),
    });

    editor.performAction(1);

    expect(nativeEditor.runCommands).toHaveBeenCalledWith(1, expectedCommands);
  });
});

describe('switchToNextInputMethod', () => {
  beforeEach(() => nativeDevice.openSystemSettings.mockClear());

  test('opens the keyboard settings if Android offers no other keyboard', async () => {
    nativeEditor.switchToNextInputMethod.mockResolvedValue(false);

    createSystemTextEditor().switchToNextInputMethod();
    await flushPromises();

    expect(nativeDevice.openSystemSettings).toHaveBeenCalledWith(
      'android.settings.INPUT_METHOD_SETTINGS',
    );
  });

  test('opens no settings after a switch', async () => {
    nativeEditor.switchToNextInputMethod.mockResolvedValue(true);

    createSystemTextEditor().switchToNextInputMethod();
    await flushPromises();

    expect(nativeDevice.openSystemSettings).not.toHaveBeenCalled();
  });
});
