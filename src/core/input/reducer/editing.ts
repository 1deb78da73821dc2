import { applyEditCommand, getInputRange, sliceText } from '../textBuffer';
import type { EditCommand, TextRange } from '../textEditor';
import type { InputState } from './inputState';

/**
 * The UTF-16 code units that rules and the preview read on each side of the
 * cursor. A multiple of 4, so that a run of flag emojis is cut between flags.
 */
const EXCERPT_LENGTH = 128;

/** Returns an excerpt that ends at the composing text, or else at the selection. */
export function getTextBefore({ buffer }: InputState): string {
  const { start } = getInputRange(buffer);
  return sliceText(buffer, start - EXCERPT_LENGTH, start).replace(
    /^[\uDC00-\uDFFF]/,
    '',
  );
}

export function getExcerptFrom({ buffer }: InputState, start: number): string {
  return sliceText(buffer, start, start + EXCERPT_LENGTH).replace(
    /[\uD800-\uDBFF]$/,
    '',
  );
}

/** Returns an excerpt that starts after the selection. */
export function getTextAfter(state: InputState): string {
  return getExcerptFrom(state, state.buffer.selection.end);
}

export function hasSelection({ buffer: { selection } }: InputState): boolean {
  return selection.start < selection.end;
}

function applyEdit(state: InputState, command: EditCommand): InputState {
  return {
    ...state,
    buffer: applyEditCommand(state.buffer, command),
    commands: [...state.commands, command],
  };
}

export function setComposingText(state: InputState, text: string): InputState {
  return applyEdit(state, { type: 'setComposingText', text });
}

export function commitText(state: InputState, text: string): InputState {
  return applyEdit(state, { type: 'commitText', text });
}

export function finishComposingText(state: InputState): InputState {
  return applyEdit(state, { type: 'finishComposingText' });
}

export function deleteTextBefore(
  state: InputState,
  length: number,
): InputState {
  return applyEdit(state, {
    type: 'deleteSurroundingText',
    beforeLength: length,
    afterLength: 0,
  });
}

export function setSelection(state: InputState, range: TextRange): InputState {
  return applyEdit(state, { type: 'setSelection', range });
}
