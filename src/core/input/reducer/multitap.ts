import type { LetterDigit } from '../../languages/digitKey';
import { capitalizeWord, toLowerCase } from '../../languages/letterCase';
import type { KeyTouch } from '../../touch/gesture';
import { getLastGrapheme, getTrailingWord } from '../textBoundaries';
import { getComposingText } from '../textBuffer';
import { commitPendingText } from './commit';
import { advanceCycle, composeCycle } from './composing';
import {
  deleteTextBefore,
  finishComposingText,
  getTextBefore,
  hasSelection,
} from './editing';
import { addEffect, type CharacterOption, type InputState } from './inputState';
import { listKeyLetters, listLetterVariants } from './keyLetters';
import { consumeShift, getShift } from './shift';
import { typeDeferredSpace } from './spacing';
import { getCurrentLanguage } from './wordContext';

function createLetterOption(character: string): CharacterOption {
  return { character, hasSpaceBefore: false, defersSpace: false };
}

/** Capitalises a letter that completes a capitalised digraph, such as the j of Dutch "IJs". */
function completeDigraphs(state: InputState, letters: string[]): string[] {
  const language = getCurrentLanguage(state);
  const prefix = getTrailingWord(getTextBefore(state));
  if (!/^[A-Z]$/.test(prefix)) {
    return letters;
  }
  const initial = toLowerCase(prefix, language);
  return letters.map(letter =>
    capitalizeWord(initial + letter, language).slice(1),
  );
}

function startLetterCycle(
  previousState: InputState,
  digit: LetterDigit,
  touch: KeyTouch | null,
): InputState {
  const state = typeDeferredSpace(commitPendingText(previousState));
  const letters = listKeyLetters(state, digit, getShift(state) !== 'off');
  return composeCycle(consumeShift(state), {
    key: digit,
    options: completeDigraphs(state, letters).map(createLetterOption),
    highlightedIndex: 0,
    precedingSpace: 'none',
    touch,
  });
}

export function pressMultitapKey(
  state: InputState,
  digit: LetterDigit,
  touch: KeyTouch | null,
): InputState {
  return (
    advanceCycle(state, digit, touch) ?? startLetterCycle(state, digit, touch)
  );
}

function startDiacriticCycle(state: InputState): InputState {
  const grapheme = getLastGrapheme(
    getTextBefore(state) + getComposingText(state.buffer),
  );
  const letter = grapheme.normalize('NFC');
  const variants =
    letter === '' || hasSelection(state)
      ? []
      : listLetterVariants(state, letter);
  if (variants.length <= 1) {
    return addEffect(state, { type: 'open', destination: 'symbols' });
  }
  // The pending word is about to change, so it is learned only when it ends.
  const spellingState = { ...finishComposingText(state), word: null };
  return composeCycle(deleteTextBefore(spellingState, grapheme.length), {
    key: 'star',
    options: variants.map(createLetterOption),
    highlightedIndex: (variants.indexOf(letter) + 1) % variants.length,
    precedingSpace: 'none',
    touch: null,
  });
}

/** Cycles the diacritics of the letter before the cursor, or else opens the symbol grid. */
export function pressStarKey(state: InputState): InputState {
  return advanceCycle(state, 'star', null) ?? startDiacriticCycle(state);
}
