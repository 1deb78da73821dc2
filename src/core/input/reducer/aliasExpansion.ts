import { findAlias } from '../../dictionary/aliases';
import { capitalizeWord } from '../../languages/letterCase';
import { getTrailingWord, isWhitespace, takeSuffix } from '../textBoundaries';
import { isSameRange } from '../textBuffer';
import { commitText, deleteTextBefore, getTextBefore } from './editing';
import type { InputState } from './inputState';
import { getAutomaticShift } from './shift';
import { isJoiningMark } from './spacing';
import { getCurrentLanguage } from './wordContext';

/** Matches "on my way", but neither "xD" nor "me@example.com". */
const LOWER_CASE_PHRASE = /^[\p{Ll}']+,? /u;

/** Returns the text after the last space, as in ":)", and the whole word at its end, as in "(omw". */
function listPossibleTriggers(textBefore: string): string[] {
  const token = takeSuffix(textBefore, character => !isWhitespace(character));
  const word = getTrailingWord(token);
  const markBefore = token.charAt(token.length - word.length - 1);
  return isJoiningMark(markBefore) || markBefore === '.'
    ? [token]
    : [token, word];
}

/** A phrase inherits its trigger's automatic capital. Any other replacement is typed as stored. */
function adaptCase(
  state: InputState,
  trigger: string,
  replacement: string,
): string {
  const hasAutomaticCapital =
    trigger !== trigger.toLowerCase() &&
    getAutomaticShift(state, getTextBefore(state)) !== 'off';
  return hasAutomaticCapital && LOWER_CASE_PHRASE.test(replacement)
    ? capitalizeWord(replacement, getCurrentLanguage(state))
    : replacement;
}

function replaceTrigger(
  state: InputState,
  trigger: string,
  replacement: string,
): InputState {
  const { end } = state.buffer.selection;
  const start = end - trigger.length;
  if (isSameRange(state.unexpandedTrigger, { start, end })) {
    return state;
  }
  const stateWithoutTrigger = deleteTextBefore(state, trigger.length);
  const wordUndo =
    state.undo?.start === start
      ? state.undo
      : { word: null, learnedWord: null };
  return {
    ...commitText(
      stateWithoutTrigger,
      adaptCase(stateWithoutTrigger, trigger, replacement),
    ),
    undo: { ...wordUndo, start, originalText: trigger, isReplacement: true },
  };
}

/** Replaces the committed word before the cursor if it is an alias trigger. */
export function expandAlias(state: InputState): InputState {
  const triggers = state.policy.allowsAliases
    ? listPossibleTriggers(getTextBefore(state))
    : [];
  for (const trigger of triggers) {
    const alias = findAlias(state.environment.dictionary.aliases, trigger);
    if (alias) {
      return replaceTrigger(state, trigger, alias.replacement);
    }
  }
  return state;
}
