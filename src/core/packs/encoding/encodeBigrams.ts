import { SENTENCE_START } from '../../dictionary/bigramTable';
import type { PackBigram } from '../packContents';
import { quantizeLogarithm, type SectionValues } from '../packFormat';
import { compareByFrequency, type KeyedWord } from './sortWords';

/** A vocabulary ID is a Uint16. */
const MAX_VOCABULARY_SIZE = 65_536;

type BigramSections = SectionValues<
  | 'bigramVocabulary'
  | 'backoffCosts'
  | 'successorStarts'
  | 'successorIds'
  | 'successorCosts'
>;

interface Successor {
  id: number;
  probability: number;
}

function toCost(probability: number): number {
  return quantizeLogarithm(-Math.log10(probability));
}

/** Returns the indexes of the words that occur in `bigrams`, most frequent first. */
function collectVocabulary(
  words: readonly KeyedWord[],
  bigrams: readonly PackBigram[],
): number[] {
  const texts = new Set(
    bigrams.flatMap(bigram => [bigram.previousWord, bigram.word]),
  );
  const vocabulary = [...words.keys()]
    .filter(wordIndex => texts.has(words[wordIndex].text))
    .sort((first, second) => compareByFrequency(words[first], words[second]));
  if (vocabulary.length > MAX_VOCABULARY_SIZE) {
    throw new RangeError(
      `bigram vocabulary size ${vocabulary.length} exceeds ${MAX_VOCABULARY_SIZE}`,
    );
  }
  return vocabulary;
}

/** Returns the successors of each of `previousWords`, likeliest first. */
function groupSuccessors(
  previousWords: readonly string[],
  bigrams: readonly PackBigram[],
): Successor[][] {
  const idsByText = new Map(previousWords.map((text, id) => [text, id]));

  function getId(text: string): number {
    const id = idsByText.get(text);
    if (id === undefined) {
      throw new RangeError(`bigram word "${text}" is not a pack word`);
    }
    return id;
  }

  const groups = previousWords.map((): Successor[] => []);
  for (const { previousWord, word, probability } of bigrams) {
    groups[getId(previousWord)].push({ id: getId(word), probability });
  }
  return groups.map(group =>
    group.sort(
      (first, second) =>
        second.probability - first.probability || first.id - second.id,
    ),
  );
}

function computeBackoffCost(group: readonly Successor[]): number {
  const listedMass = group.reduce((sum, entry) => sum + entry.probability, 0);
  return toCost(Math.max(0, 1 - listedMass));
}

export function encodeBigrams(
  words: readonly KeyedWord[],
  bigrams: readonly PackBigram[],
): BigramSections {
  const vocabulary = collectVocabulary(words, bigrams);
  const groups = groupSuccessors(
    [...vocabulary.map(wordIndex => words[wordIndex].text), SENTENCE_START],
    bigrams,
  );
  const successorStarts = [0];
  groups.forEach((group, id) =>
    successorStarts.push(successorStarts[id] + group.length),
  );
  const successors = groups.flat();
  return {
    bigramVocabulary: vocabulary,
    backoffCosts: groups.map(computeBackoffCost),
    successorStarts,
    successorIds: successors.map(successor => successor.id),
    successorCosts: successors.map(successor => toCost(successor.probability)),
  };
}
