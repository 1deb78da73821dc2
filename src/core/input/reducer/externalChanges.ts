import { createTextBuffer, getComposingText, isSameRange } from '../textBuffer';
import type { EditorContent } from '../textEditor';
import { composeCycle, composeWord } from './composing';
import {
  deleteTextBefore,
  finishComposingText,
  getTextBefore,
  setComposingText,
} from './editing';
import { getMode } from './inputMode';
import { EMPTY_CURSOR_CONTEXT, type InputState } from './inputState';
import { refreshWord } from './pendingWord';
import { deferSpace } from './spacing';

/** Replaces the buffer. The pending text survives if it is still directly before the cursor. */
export function loadContent(
  state: InputState,
  content: EditorContent,
  hasHostEndedComposing: boolean,
): InputState {
  const composingText = getComposingText(state.buffer);
  const loadedState = finishComposingText({
    ...state,
    buffer: createTextBuffer(content),
  });
  const resetState = { ...loadedState, ...EMPTY_CURSOR_CONTEXT };
  if (composingText === '') {
    const isUnchanged =
      isSameRange(loadedState.buffer.selection, state.buffer.selection) &&
      getTextBefore(loadedState) === getTextBefore(state);
    return isUnchanged ? loadedState : resetState;
  }
  const canResume =
    !hasHostEndedComposing &&
    content.selectedText === '' &&
    content.textBeforeSelection.endsWith(composingText);
  return canResume
    ? setComposingText(
        deleteTextBefore(loadedState, composingText.length),
        composingText,
      )
    : resetState;
}

/** Applies a changed `state.environment` to the pending word and the deferred space. */
export function applyEnvironment(state: InputState): InputState {
  if (!state.word) {
    return state.hasDeferredSpace ? deferSpace(state) : state;
  }
  if (getMode(state) !== 't9') {
    return { ...finishComposingText(state), ...EMPTY_CURSOR_CONTEXT };
  }
  const word = refreshWord(state, state.word);
  return state.cycle
    ? composeCycle({ ...state, word }, state.cycle)
    : composeWord(state, word);
}
