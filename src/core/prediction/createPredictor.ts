import { getAliasId } from '../dictionary/aliases';
import { getCustomDigits } from '../dictionary/diacritics';
import { computeDigitKey } from '../languages/digitKey';
import { findMatches } from './findMatches';
import { chooseHighlight } from './highlight';
import { createLanguageModel } from './model/languageModel';
import { sumEstimates } from './model/lexicon';
import type { PredictionSources } from './predictionSources';
import type { Candidate, Predictor, WordContext } from './predictor';
import { createMatchFilter } from './ranking';
import { findStoredMatches } from './storedMatches';

const NEXT_WORD_COUNT = 8;

function predictNextWords(
  sources: PredictionSources,
  context: WordContext,
): Candidate[] {
  if (context.previousWord === null) {
    return [];
  }
  const model = createLanguageModel(sources, context);
  return sumEstimates(model.listNextWords(NEXT_WORD_COUNT))
    .map(estimate => estimate.match)
    .filter(createMatchFilter(sources))
    .slice(0, NEXT_WORD_COUNT);
}

function findKnownWord(
  sources: PredictionSources,
  text: string,
): Candidate | null {
  const customDigits = getCustomDigits(sources.dictionary.diacritics);
  const matches = findStoredMatches(
    sources,
    computeDigitKey(text, customDigits),
  );
  return (
    matches.find(match => match.text === text) ??
    matches.find(match => getAliasId(match.text) === getAliasId(text)) ??
    null
  );
}

/** Does no work until a query, so a new predictor can follow every dictionary change. */
export function createPredictor(sources: PredictionSources): Predictor {
  return {
    findCandidates: digits => findMatches(sources, digits),
    chooseHighlightedIndex: (candidates, context) =>
      chooseHighlight(
        createLanguageModel(sources, context).lexicon,
        candidates,
        context,
      ),
    predictNextWords: context => predictNextWords(sources, context),
    findKnownWord: text => findKnownWord(sources, text),
  };
}
