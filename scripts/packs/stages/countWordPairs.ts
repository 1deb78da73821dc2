import { SENTENCE_START } from '../../../src/core/dictionary/bigramTable';
import { addPairWeight, type PairWeights } from '../weights';

const MARKUP_TAG = /<[^<>]*>/g;
const SENTENCE_BOUNDARY = /(?<=[.?!…])\s+|\n/;
const FULL_SENTENCE = /^\P{L}*\p{Lu}.*[.?!…]$/u;
const PUNCTUATED_WORD =
  /^["„“«»(¿¡—]*(\p{L}+(?:['·-]\p{L}+)*)["“”«»).,:;?!…]*$/u;

/** Counts adjacent words. A repeated sentence counts once, and a placeholder interrupts a pair. */
export function countWordPairs(messages: readonly string[]): PairWeights {
  const sentences = messages
    .flatMap(message =>
      message.replace(MARKUP_TAG, '').split(SENTENCE_BOUNDARY),
    )
    .map(sentence => sentence.trim());
  const pairs: PairWeights = new Map();
  for (const sentence of new Set(sentences)) {
    // A label, such as "Page size", says nothing about how sentences start.
    let previousWord: string | undefined = FULL_SENTENCE.test(sentence)
      ? SENTENCE_START
      : undefined;
    for (const token of sentence.split(/\s+/)) {
      const word = PUNCTUATED_WORD.exec(token)?.[1];
      if (previousWord !== undefined && word !== undefined) {
        addPairWeight(pairs, previousWord, word, 1);
      }
      previousWord = word;
    }
  }
  return pairs;
}
