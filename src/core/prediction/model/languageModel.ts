import { getBigramsAfter } from '../../dictionary/bigramTable';
import type { PredictionSources } from '../predictionSources';
import type { WordContext } from '../predictor';
import type { ModelComponent } from './lexicon';
import { createPackComponents } from './packComponents';
import { countBigramUses, countTableUsage } from './usageStatistics';
import { createUserComponent } from './userComponent';

/** The share of the user's word counts, once they far exceed `USAGE_PRIOR_COUNT`. */
const MAX_USAGE_SHARE = 0.15;
const USAGE_PRIOR_COUNT = 2000;

/** The user's bigrams compete with this count, plus a count for each distinct bigram (Witten-Bell smoothing). */
const BIGRAM_PRIOR_COUNT = 30;
const PRIOR_COUNT_PER_BIGRAM = 4;

export interface LanguageModel extends ModelComponent {
  readonly sources: PredictionSources;
  readonly context: WordContext;
}

/** Estimates P(word | context) by interpolating the user's bigrams, the user's word counts and the packs. */
function createLanguageModel(
  sources: PredictionSources,
  context: WordContext,
): LanguageModel {
  const { packs, dictionary } = sources;
  const bigrams =
    context.previousWord === null
      ? []
      : getBigramsAfter(dictionary.bigrams, context.previousWord);
  const priorCount =
    BIGRAM_PRIOR_COUNT + PRIOR_COUNT_PER_BIGRAM * bigrams.length;
  const probabilityPerBigramUse = 1 / (countBigramUses(bigrams) + priorCount);
  const backoffShare = priorCount * probabilityPerBigramUse;

  const usageCount = countTableUsage(dictionary.words).total;
  const probabilityPerUse = MAX_USAGE_SHARE / (usageCount + USAGE_PRIOR_COUNT);
  const packShare = 1 - usageCount * probabilityPerUse;

  const components = [
    ...createPackComponents(
      packs,
      context,
      packShare * backoffShare,
      packShare,
    ),
    createUserComponent({
      sources,
      bigrams,
      probabilityPerUse,
      backoffShare,
      probabilityPerBigramUse,
    }),
  ];
  return {
    sources,
    context,
    lexicon: components.flatMap(component => component.lexicon),
    listNextWords: maxCount =>
      components.flatMap(component => component.listNextWords(maxCount)),
  };
}

/** Reuses a model, and so the results in its nodes, until the context changes. */
export function createModelCache(
  sources: PredictionSources,
): (context: WordContext) => LanguageModel {
  let model: LanguageModel | null = null;
  return context => {
    if (
      model?.context.previousWord !== context.previousWord ||
      model.context.previousLanguage !== context.previousLanguage
    ) {
      model = createLanguageModel(sources, context);
    }
    return model;
  };
}
