// Measuring text takes a second render, so the watch's text is fitted
// from the approximate advance widths of Inter Medium, in em.

const LOWER_CASE_WIDTH = 0.575;
const UPPER_CASE_WIDTH = 0.66;
const EMOJI_WIDTH = 1.25;

const WIDTH_GROUPS: [characters: string, width: number][] = [
  [" ijlíìîïīįıľļłI'’", 0.26],
  ['.,:;!|·', 0.3],
  ['frtřťț()[]/1', 0.37],
  ['bdghnopqu', 0.61],
  ['CDGHNOQUV', 0.75],
  ['mwæœM@%…', 0.89],
  ['WÆŒ', 1],
  ['\uFE0F', 0],
  ['🏻🏼🏽🏾🏿', 0],
  // A zero-width joiner merges the emojis on both sides into one.
  ['\u200D', -EMOJI_WIDTH],
];

const WIDTHS_BY_CHARACTER = new Map(
  WIDTH_GROUPS.flatMap(([characters, width]) =>
    Array.from(characters, character => [character, width] as const),
  ),
);

/** Surrogate pairs also sort after it. */
const FIRST_PICTOGRAPH = '\u231A';

function getCharacterWidth(character: string): number {
  const width = WIDTHS_BY_CHARACTER.get(character);
  if (width !== undefined) {
    return width;
  }
  if (character >= FIRST_PICTOGRAPH) {
    return EMOJI_WIDTH;
  }
  return character === character.toLowerCase()
    ? LOWER_CASE_WIDTH
    : UPPER_CASE_WIDTH;
}

/** The result has the unit of `fontSize`. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) {
    width += getCharacterWidth(character);
  }
  return width * fontSize;
}
