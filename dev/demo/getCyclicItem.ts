/** Returns the item at index, starting over after the last one. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`items has no item for index ${index}`);
  return item;
}
