import { calculateSum } from '../math/statistics';
import { calculateDistanceM, hasPosition } from './position';
import type { Sample } from './Recording';

function compareTimes(first: Sample, second: Sample): number {
  return (first.timeS ?? 0) - (second.timeS ?? 0);
}

/** Returns whole metres, so that a path and its reverse compare as equal. */
function measurePathM(samples: Sample[]): number {
  const positions = samples.filter(hasPosition);
  const distancesM = positions
    .slice(1)
    .map((position, index) => calculateDistanceM(positions[index], position));
  return Math.round(calculateSum(distancesM));
}

/**
 * Some apps repeat points or write them out of order, which sorting by time repairs.
 * Where sorting does not shorten the path, the clock is at fault and the file order stays.
 */
export function sortSamples(samples: Sample[]): Sample[] {
  const isSorted = samples
    .slice(1)
    .every((sample, index) => compareTimes(samples[index], sample) <= 0);
  if (isSorted) {
    return samples;
  }
  const sortedSamples = [...samples].sort(compareTimes);
  return measurePathM(sortedSamples) < measurePathM(samples)
    ? sortedSamples
    : samples;
}
