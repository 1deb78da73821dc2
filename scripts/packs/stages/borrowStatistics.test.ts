import {
  createLanguageSources,
  createPairs,
  createWeights,
} from '../../../test/support/packSources';
import { borrowStatistics } from './borrowStatistics';
import { createTranslator } from './createTranslator';

const headwords = new Set(['it', 'hûs', 'aai', 'aaisykje']);
const { writtenFrequencies, textPairs } = borrowStatistics(
  createLanguageSources({ code: 'fy', headwords }),
  createLanguageSources({
    code: 'nl',
    writtenFrequencies: createWeights({ het: 0.02, huis: 0.001 }),
    textPairs: createPairs({ 'Het huis': 7 }),
  }),
  createTranslator(
    { glossary: ['het=it huis=hûs'], soundChanges: {} },
    headwords,
  ),
);

test('ranks the translation of a frequent word above other headwords', () => {
  expect(writtenFrequencies.get('hûs')).toBeGreaterThan(
    writtenFrequencies.get('aai'),
  );
});

test('ranks shorter headwords first where nothing else is known', () => {
  expect(writtenFrequencies.get('aai')).toBeGreaterThan(
    writtenFrequencies.get('aaisykje'),
  );
});

test('translates word pairs', () => {
  expect(textPairs).toEqual(createPairs({ 'it hûs': 7 }));
});
