import type { LanguageCode } from '../languages/languageCodes';
import type { FileStorage } from '../storage/fileStorage';
import {
  CATALOG_ASSET_PATH,
  getKeywordAssetPath,
  hasEmojiKeywords,
  type CatalogFile,
  type EmojiCategoryId,
  type KeywordEntry,
  type KeywordFile,
} from './emojiFiles';

/** Both strings start and end with a space, so that " cat " matches a whole word and " cat" a prefix. */
export interface SearchText {
  name: string;
  nameAndKeywords: string;
}

export interface Emoji {
  character: string;
  categoryId: EmojiCategoryId;
  /** In the interface language. */
  name: string;
  /** From light to dark. Empty if the emoji has none that the device can draw. */
  skinTones: readonly string[];
  /** One entry for the interface language, and one for English. */
  searchTexts: readonly SearchText[];
}

export interface EmojiCatalog {
  /** In Unicode's order, which keeps each category together. */
  emojis: readonly Emoji[];
  /** Also maps each skin tone variant to its base emoji. */
  emojisByCharacter: ReadonlyMap<string, Emoji>;
}

interface CatalogOptions {
  fileStorage: Pick<FileStorage, 'readAssetText'>;
  uiLanguage: LanguageCode;
  androidApiLevel: number;
}

/** The Emoji version of the system font in the first release of each API level, newest first. */
const EMOJI_VERSIONS = [
  { minApiLevel: 36, version: 16 },
  { minApiLevel: 35, version: 15.1 },
  { minApiLevel: 34, version: 15 },
  { minApiLevel: 33, version: 14 },
  { minApiLevel: 31, version: 13.1 },
];

/** That of API level 30, the watch's minimum. */
const BASE_EMOJI_VERSION = 13;

function getMaxEmojiVersion(androidApiLevel: number): number {
  const release = EMOJI_VERSIONS.find(
    ({ minApiLevel }) => androidApiLevel >= minApiLevel,
  );
  return release?.version ?? BASE_EMOJI_VERSION;
}

function createSearchText([
  ,
  nameTerms,
  keywordTerms,
]: KeywordEntry): SearchText {
  return {
    name: ` ${nameTerms} `,
    nameAndKeywords: ` ${nameTerms} ${keywordTerms} `,
  };
}

function indexByCharacter(emojis: readonly Emoji[]): Map<string, Emoji> {
  const emojisByCharacter = new Map<string, Emoji>();
  for (const emoji of emojis) {
    emojisByCharacter.set(emoji.character, emoji);
    emoji.skinTones.forEach(variant => emojisByCharacter.set(variant, emoji));
  }
  return emojisByCharacter;
}

/** Reads the emojis that the device can draw, with keywords in `uiLanguage` and English only. */
export async function loadEmojiCatalog({
  fileStorage,
  uiLanguage,
  androidApiLevel,
}: CatalogOptions): Promise<EmojiCatalog> {
  async function readAsset<Contents>(assetPath: string): Promise<Contents> {
    return JSON.parse(await fileStorage.readAssetText(assetPath));
  }

  const languageCodes = [...new Set<LanguageCode>([uiLanguage, 'en'])].filter(
    hasEmojiKeywords,
  );
  const [catalogFile, ...keywordFiles] = await Promise.all([
    readAsset<CatalogFile>(CATALOG_ASSET_PATH),
    ...languageCodes.map(code =>
      readAsset<KeywordFile>(getKeywordAssetPath(code)),
    ),
  ]);

  const maxVersion = getMaxEmojiVersion(androidApiLevel);
  const emojis = catalogFile
    .flatMap(({ id, entries }) =>
      entries.map(entry => ({ categoryId: id, entry })),
    )
    .flatMap(({ categoryId, entry }, index): Emoji[] => {
      const [character, version, skinTones] = entry;
      if (version > maxVersion) {
        return [];
      }
      const [name] = keywordFiles[0][index];
      return [
        {
          character,
          categoryId,
          name,
          skinTones:
            skinTones && skinTones.version <= maxVersion
              ? skinTones.characters
              : [],
          searchTexts: keywordFiles.map(file => createSearchText(file[index])),
        },
      ];
    });
  return { emojis, emojisByCharacter: indexByCharacter(emojis) };
}
