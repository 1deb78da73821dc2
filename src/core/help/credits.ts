import credits from './credits.json';

/** Holds only names and identifiers, so that it needs no translation. */
export interface Credit {
  name: string;
  author: string;
  license: string;
  url: string;
}

/** The language packs, then their sources and those of the emoji and the language names. */
export const DATA_CREDITS: readonly Credit[] = credits.data;

/** Libraries, the font and the icons. */
export const SOFTWARE_CREDITS: readonly Credit[] = credits.software;
