/**
 * Returns the value at each of `targetXs` on the lines between the points (`xs`, `ys`). Beyond either
 * end, that end's value holds. `xs` and `targetXs` are non-decreasing, and `xs` is not empty.
 */
export function interpolateLinearly(
  xs: readonly number[],
  ys: readonly number[],
  targetXs: readonly number[],
): number[] {
  let nextIndex = 0;
  return targetXs.map(x => {
    while (nextIndex < xs.length && xs[nextIndex] <= x) {
      nextIndex += 1;
    }
    if (nextIndex === 0) {
      return ys[0];
    }
    const index = nextIndex - 1;
    if (nextIndex === xs.length) {
      return ys[index];
    }
    const fraction = (x - xs[index]) / (xs[nextIndex] - xs[index]);
    return ys[index] + (ys[nextIndex] - ys[index]) * fraction;
  });
}
