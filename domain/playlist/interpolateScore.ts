/** Returns 0 at `zeroValue` and 1 at `oneValue`, linear between them and constant beyond. */
export function interpolateScore(
  value: number,
  zeroValue: number,
  oneValue: number,
): number {
  const score = (value - zeroValue) / (oneValue - zeroValue);
  return Math.min(Math.max(score, 0), 1);
}
