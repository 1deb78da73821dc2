import { createHash } from 'node:crypto';
import type { UserData } from '../../src/core/backup/createBackup';
import type { Word } from '../../src/core/dictionary/wordTable';
import { DEFAULT_PREFERENCES } from '../../src/core/settings/preferences';
import { createWord } from './dictionaryFixtures';

export function createUserData(overrides: Partial<UserData> = {}): UserData {
  return {
    words: {},
    aliases: [],
    hiddenWords: [],
    diacritics: [],
    preferences: DEFAULT_PREFERENCES,
    languageOrder: ['en'],
    ...overrides,
  };
}

export function createPersonalWord(
  text: string,
  overrides: Partial<Word> = {},
) {
  return createWord(text, {
    source: 'personal',
    isUserAdded: true,
    ...overrides,
  });
}

/** The texts are digests, so that a backup of a few thousand fills several chunks. */
export function createIncompressibleWords(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createPersonalWord(
      createHash('sha256').update(String(index)).digest('base64'),
    ),
  );
}

export function createAlias(trigger: string, replacement = 'replacement') {
  return { trigger, replacement, createdAt: 0 };
}
