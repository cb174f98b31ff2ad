/** Binary search for the first item that matches, where all later ones match too. Returns items.length for none. */
export function findFirstMatchIndex<Item>(items: readonly Item[], isMatch: (item: Item) => boolean): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const item = items[middleIndex];
    if (item !== undefined && isMatch(item)) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

/** Removes the items that match from the end of items. */
export function removeTrailingItems<Item>(items: Item[], isMatch: (item: Item) => boolean): void {
  items.length = findFirstMatchIndex(items, isMatch);
}
