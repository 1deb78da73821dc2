import { normalizeWeights, type Weights } from '../weights';

export interface TranslationRules {
  /** Lines of entries such as "zijn=syn,binne", with the usual translation first. */
  glossary: string[];
  /** A regular expression and its possible replacements. A word undergoes any subset of these. */
  soundChanges: Record<string, string[]>;
}

/** Returns the translations of a lower-case word, each with its share of the word's uses. */
export type Translator = (word: string) => Weights;

/** A word of similar spelling may be a false friend, above all if it is short. */
const MIN_RELIABLE_COGNATE_LENGTH = 5;
const SHORT_COGNATE_SHARE = 0.2;
const COGNATE_SHARE = 0.6;

function parseGlossary(lines: readonly string[]): Map<string, Weights> {
  return new Map(
    lines
      .flatMap(line => line.split(' '))
      .map(entry => {
        const [word, ...translations] = entry.split(/[=,]/);
        const weights = translations.map(
          (text, index) => [text, 1 / (index + 1)] as const,
        );
        return [word, normalizeWeights(new Map(weights))];
      }),
  );
}

export function createTranslator(
  rules: TranslationRules,
  headwords: ReadonlySet<string>,
): Translator {
  const knownWords = new Set([...headwords].map(word => word.toLowerCase()));
  const soundChanges = Object.entries(rules.soundChanges).map(
    ([pattern, replacements]) => ({
      pattern: new RegExp(pattern),
      replacements,
    }),
  );

  function findCognates(word: string): Weights {
    const forms = soundChanges.reduce(
      (variants, { pattern, replacements }) =>
        variants.concat(
          ...variants
            .filter(form => pattern.test(form))
            .map(form =>
              replacements.map(replacement =>
                form.replace(pattern, replacement),
              ),
            ),
        ),
      [word],
    );
    const cognates = [...new Set(forms)].filter(form => knownWords.has(form));
    const share =
      word.length < MIN_RELIABLE_COGNATE_LENGTH
        ? SHORT_COGNATE_SHARE
        : COGNATE_SHARE;
    return new Map(cognates.map(form => [form, share / cognates.length]));
  }

  const translations = parseGlossary(rules.glossary);
  return word => {
    const result = translations.get(word) ?? findCognates(word);
    translations.set(word, result);
    return result;
  };
}
