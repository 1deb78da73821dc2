import { LANGUAGE_CODES } from '../languages/languageCodes';
import { listTargetLanguages } from './targetLanguages';

test.each(LANGUAGE_CODES)('names more than 130 targets in %s', languageCode => {
  const names = require(`../../../assets/language-names/${languageCode}.json`);

  expect(listTargetLanguages(names).length).toBeGreaterThan(130);
});
