import { memoizeByIdentity } from '../common/memoizeByIdentity';
import { toSearchTerms } from '../common/searchTerms';
import { compareStrings } from '../packs/compareStrings';
import type { Alias } from './aliases';
import type { UserWord } from './userWords';

/**
 * Returns the entries that contain `query`, ignoring case, diacritics and
 * punctuation. Prefix matches come first, and each part is alphabetical.
 */
export type TextSearch<Entry> = (
  entries: readonly Entry[],
  query: string,
) => Entry[];

// On Hermes `normalize` calls into Java, so each character is folded once.
const foldedCharacterCache = new Map<string, string>();

function foldCharacter(character: string): string {
  let foldedCharacter = foldedCharacterCache.get(character);
  if (foldedCharacter === undefined) {
    foldedCharacter = toSearchTerms(character);
    foldedCharacterCache.set(character, foldedCharacter);
  }
  return foldedCharacter;
}

/** Text without a letter or digit, such as ":)", keeps its punctuation. */
function foldText(text: string): string {
  return text.replace(/[^a-z]/g, foldCharacter) || text.trim();
}

export function createTextSearch<Entry>(
  getText: (entry: Entry) => string,
): TextSearch<Entry> {
  const getIndex = memoizeByIdentity((entries: readonly Entry[]) =>
    entries
      .map(entry => ({ entry, foldedText: foldText(getText(entry)) }))
      .sort((first, second) =>
        compareStrings(first.foldedText, second.foldedText),
      ),
  );

  return (entries, query) => {
    const foldedQuery = foldText(query);
    const prefixMatches: Entry[] = [];
    const innerMatches: Entry[] = [];
    for (const { entry, foldedText } of getIndex(entries)) {
      const matchIndex = foldedText.indexOf(foldedQuery);
      if (matchIndex === 0) {
        prefixMatches.push(entry);
      } else if (matchIndex > 0) {
        innerMatches.push(entry);
      }
    }
    return prefixMatches.concat(innerMatches);
  };
}

export const searchWords = createTextSearch<UserWord>(word => word.text);

export const searchAliases = createTextSearch<Alias>(alias => alias.trigger);
