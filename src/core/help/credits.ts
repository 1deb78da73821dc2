import credits from './credits.json';

export interface Credit {
  name: string;
  author: string;
  license: string;
  url: string;
}

/** The sources of the language packs, the emoji and the language names. */
export const DATA_CREDITS: readonly Credit[] = credits.data;

/** Libraries, the font and the icons. */
export const SOFTWARE_CREDITS: readonly Credit[] = credits.software;
