import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { parseArgs } from 'node:util';
import {
  CATALOG_ASSET_PATH,
  getKeywordAssetPath,
  hasEmojiKeywords,
} from '../../src/core/emoji/emojiFiles';
import { LANGUAGE_CODES } from '../../src/core/languages/languageCodes';
import {
  createKeywordFile,
  readAnnotations,
  type CldrDirectories,
} from './annotations';
import { readCatalog } from './emojibase';

const USAGE =
  'Usage: npm run build:emoji -- --emojibase DIRECTORY --annotations DIRECTORY ' +
  '--derived-annotations DIRECTORY [--assets DIRECTORY]';

interface BuildDirectories extends CldrDirectories {
  emojibase: string;
  assets: string;
}

function parseDirectories(): BuildDirectories {
  const { values } = parseArgs({
    options: {
      emojibase: { type: 'string' },
      annotations: { type: 'string' },
      'derived-annotations': { type: 'string' },
      assets: { type: 'string', default: 'assets' },
    },
  });
  const {
    emojibase,
    annotations,
    'derived-annotations': derivedAnnotations,
    assets,
  } = values;
  if (!emojibase || !annotations || !derivedAnnotations) {
    throw new Error(USAGE);
  }
  return { emojibase, annotations, derivedAnnotations, assets };
}

function readLicense(packageDirectory: string): string {
  return readFileSync(join(packageDirectory, 'LICENSE'), 'utf8');
}

/** Returns the contents of each file by asset path. */
function createAssets(directories: BuildDirectories): Map<string, string> {
  const catalog = readCatalog(directories.emojibase);
  const characters = catalog.flatMap(({ entries }) =>
    entries.map(([character]) => character),
  );
  const englishAnnotations = readAnnotations(directories, 'en');
  const assets = new Map([
    [CATALOG_ASSET_PATH, JSON.stringify(catalog)],
    ['emoji/LICENSE-emojibase.txt', readLicense(directories.emojibase)],
    ['emoji/LICENSE-unicode.txt', readLicense(directories.annotations)],
  ]);
  for (const languageCode of LANGUAGE_CODES.filter(hasEmojiKeywords)) {
    const annotations = readAnnotations(directories, languageCode);
    const keywordFile = createKeywordFile(
      characters,
      annotations,
      englishAnnotations,
    );
    assets.set(getKeywordAssetPath(languageCode), JSON.stringify(keywordFile));
  }
  return assets;
}

function buildEmoji(directories: BuildDirectories): void {
  // The files are aligned by index, so none is written until all sources have been read.
  const assets = createAssets(directories);
  for (const [assetPath, contents] of assets) {
    const outputPath = join(directories.assets, assetPath);
    mkdirSync(dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, contents);
  }
  console.log(
    `Wrote ${assets.size} files to ${join(directories.assets, 'emoji')}`,
  );
}

try {
  buildEmoji(parseDirectories());
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
