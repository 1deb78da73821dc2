import {
  MAX_SURROUNDING_TEXT_LENGTH,
  type EditCommand,
  type EditorContent,
  type TextRange,
} from './textEditor';

export interface EditorRanges {
  selection: TextRange;
  composingRange: TextRange | null;
}

/** A field's text, or a part that contains both ranges. Offsets count from the start of the field. */
export interface TextBuffer extends EditorRanges {
  text: string;
  /** The offset of `text` in the field. */
  textStart: number;
}

export function createCursorRange(offset: number): TextRange {
  return { start: offset, end: offset };
}

export function isSameRange(
  first: TextRange | null,
  second: TextRange | null,
): boolean {
  return first?.start === second?.start && first?.end === second?.end;
}

export function hasSameRanges(
  first: EditorRanges,
  second: EditorRanges,
): boolean {
  return (
    isSameRange(first.selection, second.selection) &&
    isSameRange(first.composingRange, second.composingRange)
  );
}

export function createTextBuffer(content: EditorContent): TextBuffer {
  const { textBeforeSelection, selectedText, selectionStart } = content;
  return {
    text: textBeforeSelection + selectedText + content.textAfterSelection,
    textStart: selectionStart - textBeforeSelection.length,
    selection: {
      start: selectionStart,
      end: selectionStart + selectedText.length,
    },
    composingRange: null,
  };
}

/** Returns the buffered part of the field's text from `start` to `end`. */
export function sliceText(
  { text, textStart }: TextBuffer,
  start: number,
  end: number,
): string {
  return text.slice(
    Math.max(0, start - textStart),
    Math.max(0, end - textStart),
  );
}

export function getComposingText(buffer: TextBuffer): string {
  const range = buffer.composingRange;
  return range ? sliceText(buffer, range.start, range.end) : '';
}

export function toEditorContent(buffer: TextBuffer): EditorContent {
  const { start, end } = buffer.selection;
  return {
    textBeforeSelection: sliceText(
      buffer,
      start - MAX_SURROUNDING_TEXT_LENGTH,
      start,
    ),
    selectedText: sliceText(buffer, start, end),
    textAfterSelection: sliceText(
      buffer,
      end,
      end + MAX_SURROUNDING_TEXT_LENGTH,
    ),
    selectionStart: start,
  };
}

/** The range that typed text replaces. */
export function getInputRange(buffer: TextBuffer): TextRange {
  return buffer.composingRange ?? buffer.selection;
}

function spliceText(
  buffer: TextBuffer,
  { start, end }: TextRange,
  text: string,
): string {
  return (
    sliceText(buffer, buffer.textStart, start) +
    text +
    sliceText(buffer, end, Infinity)
  );
}

function replaceInputRange(
  buffer: TextBuffer,
  text: string,
  isComposing: boolean,
): TextBuffer {
  const range = getInputRange(buffer);
  const end = range.start + text.length;
  return {
    text: spliceText(buffer, range, text),
    textStart: buffer.textStart,
    selection: createCursorRange(end),
    composingRange:
      isComposing && text !== '' ? { start: range.start, end } : null,
  };
}

function shiftRange({ start, end }: TextRange, distance: number): TextRange {
  return { start: start + distance, end: end + distance };
}

/** As on Android, the deleted text surrounds both the selection and the composing text. */
function deleteSurroundingText(
  buffer: TextBuffer,
  beforeLength: number,
  afterLength: number,
): TextBuffer {
  const { selection, composingRange, textStart } = buffer;
  const inputRange = getInputRange(buffer);
  const keptStart = Math.min(selection.start, inputRange.start);
  const keptEnd = Math.max(selection.end, inputRange.end);
  const start = Math.max(textStart, keptStart - beforeLength);
  const keptText = sliceText(buffer, keptStart, keptEnd);
  return {
    text: spliceText(buffer, { start, end: keptEnd + afterLength }, keptText),
    textStart,
    selection: shiftRange(selection, start - keptStart),
    composingRange:
      composingRange && shiftRange(composingRange, start - keptStart),
  };
}

export function applyEditCommand(
  buffer: TextBuffer,
  command: EditCommand,
): TextBuffer {
  switch (command.type) {
    case 'setComposingText':
      return replaceInputRange(buffer, command.text, true);
    case 'commitText':
      return replaceInputRange(buffer, command.text, false);
    case 'finishComposingText':
      return { ...buffer, composingRange: null };
    case 'deleteSurroundingText':
      return deleteSurroundingText(
        buffer,
        command.beforeLength,
        command.afterLength,
      );
    case 'setSelection':
      // Android ignores a selection past the end of the text.
      return command.range.end > buffer.textStart + buffer.text.length
        ? buffer
        : { ...buffer, selection: command.range };
  }
}
