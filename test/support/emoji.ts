import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { loadEmojiCatalog } from '../../src/core/emoji/emojiCatalog';

/** Loads the bundled emoji data. `readPaths` lists the assets that were read. */
export async function loadTestCatalog({
  uiLanguage = 'en',
  androidApiLevel = 36,
} = {}) {
  const readPaths = [];
  const fileStorage = {
    readAssetText: assetPath => {
      readPaths.push(assetPath);
      return readFile(join(__dirname, '../../assets', assetPath), 'utf8');
    },
  };
  const catalog = await loadEmojiCatalog({
    fileStorage,
    uiLanguage,
    androidApiLevel,
  });
  return { ...catalog, readPaths };
}
