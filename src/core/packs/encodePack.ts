import { utf8 } from '@scure/base';
import { encodeBigrams } from './encoding/encodeBigrams';
import { encodePrefixIndex } from './encoding/encodePrefixIndex';
import { encodeWords } from './encoding/encodeWords';
import { sortWords } from './encoding/sortWords';
import type { PackContents } from './packContents';
import {
  alignOffset,
  PACK_FORMAT_VERSION,
  PACK_MAGIC,
  SECTION_NAMES,
  SECTION_TYPES,
  type SectionName,
  type SectionValues,
} from './packFormat';

function concatenateAligned(buffers: readonly ArrayBuffer[]): Uint8Array {
  const bytes = new Uint8Array(
    buffers.reduce((sum, buffer) => sum + alignOffset(buffer.byteLength), 0),
  );
  let byteOffset = 0;
  for (const buffer of buffers) {
    bytes.set(new Uint8Array(buffer), byteOffset);
    byteOffset += alignOffset(buffer.byteLength);
  }
  return bytes;
}

/**
 * The result does not depend on the order of `words` or `bigrams`.
 * Throws `RangeError` if the format cannot hold `contents`.
 */
export function encodePack(contents: PackContents): Uint8Array {
  const words = sortWords(contents.words);
  const values: SectionValues<SectionName> = {
    languageCode: utf8.decode(contents.languageCode),
    ...encodeWords(words),
    ...encodePrefixIndex(words),
    ...encodeBigrams(words, contents.bigrams),
  };
  const sections = SECTION_NAMES.map(
    name => new SECTION_TYPES[name](values[name]).buffer,
  );
  const header = Uint32Array.of(
    PACK_MAGIC,
    PACK_FORMAT_VERSION,
    contents.packVersion,
    ...sections.map(section => section.byteLength),
  );
  return concatenateAligned([header.buffer, ...sections]);
}
