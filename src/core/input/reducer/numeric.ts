import type { InputState } from './inputState';
import { typeCharacter } from './punctuation';

/** Commits the pending text and types `digits`, which ends the preview of a swipe. */
export function typeDigits(state: InputState, digits: string): InputState {
  return [...digits].reduce(typeCharacter, { ...state, swipedDigits: '' });
}
