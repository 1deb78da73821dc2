import { MAX_WORD_LENGTH } from '../../dictionary/userWords';
import { isLetterDigit } from '../../prediction/digitQuery';
import {
  findGraphemeBoundary,
  findWordRange,
  getFirstGrapheme,
  getLastGrapheme,
  isInnerWordMark,
} from '../textBoundaries';
import { createCursorRange, getInputRange } from '../textBuffer';
import { commitPendingText } from './commit';
import { composeWord } from './composing';
import {
  deleteTextBefore,
  getTextAfter,
  getTextBefore,
  hasSelection,
  setSelection,
} from './editing';
import { getMode } from './inputMode';
import { EMPTY_CURSOR_CONTEXT, type InputState } from './inputState';
import { createWordFromText } from './pendingWord';
import { getPreviewText } from './preview';
import { getKeyDigit } from './wordOptions';

function setCursor(state: InputState, offset: number): InputState {
  return {
    ...setSelection(state, createCursorRange(offset)),
    ...EMPTY_CURSOR_CONTEXT,
  };
}

/** Expands no alias, so that offsets into the visible text stay valid. */
function commitAsShown(state: InputState): InputState {
  const { policy } = state;
  return {
    ...commitPendingText({
      ...state,
      policy: { ...policy, allowsAliases: false },
    }),
    policy,
  };
}

function stepCursor(state: InputState, isForward: boolean): InputState {
  const { start, end } = state.buffer.selection;
  if (hasSelection(state)) {
    return setCursor(state, isForward ? end : start);
  }
  const distance = isForward
    ? getFirstGrapheme(getTextAfter(state)).length
    : -getLastGrapheme(getTextBefore(state)).length;
  return distance === 0 ? state : setCursor(state, start + distance);
}

export function moveCursor(
  previousState: InputState,
  graphemeCount: number,
): InputState {
  let state = commitAsShown(previousState);
  for (let step = 0; step < Math.abs(graphemeCount); step++) {
    state = stepCursor(state, graphemeCount > 0);
  }
  return state;
}

function canRecompose(state: InputState, text: string): boolean {
  function hasKey(character: string): boolean {
    return (
      isInnerWordMark(character) || isLetterDigit(getKeyDigit(state, character))
    );
  }
  return (
    getMode(state) === 't9' &&
    /^\D+$/.test(text) &&
    text.length <= MAX_WORD_LENGTH &&
    [...text].every(hasKey)
  );
}

/** Makes the word at `previewOffset` pending again, or else moves the cursor there. */
export function tapPreview(
  state: InputState,
  previewOffset: number,
): InputState {
  const { textBefore, composingText, selectedText, textAfter } =
    getPreviewText(state);
  const composingOffset = previewOffset - textBefore.length;
  if (
    state.word &&
    composingOffset >= 0 &&
    composingOffset <= composingText.length
  ) {
    return state;
  }
  const previewText = textBefore + composingText + selectedText + textAfter;
  const previewStart = getInputRange(state.buffer).start - textBefore.length;
  const offset = findGraphemeBoundary(previewText, previewOffset);
  const { start, end } = findWordRange(previewText, offset);
  const text = previewText.slice(start, end);
  if (!canRecompose(state, text)) {
    return setCursor(commitAsShown(state), previewStart + offset);
  }
  const stateWithoutWord = deleteTextBefore(
    setCursor(commitAsShown(state), previewStart + end),
    text.length,
  );
  return composeWord(
    stateWithoutWord,
    createWordFromText(stateWithoutWord, text),
  );
}
