/** Adds the number of occurrences of each value to `counts`, and returns `counts`. */
export function countValues<T>(
  values: T[],
  counts = new Map<T, number>(),
): Map<T, number> {
  for (const value of values) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return counts;
}
