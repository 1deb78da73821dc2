import { SENTENCE_START } from '../../dictionary/bigramTable';
import type { WordKey } from '../../dictionary/wordTable';
import type { LanguageCode } from '../../languages/languageCodes';
import { toLowerCase } from '../../languages/letterCase';
import type { WordContext } from '../../prediction/predictor';
import { getTrailingWord, isSentenceStart } from '../textBoundaries';
import type { InputState } from './inputState';

/** Supplies letters and punctuation while no language is enabled. */
export const FALLBACK_LANGUAGE: LanguageCode = 'en';

/** Returns the language of the last committed word, or else priority 1. */
export function getCurrentLanguage({
  lastLanguage,
  environment,
}: InputState): LanguageCode {
  const { languageCodes } = environment;
  return (
    languageCodes.find(code => code === lastLanguage) ??
    languageCodes[0] ??
    FALLBACK_LANGUAGE
  );
}

export function getWordLanguage(
  state: InputState,
  { source }: Pick<WordKey, 'source'>,
): LanguageCode {
  return source === 'personal' || source === 'alias'
    ? getCurrentLanguage(state)
    : source;
}

function findPreviousWord(
  textBefore: string,
  language: LanguageCode,
): string | null {
  if (isSentenceStart(textBefore)) {
    return SENTENCE_START;
  }
  const word = textBefore.endsWith(' ')
    ? getTrailingWord(textBefore.trimEnd())
    : '';
  return word === '' ? null : toLowerCase(word, language).replaceAll('’', "'");
}

/** Returns the context of a word that directly follows `textBefore`. */
export function getWordContext(
  state: InputState,
  textBefore: string,
): WordContext {
  if (!state.environment.preferences.contextPrediction) {
    return { previousWord: null, previousLanguage: null };
  }
  return {
    previousWord: findPreviousWord(textBefore, getCurrentLanguage(state)),
    previousLanguage: state.lastLanguage,
  };
}
