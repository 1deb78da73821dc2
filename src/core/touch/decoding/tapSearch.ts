import type { LanguageModel } from '../../prediction/model/languageModel';
import type { KeyTap } from '../touchDecoder';
import type { LatticeState } from './lattice';
import { resumeWalk, startWalk, type LatticeWalk } from './latticeWalk';
import {
  collectSequences,
  type DecodedSequence,
  type SearchLimits,
} from './searchSequences';
import { appendTapState, createFinalState } from './tapLattice';

const TAP_SEARCH_LIMITS: SearchLimits = {
  costMargin: 7,
  sequenceCount: 2,
  maxStepCount: 120,
};

/** Returns the likeliest digit sequences of `taps`, which must not be empty. */
export type TapSearch = (
  model: LanguageModel,
  taps: readonly KeyTap[],
) => DecodedSequence[];

interface SearchState {
  model: LanguageModel;
  taps: readonly KeyTap[];
  finalState: LatticeState;
  walk: LatticeWalk;
}

export function getLiteralDigits(taps: readonly KeyTap[]): string {
  return taps.map(tap => tap.digit).join('');
}

function createSearchState(model: LanguageModel): SearchState {
  const finalState = createFinalState();
  return {
    model,
    taps: [],
    finalState,
    walk: startWalk(finalState, model.lexicon),
  };
}

function canResume(
  state: SearchState,
  model: LanguageModel,
  taps: readonly KeyTap[],
): boolean {
  return (
    state.model === model &&
    state.taps.length < taps.length &&
    state.taps.every((tap, index) => tap === taps[index])
  );
}

/** A search resumes the previous one if it only adds taps, so a tap's cost does not grow with the word. */
export function createTapSearch(): TapSearch {
  let state: SearchState | null = null;
  return (model, taps) => {
    if (!state || !canResume(state, model, taps)) {
      state = createSearchState(model);
    }
    const newTaps = taps.slice(state.taps.length);
    state.taps = taps;
    state.finalState = newTaps.reduce(appendTapState, state.finalState);
    resumeWalk(state.walk);
    return collectSequences(
      model,
      state.walk,
      getLiteralDigits(taps),
      TAP_SEARCH_LIMITS,
    );
  };
}
