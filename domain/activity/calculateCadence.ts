import { calculateMedian } from '../math/statistics';
import { type Interval, isMoving } from './measureIntervals';
import type { Recording } from './Recording';

/** A stored cadence below this counts the steps of one foot. */
const MIN_BOTH_FEET_SPM = 130;
const MIN_PLAUSIBLE_SPM = 60;
const MAX_PLAUSIBLE_SPM = 260;
/** FIT's marker for "no value", which converters copy into GPX and TCX. */
const INVALID_CADENCE = 255;

function isMeasured(cadence: number | null): cadence is number {
  return cadence !== null && cadence > 0 && cadence !== INVALID_CADENCE;
}

function convertToBothFeet(cadence: number): number {
  return cadence < MIN_BOTH_FEET_SPM ? cadence * 2 : cadence;
}

function selectCadenceSpm(
  intervals: Interval[],
  { averageCadence, totalStepCount, totalTimeS }: Recording,
): number {
  const sampleCadences = intervals
    .filter(isMoving)
    .map(interval => interval.sample.cadence)
    .filter(isMeasured);
  if (sampleCadences.length > 0) {
    return convertToBothFeet(calculateMedian(sampleCadences));
  }
  if (isMeasured(averageCadence)) {
    return convertToBothFeet(averageCadence);
  }
  return totalStepCount && totalTimeS ? (totalStepCount * 60) / totalTimeS : 0;
}

/**
 * Returns the median of the moving, non-zero samples, in steps of both feet per
 * minute. The summary of `recording` applies only when no sample has a cadence.
 */
export function calculateCadence(
  intervals: Interval[],
  recording: Recording,
): number | null {
  const cadenceSpm = Math.round(selectCadenceSpm(intervals, recording));
  return cadenceSpm >= MIN_PLAUSIBLE_SPM && cadenceSpm <= MAX_PLAUSIBLE_SPM
    ? cadenceSpm
    : null;
}
