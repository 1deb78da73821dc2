import { toLetterKey } from '../../languages/digitKey';
import type { Swipe } from '../../touch/gesture';
import type { DecodedWord } from '../../touch/touchDecoder';
import type { ShiftState } from '../keyboardSnapshot';
import { getHighlightedOption, getWordText } from './composing';
import { getTextBefore } from './editing';
import type { InputState, PendingWord, WordTap } from './inputState';
import { getWordContext } from './wordContext';
import {
  createWordOptions,
  getDigit,
  isLetterDigit,
  removeDuplicateOptions,
} from './wordOptions';

// These functions build a word that starts at the composing text, or else at the cursor.

function createWord(
  state: InputState,
  taps: readonly WordTap[],
  decoded: DecodedWord,
): PendingWord {
  const shifts = taps
    .filter((_, index) => isLetterDigit(decoded.digits[index]))
    .map(tap => tap.shift);
  const allOptions = createWordOptions(state, decoded.candidates, shifts);
  const highlightedText = allOptions[decoded.highlightedIndex]?.text;
  const options = removeDuplicateOptions(allOptions);
  return {
    taps,
    digits: decoded.digits,
    swipe: null,
    options,
    highlightedIndex: Math.max(
      0,
      options.findIndex(option => option.text === highlightedText),
    ),
    unmatchedText: taps.map(tap => tap.digit).join(''),
    beforeMark: null,
  };
}

function decodeTaps(state: InputState, taps: readonly WordTap[]): PendingWord {
  const context = getWordContext(state, getTextBefore(state));
  return createWord(
    state,
    taps,
    state.environment.touchDecoder.decodeTaps(taps, context),
  );
}

/** Returns the text of `word` without the letters that a completion adds. */
function getTypedPrefix(state: InputState, word: PendingWord): string {
  const option = getHighlightedOption(word);
  if (!option?.candidate || option.candidate.isExactMatch) {
    return getWordText(word);
  }
  let remainingCount = toLetterKey(word.digits).length;
  let prefix = '';
  for (const character of option.text) {
    if (remainingCount === 0) {
      break;
    }
    prefix += character;
    remainingCount -= isLetterDigit(getDigit(state, character)) ? 1 : 0;
  }
  return prefix;
}

export function appendTap(
  state: InputState,
  word: PendingWord | null,
  tap: WordTap,
): PendingWord {
  if (!word) {
    return decodeTaps(state, [tap]);
  }
  return {
    ...decodeTaps(state, [...word.taps, tap]),
    unmatchedText: getTypedPrefix(state, word) + tap.digit,
    beforeMark: word.beforeMark,
  };
}

/** Returns null if `word` has only one tap. */
export function removeLastTap(
  state: InputState,
  word: PendingWord,
): PendingWord | null {
  if (word.taps.length <= 1) {
    return null;
  }
  return {
    ...decodeTaps(state, word.taps.slice(0, -1)),
    unmatchedText: [...getTypedPrefix(state, word)].slice(0, -1).join(''),
    beforeMark: word.beforeMark,
  };
}

function createSwipeTaps(digits: string, shift: ShiftState): WordTap[] {
  return [...digits].map((digit, index) => ({
    digit,
    point: null,
    shift: index === 0 || shift === 'lock' ? shift : 'off',
  }));
}

/** A swipe's options have different digits, so further taps continue from the highlighted one. */
export function highlightOption(
  word: PendingWord,
  highlightedIndex: number,
): PendingWord {
  const candidate = word.options[highlightedIndex]?.candidate;
  if (!word.swipe || !candidate) {
    return { ...word, highlightedIndex };
  }
  const digits = candidate.digitKey;
  return {
    ...word,
    highlightedIndex,
    digits,
    taps: createSwipeTaps(digits, word.taps[0].shift),
  };
}

export function decodeSwipe(
  state: InputState,
  swipe: Swipe,
  shift: ShiftState,
): PendingWord {
  const context = getWordContext(state, getTextBefore(state));
  const decoded = state.environment.touchDecoder.decodeSwipe(
    swipe.samples,
    swipe.digits,
    context,
  );
  const word = createWord(
    state,
    createSwipeTaps(decoded.digits, shift),
    decoded,
  );
  return highlightOption({ ...word, swipe }, word.highlightedIndex);
}

function findOptionIndex(word: PendingWord, text: string): number {
  return word.options.findIndex(option => option.text === text);
}

/** Builds the word that the keys of `text` give, with `text` itself highlighted. */
export function createWordFromText(
  state: InputState,
  text: string,
): PendingWord {
  const capitalShift =
    text.length > 1 && text === text.toUpperCase() ? 'lock' : 'once';
  const taps = [...text].map(
    (character): WordTap => ({
      digit: getDigit(state, character),
      point: null,
      shift: character === character.toLowerCase() ? 'off' : capitalShift,
    }),
  );
  const word = decodeTaps(state, taps);
  const index = findOptionIndex(word, text);
  if (index !== -1) {
    return highlightOption(word, index);
  }
  const option = {
    text,
    candidate: state.environment.predictor.findKnownWord(text),
  };
  return { ...word, options: [option, ...word.options], highlightedIndex: 0 };
}

/** Looks `word` up again. The highlight stays on its text if that is still offered. */
export function refreshWord(state: InputState, word: PendingWord): PendingWord {
  const [firstTap, ...otherTaps] = word.taps;
  const newWord = word.swipe
    ? decodeSwipe(state, word.swipe, firstTap.shift)
    : otherTaps.reduce(
        (prefix, tap) => appendTap(state, prefix, tap),
        appendTap(state, null, firstTap),
      );
  const index = findOptionIndex(newWord, getWordText(word));
  return index === -1 ? newWord : highlightOption(newWord, index);
}
