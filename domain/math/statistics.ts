export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns NaN when `values` is empty. */
export function calculateMean(values: readonly number[]): number {
  return calculateSum(values) / values.length;
}

/** Returns the population standard deviation. */
export function calculateStandardDeviation(values: readonly number[]): number {
  const mean = calculateMean(values);
  return Math.sqrt(calculateMean(values.map(value => (value - mean) ** 2)));
}

/** Averages the two middle values of an even count. Returns NaN when `values` is empty. */
export function calculateMedian(values: readonly number[]): number {
  const sortedValues = new Float64Array(values).sort();
  const middle = (sortedValues.length - 1) / 2;
  return (
    (sortedValues[Math.floor(middle)] + sortedValues[Math.ceil(middle)]) / 2
  );
}

/** Returns the nearest-rank quantile at `fraction`, which is from 0 to 1, or 0 when `values` is empty. */
export function calculateQuantile(
  values: readonly number[],
  fraction: number,
): number {
  const sortedValues = new Float64Array(values).sort();
  return sortedValues[Math.round(fraction * (sortedValues.length - 1))] ?? 0;
}

/** `second` is at least as long as `first`. */
export function calculateDotProduct(
  first: readonly number[],
  second: readonly number[],
): number {
  return first.reduce((sum, value, index) => sum + value * second[index], 0);
}
