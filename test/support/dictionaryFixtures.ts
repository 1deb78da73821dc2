import {
  getBigramAddress,
  type Bigram,
} from '../../src/core/dictionary/bigramTable';
import { createTable } from '../../src/core/dictionary/groupedTable';
import type { Word } from '../../src/core/dictionary/wordTable';
import { computeDigitKey } from '../../src/core/languages/digitKey';

/** By default, an English word that was typed once. */
export function createWord(text: string, overrides: Partial<Word> = {}): Word {
  return {
    text,
    source: 'en',
    digitKey: computeDigitKey(text),
    frequency: 1,
    isUserAdded: false,
    lastUsedAt: 0,
    ...overrides,
  };
}

/** Creates distinct words whose `lastUsedAt` is their index. */
export function createWords(
  count: number,
  overrides: Partial<Word> = {},
): Word[] {
  return Array.from({ length: count }, (_, index) =>
    createWord(`${index.toString(36)}word`, {
      lastUsedAt: index,
      ...overrides,
    }),
  );
}

export function createBigramTable(bigrams: Iterable<Bigram>) {
  return createTable(bigrams, bigram => getBigramAddress(bigram.previousWord));
}
