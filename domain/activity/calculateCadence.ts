import { calculateMedian } from '../math/statistics';
import { type Interval, isMoving } from './measureIntervals';

/** A stored median below this counts the steps of one foot. */
const MIN_BOTH_FEET_SPM = 130;
const MIN_PLAUSIBLE_SPM = 60;
const MAX_PLAUSIBLE_SPM = 260;
/** FIT's marker for "no value", which converters copy into GPX and TCX. */
const INVALID_CADENCE = 255;

function isMeasured(cadence: number | null): cadence is number {
  return cadence !== null && cadence > 0 && cadence !== INVALID_CADENCE;
}

/**
 * Returns the median of the moving, non-zero samples, in steps of both feet per
 * minute. `averageCadences` applies only when no sample has a cadence.
 */
export function calculateCadence(
  intervals: Interval[],
  averageCadences: number[],
): number | null {
  const sampleCadences = intervals
    .filter(isMoving)
    .map(interval => interval.sample.cadence)
    .filter(isMeasured);
  const cadences =
    sampleCadences.length > 0
      ? sampleCadences
      : averageCadences.filter(isMeasured);
  if (cadences.length === 0) {
    return null;
  }
  const median = calculateMedian(cadences);
  const cadenceSpm = Math.round(
    median < MIN_BOTH_FEET_SPM ? median * 2 : median,
  );
  return cadenceSpm >= MIN_PLAUSIBLE_SPM && cadenceSpm <= MAX_PLAUSIBLE_SPM
    ? cadenceSpm
    : null;
}
