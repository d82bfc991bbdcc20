import { calculateMean } from './statistics';

/** Returns the slope of the least-squares line through the points (`xs`, `ys`). */
export function fitSlope(xs: readonly number[], ys: readonly number[]): number {
  const meanX = calculateMean(xs);
  let covariance = 0;
  let variance = 0;
  xs.forEach((x, index) => {
    covariance += (x - meanX) * (ys[index] - ys[0]);
    variance += (x - meanX) ** 2;
  });
  return covariance / variance;
}
