/** Returns the first item with the smallest value. `items` must not be empty. */
export function findMinBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item {
  const values = items.map(getValue);
  return items[values.indexOf(Math.min(...values))];
}

/** Returns the first item with the largest value. `items` must not be empty. */
export function findMaxBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item {
  return findMinBy(items, item => -getValue(item));
}
