import { type Interval, isMoving } from './measureIntervals';
import { calculateMedian } from './statistics';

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
  const cadences = intervals
    .filter(isMoving)
    .map(interval => interval.sample.cadence);
  const median =
    calculateMedian(cadences.filter(isMeasured)) ??
    calculateMedian(averageCadences.filter(isMeasured));
  if (median === null) {
    return null;
  }
  const cadenceSpm = Math.round(
    median < MIN_BOTH_FEET_SPM ? median * 2 : median,
  );
  return cadenceSpm >= MIN_PLAUSIBLE_SPM && cadenceSpm <= MAX_PLAUSIBLE_SPM
    ? cadenceSpm
    : null;
}
