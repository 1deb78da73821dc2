import { toSearchTerms } from '../common/searchTerms';
import type { Emoji, SearchText } from './emojiCatalog';

const MAX_RESULT_COUNT = 40;

/** Common in messages, most common first (model-labelled). */
const POPULAR_EMOJIS = (
  '😂 ❤️ 🤣 👍 😭 🙏 😘 🥰 😍 😊 🎉 😁 💕 🥺 😅 🔥 🙂 🤦 🤷 🙄 ' +
  '😆 🤗 😉 🎂 🤔 👏 😳 🥳 😎 👌 💪 ✨ 👀 😢 💯 👋 😡 😴 ☀️ ✅'
).split(' ');

const POPULARITY_RANKS = new Map(
  POPULAR_EMOJIS.map((character, index) => [character, index]),
);

/** Sorts a match in the keywords after a match in a name of any length. */
const KEYWORD_NAME_LENGTH = 999;

// A match is one decimal number, so that the sort runs natively, without a
// comparator. Its lowest digits are the emoji's index.
const NAME_LENGTH_WEIGHT = 1e4;
const POPULARITY_WEIGHT = 1e7;
const PREFIX_MATCH_PENALTY = 1e9;

interface Query {
  wholeWords: string[];
  prefixes: string[];
}

/** Runs for every emoji on every key press, so it allocates no closure. */
function containsAll(text: string, patterns: string[]): boolean {
  for (let index = 0; index < patterns.length; index++) {
    if (!text.includes(patterns[index])) {
      return false;
    }
  }
  return true;
}

/** Lower is better. */
function computeRank(emoji: Emoji, text: SearchText, query: Query): number {
  const hasWholeWords = containsAll(text.nameAndKeywords, query.wholeWords);
  const popularityRank =
    POPULARITY_RANKS.get(emoji.character) ?? POPULAR_EMOJIS.length;
  const nameLength = containsAll(text.name, query.prefixes)
    ? text.name.length
    : KEYWORD_NAME_LENGTH;
  return (
    (hasWholeWords ? 0 : PREFIX_MATCH_PENALTY) +
    popularityRank * POPULARITY_WEIGHT +
    nameLength * NAME_LENGTH_WEIGHT
  );
}

function findSortedMatches(
  emojis: readonly Emoji[],
  query: Query,
): Uint32Array {
  const matches: number[] = [];
  for (let index = 0; index < emojis.length; index++) {
    const { searchTexts } = emojis[index];
    for (let textIndex = 0; textIndex < searchTexts.length; textIndex++) {
      const text = searchTexts[textIndex];
      if (containsAll(text.nameAndKeywords, query.prefixes)) {
        matches.push(computeRank(emojis[index], text, query) + index);
      }
    }
  }
  return new Uint32Array(matches).sort();
}

/** Returns the best emojis in which every word of `queryText` starts a word of the name or keywords. */
export function searchEmojis(
  emojis: readonly Emoji[],
  queryText: string,
): Emoji[] {
  const terms = toSearchTerms(queryText);
  if (terms === '') {
    return [];
  }
  const words = terms.split(' ');
  const matches = findSortedMatches(emojis, {
    wholeWords: words.map(word => ` ${word} `),
    prefixes: words.map(word => ` ${word}`),
  });
  // An emoji that matches in both languages keeps its better position.
  const results = new Set<Emoji>();
  for (const match of matches) {
    results.add(emojis[match % NAME_LENGTH_WEIGHT]);
    if (results.size === MAX_RESULT_COUNT) {
      break;
    }
  }
  return [...results];
}
