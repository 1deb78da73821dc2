import { SENTENCE_START } from '../../../src/core/dictionary/bigramTable';
import { addPairWeight, type PairWeights } from '../weights';

// The layout is that of a trigram model in PocketSphinx's lm_trie.c.
const SIGNATURE = 'Trie Language Model\x03';
const QUANTIZATION_BITS = 16;
const QUANTIZATION_TABLE_BYTES = 4 * 2 ** QUANTIZATION_BITS;
const BIGRAM_TABLE_OFFSET = SIGNATURE.length + 16;
const UNIGRAMS_OFFSET = BIGRAM_TABLE_OFFSET + 3 * QUANTIZATION_TABLE_BYTES;
/** A log probability, a back-off weight and the index of the first bigram. */
const UNIGRAM_BYTES = 12;
const LOGARITHM_BASE = 1.0001;

/** The length of the text that the probabilities are scaled to, in words. */
const NOMINAL_WORD_COUNT = 30_000_000;
const MIN_PAIR_COUNT = 1;

function countBits(maxValue: number): number {
  return 32 - Math.clz32(maxValue);
}

/** A packed array has one extra entry and 8 bytes of padding. */
function computePackedBytes(entryCount: number, entryBits: number): number {
  return Math.ceil(((entryCount + 1) * entryBits) / 8) + 8;
}

function readBits(model: Buffer, bitOffset: number, bitCount: number): number {
  const bits = model.readUInt32LE(Math.floor(bitOffset / 8));
  return Math.floor(bits / 2 ** (bitOffset % 8)) % 2 ** bitCount;
}

/** Returns the model's bigram probabilities as expected counts. */
export function parseSphinxBigrams(model: Buffer): PairWeights {
  if (model.toString('latin1', 0, SIGNATURE.length) !== SIGNATURE) {
    throw new Error('model is not a PocketSphinx trigram trie');
  }
  const [wordCount, bigramCount, trigramCount] = [0, 4, 8].map(offset =>
    model.readUInt32LE(SIGNATURE.length + offset),
  );
  const wordBits = countBits(wordCount);
  const bigramBits = wordBits + 2 * QUANTIZATION_BITS + countBits(trigramCount);
  const bigramsOffset = UNIGRAMS_OFFSET + (wordCount + 1) * UNIGRAM_BYTES;
  const vocabularyOffset =
    bigramsOffset +
    computePackedBytes(bigramCount, bigramBits) +
    computePackedBytes(trigramCount, wordBits + QUANTIZATION_BITS);
  const words = model
    .toString('utf8', vocabularyOffset + 4)
    .split('\0', wordCount)
    .map(word => (word === '<s>' ? SENTENCE_START : word));

  const pairs: PairWeights = new Map();
  words.forEach((word, wordIndex) => {
    const unigramOffset = UNIGRAMS_OFFSET + wordIndex * UNIGRAM_BYTES;
    const startIndex = model.readUInt32LE(unigramOffset + 8);
    const endIndex = model.readUInt32LE(unigramOffset + UNIGRAM_BYTES + 8);
    // The trie is reversed: the children of a word are the words before it.
    for (let index = startIndex; index < endIndex; index++) {
      const bitOffset = bigramsOffset * 8 + index * bigramBits;
      const previousIndex = readBits(model, bitOffset, wordBits);
      const tableIndex = readBits(
        model,
        bitOffset + wordBits + QUANTIZATION_BITS,
        QUANTIZATION_BITS,
      );
      // <s> has no probability of its own, and is as frequent as </s>.
      const priorIndex =
        words[previousIndex] === SENTENCE_START
          ? words.indexOf('</s>')
          : previousIndex;
      const logProbability =
        model.readFloatLE(UNIGRAMS_OFFSET + priorIndex * UNIGRAM_BYTES) +
        model.readFloatLE(BIGRAM_TABLE_OFFSET + 4 * tableIndex);
      const count = NOMINAL_WORD_COUNT * LOGARITHM_BASE ** logProbability;
      if (count >= MIN_PAIR_COUNT) {
        addPairWeight(pairs, words[previousIndex], word, count);
      }
    }
  });
  return pairs;
}
