import {
  MAX_SURROUNDING_TEXT_LENGTH,
  type EditorContent,
  type TextRange,
} from '../../core/input/textEditor';
import type { NativeSession } from '../specs/NativeEditor';

/** Android reports an absent range as -1, and a backward selection with `anchor > focus`. */
export function decodeRange(anchor: number, focus: number): TextRange | null {
  const start = Math.min(anchor, focus);
  return start < 0 ? null : { start, end: Math.max(anchor, focus) };
}

export function decodeContent(session: NativeSession): EditorContent {
  const textBeforeSelection = session.textBeforeSelection ?? '';
  const reachesFieldStart =
    session.textBeforeSelection !== null &&
    textBeforeSelection.length < MAX_SURROUNDING_TEXT_LENGTH;
  return {
    textBeforeSelection,
    selectedText: session.selectedText ?? '',
    textAfterSelection: session.textAfterSelection ?? '',
    // The text is always current, whereas the reported offset can lag behind our edits.
    selectionStart: reachesFieldStart
      ? textBeforeSelection.length
      : Math.max(textBeforeSelection.length, session.reportedSelectionStart),
  };
}
