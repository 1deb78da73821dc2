import { createHash } from 'node:crypto';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { zipSync } from 'fflate';
import { LANGUAGE_CODES } from '../../src/core/languages/languageCodes';
import { encodePack } from '../../src/core/packs/encodePack';
import type { PackContents } from '../../src/core/packs/packContents';
import { readJsonFile } from '../readJsonFile';

const MAX_PACK_BYTES = 4_000_000;
const MAX_ARCHIVE_BYTES = 1_500_000;

/** Zip stores local time, so a local date gives the same bytes in every time zone. */
const ARCHIVE_DATE = new Date(2000, 0, 1);

interface CatalogEntry {
  packVersion: number;
  wordCount: number;
  archiveSize: number;
  sha256: string;
  license: string;
}

function checkSize(
  fileName: string,
  bytes: Uint8Array,
  maxBytes: number,
): void {
  if (bytes.length > maxBytes) {
    throw new RangeError(
      `${fileName} has ${bytes.length} bytes, which exceeds ${maxBytes}: lower maxWordCount or maxBigramCount`,
    );
  }
}

function updateCatalog(path: string, code: string, entry: CatalogEntry): void {
  const entries = {
    ...(existsSync(path) ? readJsonFile<object>(path) : {}),
    [code]: entry,
  };
  const catalog = Object.fromEntries(
    LANGUAGE_CODES.map(languageCode => [languageCode, entries[languageCode]]),
  );
  writeFileSync(path, `${JSON.stringify(catalog, null, 2)}\n`);
}

/** Writes `<code>.zip` and its entry in `catalog.json`. */
export function writePack(
  contents: PackContents,
  license: string,
  outputDirectory: string,
): CatalogEntry {
  const code = contents.languageCode;
  const pack = encodePack(contents);
  checkSize(`${code}.pack`, pack, MAX_PACK_BYTES);
  const archive = zipSync(
    { [`${code}.pack`]: pack },
    { level: 9, mtime: ARCHIVE_DATE },
  );
  checkSize(`${code}.zip`, archive, MAX_ARCHIVE_BYTES);

  const entry = {
    packVersion: contents.packVersion,
    wordCount: contents.words.length,
    archiveSize: archive.length,
    sha256: createHash('sha256').update(archive).digest('hex'),
    license,
  };
  writeFileSync(join(outputDirectory, `${code}.zip`), archive);
  updateCatalog(join(outputDirectory, 'catalog.json'), code, entry);
  return entry;
}
