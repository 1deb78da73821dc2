import { computeUserDigitKey } from '../dictionary/userDictionary';
import { foldCase } from '../dictionary/userText';
import { findMatches } from './findMatches';
import { createModelCache, type LanguageModel } from './model/languageModel';
import { sumEstimates } from './model/lexicon';
import type { PredictionSources } from './predictionSources';
import type { Candidate, Predictor } from './predictor';
import { createMatchFilter } from './ranking';
import { findExactMatches } from './storedMatches';

const NEXT_WORD_COUNT = 6;

function predictNextWords({
  sources,
  context,
  listNextWords,
}: LanguageModel): Candidate[] {
  if (context.previousWord === null) {
    return [];
  }
  return sumEstimates(listNextWords(NEXT_WORD_COUNT))
    .map(estimate => estimate.match)
    .filter(createMatchFilter(sources))
    .slice(0, NEXT_WORD_COUNT);
}

function findKnownWord(
  sources: PredictionSources,
  text: string,
): Candidate | null {
  const matches = findExactMatches(
    sources,
    computeUserDigitKey(sources.dictionary, text),
  );
  return (
    matches.find(match => match.text === text) ??
    matches.find(match => foldCase(match.text) === foldCase(text)) ??
    null
  );
}

/** Does no work until a query, so a new predictor can follow every dictionary change. */
export function createPredictor(
  sources: PredictionSources,
  getModel = createModelCache(sources),
): Predictor {
  return {
    findCandidates: digits => findMatches(sources, digits),
    predictNextWords: context => predictNextWords(getModel(context)),
    findKnownWord: text => findKnownWord(sources, text),
  };
}
