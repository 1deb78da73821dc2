import { getLastGrapheme, isWordCharacter } from '../textBoundaries';
import { composeCycle, composeWord, removeCycle } from './composing';
import {
  commitText,
  deleteTextBefore,
  getTextBefore,
  hasSelection,
} from './editing';
import { getMode } from './inputMode';
import type { InputState, PendingWord, UndoRecord } from './inputState';
import { removeLastTap } from './pendingWord';
import { unlearnWord } from './wordLearning';

function removePendingDigit(state: InputState, word: PendingWord): InputState {
  const { beforeMark, taps } = word;
  // The last two taps are key 1 and the letter that made it part of the word.
  if (beforeMark?.word.taps.length === taps.length - 2) {
    return composeCycle({ ...state, word: beforeMark.word }, beforeMark.cycle);
  }
  return composeWord(state, removeLastTap(state, word));
}

function undoCommit(state: InputState, undo: UndoRecord): InputState {
  const { start, originalText, word, learnedWord } = undo;
  const originalRange = { start, end: start + originalText.length };
  const clearedState = {
    ...deleteTextBefore(
      learnedWord ? unlearnWord(state, learnedWord) : state,
      state.buffer.selection.end - start,
    ),
    unexpandedTrigger: undo.isReplacement
      ? originalRange
      : state.unexpandedTrigger,
  };
  if (word && getMode(state) === 't9') {
    return composeWord(clearedState, word);
  }
  // Only a restored closing mark, as in "omw,", keeps its deferred space.
  const hasDeferredSpace =
    state.hasDeferredSpace && !isWordCharacter(originalText.slice(-1));
  return { ...commitText(clearedState, originalText), hasDeferredSpace };
}

function deleteGrapheme(state: InputState): InputState {
  const grapheme = getLastGrapheme(getTextBefore(state));
  return {
    // A field that hides its text reads as empty, so one code unit is always deleted.
    ...deleteTextBefore(state, Math.max(grapheme.length, 1)),
    hasDeferredSpace: false,
    isSpelling: state.isSpelling && isWordCharacter(grapheme),
  };
}

function deleteBackward(state: InputState): InputState {
  if (state.cycle) {
    return removeCycle(state, state.cycle);
  }
  if (state.word) {
    return removePendingDigit(state, state.word);
  }
  if (hasSelection(state)) {
    return commitText(state, '');
  }
  const { undo } = state;
  const canUndo = undo && (undo.isReplacement || getMode(state) === 't9');
  return canUndo ? undoCommit(state, undo) : deleteGrapheme(state);
}

export function pressBackspace(previousState: InputState): InputState {
  const state = deleteBackward(previousState);
  const { unexpandedTrigger, buffer } = state;
  const isTriggerDeleted =
    unexpandedTrigger && buffer.selection.end <= unexpandedTrigger.start;
  return {
    ...state,
    undo: null,
    unexpandedTrigger: isTriggerDeleted ? null : unexpandedTrigger,
  };
}
