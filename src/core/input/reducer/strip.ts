import { removeDuplicateTexts } from '../../common/removeDuplicateTexts';
import { findAlias } from '../../dictionary/aliases';
import type { Strip, StripItem } from '../keyboardSnapshot';
import { isSentenceStart, isWordCharacter } from '../textBoundaries';
import { getTextAfter, hasSelection } from './editing';
import { canPredict, getMode } from './inputMode';
import type { InputState, WordOption } from './inputState';
import { getShift } from './shift';
import { getTextBeforeNextWord } from './spacing';
import { getWordContext } from './wordContext';
import { createWordOptions } from './wordOptions';

/** Shown in 123 mode in a field for prose. */
const NUMERIC_SYMBOLS = [':', '.', ',', '-', '+', '€', '$', '£', '%', '/'];

const EMPTY_STRIP: Strip = {
  items: [],
  highlightedIndex: null,
  trailingChip: null,
};

function createCharacterItem(text: string): StripItem {
  return { kind: 'character', text, dictionaryText: null };
}

/** A trigger that is also a dictionary word expands too, so it is marked whatever its source. */
function createWordItem(
  { environment }: InputState,
  { text, candidate }: WordOption,
): StripItem {
  const { aliases } = environment.dictionary;
  return aliases.length > 0 && findAlias(aliases, text)
    ? { kind: 'alias', text, dictionaryText: null }
    : { kind: 'word', text, dictionaryText: candidate?.text ?? null };
}

function createWordStrip(
  state: InputState,
  options: readonly WordOption[],
  highlightedIndex: number | null,
): Strip {
  return {
    items: options.map(option => createWordItem(state, option)),
    highlightedIndex: options.length > 0 ? highlightedIndex : null,
    trailingChip: state.policy.allowsLearning ? 'addWord' : null,
  };
}

function predictNextWords(state: InputState): WordOption[] {
  const textBefore = getTextBeforeNextWord(state);
  const canStartWord =
    (textBefore.endsWith(' ') || isSentenceStart(textBefore)) &&
    !hasSelection(state) &&
    !isWordCharacter(getTextAfter(state).charAt(0));
  if (!canStartWord) {
    return [];
  }
  const candidates = state.environment.predictor.predictNextWords(
    getWordContext(state, textBefore),
  );
  return removeDuplicateTexts(
    createWordOptions(state, candidates, [getShift(state)]),
  );
}

function createIdleStrip(state: InputState): Strip {
  const mode = getMode(state);
  const symbols =
    state.policy.stripSymbols ?? (mode === 'numeric' ? NUMERIC_SYMBOLS : null);
  if (symbols) {
    return { ...EMPTY_STRIP, items: symbols.map(createCharacterItem) };
  }
  if (!canPredict(state)) {
    return { ...EMPTY_STRIP, trailingChip: 'installLanguage' };
  }
  const nextWords = predictNextWords(state);
  return nextWords.length > 0
    ? createWordStrip(state, nextWords, null)
    : EMPTY_STRIP;
}

export function createStrip(state: InputState): Strip {
  const { word, cycle } = state;
  if (cycle) {
    const items = cycle.options.map(option =>
      createCharacterItem(option.character),
    );
    return {
      items,
      highlightedIndex: cycle.highlightedIndex,
      trailingChip: null,
    };
  }
  return word
    ? createWordStrip(state, word.options, word.highlightedIndex)
    : createIdleStrip(state);
}
