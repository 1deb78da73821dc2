import fc from 'fast-check';
import { openBundledPacks } from '../../../dev/benchmarks/support/bundledPacks';
import {
  createSources,
  listTexts,
} from '../../../test/support/predictionFixtures';
import { computeDigitKey } from '../languages/digitKey';
import { LANGUAGE_CODES } from '../languages/languageCodes';
import { readWordText } from '../packs/packWords';
import { createPredictor } from './createPredictor';

test.each(LANGUAGE_CODES)(
  'any word of the %s pack is found by its digit key',
  async languageCode => {
    const [pack] = await openBundledPacks([languageCode]);
    const predictor = createPredictor(createSources([pack]));

    fc.assert(
      fc.property(fc.noBias(fc.nat(pack.wordCount - 1)), wordIndex => {
        const text = readWordText(pack, wordIndex);

        const candidates = predictor.findCandidates(computeDigitKey(text));

        expect(listTexts(candidates)).toContain(text);
      }),
      { seed: 1, numRuns: 300 },
    );
  },
);
