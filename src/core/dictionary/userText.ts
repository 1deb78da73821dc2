/** Returns the form in which user-entered text is stored: trimmed and NFC. */
export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

/** Counts code points, the unit of every length limit. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Control characters count as whitespace. */
export function containsWhitespace(text: string): boolean {
  return /[\s\p{Cc}]/u.test(text);
}
