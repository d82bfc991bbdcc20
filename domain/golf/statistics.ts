export function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the population standard deviation. */
export function calculateStandardDeviation(values: readonly number[]): number {
  const mean = calculateMean(values);
  return Math.sqrt(calculateMean(values.map(value => (value - mean) ** 2)));
}
