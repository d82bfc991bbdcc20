import { calculateMean, calculateQuantile } from '../math/statistics';

export const MIN_TAP_COUNT = 4;
/** A longer gap between two taps starts a new measurement. */
export const TAP_TIMEOUT_MS = 2500;

const MS_PER_MINUTE = 60_000;

/** Returns the taps of the current measurement after a tap at `timeMs`. */
export function addTap(
  tapTimesMs: readonly number[],
  timeMs: number,
): readonly number[] {
  const intervalMs = timeMs - (tapTimesMs.at(-1) ?? -Infinity);
  if (intervalMs === 0) {
    return tapTimesMs;
  }
  const isSameMeasurement = intervalMs > 0 && intervalMs <= TAP_TIMEOUT_MS;
  return isSameMeasurement ? [...tapTimesMs, timeMs] : [timeMs];
}

/**
 * Returns the unrounded BPM of the least-squares line through the increasing `tapTimesMs`, or null
 * for fewer than MIN_TAP_COUNT taps.
 */
export function calculateTapTempo(
  tapTimesMs: readonly number[],
): number | null {
  if (tapTimesMs.length < MIN_TAP_COUNT) {
    return null;
  }
  return MS_PER_MINUTE / fitSlope(assignBeatIndices(tapTimesMs), tapTimesMs);
}

/** An interval of twice the median is a missed tap, and advances the index by two. */
function assignBeatIndices(tapTimesMs: readonly number[]): number[] {
  const intervalsMs = tapTimesMs
    .slice(1)
    .map((timeMs, index) => timeMs - tapTimesMs[index]);
  const medianMs = calculateQuantile(intervalsMs, 0.5);

  const beatIndices = [0];
  intervalsMs.forEach((intervalMs, index) => {
    beatIndices.push(beatIndices[index] + Math.round(intervalMs / medianMs));
  });
  return beatIndices;
}

function fitSlope(xs: readonly number[], ys: readonly number[]): number {
  const meanX = calculateMean(xs);
  let covariance = 0;
  let variance = 0;
  xs.forEach((x, index) => {
    covariance += (x - meanX) * (ys[index] - ys[0]);
    variance += (x - meanX) ** 2;
  });
  return covariance / variance;
}
