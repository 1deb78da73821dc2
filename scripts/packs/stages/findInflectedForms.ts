import type { LanguageSources } from '../languageSources';
import { selectLargest, selectWords, type Weights } from '../weights';
import { createWordPattern, foldWord, JOINING_MARK } from '../wordText';
import { predictWordForms } from './predictWordForms';

/** Returns the predicted forms of `words` that are valid, and not another word in different letter case. */
export function findInflectedForms(
  words: Weights,
  { code, findValidWords }: LanguageSources,
  candidateCount: number,
): Weights {
  // Some dictionaries check the parts of a joined word separately, and would accept "the're".
  const candidates = selectLargest(
    predictWordForms(selectWords(words, word => !JOINING_MARK.test(word))),
    candidateCount,
  );
  const wordPattern = createWordPattern(code);
  const foldedWords = new Set(
    [...words.keys()].map(word => foldWord(word, code)),
  );
  const forms: Weights = new Map();
  for (const form of findValidWords([...candidates.keys()])) {
    const foldedForm = foldWord(form, code);
    if (
      words.has(form) ||
      (!foldedWords.has(foldedForm) && wordPattern.test(foldedForm))
    ) {
      foldedWords.add(foldedForm);
      forms.set(form, candidates.get(form) ?? 0);
    }
  }
  return forms;
}
