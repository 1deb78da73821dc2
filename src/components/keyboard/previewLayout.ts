import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { KeyboardLayout } from '../../core/touch/keyboardLayout';
import { estimateTextWidth } from './textWidth';

/** A fraction of the preview's width. A round screen cuts off the preview's top corners. */
const CURSOR_MARGIN_RATIOS = { round: 0.09, square: 0.04 };

/** The largest share of an overflowing line that the text after the cursor claims. */
const TEXT_AFTER_RATIO = 0.3;

export interface PreviewLine {
  textBeforeCursor: string;
  textAfterCursor: string;
  /** In dp. */
  fontSize: number;
}

/** Centres a line that fits, and otherwise keeps the cursor in view. In dp from the preview's left edge. */
export function computeCursorX(
  line: PreviewLine,
  { preview, screen }: KeyboardLayout,
): number {
  const margin = preview.width * CURSOR_MARGIN_RATIOS[screen.shape];
  const availableWidth = preview.width - 2 * margin;
  const widthBefore = estimateTextWidth(line.textBeforeCursor, line.fontSize);
  const widthAfter = estimateTextWidth(line.textAfterCursor, line.fontSize);
  if (widthBefore + widthAfter <= availableWidth) {
    return (preview.width + widthBefore - widthAfter) / 2;
  }
  const reservedWidth = Math.min(widthAfter, availableWidth * TEXT_AFTER_RATIO);
  return margin + Math.min(widthBefore, availableWidth - reservedWidth);
}

/** Returns the grapheme boundary nearest to `distance` dp right of the cursor, in UTF-16 code units. */
export function findTextOffset(line: PreviewLine, distance: number): number {
  let x = -estimateTextWidth(line.textBeforeCursor, line.fontSize);
  let offset = 0;
  for (const grapheme of splitGraphemes(
    line.textBeforeCursor + line.textAfterCursor,
  )) {
    const width = estimateTextWidth(grapheme, line.fontSize);
    if (x + width / 2 > distance) {
      break;
    }
    x += width;
    offset += grapheme.length;
  }
  return offset;
}
