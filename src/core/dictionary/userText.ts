/** Returns the form in which user-entered text is stored: trimmed and NFC. */
export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

/** Returns the form in which texts are compared without case, in any language. */
export function foldCase(text: string): string {
  // `toLowerCase` alone maps İ to i followed by a combining dot.
  return text.replaceAll('İ', 'i').toLowerCase();
}

/** Counts code points, the unit of every length limit. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Control characters count as whitespace. */
export function containsWhitespace(text: string): boolean {
  return /[\s\p{Cc}]/u.test(text);
}
