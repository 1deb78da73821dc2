import { memoizeByIdentity } from '../common/memoizeByIdentity';
import type { LanguagePack } from '../packs/languagePack';
import {
  findExactWordsEnd,
  isIndexedNode,
  type PackNode,
} from '../packs/packTrie';
import { getWordZipf, readWordText } from '../packs/packWords';
import {
  getFlaggedZipfs,
  isOffensiveWord,
  type FlaggedZipfs,
} from './offensiveWords';
import { computePriorityWeight, ZIPF_LIMIT, type Match } from './ranking';

/** A pack, with the ranking inputs that depend on the other enabled packs. */
export interface EnabledPack {
  readonly pack: LanguagePack;
  readonly weight: number;
  readonly flaggedZipfs: FlaggedZipfs;
  /** By `nodeIndex`. It holds only indexed nodes: the short prefixes that most words pass through. */
  readonly exactMatchCache: Map<number, Match[]>;
}

export const listEnabledPacks = memoizeByIdentity(
  (packs: readonly LanguagePack[]): readonly EnabledPack[] =>
    packs.map((pack, index) => ({
      pack,
      weight: computePriorityWeight(index + 1, packs.length),
      flaggedZipfs: getFlaggedZipfs(packs),
      exactMatchCache: new Map(),
    })),
);

/** Returns the score of a word that was never used. */
export function scorePackWord(
  { pack, weight }: EnabledPack,
  wordIndex: number,
): number {
  return (getWordZipf(pack, wordIndex) / ZIPF_LIMIT) * weight;
}

export function readPackMatch(
  { pack, weight, flaggedZipfs }: EnabledPack,
  wordIndex: number,
  isExactMatch: boolean,
): Match {
  const text = readWordText(pack, wordIndex);
  const zipf = getWordZipf(pack, wordIndex);
  return {
    text,
    source: pack.languageCode,
    isExactMatch,
    score: (zipf / ZIPF_LIMIT) * weight,
    zipf,
    isOffensive: isOffensiveWord(flaggedZipfs, text, zipf),
    usageCount: 0,
    lastUsedAt: 0,
  };
}

/** Returns the words that end at `node`, most frequent first. */
export function readExactMatches(
  enabledPack: EnabledPack,
  node: PackNode,
): readonly Match[] {
  const { pack, exactMatchCache } = enabledPack;
  let matches = exactMatchCache.get(node.nodeIndex);
  if (!matches) {
    matches = [];
    const end = findExactWordsEnd(pack, node);
    for (let index = node.start; index < end; index++) {
      matches.push(readPackMatch(enabledPack, index, true));
    }
    if (isIndexedNode(node)) {
      exactMatchCache.set(node.nodeIndex, matches);
    }
  }
  return matches;
}
