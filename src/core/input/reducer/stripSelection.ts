import type { StripItem } from '../keyboardSnapshot';
import { isInnerWordMark } from '../textBoundaries';
import { commitPendingText } from './commit';
import { composeCycle, composeWord } from './composing';
import { moveCursor } from './cursor';
import type { InputState } from './inputState';
import { insertWord } from './insertion';
import { highlightOption } from './pendingWord';
import { typeCharacter } from './punctuation';
import { acceptWord } from './t9';

function selectCharacter(state: InputState, character: string): InputState {
  const { cycle, word } = state;
  const index =
    cycle?.options.findIndex(option => option.character === character) ?? -1;
  if (!cycle || index === -1) {
    return typeCharacter(state, character);
  }
  const selectedState = composeCycle(state, {
    ...cycle,
    highlightedIndex: index,
  });
  // The word may continue after an apostrophe or a hyphen.
  return word && isInnerWordMark(character)
    ? selectedState
    : commitPendingText(selectedState);
}

function selectWord(state: InputState, text: string): InputState {
  const { word } = state;
  const index = word?.options.findIndex(option => option.text === text) ?? -1;
  return word && index !== -1
    ? acceptWord(state, highlightOption(state, word, index))
    : insertWord(state, text);
}

/** Takes the item instead of its index, because a reload may have changed the strip since the tap. */
export function selectStripItem(
  state: InputState,
  { kind, text }: StripItem,
): InputState {
  return kind === 'character'
    ? selectCharacter(state, text)
    : selectWord(state, text);
}

function moveHighlight(
  {
    options,
    highlightedIndex,
  }: { options: readonly unknown[]; highlightedIndex: number },
  stepCount: number,
): number {
  return Math.max(
    0,
    Math.min(highlightedIndex + stepCount, options.length - 1),
  );
}

export function rotateCrown(state: InputState, stepCount: number): InputState {
  const { word, cycle } = state;
  if (cycle) {
    return composeCycle(state, {
      ...cycle,
      highlightedIndex: moveHighlight(cycle, stepCount),
    });
  }
  return word
    ? composeWord(
        state,
        highlightOption(state, word, moveHighlight(word, stepCount)),
      )
    : moveCursor(state, stepCount);
}
