/** Keeps the first item of each text. It is meant for lists as short as the strip. */
export function removeDuplicateTexts<Item extends { text: string }>(
  items: readonly Item[],
): Item[] {
  const texts = items.map(item => item.text);
  return items.filter((item, index) => texts.indexOf(item.text) === index);
}
