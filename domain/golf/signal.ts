/** Operations on a uniformly sampled signal. Index ranges include the start and exclude the end. */
import { clampNumber } from '../math/clampNumber';
import { interpolateLinearly } from '../math/interpolateLinearly';
import { calculateMedian, calculateSum } from '../math/statistics';

export type Signal = readonly number[];

/** Interpolates linearly to `rateHz`, from the first time. `timesS` must be increasing and have two or more elements. */
export function resampleSignal(
  timesS: readonly number[],
  values: readonly number[],
  rateHz: number,
): number[] {
  const sampleCount =
    Math.floor((timesS[timesS.length - 1] - timesS[0]) * rateHz) + 1;
  const sampleTimesS = Array.from(
    { length: sampleCount },
    (_, index) => timesS[0] + index / rateHz,
  );
  return interpolateLinearly(timesS, values, sampleTimesS);
}

/** Applies a Gaussian filter that repeats the edge values. `sigma` is in samples. */
export function applyGaussianFilter(signal: Signal, sigma: number): number[] {
  const radius = Math.ceil(2.5 * sigma);
  const kernel = Array.from({ length: 2 * radius + 1 }, (_, index) =>
    Math.exp(-0.5 * ((index - radius) / sigma) ** 2),
  );
  const kernelSum = calculateSum(kernel);
  const padded: number[] = Array(radius)
    .fill(signal[0])
    .concat(signal, Array(radius).fill(signal[signal.length - 1]));
  return signal.map((_, index) => {
    let sum = 0;
    for (let offset = 0; offset < kernel.length; offset++) {
      sum += kernel[offset] * padded[index + offset];
    }
    return sum / kernelSum;
  });
}

/** Applies a three-point median filter. */
export function removeSpikes(signal: Signal): number[] {
  return signal.map((value, index) => {
    const previous = signal[index - 1] ?? value;
    const next = signal[index + 1] ?? value;
    return calculateMedian([previous, value, next]);
  });
}

/** Like `slice`, but clamps a negative index to 0. */
export function sliceSignal(
  signal: Signal,
  startIndex: number,
  endIndex: number,
): number[] {
  return signal.slice(Math.max(0, startIndex), Math.max(0, endIndex));
}

export function findMaximumIndex(
  signal: Signal,
  startIndex: number,
  endIndex: number,
): number {
  let maximumIndex = clampNumber(startIndex, 0, signal.length - 1);
  for (
    let index = maximumIndex;
    index < Math.min(endIndex, signal.length);
    index++
  ) {
    if (signal[index] > signal[maximumIndex]) {
      maximumIndex = index;
    }
  }
  return maximumIndex;
}

/** Returns the indices of the local maxima. A plateau counts once, at its end. */
export function findPeakIndices(signal: Signal): number[] {
  const peakIndices: number[] = [];
  for (let index = 1; index < signal.length - 1; index++) {
    if (
      signal[index] >= signal[index - 1] &&
      signal[index] > signal[index + 1]
    ) {
      peakIndices.push(index);
    }
  }
  return peakIndices;
}

/** Returns the last index up to `fromIndex` whose value is at most `threshold`, or 0. */
export function findPreviousIndexBelow(
  signal: Signal,
  fromIndex: number,
  threshold: number,
): number {
  let index = fromIndex;
  while (index > 0 && signal[index] > threshold) {
    index--;
  }
  return index;
}
