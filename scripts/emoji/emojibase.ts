import { join } from 'node:path';
import {
  EMOJI_CATEGORY_IDS,
  type CatalogEntry,
  type CatalogFile,
  type EmojiCategoryId,
} from '../../src/core/emoji/emojiFiles';
import { readJsonFile } from '../readJsonFile';

interface EmojibaseEntry {
  emoji: string;
  version: number;
  /** Absent for the regional indicator letters. */
  group?: number;
  order: number;
  /** A pair of tones for two people with different skin tones. */
  tone?: number | number[];
  skins?: EmojibaseEntry[];
}

/** Group 2 holds components, such as hair styles, that are not used on their own. */
const EMOJIBASE_GROUPS: Record<EmojiCategoryId, number> = {
  smileys: 0,
  people: 1,
  nature: 3,
  food: 4,
  travel: 5,
  activities: 6,
  objects: 7,
  symbols: 8,
  flags: 9,
};

function toCatalogEntry({
  emoji,
  version,
  skins = [],
}: EmojibaseEntry): CatalogEntry {
  const variants = skins.filter(({ tone }) => typeof tone === 'number');
  if (variants.length === 0) {
    return [emoji, version];
  }
  const skinTones = {
    version: Math.max(...variants.map(variant => variant.version)),
    characters: variants.map(variant => variant.emoji),
  };
  return [emoji, version, skinTones];
}

export function readCatalog(emojibaseDirectory: string): CatalogFile {
  const entries = readJsonFile<EmojibaseEntry[]>(
    join(emojibaseDirectory, 'en/data.json'),
  );
  return EMOJI_CATEGORY_IDS.map(id => ({
    id,
    entries: entries
      .filter(({ group }) => group === EMOJIBASE_GROUPS[id])
      .sort((first, second) => first.order - second.order)
      .map(toCatalogEntry),
  }));
}
