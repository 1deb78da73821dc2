import type { StripItem } from '../../core/input/keyboardSnapshot';
import { estimateTextWidth } from '../textWidth';

const MIN_FONT_SIZE = 11;
const VISIBLE_WORD_COUNT = 3;

/** The number of single characters that fit. */
export const MAX_VISIBLE_CHIP_COUNT = 6;

/** On each side of a chip's label, in dp. */
export const CHIP_PADDING = 6;

/** In em. */
const ICON_WIDTH = 1.1;

export interface ChipLabel {
  kind: StripItem['kind'] | 'action';
  text: string;
}

interface StripOptions {
  width: number;
  /** In sp. */
  maxFontSize: number;
  fontScale: number;
}

export interface StripLayout {
  /** In sp. */
  fontSize: number;
  chipWidths: number[];
}

function sumWidths(widths: readonly number[]): number {
  return widths.reduce((sum, width) => sum + width, 0);
}

/** In em. */
function estimateLabelWidth({ kind, text }: ChipLabel): number {
  const hasIcon = kind === 'alias' || kind === 'action';
  return estimateTextWidth(text, 1) + (hasIcon ? ICON_WIDTH : 0);
}

function chooseFontSize(
  labels: readonly ChipLabel[],
  options: StripOptions,
): number {
  const textWidth = options.width - 2 * CHIP_PADDING * labels.length;
  const fittingSize =
    textWidth / sumWidths(labels.map(estimateLabelWidth)) / options.fontScale;
  return Math.max(MIN_FONT_SIZE, Math.min(fittingSize, options.maxFontSize));
}

/** Widens the leading chips that fit so that they fill the strip, and no label is cut at its edge. */
function fillStrip(widths: number[], stripWidth: number): number[] {
  const leadingWidths = widths.slice(0, VISIBLE_WORD_COUNT);
  while (Math.floor(sumWidths(leadingWidths)) > stripWidth) {
    leadingWidths.pop();
  }
  const extraWidth =
    (stripWidth - sumWidths(leadingWidths)) / leadingWidths.length;
  return widths.map((width, index) =>
    index < leadingWidths.length ? width + extraWidth : width,
  );
}

/** Shrinks the first three words until they fit. Those that do not fit at `MIN_FONT_SIZE` scroll. */
export function computeStripLayout(
  labels: readonly ChipLabel[],
  options: StripOptions,
): StripLayout {
  const leadingLabels = labels
    .slice(0, VISIBLE_WORD_COUNT)
    .filter(({ kind }, index) => kind !== 'action' || index === 0);
  const fontSize = chooseFontSize(leadingLabels, options);
  const widths = labels.map(label =>
    label.kind === 'character'
      ? options.width / MAX_VISIBLE_CHIP_COUNT
      : estimateLabelWidth(label) * fontSize * options.fontScale +
        2 * CHIP_PADDING,
  );
  const showsCharacters = labels[0]?.kind === 'character';
  return {
    fontSize,
    chipWidths: showsCharacters ? widths : fillStrip(widths, options.width),
  };
}

/** Returns the smallest scroll offset that shows the end of the chip at `index`. */
export function computeScrollOffset(
  chipWidths: readonly number[],
  index: number,
  stripWidth: number,
): number {
  return Math.max(
    0,
    Math.round(sumWidths(chipWidths.slice(0, index + 1)) - stripWidth),
  );
}
