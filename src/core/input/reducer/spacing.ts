import { isEmojiPresentation } from 'unicode-segmenter/emoji';
import { getLanguage } from '../../languages/languages';
import { takeSuffix } from '../textBoundaries';
import { getComposingText } from '../textBuffer';
import { commitText, getTextBefore } from './editing';
import type { CharacterOption, InputState, PrecedingSpace } from './inputState';
import { getCurrentLanguage } from './wordContext';

const CLOSING_MARKS = new Set('.,?!:;)]}…');
const OPENING_MARKS = new Set('(¿¡[{‘‚');
const JOINING_MARKS = new Set("'’-/@_·");
/** Their direction differs between languages, so each is paired with the previous one. */
const DOUBLE_QUOTES = new Set('"“”„«»');
const MARKS_THAT_REMOVE_SPACE = new Set('.,?!');

const LETTER = /[\p{L}\p{M}]/u;
const WORD_OR_NUMBER_START = /[\p{L}\p{N}\p{Sc}]/u;

export function isJoiningMark(character: string): boolean {
  return JOINING_MARKS.has(character);
}

function usesAutoSpaces({ policy, environment }: InputState): boolean {
  return policy.allowsAutoSpaces && environment.preferences.autoSpacing;
}

export function deferSpace(state: InputState): InputState {
  return { ...state, hasDeferredSpace: usesAutoSpaces(state) };
}

export function typeDeferredSpace(state: InputState): InputState {
  return state.hasDeferredSpace
    ? commitText({ ...state, hasDeferredSpace: false }, ' ')
    : state;
}

/** Returns the text that the next word would follow, with the pending text and the deferred space. */
export function getTextBeforeNextWord(state: InputState): string {
  return (
    getTextBefore(state) +
    getComposingText(state.buffer) +
    (state.hasDeferredSpace ? ' ' : '')
  );
}

function hasOpenQuote(text: string): boolean {
  return (
    [...text].filter(character => DOUBLE_QUOTES.has(character)).length % 2 === 1
  );
}

function isOpeningMark(character: string, textBefore: string): boolean {
  return DOUBLE_QUOTES.has(character)
    ? !hasOpenQuote(textBefore)
    : OPENING_MARKS.has(character);
}

function isClosingMark(character: string, textBefore: string): boolean {
  return DOUBLE_QUOTES.has(character)
    ? hasOpenQuote(textBefore)
    : CLOSING_MARKS.has(character);
}

/** True for "yes" and "(yes)!", but not for "7" or "yes :". */
function endsWithWord(text: string): boolean {
  const marks = takeSuffix(
    text,
    mark => CLOSING_MARKS.has(mark) || DOUBLE_QUOTES.has(mark),
  );
  return LETTER.test(text.charAt(text.length - marks.length - 1));
}

function isEmoji(grapheme: string): boolean {
  return grapheme.length > 1 || isEmojiPresentation(grapheme.charCodeAt(0));
}

/** Separates text that arrives whole, such as a swiped word, from the text before the cursor. */
export function typeSeparatingSpace(state: InputState): InputState {
  const textBefore = getTextBefore(state);
  const lastCharacter = textBefore.slice(-1);
  const needsSpace =
    /\S/.test(lastCharacter) &&
    !isJoiningMark(lastCharacter) &&
    !isOpeningMark(lastCharacter, textBefore.slice(0, -1)) &&
    lastCharacter !== '#';
  return typeDeferredSpace(needsSpace ? deferSpace(state) : state);
}

/** Only a single space after other text counts as typed, so indentation is never removed. */
export function getPrecedingSpace(state: InputState): PrecedingSpace {
  if (state.hasDeferredSpace) {
    return 'deferred';
  }
  const hasTypedSpace =
    !state.word && /\S $/.test(getTextBefore(state).slice(-2));
  return hasTypedSpace && usesAutoSpaces(state) ? 'typed' : 'none';
}

/** Decides the spaces around each of `characters`, if it were typed at the cursor. */
export function createSpacedOptions(
  state: InputState,
  characters: readonly string[],
): CharacterOption[] {
  const precedingSpace = getPrecedingSpace(state);
  const textBefore = getTextBefore(state) + getComposingText(state.buffer);
  const followsWord =
    precedingSpace === 'deferred' ||
    (usesAutoSpaces(state) && endsWithWord(textBefore));
  const { marksAfterSpace } = getLanguage(getCurrentLanguage(state));

  return characters.map(character => {
    if (precedingSpace === 'typed') {
      const endsClause = MARKS_THAT_REMOVE_SPACE.has(character);
      const hasSpaceBefore = !endsClause || marksAfterSpace.includes(character);
      return { character, hasSpaceBefore, defersSpace: endsClause };
    }
    const hasSpaceBefore =
      precedingSpace === 'deferred' &&
      (isOpeningMark(character, textBefore) ||
        WORD_OR_NUMBER_START.test(character) ||
        isEmoji(character));
    return {
      character,
      hasSpaceBefore,
      defersSpace: followsWord && isClosingMark(character, textBefore),
    };
  });
}
