import type { Random } from './createRandom';

/** Draws up to `count` of `items` without replacement, in the order drawn (Efraimidis and Spirakis, 2006). */
export function drawWeightedSample<Item>(
  random: Random,
  items: Item[],
  count: number,
  getWeight: (item: Item, index: number) => number,
): Item[] {
  if (count === 0) {
    return [];
  }
  const keys = items.map(
    (item, index) => -Math.log(random()) / getWeight(item, index),
  );
  // A typed array sorts several times faster than an array with a comparator.
  const maxKey = new Float64Array(keys).sort().at(count) ?? Infinity;
  return [...items.keys()]
    .filter(index => keys[index] <= maxKey)
    .sort((first, second) => keys[first] - keys[second])
    .slice(0, count)
    .map(index => items[index]);
}
