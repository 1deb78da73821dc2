import { SENTENCE_START } from '../../dictionary/bigramTable';
import { computeDigitKey, toLetterKey } from '../../languages/digitKey';
import { toLowerCase } from '../../languages/letterCase';
import type { LanguagePack } from '../../packs/languagePack';
import {
  getSentenceStartSuccessors,
  getSuccessorProbability,
  getWordSuccessors,
  listSuccessorWords,
  NO_SUCCESSORS,
  type Successors,
} from '../../packs/packBigrams';
import { iterateCompletions } from '../../packs/packCompletions';
import { STEPS_PER_DECADE } from '../../packs/packFormat';
import {
  findChildNode,
  findWordIndex,
  getBestFrequency,
  getRootNode,
  type PackNode,
} from '../../packs/packTrie';
import { getWordZipf } from '../../packs/packWords';
import {
  listEnabledPacks,
  readExactMatches,
  readPackMatch,
  type EnabledPack,
} from '../packMatches';
import type { WordContext } from '../predictor';
import type { Match } from '../ranking';
import {
  zipfToProbability,
  LexiconNode,
  type ModelComponent,
  type WordEstimate,
} from './lexicon';

/** The share of a pack's estimate that depends on the previous word. */
const BIGRAM_WEIGHT = 0.95;

/** Lower, because an empty field often gets a search term or a short reply. */
const SENTENCE_START_WEIGHT = 0.6;

/** How much likelier the language of the last commit is than each other language. */
const CURRENT_LANGUAGE_ODDS = 5;

/** The probability that a word's language is independent of the previous word's. */
const LANGUAGE_SWITCH_PROBABILITY = 0.05;

/** A pack's rarer words of the same letter key are too improbable to be estimated. */
const MAX_WORDS_PER_KEY = 6;

interface PackContext {
  enabledPack: EnabledPack;
  successors: Successors;
  bigramWeight: number;
  languageProbability: number;
  /** The pack's share of the whole model. */
  share: number;
  /** The same without context. */
  priorShare: number;
}

/** What one pack knows about the previous word. */
interface PreviousWordEvidence {
  successors: Successors;
  /** Proportional to P(previous word | language). */
  likelihood: number;
}

function estimateWord(
  { enabledPack, successors, bigramWeight, share, priorShare }: PackContext,
  wordIndex: number,
  match: Match,
): WordEstimate {
  const unigram = zipfToProbability(match.zipf);
  const bigram =
    getSuccessorProbability(enabledPack.pack, successors, wordIndex) ||
    successors.backoffProbability * unigram;
  const probability = bigramWeight * bigram + (1 - bigramWeight) * unigram;
  return {
    match,
    probability: share * probability,
    priorProbability: priorShare * unigram,
  };
}

class PackLexiconNode extends LexiconNode {
  readonly bestProbability: number;

  constructor(
    private readonly context: PackContext,
    private readonly node: PackNode,
  ) {
    super();
    const bestFrequency = getBestFrequency(context.enabledPack.pack, node);
    this.bestProbability =
      context.share * zipfToProbability(bestFrequency / STEPS_PER_DECADE);
  }

  protected createChild(digit: number): LexiconNode | null {
    const child = findChildNode(
      this.context.enabledPack.pack,
      this.node,
      digit,
    );
    return child && new PackLexiconNode(this.context, child);
  }

  protected estimateWords(): WordEstimate[] {
    const { context, node } = this;
    return readExactMatches(context.enabledPack, node)
      .slice(0, MAX_WORDS_PER_KEY)
      .map((match, offset) =>
        estimateWord(context, node.start + offset, match),
      );
  }
}

/** Returns the previous word's successors, then the pack's most frequent words. */
function listNextWords(context: PackContext, maxCount: number): WordEstimate[] {
  const { enabledPack, successors, languageProbability } = context;
  const { pack } = enabledPack;
  // An unlikely language can fill only a few positions.
  const wordCount = Math.ceil(maxCount * languageProbability);
  const wordIndexes = listSuccessorWords(pack, successors, wordCount);
  const getNextIndex = iterateCompletions(pack, getRootNode(pack));
  while (wordIndexes.length < wordCount) {
    const wordIndex = getNextIndex();
    if (wordIndex === -1) {
      break;
    }
    if (!wordIndexes.includes(wordIndex)) {
      wordIndexes.push(wordIndex);
    }
  }
  return wordIndexes.map(index =>
    estimateWord(context, index, readPackMatch(enabledPack, index, false)),
  );
}

function createPackComponent(context: PackContext): ModelComponent {
  const rootNode = getRootNode(context.enabledPack.pack);
  return {
    lexicon: [new PackLexiconNode(context, rootNode)],
    listNextWords: maxCount => listNextWords(context, maxCount),
  };
}

function findEvidence(
  pack: LanguagePack,
  previousWord: string | null,
): PreviousWordEvidence {
  if (previousWord === SENTENCE_START) {
    return { successors: getSentenceStartSuccessors(pack), likelihood: 1 };
  }
  const wordIndex =
    previousWord === null
      ? -1
      : findWordIndex(
          pack,
          toLetterKey(computeDigitKey(previousWord)),
          text => toLowerCase(text, pack.languageCode) === previousWord,
        );
  return wordIndex === -1
    ? { successors: NO_SUCCESSORS, likelihood: 1 }
    : {
        successors: getWordSuccessors(pack, wordIndex),
        likelihood: 10 ** getWordZipf(pack, wordIndex),
      };
}

/** Divides `totalShare` among the packs by how likely each language is after the previous word. */
export function createPackComponents(
  packs: readonly LanguagePack[],
  { previousWord, previousLanguage }: WordContext,
  totalShare: number,
  totalPriorShare: number,
): ModelComponent[] {
  const currentLanguage = previousLanguage ?? packs[0]?.languageCode;
  const languages = listEnabledPacks(packs).map(enabledPack => {
    const { pack } = enabledPack;
    const { successors, likelihood } = findEvidence(pack, previousWord);
    const prior =
      pack.languageCode === currentLanguage ? CURRENT_LANGUAGE_ODDS : 1;
    return { enabledPack, successors, odds: prior * likelihood };
  });
  const totalOdds = languages.reduce((sum, { odds }) => sum + odds, 0);
  return languages.map(({ enabledPack, successors, odds }) => {
    const languageProbability =
      (1 - LANGUAGE_SWITCH_PROBABILITY) * (odds / totalOdds) +
      LANGUAGE_SWITCH_PROBABILITY / packs.length;

    return createPackComponent({
      enabledPack,
      successors,
      bigramWeight:
        previousWord === SENTENCE_START ? SENTENCE_START_WEIGHT : BIGRAM_WEIGHT,
      languageProbability,
      share: totalShare * languageProbability,
      priorShare: totalPriorShare / packs.length,
    });
  });
}
