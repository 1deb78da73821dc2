import { createEmitter } from '../common/emitter';
import { createObservable, type Observable } from '../common/observable';
import {
  applyEditCommand,
  createCursorRange,
  hasSameRanges,
  toEditorContent,
  type TextBuffer,
} from './textBuffer';
import type {
  EditorEvent,
  FieldAction,
  FieldInfo,
  TextEditor,
  TextRange,
} from './textEditor';

export const DEFAULT_FIELD: FieldInfo = {
  type: 'text',
  action: 'done',
  capitalization: 'none',
  allowsLearning: true,
  allowsDecimal: false,
  allowsSign: false,
  hint: '',
};

export interface MemoryEditorOptions {
  /** The cursor starts at its end. */
  initialText?: string;
  /** Overrides a plain text field with the action 'done' and no capitals. */
  field?: Partial<FieldInfo>;
  onAction?: (action: FieldAction, text: string) => void;
  onSwitchInputMethod?: () => void;
}

/** A text field in memory. It starts focused and reports changes synchronously. */
export interface MemoryEditor extends TextEditor {
  /** Includes the composing text. */
  text: Observable<string>;
  /** The whole text with its selection and composing range. */
  buffer: Observable<TextBuffer>;
  /** Starts a new session. `field` overrides the field of the options. */
  focus(field?: Partial<FieldInfo>): void;
  blur(): void;
  /** Replaces the text and moves the cursor to its end. */
  setText(text: string): void;
  setSelection(range: TextRange): void;
}

function createFieldBuffer(text: string): TextBuffer {
  return {
    text,
    textStart: 0,
    selection: createCursorRange(text.length),
    composingRange: null,
  };
}

export function createMemoryEditor(
  options: MemoryEditorOptions = {},
): MemoryEditor {
  const events = createEmitter<EditorEvent>();
  const text = createObservable(options.initialText ?? '');
  const buffer = createObservable(createFieldBuffer(text.getValue()));
  const initialField = { ...DEFAULT_FIELD, ...options.field };
  let field = initialField;
  let sessionId = 1;
  let isFocused = true;

  function isActiveSession(id: number): boolean {
    return isFocused && id === sessionId;
  }

  function createStartEvent(): EditorEvent {
    const content = toEditorContent(buffer.getValue());
    return {
      type: 'sessionStarted',
      session: { id: sessionId, field, content },
    };
  }

  function updateBuffer(newBuffer: TextBuffer, reportsRanges: boolean): void {
    buffer.setValue(newBuffer);
    if (reportsRanges && isFocused) {
      const { selection, composingRange } = newBuffer;
      events.emit({
        type: 'selectionChanged',
        sessionId,
        selection,
        composingRange,
      });
    }
    text.setValue(buffer.getValue().text);
  }

  function finishComposingText(): void {
    buffer.setValue({ ...buffer.getValue(), composingRange: null });
  }

  return {
    text,
    buffer,
    subscribe(listener) {
      const unsubscribe = events.subscribe(listener);
      if (isFocused) {
        listener(createStartEvent());
      }
      return unsubscribe;
    },
    async readContent(id) {
      return isActiveSession(id) ? toEditorContent(buffer.getValue()) : null;
    },
    applyEdits(id, commands) {
      if (isActiveSession(id)) {
        const oldBuffer = buffer.getValue();
        const newBuffer = commands.reduce(applyEditCommand, oldBuffer);
        updateBuffer(newBuffer, !hasSameRanges(oldBuffer, newBuffer));
      }
    },
    performAction(id) {
      if (isActiveSession(id)) {
        options.onAction?.(field.action, text.getValue());
      }
    },
    switchToNextInputMethod: () => options.onSwitchInputMethod?.(),
    focus(fieldOverrides) {
      finishComposingText();
      field = { ...initialField, ...fieldOverrides };
      sessionId += 1;
      isFocused = true;
      events.emit(createStartEvent());
    },
    blur() {
      if (isFocused) {
        finishComposingText();
        isFocused = false;
        events.emit({ type: 'sessionEnded', sessionId });
      }
    },
    setText: newText => updateBuffer(createFieldBuffer(newText), true),
    setSelection: selection =>
      updateBuffer({ ...buffer.getValue(), selection }, true),
  };
}
