import {
  addPairWeight,
  addWeight,
  applySoftLimit,
  forEachPair,
  selectLargest,
  type PairWeights,
  type Weights,
} from '../weights';

const MODEL_WORD_COUNT = 60_000;
const MIN_STEM_LENGTH = 3;
const MAX_ENDING_LENGTH = 6;
/** A rule depends on the ending and on this many letters before it. */
const CONTEXT_LENGTH = 1;
/** A stem with more endings than this is a prefix of unrelated words. */
const MAX_ENDINGS_PER_STEM = 150;
const MIN_RULE_EXAMPLE_COUNT = 3;
const MIN_RULE_CONFIDENCE = 0.01;
const MAX_RULES_PER_CONTEXT = 40;
const CONTEXT_PRIOR_COUNT = 5;

/** The most frequent words are function words, which do not inflect in proportion. */
const MAX_MODEL_PROBABILITY = 1e-4;
const PREDICTED_FORM_SHARE = 0.01;
const MIN_PREDICTED_PROBABILITY = 2e-10;
const MAX_PREDICTED_PROBABILITY = 4e-7;

function groupEndingsByStem(frequencies: Weights): PairWeights {
  const endingsByStem: PairWeights = new Map();
  for (const [word, probability] of frequencies) {
    const minLength = Math.max(
      MIN_STEM_LENGTH,
      word.length - MAX_ENDING_LENGTH,
    );
    for (let length = minLength; length <= word.length; length++) {
      addPairWeight(
        endingsByStem,
        word.slice(0, length),
        word.slice(length),
        probability,
      );
    }
  }
  return endingsByStem;
}

function getRuleContext(stem: string, ending: string): string {
  return stem.slice(-CONTEXT_LENGTH) + ending;
}

/** Returns, for each context, the share of its stems that also take each other ending. */
function learnEndingRules(endingsByStem: PairWeights): PairWeights {
  const contextCounts: Weights = new Map();
  const exampleCounts: PairWeights = new Map();
  for (const [stem, endingWeights] of endingsByStem) {
    const endings =
      endingWeights.size > MAX_ENDINGS_PER_STEM
        ? []
        : [...endingWeights.keys()];
    for (const ending of endings) {
      const context = getRuleContext(stem, ending);
      addWeight(contextCounts, context, 1);
      endings
        .filter(otherEnding => otherEnding[0] !== ending[0])
        .forEach(otherEnding =>
          addPairWeight(exampleCounts, context, otherEnding, 1),
        );
    }
  }

  const rules: PairWeights = new Map();
  for (const [context, counts] of exampleCounts) {
    const stemCount = (contextCounts.get(context) ?? 0) + CONTEXT_PRIOR_COUNT;
    const minCount = Math.max(
      MIN_RULE_EXAMPLE_COUNT,
      MIN_RULE_CONFIDENCE * stemCount,
    );
    const confidences = [...counts]
      .filter(([, count]) => count >= minCount)
      .map(([ending, count]) => [ending, count / stemCount] as const);
    rules.set(
      context,
      selectLargest(new Map(confidences), MAX_RULES_PER_CONTEXT),
    );
  }
  return rules;
}

/**
 * Predicts inflected forms by analogy: if many words in -ing have a form in -ed, "texting" suggests
 * "texted". The result needs a spell check, and every probability in it is that of a rare word.
 */
export function predictWordForms(frequencies: Weights): Weights {
  const endingsByStem = groupEndingsByStem(
    selectLargest(frequencies, MODEL_WORD_COUNT),
  );
  const rules = learnEndingRules(endingsByStem);
  const forms: Weights = new Map();
  forEachPair(endingsByStem, (stem, ending, probability) => {
    const weight =
      PREDICTED_FORM_SHARE * Math.min(probability, MAX_MODEL_PROBABILITY);
    for (const [otherEnding, confidence] of rules.get(
      getRuleContext(stem, ending),
    ) ?? []) {
      if (weight * confidence >= MIN_PREDICTED_PROBABILITY) {
        addWeight(forms, stem + otherEnding, weight * confidence);
      }
    }
  });
  forms.forEach((weight, form) =>
    forms.set(form, applySoftLimit(weight, MAX_PREDICTED_PROBABILITY)),
  );
  return forms;
}
