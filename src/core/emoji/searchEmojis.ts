import type { Emoji, SearchText } from './emojiCatalog';
import { toSearchTerms } from './searchTerms';

const MAX_RESULT_COUNT = 40;

/** Common in messages, most common first (model-labelled). */
const POPULAR_EMOJIS = (
  '😂 ❤️ 🤣 👍 😭 🙏 😘 🥰 😍 😊 🎉 😁 💕 🥺 😅 🔥 🙂 🤦 🤷 🙄 ' +
  '😆 🤗 😉 🎂 🤔 👏 😳 🥳 😎 👌 💪 ✨ 👀 😢 💯 👋 😡 😴 ☀️ ✅'
).split(' ');

const POPULARITY_RANKS = new Map(
  POPULAR_EMOJIS.map((character, index) => [character, index]),
);

const MATCH_RANKS = { wholeWords: 0, prefixes: 1 };

/** Sorts a match in the keywords after a match in a name of any length. */
const KEYWORD_NAME_LENGTH = 1000;

interface Query {
  wholeWords: string[];
  prefixes: string[];
}

/** The numbers are sort keys in order of precedence. Lower is better. */
interface Match {
  emoji: Emoji;
  matchRank: number;
  popularityRank: number;
  nameLength: number;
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

function getMatchRank(text: SearchText, query: Query): number {
  return containsAll(text.nameAndKeywords, query.wholeWords)
    ? MATCH_RANKS.wholeWords
    : MATCH_RANKS.prefixes;
}

function findMatches(emojis: readonly Emoji[], query: Query): Match[] {
  const matches: Match[] = [];
  for (const emoji of emojis) {
    for (const text of emoji.searchTexts) {
      if (containsAll(text.nameAndKeywords, query.prefixes)) {
        matches.push({
          emoji,
          matchRank: getMatchRank(text, query),
          popularityRank:
            POPULARITY_RANKS.get(emoji.character) ?? POPULAR_EMOJIS.length,
          nameLength: containsAll(text.name, query.prefixes)
            ? text.name.length
            : KEYWORD_NAME_LENGTH,
        });
      }
    }
  }
  return matches;
}

function compareMatches(first: Match, second: Match): number {
  return (
    first.matchRank - second.matchRank ||
    first.popularityRank - second.popularityRank ||
    first.nameLength - second.nameLength
  );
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
  const matches = findMatches(emojis, {
    wholeWords: words.map(word => ` ${word} `),
    prefixes: words.map(word => ` ${word}`),
  });
  // An emoji that matches in both languages keeps its better position.
  const uniqueEmojis = new Set(
    matches.sort(compareMatches).map(({ emoji }) => emoji),
  );
  return [...uniqueEmojis].slice(0, MAX_RESULT_COUNT);
}
