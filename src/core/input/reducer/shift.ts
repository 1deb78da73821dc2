import type { ShiftState } from '../keyboardSnapshot';
import { getTrailingSeparator, isSentenceStart } from '../textBoundaries';
import type { InputState } from './inputState';
import { getTextBeforeNextWord } from './spacing';

const NEXT_SHIFT: Record<ShiftState, ShiftState> = {
  off: 'once',
  once: 'lock',
  lock: 'off',
};

/** Returns the case that the field requests for a letter after `textBefore`. */
export function getAutomaticShift(
  state: InputState,
  textBefore: string,
): ShiftState {
  const { field, policy, environment } = state;
  const isEnabled =
    policy.allowsAutoCapitals && environment.preferences.autoCapitalization;
  switch (isEnabled ? field.capitalization : 'none') {
    case 'none':
      return 'off';
    case 'characters':
      return 'lock';
    case 'words':
      return /\s/.test(getTrailingSeparator(` ${textBefore}`)) ? 'once' : 'off';
    case 'sentences':
      return isSentenceStart(textBefore) ? 'once' : 'off';
  }
}

/** Returns the case of the next letter. */
export function getShift(state: InputState): ShiftState {
  return (
    state.selectedShift ??
    getAutomaticShift(state, getTextBeforeNextWord(state))
  );
}

export function selectNextShift(state: InputState): InputState {
  // A pending full stop may yet become the apostrophe of "l'Italie", so its capital does not count.
  const currentShift =
    state.word && state.cycle ? state.selectedShift ?? 'off' : getShift(state);
  const shift = NEXT_SHIFT[currentShift];
  const automaticState = { ...state, selectedShift: null };
  // A stored 'off' would also suppress the capital of the next sentence.
  return shift === 'off' && getShift(automaticState) === 'off'
    ? automaticState
    : { ...state, selectedShift: shift };
}

/** Ends a Shift that applied to one letter. */
export function consumeShift(state: InputState): InputState {
  return state.selectedShift === 'lock'
    ? state
    : { ...state, selectedShift: null };
}
