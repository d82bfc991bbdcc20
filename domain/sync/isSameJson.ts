/** Compares two JSON values. Key order matters, so both must be the output of one schema. */
export function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
