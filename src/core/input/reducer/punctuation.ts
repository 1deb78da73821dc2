import { PUNCTUATION_DIGIT } from '../../languages/digitKey';
import { getLanguage } from '../../languages/languages';
import type { KeyTouch } from '../../touch/gesture';
import { commitPendingText } from './commit';
import { advanceCycle, composeCycle } from './composing';
import { deleteTextBefore } from './editing';
import type { InputState } from './inputState';
import { createSpacedOptions, getPrecedingSpace } from './spacing';
import { getCurrentLanguage } from './wordContext';

/** A typed space moves into the composing text, because only some of `characters` keep it. */
function startSpacedCycle(
  previousState: InputState,
  characters: readonly string[],
  touch: KeyTouch | null,
): InputState {
  const state = previousState.cycle
    ? commitPendingText(previousState)
    : previousState;
  const precedingSpace = getPrecedingSpace(state);
  return composeCycle(
    precedingSpace === 'typed' ? deleteTextBefore(state, 1) : state,
    {
      key: PUNCTUATION_DIGIT,
      options: createSpacedOptions(state, characters),
      highlightedIndex: 0,
      precedingSpace,
      touch,
    },
  );
}

export function pressPunctuationKey(
  state: InputState,
  touch: KeyTouch | null,
): InputState {
  const { punctuation } = getLanguage(getCurrentLanguage(state));
  const marks = new Set([...punctuation, ...(state.policy.stripSymbols ?? [])]);
  return (
    advanceCycle(state, PUNCTUATION_DIGIT, touch) ??
    startSpacedCycle(state, [...marks], touch)
  );
}

/** Commits the pending text and types one symbol, digit or emoji with its spacing. */
export function typeCharacter(
  state: InputState,
  character: string,
): InputState {
  return commitPendingText(startSpacedCycle(state, [character], null));
}
