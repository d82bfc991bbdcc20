/** Returns the value nearest to `fraction` of the way through the sorted `values`, or 0 when there is none. */
export function calculateQuantile(values: number[], fraction: number): number {
  const sorted = Float64Array.from(values).sort();
  return sorted[Math.round((sorted.length - 1) * fraction)] ?? 0;
}
