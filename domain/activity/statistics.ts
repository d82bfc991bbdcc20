export function calculateSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns null when `values` is empty. */
export function calculateMedian(values: number[]): number | null {
  if (values.length === 0) {
    return null;
  }
  const sorted = new Float64Array(values).sort();
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}
