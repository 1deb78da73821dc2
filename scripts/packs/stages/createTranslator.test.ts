import { createTranslator } from './createTranslator';

const translateWord = createTranslator(
  {
    glossary: ['het=it zijn=syn,binne'],
    soundChanges: { sch: ['sk'], ij: ['y', 'i'] },
  },
  new Set(['het', 'it', 'skyn']),
);

test.each([
  ['prefers the glossary to a word of the same spelling', 'het', ['it']],
  ['gives every translation in the glossary', 'zijn', ['syn', 'binne']],
  ['combines sound changes to reach a headword', 'schijn', ['skyn']],
  ['gives nothing for a word without a cognate', 'fiets', []],
])('%s', (_description, word, expected) => {
  expect([...translateWord(word).keys()]).toEqual(expected);
});
