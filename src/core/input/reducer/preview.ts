import type { PreviewText } from '../keyboardSnapshot';
import { getComposingText } from '../textBuffer';
import { getExcerptFrom, getTextAfter, getTextBefore } from './editing';
import type { InputState } from './inputState';

const MASK_CHARACTER = '•';

/** The parts are contiguous, so nothing follows a selection that is cut short. */
export function getPreviewText(state: InputState): PreviewText {
  const { start, end } = state.buffer.selection;
  const selectedText = getExcerptFrom(state, start).slice(0, end - start);
  return {
    textBefore: getTextBefore(state),
    composingText: getComposingText(state.buffer),
    selectedText,
    textAfter: selectedText.length === end - start ? getTextAfter(state) : '',
  };
}

function maskText(text: string): string {
  return MASK_CHARACTER.repeat(text.length);
}

/** Adds the digits of an unfinished swipe, and masks a password. */
export function getVisiblePreviewText(state: InputState): PreviewText {
  const preview = getPreviewText(state);
  const composingText = preview.composingText + state.swipedDigits;
  if (!state.policy.isMasked) {
    return { ...preview, composingText };
  }
  return {
    textBefore: maskText(preview.textBefore),
    composingText: maskText(composingText),
    selectedText: maskText(preview.selectedText),
    textAfter: maskText(preview.textAfter),
  };
}
