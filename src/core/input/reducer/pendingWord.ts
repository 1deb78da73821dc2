import { removeDuplicateTexts } from '../../common/removeDuplicateTexts';
import { computeUserDigitKey } from '../../dictionary/userDictionary';
import { toLetterKey } from '../../languages/digitKey';
import { isLetterDigit } from '../../prediction/digitQuery';
import type { Swipe } from '../../touch/gesture';
import type { DecodedWord } from '../../touch/touchDecoder';
import type { ShiftState } from '../keyboardSnapshot';
import { getHighlightedOption, getWordText } from './composing';
import { getTextBefore } from './editing';
import type {
  InputState,
  PendingCycle,
  PendingWord,
  WordTap,
} from './inputState';
import { getWordContext } from './wordContext';
import { createWordOptions, getKeyDigit } from './wordOptions';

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
  const options = removeDuplicateTexts(allOptions);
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

function createTappedWord(
  state: InputState,
  taps: readonly WordTap[],
): PendingWord {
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
    remainingCount -= isLetterDigit(getKeyDigit(state, character)) ? 1 : 0;
  }
  return prefix;
}

export function appendTap(
  state: InputState,
  word: PendingWord | null,
  tap: WordTap,
): PendingWord {
  if (!word) {
    return createTappedWord(state, [tap]);
  }
  return {
    ...createTappedWord(state, [...word.taps, tap]),
    unmatchedText: getTypedPrefix(state, word) + tap.digit,
    beforeMark: word.beforeMark,
  };
}

/** Appends the tap of a pending mark without decoding, so `appendTap` must follow. */
export function appendMark(
  word: PendingWord | null,
  tap: WordTap,
  cycle: PendingCycle,
): PendingWord {
  return {
    taps: [...(word?.taps ?? []), tap],
    digits: (word?.digits ?? '') + tap.digit,
    swipe: null,
    options: [],
    highlightedIndex: 0,
    unmatchedText: (word ? getWordText(word) : '') + tap.digit,
    beforeMark: word && { word, cycle },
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
    ...createTappedWord(state, word.taps.slice(0, -1)),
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
  state: InputState,
  word: PendingWord,
  highlightedIndex: number,
): PendingWord {
  const candidate = word.options[highlightedIndex]?.candidate;
  if (!word.swipe || !candidate) {
    return { ...word, highlightedIndex };
  }
  const digits = computeUserDigitKey(
    state.environment.dictionary,
    candidate.text,
  );
  return {
    ...word,
    highlightedIndex,
    digits,
    taps: createSwipeTaps(digits, word.taps[0].shift),
  };
}

export function createSwipedWord(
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
  return highlightOption(state, { ...word, swipe }, word.highlightedIndex);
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
      digit: getKeyDigit(state, character),
      point: null,
      shift: character === character.toLowerCase() ? 'off' : capitalShift,
    }),
  );
  const word = createTappedWord(state, taps);
  const index = findOptionIndex(word, text);
  if (index !== -1) {
    return highlightOption(state, word, index);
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
    ? createSwipedWord(state, word.swipe, firstTap.shift)
    : otherTaps.reduce(
        (prefix, tap) => appendTap(state, prefix, tap),
        appendTap(state, null, firstTap),
      );
  const index = findOptionIndex(newWord, getWordText(word));
  return index === -1 ? newWord : highlightOption(state, newWord, index);
}
