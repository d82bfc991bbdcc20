import { drawInteger, type Random } from '../domain/math/createRandom';

export function drawItem<T>(random: Random, items: readonly T[]): T {
  return items[drawInteger(random, 0, items.length - 1)];
}
