import { MAX_WORD_LENGTH } from '../../dictionary/userWords';
import { PUNCTUATION_DIGIT } from '../../languages/digitKey';
import { getLanguage } from '../../languages/languages';
import type { KeyTouch, Swipe } from '../../touch/gesture';
import type { KeyTap } from '../../touch/touchDecoder';
import { commitPendingText, endWord } from './commit';
import {
  composeCycle,
  composeWord,
  getWordText,
  removeCycle,
} from './composing';
import type { InputState, PendingCycle, PendingWord } from './inputState';
import {
  appendMark,
  appendTap,
  createSwipedWord,
  highlightOption,
} from './pendingWord';
import { pressPunctuationKey } from './punctuation';
import { consumeShift, getShift } from './shift';
import { deferSpace, typeDeferredSpace, typeSeparatingSpace } from './spacing';
import { getCurrentLanguage } from './wordContext';

function extendWord(state: InputState, tap: KeyTap): InputState {
  const word = appendTap(state, state.word, { ...tap, shift: getShift(state) });
  return composeWord(consumeShift(state), word);
}

function startWord(state: InputState, tap: KeyTap): InputState {
  return extendWord(typeDeferredSpace(commitPendingText(state)), tap);
}

/** A mark that the user cycled to was meant, so it has no point to correct. */
function getMarkTap({ highlightedIndex, touch }: PendingCycle): KeyTap {
  return {
    digit: PUNCTUATION_DIGIT,
    point: highlightedIndex === 0 && touch ? touch.point : null,
  };
}

/**
 * Reads the pending mark and `tap` as part of a word, and returns null if no word
 * fits. One tap on key 1 stands for any mark, but a cycled mark must match.
 */
function continueAfterMark(
  state: InputState,
  cycle: PendingCycle,
  tap: KeyTap,
): InputState | null {
  const stateWithoutMark = typeDeferredSpace(removeCycle(state, cycle));
  const markTap = { ...getMarkTap(cycle), shift: getShift(stateWithoutMark) };
  const extendedState = extendWord(
    composeWord(stateWithoutMark, appendMark(state.word, markTap, cycle)),
    tap,
  );
  const { word } = extendedState;
  // A mark joins no new word, unless the decoder takes it for a letter.
  if (!word || word.digits.startsWith(PUNCTUATION_DIGIT)) {
    return null;
  }
  const mark = cycle.options[cycle.highlightedIndex].character;
  const index =
    cycle.highlightedIndex === 0
      ? word.highlightedIndex
      : word.options.findIndex(option => option.text.includes(mark));
  return word.options[index]
    ? composeWord(extendedState, highlightOption(state, word, index))
    : null;
}

/** Reads key 1 as punctuation after all, once "it's" has grown into "it.so" and stopped matching. */
function splitUnmatchedWord(state: InputState): InputState {
  const { word, environment } = state;
  if (!word?.beforeMark || word.options.length > 0) {
    return state;
  }
  const { word: firstWord, cycle } = word.beforeMark;
  const taps = word.taps.slice(firstWord.taps.length + 1);
  const digits = taps.map(tap => tap.digit).join('');
  if (environment.predictor.findCandidates(digits).length === 0) {
    return state;
  }
  const markState = composeCycle({ ...state, word: firstWord }, cycle);
  return taps.reduce(
    (result, tap) =>
      extendWord(
        { ...result, selectedShift: tap.shift === 'off' ? null : tap.shift },
        tap,
      ),
    typeDeferredSpace(commitPendingText(markState)),
  );
}

function pressLetterKey(state: InputState, tap: KeyTap): InputState {
  const { word, cycle } = state;
  if (cycle?.key === PUNCTUATION_DIGIT) {
    return continueAfterMark(state, cycle, tap) ?? startWord(state, tap);
  }
  return word && word.taps.length < MAX_WORD_LENGTH
    ? splitUnmatchedWord(extendWord(state, tap))
    : startWord(state, tap);
}

/** Returns null unless the decoder finds that `tap` on key 1 was meant for a letter key. */
function correctMarkTap(state: InputState, tap: KeyTap): InputState | null {
  const letterState = state.cycle
    ? null
    : extendWord(typeDeferredSpace(state), tap);
  return letterState?.word?.digits.endsWith(PUNCTUATION_DIGIT)
    ? null
    : letterState;
}

/** `digit` is a key from 1 to 9. */
export function pressT9Key(
  state: InputState,
  digit: string,
  touch: KeyTouch | null,
): InputState {
  const tap = {
    digit,
    point: touch?.point ?? null,
    releasePoint: touch?.releasePoint,
  };
  return digit === PUNCTUATION_DIGIT
    ? correctMarkTap(state, tap) ?? pressPunctuationKey(state, touch)
    : pressLetterKey(state, tap);
}

export function swipeWord(previousState: InputState, swipe: Swipe): InputState {
  const state = typeSeparatingSpace(endWord(previousState));
  return composeWord(
    consumeShift(state),
    createSwipedWord(state, swipe, getShift(state)),
  );
}

/** Commits `word` as a tapped candidate. It defers a space, unless it is an elision such as "l'". */
export function acceptWord(state: InputState, word: PendingWord): InputState {
  const committedState = endWord(composeWord(state, word));
  const { elisions } = getLanguage(getCurrentLanguage(committedState));
  const isElision = elisions.includes(getWordText(word).toLowerCase());
  return isElision ? committedState : deferSpace(committedState);
}
