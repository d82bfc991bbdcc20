import { calculateMean } from './statistics';

/**
 * Returns the mean of the values within `maxRadius` of each index. Near either end the window narrows
 * on both sides, so a linear trend is unchanged. `calculateMovingAverage` would flatten it there.
 */
export function smoothSymmetrically(
  values: readonly number[],
  maxRadius: number,
): number[] {
  return values.map((_, index) => {
    const radius = Math.min(maxRadius, index, values.length - 1 - index);
    return calculateMean(values.slice(index - radius, index + radius + 1));
  });
}
