import type { LanguageCode } from '../languages/languageCodes';

// The formats of the files in assets/emoji, which scripts/emoji writes.

export const EMOJI_CATEGORY_IDS = [
  'smileys',
  'people',
  'nature',
  'food',
  'travel',
  'activities',
  'objects',
  'symbols',
  'flags',
] as const;

export type EmojiCategoryId = (typeof EMOJI_CATEGORY_IDS)[number];

/** Each version is the Emoji version that introduced the sequence. */
export type CatalogEntry = [
  character: string,
  version: number,
  skinTones?: { version: number; characters: string[] },
];

export type CatalogFile = { id: EmojiCategoryId; entries: CatalogEntry[] }[];

/** `nameTerms` and `keywordTerms` are results of `toSearchTerms`. */
export type KeywordEntry = [
  name: string,
  nameTerms: string,
  keywordTerms: string,
];

/** One entry per emoji, in catalog order. */
export type KeywordFile = KeywordEntry[];

export const CATALOG_ASSET_PATH = 'emoji/catalog.json';

export function getKeywordAssetPath(languageCode: LanguageCode): string {
  return `emoji/keywords/${languageCode}.json`;
}

/** CLDR has no annotations for West Frisian. */
export function hasEmojiKeywords(languageCode: LanguageCode): boolean {
  return languageCode !== 'fy';
}
