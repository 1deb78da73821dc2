import { computeUserDigitKey } from '../../dictionary/userDictionary';
import type { Candidate } from '../../prediction/predictor';
import { getTrailingWord } from '../textBoundaries';
import { getTextBefore } from './editing';
import { canPredict } from './inputMode';
import { addEffect, type InputState, type LearnedWord } from './inputState';
import { getWordContext, getWordLanguage } from './wordContext';

/** Describes the use of `word` after `textBefore`. */
export function createLearnedWord(
  state: InputState,
  word: Candidate,
  textBefore: string,
): LearnedWord {
  const { text, source } = word;
  const digitKey = computeUserDigitKey(state.environment.dictionary, text);
  const { previousWord } = getWordContext(state, textBefore);
  // An unknown word is never stored, not even as the first half of a bigram.
  const isUnknown =
    previousWord && !state.environment.predictor.findKnownWord(previousWord);
  return {
    word: { text, source, digitKey },
    previousWord: isUnknown ? null : previousWord,
  };
}

function recordUsage(
  state: InputState,
  learnedWord: LearnedWord,
  countDelta: 1 | -1,
): InputState {
  return state.policy.allowsLearning
    ? addEffect(state, {
        type: 'recordUsage',
        usage: { ...learnedWord, countDelta },
      })
    : state;
}

export function learnWord(
  state: InputState,
  learnedWord: LearnedWord,
): InputState {
  const lastLanguage = getWordLanguage(state, learnedWord.word);
  return recordUsage({ ...state, lastLanguage }, learnedWord, 1);
}

export function unlearnWord(
  state: InputState,
  learnedWord: LearnedWord,
): InputState {
  return recordUsage(state, learnedWord, -1);
}

/** Counts the word before the cursor, if a dictionary has it. */
export function learnSpelledWord(state: InputState): InputState {
  const textBefore = getTextBefore(state);
  const text = getTrailingWord(textBefore);
  const word =
    text !== '' && canPredict(state)
      ? state.environment.predictor.findKnownWord(text)
      : null;
  return word
    ? learnWord(
        state,
        createLearnedWord(state, word, textBefore.slice(0, -text.length)),
      )
    : state;
}
