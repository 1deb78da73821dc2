import { parseSphinxBigrams } from './sphinxModel';

const TABLES_OFFSET = 36;
const UNIGRAMS_OFFSET = TABLES_OFFSET + 3 * 4 * 65_536;

function toLogarithm(probability) {
  return Math.log(probability) / Math.log(1.0001);
}

/** A model of the words "home" and "go" with the single bigram "go home". */
function createModel({ unigramProbability, bigramProbability }) {
  const bigramsOffset = UNIGRAMS_OFFSET + 3 * 12;
  const model = Buffer.alloc(bigramsOffset + 17 + 11 + 4);
  model.write('Trie Language Model\x03');
  model.writeUInt32LE(2, 20); // Word count.
  model.writeUInt32LE(1, 24); // Bigram count.
  model.writeFloatLE(toLogarithm(bigramProbability), TABLES_OFFSET);
  model.writeFloatLE(toLogarithm(unigramProbability), UNIGRAMS_OFFSET + 12);
  model.writeUInt32LE(1, UNIGRAMS_OFFSET + 20); // End of the bigrams of "home".
  model.writeUInt32LE(1, UNIGRAMS_OFFSET + 32); // End of the bigrams of "go".
  model.writeUInt8(1, bigramsOffset); // Index of the previous word.
  return Buffer.concat([model, Buffer.from('home\0go\0')]);
}

test('converts a bigram to its expected count in 30 million words', () => {
  const model = createModel({
    unigramProbability: 0.001,
    bigramProbability: 0.1,
  });

  const pairs = parseSphinxBigrams(model);

  expect(pairs.get('go').get('home')).toBeCloseTo(3000, 0);
});

test('rejects a file in another format', () => {
  expect(() => parseSphinxBigrams(Buffer.from('\\data\\'))).toThrow(
    'not a PocketSphinx trigram trie',
  );
});
