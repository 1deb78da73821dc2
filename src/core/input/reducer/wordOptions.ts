import { getCustomDigits } from '../../dictionary/diacritics';
import { getCharacterDigit } from '../../languages/digitKey';
import {
  isLanguageCode,
  type LanguageCode,
} from '../../languages/languageCodes';
import {
  capitalizeWord,
  toLowerCase,
  toUpperCase,
} from '../../languages/letterCase';
import { isLetterDigit } from '../../prediction/digitQuery';
import type { Candidate } from '../../prediction/predictor';
import type { ShiftState } from '../keyboardSnapshot';
import type { InputState, WordOption } from './inputState';
import { getWordLanguage } from './wordContext';

export function getKeyDigit(
  { environment }: InputState,
  character: string,
): string {
  return getCharacterDigit(
    character,
    getCustomDigits(environment.dictionary.diacritics),
  );
}

/** `shifts` has one entry per typed letter. A final 'lock' extends to the rest of `text`. */
export function applyShifts(
  state: InputState,
  text: string,
  shifts: readonly ShiftState[],
  language: LanguageCode,
): string {
  const completionShift = shifts[shifts.length - 1] === 'lock' ? 'lock' : 'off';
  let letterIndex = 0;
  let result = '';
  for (const character of shifts[0] === 'once'
    ? capitalizeWord(text, language)
    : text) {
    const isLetter = isLetterDigit(getKeyDigit(state, character));
    const shift = isLetter ? shifts[letterIndex++] ?? completionShift : 'off';
    result += shift === 'off' ? character : toUpperCase(character, language);
  }
  return result;
}

/** An address gets "anna" for "Anna". A personal word stays as the user spelled it. */
function getUnshiftedText(
  { policy }: InputState,
  { text, source }: Candidate,
): string {
  return !policy.allowsAutoCapitals && isLanguageCode(source)
    ? toLowerCase(text, source)
    : text;
}

/** Returns one option per candidate. Shift can make two texts equal, as with "essen" and "Essen". */
export function createWordOptions(
  state: InputState,
  candidates: readonly Candidate[],
  shifts: readonly ShiftState[],
): WordOption[] {
  const hasCapitals = shifts.some(shift => shift !== 'off');
  return candidates.map(candidate => {
    const text = getUnshiftedText(state, candidate);
    return {
      candidate,
      text: hasCapitals
        ? applyShifts(state, text, shifts, getWordLanguage(state, candidate))
        : text,
    };
  });
}
