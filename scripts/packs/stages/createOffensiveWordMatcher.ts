import type { LanguageSources } from '../languageSources';
import { foldWord, JOINING_MARK } from '../wordText';

const WILDCARD = '*';

/** The matcher ignores case, and also matches a joined word that has an offensive part. */
export function createOffensiveWordMatcher({
  code,
  offensiveWords,
  corrections,
}: Pick<LanguageSources, 'code' | 'offensiveWords' | 'corrections'>): (
  spelling: string,
) => boolean {
  const entries = [...offensiveWords, ...corrections.offensive].map(entry =>
    foldWord(entry, code),
  );
  const listedWords = new Set(entries);
  const prefixes = entries
    .filter(entry => entry.endsWith(WILDCARD))
    .map(entry => entry.slice(0, -WILDCARD.length));
  const exceptions = new Set(
    corrections.inoffensive.map(word => foldWord(word, code)),
  );

  function isListed(word: string): boolean {
    return (
      !exceptions.has(word) &&
      (listedWords.has(word) ||
        prefixes.some(prefix => word.startsWith(prefix)))
    );
  }

  return spelling => {
    const word = foldWord(spelling, code);
    return (
      isListed(word) ||
      (!exceptions.has(word) && word.split(JOINING_MARK).some(isListed))
    );
  };
}
