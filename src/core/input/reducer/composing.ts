import type { KeyTouch } from '../../touch/gesture';
import type { KeyId } from '../../touch/keyboardLayout';
import { commitText, setComposingText } from './editing';
import type {
  InputState,
  PendingCycle,
  PendingWord,
  WordOption,
} from './inputState';

export function getHighlightedOption(
  word: PendingWord,
): WordOption | undefined {
  return word.options[word.highlightedIndex];
}

export function getWordText(word: PendingWord): string {
  return getHighlightedOption(word)?.text ?? word.unmatchedText;
}

export function getCycleText({
  options,
  highlightedIndex,
}: PendingCycle): string {
  const { character, hasSpaceBefore } = options[highlightedIndex];
  return hasSpaceBefore ? ` ${character}` : character;
}

/** Makes `word` the only pending text. Null removes the pending text. */
export function composeWord(
  state: InputState,
  word: PendingWord | null,
): InputState {
  return setComposingText(
    { ...state, word, cycle: null, hasDeferredSpace: false },
    word ? getWordText(word) : '',
  );
}

/** Makes `cycle` pending, after the pending word if there is one. */
export function composeCycle(
  state: InputState,
  cycle: PendingCycle,
): InputState {
  const { defersSpace } = cycle.options[cycle.highlightedIndex];
  return setComposingText(
    { ...state, cycle, hasDeferredSpace: defersSpace },
    (state.word ? getWordText(state.word) : '') + getCycleText(cycle),
  );
}

/** Removes the pending character and restores the space before it. */
export function removeCycle(
  state: InputState,
  { precedingSpace }: PendingCycle,
): InputState {
  const stateWithoutCycle = composeWord(state, state.word);
  return precedingSpace === 'typed'
    ? commitText(stateWithoutCycle, ' ')
    : { ...stateWithoutCycle, hasDeferredSpace: precedingSpace === 'deferred' };
}

/** Moves to the next character. Returns null unless `key` repeats within the multi-tap timeout. */
export function advanceCycle(
  state: InputState,
  key: KeyId,
  touch: KeyTouch | null,
): InputState | null {
  const { cycle, environment } = state;
  if (cycle?.key !== key) {
    return null;
  }
  const pauseMs =
    touch && cycle.touch ? touch.pressTimeMs - cycle.touch.releaseTimeMs : 0;
  if (pauseMs >= environment.preferences.multitapTimeoutMs) {
    return null;
  }
  return composeCycle(state, {
    ...cycle,
    highlightedIndex: (cycle.highlightedIndex + 1) % cycle.options.length,
    touch,
  });
}
