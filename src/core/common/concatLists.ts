/** Like `lists.flat()`, which an interpreter runs many times slower. */
export function concatLists<Item>(lists: readonly (readonly Item[])[]): Item[] {
  return ([] as Item[]).concat(...lists);
}
