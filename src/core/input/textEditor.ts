import type { Subscribe } from '../common/emitter';

export type FieldType =
  | 'text'
  | 'password'
  | 'numericPassword'
  | 'email'
  | 'uri'
  | 'number'
  | 'phone'
  | 'date';

export type FieldAction =
  | 'send'
  | 'search'
  | 'go'
  | 'next'
  | 'previous'
  | 'done'
  | 'newline';

export interface FieldInfo {
  type: FieldType;
  action: FieldAction;
  capitalization: 'none' | 'sentences' | 'words' | 'characters';
  /** False if the field sets IME_FLAG_NO_PERSONALIZED_LEARNING. */
  allowsLearning: boolean;
  /** Applies to the type 'number'. */
  allowsDecimal: boolean;
  /** Applies to the type 'number'. */
  allowsSign: boolean;
  hint: string;
}

/** Offsets in UTF-16 code units from the start of the field, with `start <= end`. */
export interface TextRange {
  start: number;
  end: number;
}

/** The editor reads at most this many UTF-16 code units on each side of the selection. */
export const MAX_SURROUNDING_TEXT_LENGTH = 12_000;

export interface EditorContent {
  textBeforeSelection: string;
  selectedText: string;
  textAfterSelection: string;
  /** Exceeds `textBeforeSelection.length` if that text is truncated. */
  selectionStart: number;
}

export interface EditorSession {
  id: number;
  field: FieldInfo;
  content: EditorContent;
}

/** Each command has the semantics of the `InputConnection` method of the same name. */
export type EditCommand =
  | { type: 'setComposingText'; text: string }
  | { type: 'commitText'; text: string }
  | { type: 'finishComposingText' }
  | { type: 'deleteSurroundingText'; beforeLength: number; afterLength: number }
  | { type: 'setSelection'; range: TextRange };

export type EditorEvent =
  /** The keyboard was shown, or the host app restarted input. Replaces any earlier session. */
  | { type: 'sessionStarted'; session: EditorSession }
  /** Reports changes by the host app and, asynchronously, each of our own edit batches that moved a range. */
  | {
      type: 'selectionChanged';
      sessionId: number;
      selection: TextRange;
      composingRange: TextRange | null;
    }
  /** The keyboard was hidden. The editor keeps the composing text as committed text. */
  | { type: 'sessionEnded'; sessionId: number };

/** A text field. Calls whose `sessionId` is not the current session's are ignored. */
export interface TextEditor {
  /** A new listener receives 'sessionStarted' if a session is already active. */
  subscribe: Subscribe<EditorEvent>;
  /** Resolves with the content after all earlier edits, or with null if the session has ended. */
  readContent(sessionId: number): Promise<EditorContent | null>;
  /** Applies `commands` as one batch edit. */
  applyEdits(sessionId: number, commands: readonly EditCommand[]): void;
  /** Performs the field's action. The action 'newline' is an edit instead. */
  performAction(sessionId: number): void;
  switchToNextInputMethod(): void;
}
