import { isWordCharacter } from '../textBoundaries';
import { expandAlias } from './aliasExpansion';
import {
  composeWord,
  getCycleText,
  getHighlightedOption,
  getWordText,
} from './composing';
import { commitText, finishComposingText, getTextBefore } from './editing';
import type { InputState, UndoRecord } from './inputState';
import { isJoiningMark } from './spacing';
import { createLearnedWord, learnSpelledWord, learnWord } from './wordLearning';

function commitWord(state: InputState): InputState {
  const { word } = state;
  if (!word) {
    return state;
  }
  const originalText = getWordText(word);
  const candidate = getHighlightedOption(word)?.candidate;
  const learnedWord = candidate
    ? createLearnedWord(state, candidate, getTextBefore(state))
    : null;
  const start = state.buffer.selection.end - originalText.length;
  return {
    ...commitText(
      learnedWord ? learnWord(state, learnedWord) : state,
      originalText,
    ),
    word: null,
    isSpelling: false,
    undo: { start, originalText, isReplacement: false, word, learnedWord },
  };
}

/** Requires that no cycle is pending. */
function commitWholeWord(state: InputState): InputState {
  if (state.word) {
    return expandAlias(commitWord(state));
  }
  return state.isSpelling
    ? expandAlias(learnSpelledWord({ ...state, isSpelling: false }))
    : state;
}

/** After a mark Backspace still undoes an alias, keeping the mark, but recomposes no word. */
function appendToUndo(
  undo: UndoRecord | null,
  text: string,
): UndoRecord | null {
  return undo?.isReplacement
    ? { ...undo, originalText: undo.originalText + text, word: null }
    : null;
}

function commitCycle(state: InputState): InputState {
  const { cycle, word } = state;
  if (!cycle) {
    return state;
  }
  const { character, defersSpace } = cycle.options[cycle.highlightedIndex];
  const continuesWord = isWordCharacter(character) || isJoiningMark(character);
  if (continuesWord && !word) {
    return { ...finishComposingText(state), cycle: null, isSpelling: true };
  }
  const stateWithoutCycle = composeWord(state, word);
  const committedState = continuesWord
    ? commitWord(stateWithoutCycle)
    : commitWholeWord(stateWithoutCycle);
  const text = getCycleText(cycle);
  const undo = appendToUndo(committedState.undo, text);
  return {
    ...commitText(committedState, text),
    hasDeferredSpace: defersSpace,
    isSpelling: !undo,
    undo,
  };
}

/** Commits the pending text as part of a word that may go on, so its end expands no alias. */
export function commitPendingText(state: InputState): InputState {
  return commitWord(commitCycle(state));
}

/** Commits the pending text, then learns or expands the word before the cursor. */
export function endWord(state: InputState): InputState {
  return commitWholeWord(commitCycle(state));
}
