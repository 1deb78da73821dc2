import { commitPendingText, endWord } from './commit';
import { moveCursor, tapPreview } from './cursor';
import { applyEnvironment, loadContent } from './externalChanges';
import type { InputEvent } from './inputEvent';
import { getMode } from './inputMode';
import type { InputState } from './inputState';
import { insertAddedWord, insertText, replaceText } from './insertion';
import { longPressKey, pressKey } from './keys';
import { typeDigits } from './numeric';
import { typeCharacter } from './punctuation';
import { rotateCrown, selectStripItem } from './stripSelection';
import { swipeWord } from './t9';

function applyEvent(state: InputState, event: InputEvent): InputState {
  switch (event.type) {
    case 'keyPressed':
      return pressKey(state, event.key, event.touch);
    case 'keyLongPressed':
      return longPressKey(state, event.key);
    case 'digitsSwiped':
      return { ...state, swipedDigits: event.digits };
    case 'swipeEnded':
      return getMode(state) === 't9'
        ? swipeWord(state, event.swipe)
        : typeDigits(state, event.swipe.digits);
    case 'cycleTimedOut':
      return commitPendingText(state);
    case 'stripItemSelected':
      return selectStripItem(state, event.item);
    case 'symbolInserted':
      return typeCharacter(state, event.symbol);
    case 'textInserted':
      return insertText(state, event.text);
    case 'wordAdded':
      return insertAddedWord(state, event.text);
    case 'commitRequested':
      return endWord(state);
    case 'textReplaced':
      return replaceText(state, event.captured, event.text);
    case 'cursorMoved':
      return moveCursor(state, event.graphemeCount);
    case 'crownRotated':
      return rotateCrown(state, event.stepCount);
    case 'previewTapped':
      return tapPreview(state, event.previewOffset);
    case 'environmentChanged':
      return applyEnvironment(state);
    case 'contentLoaded':
      return loadContent(state, event.content, event.hasHostEndedComposing);
  }
}

/** A commit can be undone only until the user types or moves the cursor. */
function keepsUndo(event: InputEvent): boolean {
  return event.type === 'keyPressed'
    ? event.key === 'backspace' || event.key === 'shift'
    : event.type === 'environmentChanged' || event.type === 'contentLoaded';
}

/** Pure and synchronous. The caller runs the `commands` and `effects` of the result. */
export function reduceInput(state: InputState, event: InputEvent): InputState {
  const undo = keepsUndo(event) ? state.undo : null;
  return applyEvent({ ...state, undo, commands: [], effects: [] }, event);
}

/**
 * Returns the pause after which 'cycleTimedOut' is due, or null. Diacritics, and
 * punctuation in T9 mode, stay pending so that there is time to use the strip.
 */
export function getCycleTimeoutMs(state: InputState): number | null {
  const hasTimeout =
    state.cycle && state.cycle.key !== 'star' && getMode(state) !== 't9';
  return hasTimeout ? state.environment.preferences.multitapTimeoutMs : null;
}
