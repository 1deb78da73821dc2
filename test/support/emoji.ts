import { readAssetFromDisk } from '../../dev/fakes/readAssetFromDisk';
import { loadEmojiCatalog } from '../../src/core/emoji/emojiCatalog';

/** Loads the bundled emoji data. `readPaths` lists the assets that were read. */
export async function loadTestCatalog({
  uiLanguage = 'en',
  androidApiLevel = 36,
} = {}) {
  const readPaths = [];
  const fileStorage = {
    readAssetText: async assetPath => {
      readPaths.push(assetPath);
      return new TextDecoder().decode(await readAssetFromDisk(assetPath));
    },
  };
  const catalog = await loadEmojiCatalog({
    fileStorage,
    uiLanguage,
    androidApiLevel,
  });
  return { ...catalog, readPaths };
}
