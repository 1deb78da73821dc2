/** Letters that NFD does not decompose into a base letter and a mark. */
const ASCII_SPELLINGS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

/**
 * Returns the words of `text` in lower case, without diacritics and separated
 * by single spaces: "Cœur brisé!" gives "coeur brise".
 */
export function toSearchTerms(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[^a-z]/g, character => ASCII_SPELLINGS[character] ?? character)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
