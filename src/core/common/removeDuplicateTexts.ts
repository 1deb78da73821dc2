/** Keeps the first item of each text. */
export function removeDuplicateTexts<Item extends { text: string }>(
  items: readonly Item[],
): Item[] {
  const seenTexts = new Set<string>();
  return items.filter(
    ({ text }) => !seenTexts.has(text) && seenTexts.add(text),
  );
}
