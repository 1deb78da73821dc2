import { utf8 } from '@scure/base';
import { computeDigitKey, toLetterKey } from '../languages/digitKey';
import { isLanguageCode } from '../languages/languageCodes';
import type { LanguagePack, PackAlphabet } from './languagePack';
import { PackError } from './packError';
import {
  ALIGNMENT_BYTES,
  alignOffset,
  HEADER_BYTES,
  HEADER_FIELDS,
  MAX_SYMBOL_COUNT,
  PACK_FORMAT_VERSION,
  PACK_MAGIC,
  SECTION_NAMES,
  SECTION_TYPES,
  SYMBOL_SEPARATOR,
  type PackSections,
} from './packFormat';

interface SectionType {
  readonly BYTES_PER_ELEMENT: number;
  new (
    buffer: ArrayBufferLike,
    byteOffset: number,
    length: number,
  ): ArrayLike<number>;
}

function readHeader(bytes: Uint8Array): Uint32Array {
  const headerBytes = new Uint8Array(HEADER_BYTES);
  headerBytes.set(bytes.subarray(0, HEADER_BYTES));
  const header = new Uint32Array(headerBytes.buffer);
  if (header[HEADER_FIELDS.magic] !== PACK_MAGIC) {
    throw new PackError('foreignFile', 'file lacks the pack magic number');
  }
  const formatVersion = header[HEADER_FIELDS.formatVersion];
  if (formatVersion > PACK_FORMAT_VERSION) {
    throw new PackError(
      'unsupportedFormat',
      `formatVersion ${formatVersion} exceeds ${PACK_FORMAT_VERSION}`,
    );
  }
  const expectedLength = header
    .subarray(HEADER_FIELDS.sectionLengths)
    .reduce((sum, byteLength) => sum + alignOffset(byteLength), HEADER_BYTES);
  if (bytes.length !== expectedLength) {
    throw new PackError(
      bytes.length < expectedLength ? 'truncatedPack' : 'damagedPack',
      `pack has ${bytes.length} bytes, expected ${expectedLength}`,
    );
  }
  return header;
}

function readSections(bytes: Uint8Array, header: Uint32Array): PackSections {
  let byteOffset = bytes.byteOffset + HEADER_BYTES;
  const entries = SECTION_NAMES.map((name, sectionIndex) => {
    const Section: SectionType = SECTION_TYPES[name];
    const byteLength = header[HEADER_FIELDS.sectionLengths + sectionIndex];
    const length = Math.floor(byteLength / Section.BYTES_PER_ELEMENT);
    const section = new Section(bytes.buffer, byteOffset, length);
    byteOffset += alignOffset(byteLength);
    return [name, section];
  });
  return Object.fromEntries(entries);
}

function readText(section: Uint8Array): string {
  try {
    return utf8.encode(section);
  } catch (cause) {
    throw new PackError('damagedPack', 'text section is not UTF-8', { cause });
  }
}

function readAlphabet(section: Uint8Array): PackAlphabet {
  const texts = readText(section).split(SYMBOL_SEPARATOR, MAX_SYMBOL_COUNT);
  const digitKeys = texts.map(text => computeDigitKey(text));
  const letterDigits = digitKeys.map(digitKey => Number(toLetterKey(digitKey)));
  return { texts, digitKeys, letterDigits };
}

/**
 * Returns views of `bytes`, which must not change afterwards.
 * Throws `PackError` unless `bytes` is a whole pack of a supported format.
 */
export function openPack(bytes: Uint8Array): LanguagePack {
  const header = readHeader(bytes);
  const alignedBytes =
    bytes.byteOffset % ALIGNMENT_BYTES === 0 ? bytes : new Uint8Array(bytes);
  const sections = readSections(alignedBytes, header);
  const languageCode = readText(sections.languageCode);
  if (!isLanguageCode(languageCode)) {
    throw new PackError('foreignFile', 'pack has an unknown languageCode');
  }
  return {
    languageCode,
    packVersion: header[HEADER_FIELDS.packVersion],
    wordCount: sections.wordFrequencies.length,
    alphabet: readAlphabet(sections.alphabet),
    sections,
  };
}
