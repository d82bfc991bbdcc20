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
  return items
    .map((item, index) => ({
      item,
      key: Math.log(random()) / getWeight(item, index),
    }))
    .sort((first, second) => second.key - first.key)
    .slice(0, count)
    .map(({ item }) => item);
}
