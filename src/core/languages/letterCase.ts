import type { LanguageCode } from './languageCodes';
import { getLanguage } from './languages';

// These functions use each language's `casePairs` instead of locale casing,
// which calls into Java on Hermes and maps ß to SS.

export function toUpperCase(text: string, languageCode: LanguageCode): string {
  return getLanguage(languageCode)
    .casePairs.reduce(
      (result, pair) => result.replaceAll(pair.lower, pair.upper),
      text,
    )
    .toUpperCase();
}

export function toLowerCase(text: string, languageCode: LanguageCode): string {
  return getLanguage(languageCode)
    .casePairs.reduce(
      (result, pair) => result.replaceAll(pair.upper, pair.lower),
      text,
    )
    .toLowerCase();
}

/** Converts the first letter or digraph to upper case and keeps the rest. */
export function capitalizeWord(
  word: string,
  languageCode: LanguageCode,
): string {
  const digraph = getLanguage(languageCode).capitalizedDigraphs.find(
    candidate => word.startsWith(candidate),
  );
  const prefixLength = digraph?.length ?? 1;
  return (
    toUpperCase(word.slice(0, prefixLength), languageCode) +
    word.slice(prefixLength)
  );
}
