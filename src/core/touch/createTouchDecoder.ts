import { createPredictor } from '../prediction/createPredictor';
import type { PredictionSources } from '../prediction/predictionSources';
import type { WordContext } from '../prediction/predictor';
import type { DecodedWord, TouchDecoder } from './touchDecoder';

export function createTouchDecoder(sources: PredictionSources): TouchDecoder {
  const predictor = createPredictor(sources);

  function decodeDigits(digits: string, context: WordContext): DecodedWord {
    const candidates = predictor.findCandidates(digits);
    const highlightedIndex = predictor.chooseHighlightedIndex(
      candidates,
      context,
    );
    return { digits, candidates, highlightedIndex };
  }

  return {
    decodeTaps: (taps, context) =>
      decodeDigits(taps.map(tap => tap.digit).join(''), context),
    decodeSwipe: (_samples, literalDigits, context) =>
      decodeDigits(literalDigits, context),
  };
}
