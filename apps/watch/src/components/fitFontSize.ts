import { estimateTextWidth } from '../../../../src/components/textWidth';

const MIN_FONT_SIZE_DP = 11;
/** Text that needs a smaller scale to fit one line wraps instead. */
const MIN_SINGLE_LINE_SCALE = 0.84;
/** Covers the error of the estimate, and the semi-bold weight. */
const WIDTH_TOLERANCE = 1.04;

/** Returns the size at which `text` is `maxWidth` wide. */
function computeFillingSize(text: string, maxWidth: number): number {
  return maxWidth / estimateTextWidth(text, WIDTH_TOLERANCE);
}

/**
 * Reduces `fontSize` until `text` fits one line if that takes little, and
 * otherwise until its longest word does. All sizes are in dp.
 */
export function fitFontSize(
  text: string,
  fontSize: number,
  maxWidth: number,
): number {
  const singleLineSize = computeFillingSize(text, maxWidth);
  const minSingleLineSize = Math.max(
    MIN_FONT_SIZE_DP,
    fontSize * MIN_SINGLE_LINE_SCALE,
  );
  if (singleLineSize >= minSingleLineSize) {
    return Math.min(fontSize, singleLineSize);
  }
  // A line can also break after a hyphen.
  const wordSizes = text
    .replace(/-/g, '- ')
    .split(/[ \n\u200B]/)
    .map(word => computeFillingSize(word, maxWidth));
  return Math.max(MIN_FONT_SIZE_DP, Math.min(fontSize, ...wordSizes));
}
