// The binary layout is described in docs/pack-format.md.

/** "NT9P" as a little-endian Uint32. */
export const PACK_MAGIC = 0x5039544e;
export const PACK_FORMAT_VERSION = 1;

/** Indexes of the header's Uint32 fields. One byte length per section starts at `sectionLengths`. */
export const HEADER_FIELDS = {
  magic: 0,
  formatVersion: 1,
  packVersion: 2,
  sectionLengths: 3,
} as const;

/** The element type of each section, in file order. */
export const SECTION_TYPES = {
  languageCode: Uint8Array,
  alphabet: Uint8Array,

  wordFrequencies: Uint8Array,
  sharedLengths: Uint8Array,
  suffixLengths: Uint8Array,
  suffixSymbols: Uint8Array,
  blockOffsets: Uint32Array,
  offensiveWords: Uint32Array,
  markedWords: Uint32Array,

  nodeDigits: Uint8Array,
  nodeFrequencies: Uint8Array,
  nodeWordStarts: Uint32Array,
  nodeChildStarts: Uint32Array,
  nodeCompletionStarts: Uint32Array,
  completions: Uint32Array,

  bigramVocabulary: Uint32Array,
  backoffCosts: Uint8Array,
  successorStarts: Uint32Array,
  successorIds: Uint16Array,
  successorCosts: Uint8Array,
} as const;

export type SectionName = keyof typeof SECTION_TYPES;

export type PackSections = {
  readonly [Name in SectionName]: (typeof SECTION_TYPES)[Name]['prototype'];
};

/** The elements of some sections, before they are written. */
export type SectionValues<Name extends SectionName> = Record<
  Name,
  ArrayLike<number>
>;

export const SECTION_NAMES = Object.keys(SECTION_TYPES) as SectionName[];

export const ALIGNMENT_BYTES = Uint32Array.BYTES_PER_ELEMENT;
export const HEADER_BYTES =
  (HEADER_FIELDS.sectionLengths + SECTION_NAMES.length) *
  Uint32Array.BYTES_PER_ELEMENT;

export const MAX_SYMBOL_COUNT = 256;
export const SYMBOL_SEPARATOR = ' ';

/** Front coding restarts at every multiple of this word index. */
export const WORDS_PER_BLOCK = 16;

/** A prefix of more words than this has stored children and completions. Others are scanned. */
export const MAX_SCANNED_WORD_COUNT = 128;

/** A frequency byte is a Zipf value, and a cost byte is -log10(probability), times this. */
export const STEPS_PER_DECADE = 32;
export const MAX_BYTE = 255;

export function alignOffset(byteOffset: number): number {
  return Math.ceil(byteOffset / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
}

export function quantizeLogarithm(logarithm: number): number {
  const stepCount = Math.round(logarithm * STEPS_PER_DECADE);
  return Math.max(0, Math.min(MAX_BYTE, stepCount));
}
