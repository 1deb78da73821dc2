import catalog from '../../../assets/packs/catalog.json';
import type { LanguageCode } from '../languages/languageCodes';

/** Describes a pack archive that both apps bundle. */
export interface BundledPack {
  packVersion: number;
  wordCount: number;
  /** In bytes. */
  archiveSize: number;
  /** Of the archive, in hexadecimal. */
  sha256: string;
  /** An SPDX identifier. */
  license: string;
}

const BUNDLED_PACKS: Record<LanguageCode, BundledPack> = catalog;

export function getBundledPack(languageCode: LanguageCode): BundledPack {
  return BUNDLED_PACKS[languageCode];
}

export function getPackAssetPath(languageCode: LanguageCode): string {
  return `packs/${languageCode}.zip`;
}

/** The name of the only entry in a pack archive. */
export function getPackFileName(languageCode: LanguageCode): string {
  return `${languageCode}.pack`;
}
