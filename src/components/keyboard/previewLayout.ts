import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { KeyboardLayout } from '../../core/touch/keyboardLayout';
import { estimateTextWidth } from '../textWidth';

/** A fraction of the preview's width. A round screen cuts off the preview's top corners. */
const CURSOR_MARGIN_RATIOS = { round: 0.09, square: 0.04 };

/** The largest share of an overflowing line that the text after the cursor claims. */
const TEXT_AFTER_RATIO = 0.3;

interface PreviewLine {
  textBeforeCursor: string;
  textAfterCursor: string;
  /** In dp. */
  fontSize: number;
}

interface LinePosition {
  /** In dp from the preview's left edge. */
  cursorX: number;
  overflowsLeft: boolean;
  overflowsRight: boolean;
}

/** Centres a line that fits, and otherwise keeps the cursor in view. */
export function positionLine(
  line: PreviewLine,
  { preview, screen }: KeyboardLayout,
): LinePosition {
  const margin = preview.width * CURSOR_MARGIN_RATIOS[screen.shape];
  const availableWidth = preview.width - 2 * margin;
  const widthBefore = estimateTextWidth(line.textBeforeCursor, line.fontSize);
  const widthAfter = estimateTextWidth(line.textAfterCursor, line.fontSize);
  const freeWidth = availableWidth - widthBefore - widthAfter;
  const reservedWidth = Math.min(widthAfter, availableWidth * TEXT_AFTER_RATIO);
  const visibleWidthBefore = Math.min(
    widthBefore,
    availableWidth - reservedWidth,
  );
  return {
    cursorX: Math.round(
      margin + Math.max(freeWidth, 0) / 2 + visibleWidthBefore,
    ),
    overflowsLeft: visibleWidthBefore < widthBefore,
    overflowsRight: freeWidth < 0 && reservedWidth < widthAfter,
  };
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
