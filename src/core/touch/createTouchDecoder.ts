import { createModelCache } from '../prediction/model/languageModel';
import type { PredictionSources } from '../prediction/predictionSources';
import { decodeSwipe } from './decoding/decodeSwipe';
import { decodeTaps } from './decoding/decodeTaps';
import { createTapSearch } from './decoding/tapSearch';
import type { TouchDecoder } from './touchDecoder';

/** Does no work until a query, so a new decoder can follow every dictionary change. */
export function createTouchDecoder(
  sources: PredictionSources,
  getModel = createModelCache(sources),
): TouchDecoder {
  const searchTaps = createTapSearch();
  return {
    decodeTaps: (taps, context) =>
      decodeTaps(getModel(context), taps, searchTaps),
    decodeSwipe: (samples, literalDigits, context) =>
      decodeSwipe(getModel(context), samples, literalDigits),
  };
}
