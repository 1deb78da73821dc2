import { computeDigitKey } from '../languages/digitKey';
import type { LanguageCode } from '../languages/languageCodes';
import { getLanguage } from '../languages/languages';
import { capitalizeWord, toLowerCase } from '../languages/letterCase';
import {
  findChildNode,
  findPrefixNode,
  type PackNode,
} from '../packs/packTrie';
import { createDerivedMatch } from './derivedMatch';
import {
  listEnabledPacks,
  readExactMatches,
  type EnabledPack,
} from './packMatches';
import type { PredictionSources } from './predictionSources';
import { rankMatches, type Match } from './ranking';

const MIN_PART_LENGTH = 3;
const WORDS_PER_PART = 2;
const MAX_COMPOUND_COUNT = 3;

/** Scales the sum of the parts' scores so that a compound ranks as a rare word. */
const COMPOUND_ZIPF_FACTOR = 0.1;

/** The most frequent words are function words, which form few compounds. */
const MAX_PART_ZIPF = 5;

/** A short part often matches by chance, so each letter up to this count adds evidence. */
const RELIABLE_PART_LENGTH = 5;

/** A word with a mark is longer than its letter key, and is no part. */
function listParts(enabledPack: EnabledPack, node: PackNode | null): Match[] {
  return node
    ? readExactMatches(enabledPack, node)
        .slice(0, WORDS_PER_PART)
        .filter(part => !part.isOffensive && part.text.length === node.depth)
    : [];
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
  enabledPack: EnabledPack,
  firstNode: PackNode,
  digits: string,
): Match[] {
  const { pack } = enabledPack;
  const { languageCode } = pack;
  const firstParts = listParts(enabledPack, firstNode);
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
    return listParts(enabledPack, lastNode).flatMap(lastPart =>
      firstParts.map(firstPart =>
        createDerivedMatch(sources, {
          text: joinParts(firstPart.text + link, lastPart.text, languageCode),
          source: languageCode,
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
  enabledPack: EnabledPack,
  digits: string,
): Match[] {
  const { pack } = enabledPack;
  const compounds: Match[] = [];
  let node = findPrefixNode(pack, digits.slice(0, MIN_PART_LENGTH));
  while (node && node.depth <= digits.length - MIN_PART_LENGTH) {
    compounds.push(...findCompoundsAt(sources, enabledPack, node, digits));
    node = findChildNode(pack, node, Number(digits[node.depth]));
  }
  return compounds;
}

/** Returns the best two-part compounds of pack words that match `digits` exactly. */
export function findCompoundMatches(
  sources: PredictionSources,
  digits: string,
): Match[] {
  const compounds = listEnabledPacks(sources.packs)
    .filter(
      ({ pack }) => getLanguage(pack.languageCode).compoundLinks.length > 0,
    )
    .flatMap(enabledPack => findPackCompounds(sources, enabledPack, digits));
  return rankMatches(sources, compounds).slice(0, MAX_COMPOUND_COUNT);
}
