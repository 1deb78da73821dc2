import { countGraphemes } from 'unicode-segmenter/grapheme';
import type { CapturedText } from '../keyboardController';
import { sliceText } from '../textBuffer';
import { commitPendingText, endWord } from './commit';
import {
  commitText,
  finishComposingText,
  hasSelection,
  setSelection,
} from './editing';
import { addEffect, EMPTY_CURSOR_CONTEXT, type InputState } from './inputState';
import { createWordFromText } from './pendingWord';
import { typeCharacter } from './punctuation';
import { consumeShift, getShift } from './shift';
import { deferSpace, typeDeferredSpace, typeSeparatingSpace } from './spacing';
import { acceptWord } from './t9';
import { getCurrentLanguage } from './wordContext';
import { applyShifts } from './wordOptions';

export function typeWhitespace(
  state: InputState,
  whitespace: string,
): InputState {
  return { ...commitText(endWord(state), whitespace), hasDeferredSpace: false };
}

export function pressActionKey(state: InputState): InputState {
  return state.field.action === 'newline'
    ? typeWhitespace(state, '\n')
    : addEffect(
        { ...endWord(state), ...EMPTY_CURSOR_CONTEXT },
        { type: 'performAction' },
      );
}

/** An emoji is spaced like a symbol, and longer text like a word. */
export function insertText(
  previousState: InputState,
  rawText: string,
): InputState {
  const text = rawText.normalize('NFC');
  if (text === '') {
    return previousState;
  }
  if (countGraphemes(text) === 1) {
    return typeCharacter(previousState, text);
  }
  const state = endWord(previousState);
  const insertedState = {
    ...commitText(/^\s/.test(text) ? state : typeSeparatingSpace(state), text),
    ...EMPTY_CURSOR_CONTEXT,
  };
  return /\s$/.test(text) ? insertedState : deferSpace(insertedState);
}

/** Commits `text` like a tapped candidate, in place of the pending word if there is one. */
export function insertWord(
  previousState: InputState,
  text: string,
): InputState {
  const state = previousState.word
    ? previousState
    : typeDeferredSpace(commitPendingText(previousState));
  return acceptWord(consumeShift(state), createWordFromText(state, text));
}

/** A word in lower case takes the capital of the word that it replaces. "iPod" stays as it is. */
export function insertAddedWord(state: InputState, text: string): InputState {
  const shift = state.word?.taps[0].shift ?? getShift(state);
  const isLowerCase = text === text.toLowerCase();
  return insertWord(
    state,
    isLowerCase
      ? applyShifts(state, text, [shift], getCurrentLanguage(state))
      : text,
  );
}

/** Returns the selection, or else all buffered text. */
export function captureText(state: InputState): CapturedText {
  const { sessionId, buffer } = state;
  const { start, end } = buffer.selection;
  return hasSelection(state)
    ? { sessionId, start, text: sliceText(buffer, start, end) }
    : { sessionId, start: buffer.textStart, text: buffer.text };
}

export function isCaptureCurrent(
  state: InputState,
  captured: CapturedText,
): boolean {
  const { sessionId, start, text } = captureText(state);
  return (
    sessionId === captured.sessionId &&
    start === captured.start &&
    text === captured.text
  );
}

/** Requires that `captured` is current. */
export function replaceText(
  state: InputState,
  captured: CapturedText,
  text: string,
): InputState {
  const { start, text: originalText } = captured;
  const range = { start, end: start + originalText.length };
  return {
    ...commitText(
      setSelection(finishComposingText(state), range),
      text.normalize('NFC'),
    ),
    ...EMPTY_CURSOR_CONTEXT,
    undo: {
      start,
      originalText,
      isReplacement: true,
      word: null,
      learnedWord: null,
    },
  };
}
