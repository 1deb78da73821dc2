import type { LanguageCode } from '../../../src/core/languages/languageCodes';
import { getLanguage } from '../../../src/core/languages/languages';
import { capitalizeWord } from '../../../src/core/languages/letterCase';
import type { SpellChecker } from '../languageSources';
import type { PairWeights } from '../weights';
import { LIGATURES } from '../wordText';

/** Returns "masse" and "maße" for the folded German word "masse". */
function listLigatureVariants(word: string, code: LanguageCode): string[] {
  const { keyMap } = getLanguage(code);
  const ligature = LIGATURES.find(
    ({ letter, expansion }) =>
      word.includes(expansion) && Object.values(keyMap).flat().includes(letter),
  );
  if (ligature === undefined) {
    return [word];
  }
  const [firstPart, ...otherParts] = word.split(ligature.expansion);
  return otherParts.reduce(
    (prefixes, part) =>
      prefixes.flatMap(prefix => [
        prefix + ligature.expansion + part,
        prefix + ligature.letter + part,
      ]),
    [firstPart],
  );
}

/** Leaves an elision in lower case: "l'europe" gives "l'Europe". */
function capitalizeName(word: string, code: LanguageCode): string {
  const elision =
    getLanguage(code).elisions.find(prefix => word.startsWith(prefix)) ?? '';
  return elision + capitalizeWord(word.slice(elision.length), code);
}

/** Returns the commonest spelling of a folded word. Fewer capitals win a tie. */
export function findAttestedSpelling(
  word: string,
  spellingCounts: PairWeights,
): string {
  const countCapitals = (spelling: string): number =>
    spelling.match(/\p{Lu}/gu)?.length ?? 0;
  const [best] = [...(spellingCounts.get(word) ?? [])].sort(
    (first, second) =>
      second[1] - first[1] ||
      countCapitals(first[0]) - countCapitals(second[0]),
  );
  return best?.[0] ?? word;
}

/**
 * Returns the valid spellings with the fewest capitals for each folded word that has any. A spell
 * checker also accepts every word with more capitals than it needs.
 */
export function findDictionarySpellings(
  words: readonly string[],
  spellingCounts: PairWeights,
  code: LanguageCode,
  findValidWords: SpellChecker,
): Map<string, string[]> {
  const candidateGenerators: ((word: string) => string[])[] = [
    word => listLigatureVariants(word, code),
    word =>
      listLigatureVariants(word, code).map(variant =>
        capitalizeName(variant, code),
      ),
    word => [findAttestedSpelling(word, spellingCounts)],
  ];
  const spellingsByWord = new Map<string, string[]>();
  for (const listCandidates of candidateGenerators) {
    const unresolvedWords = words.filter(word => !spellingsByWord.has(word));
    const candidates = unresolvedWords.map(listCandidates);
    const validWords = findValidWords(candidates.flat());
    unresolvedWords.forEach((word, index) => {
      const spellings = candidates[index].filter(spelling =>
        validWords.has(spelling),
      );
      if (spellings.length > 0) {
        spellingsByWord.set(word, spellings);
      }
    });
  }
  return spellingsByWord;
}
