export function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the population standard deviation. */
export function calculateStandardDeviation(values: readonly number[]): number {
  const mean = calculateMean(values);
  return Math.sqrt(calculateMean(values.map(value => (value - mean) ** 2)));
}

/** Returns the nearest-rank quantile. `fraction` is from 0 to 1. */
export function calculateQuantile(
  values: readonly number[],
  fraction: number,
): number {
  const sortedValues = Float64Array.from(values).sort();
  return sortedValues[Math.round(fraction * (sortedValues.length - 1))];
}
