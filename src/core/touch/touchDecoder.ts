import type { Candidate, WordContext } from '../prediction/predictor';

/** A position in key units: key 1 spans (0, 0) to (1, 1), and key 9 (2, 2) to (3, 3). */
export interface GridPoint {
  x: number;
  y: number;
}

export interface KeyTap {
  /** The key that was hit, from "1" to "9". */
  digit: string;
  /** Null if the key is certain, as with a screen reader or a recomposed word. */
  point: GridPoint | null;
  /** Where the finger lifted, if known. */
  releasePoint?: GridPoint;
}

export interface SwipeSample extends GridPoint {
  timeMs: number;
}

export interface DecodedWord {
  /** The likeliest digit sequence. */
  digits: string;
  /** In strip order. */
  candidates: readonly Candidate[];
  highlightedIndex: number;
}

/** Turns imprecise touches into words, using the dictionary. */
export interface TouchDecoder {
  decodeTaps(taps: readonly KeyTap[], context: WordContext): DecodedWord;
  /** `literalDigits` is the sequence that the 40 ms dwell rule gives for `samples`. */
  decodeSwipe(
    samples: readonly SwipeSample[],
    literalDigits: string,
    context: WordContext,
  ): DecodedWord;
}
