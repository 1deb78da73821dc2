import { computeDigitKey } from '../languages/digitKey';
import type { LanguageCode } from '../languages/languageCodes';
import { getLanguage } from '../languages/languages';
import { capitalizeWord, toLowerCase } from '../languages/letterCase';
import type { LanguagePack } from '../packs/languagePack';
import {
  findChildNode,
  findPrefixNode,
  listExactWords,
  type PackNode,
} from '../packs/packTrie';
import { createDerivedMatch } from './derivedMatch';
import { readPackMatch } from './packMatches';
import type { PredictionSources } from './predictionSources';
import { getSourceWeights, rankMatches, type Match } from './ranking';

const MIN_PART_LENGTH = 3;
const WORDS_PER_PART = 2;
const MAX_COMPOUND_COUNT = 3;

/** Scales the sum of the parts' scores so that a compound ranks as a rare word. */
const COMPOUND_ZIPF_FACTOR = 0.1;

/** The most frequent words are function words, which form few compounds. */
const MAX_PART_ZIPF = 5;

/** A short part often matches by chance, so each letter up to this count adds evidence. */
const RELIABLE_PART_LENGTH = 5;

function listParts(
  { packs }: PredictionSources,
  pack: LanguagePack,
  node: PackNode | null,
): Match[] {
  return (node ? listExactWords(pack, node) : [])
    .slice(0, WORDS_PER_PART)
    .map(index => readPackMatch(pack, index, getSourceWeights(packs), true))
    .filter(part => !part.isOffensive && part.digitKey.length === node?.depth);
}

function scorePart({ zipf, text }: Match): number {
  return (
    Math.min(zipf, MAX_PART_ZIPF) -
    Math.max(0, RELIABLE_PART_LENGTH - text.length)
  );
}

/** The last part decides the letter case: German "schnell" and "Zug" give "Schnellzug". */
function joinParts(
  firstPart: string,
  lastPart: string,
  languageCode: LanguageCode,
): string {
  const text = toLowerCase(firstPart + lastPart, languageCode);
  return text.endsWith(lastPart) ? text : capitalizeWord(text, languageCode);
}

function findCompoundsAt(
  sources: PredictionSources,
  pack: LanguagePack,
  firstNode: PackNode,
  digits: string,
): Match[] {
  const { languageCode } = pack;
  const firstParts = listParts(sources, pack, firstNode);
  return getLanguage(languageCode).compoundLinks.flatMap(link => {
    const lastDigits = digits.slice(firstNode.depth + link.length);
    if (
      firstParts.length === 0 ||
      lastDigits.length < MIN_PART_LENGTH ||
      !digits.startsWith(computeDigitKey(link), firstNode.depth)
    ) {
      return [];
    }
    const lastNode = findPrefixNode(pack, lastDigits);
    return listParts(sources, pack, lastNode).flatMap(lastPart =>
      firstParts.map(firstPart =>
        createDerivedMatch(sources, {
          text: joinParts(firstPart.text + link, lastPart.text, languageCode),
          source: languageCode,
          digitKey: digits,
          isExactMatch: true,
          zipf:
            (scorePart(firstPart) + scorePart(lastPart)) * COMPOUND_ZIPF_FACTOR,
          isOffensive: false,
        }),
      ),
    );
  });
}

function findPackCompounds(
  sources: PredictionSources,
  pack: LanguagePack,
  digits: string,
): Match[] {
  const compounds: Match[] = [];
  let node = findPrefixNode(pack, digits.slice(0, MIN_PART_LENGTH));
  while (node && node.depth <= digits.length - MIN_PART_LENGTH) {
    compounds.push(...findCompoundsAt(sources, pack, node, digits));
    node = findChildNode(pack, node, Number(digits[node.depth]));
  }
  return compounds;
}

/** Returns the best two-part compounds of pack words that match `digits` exactly. */
export function findCompoundMatches(
  sources: PredictionSources,
  digits: string,
): Match[] {
  const compounds = sources.packs
    .filter(pack => getLanguage(pack.languageCode).compoundLinks.length > 0)
    .flatMap(pack => findPackCompounds(sources, pack, digits));
  return rankMatches(sources, compounds).slice(0, MAX_COMPOUND_COUNT);
}
