import type { PredictionSources } from '../prediction/predictionSources';
import { decodeSwipe } from './decoding/decodeSwipe';
import { decodeTaps } from './decoding/decodeTaps';
import type { TouchDecoder } from './touchDecoder';

/** Does no work until a query, so a new decoder can follow every dictionary change. */
export function createTouchDecoder(sources: PredictionSources): TouchDecoder {
  return {
    decodeTaps: (taps, context) => decodeTaps(sources, taps, context),
    decodeSwipe: (samples, literalDigits, context) =>
      decodeSwipe(sources, samples, literalDigits, context),
  };
}
