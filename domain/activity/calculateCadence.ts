import { calculateMedian } from '../math/statistics';
import { type Interval, isMoving } from './measureIntervals';
import type { Recording } from './Recording';
import { hasCyclingSpeed } from './sport';

/** Twice this value exceeds any sustainable cadence. */
const MAX_PER_LEG_CADENCE = 120;
/** Step length grows with the square root of speed: 0.7 m at a walk and 1.07 m at 3 m/s. */
const STEP_LENGTH_AT_1_MPS_M = 0.62;
/** A per-leg cadence implies twice the typical step length, and at least this multiple. */
const MIN_PER_LEG_STEP_RATIO = 1.3;
/** A pedal or swimming stroke covers more than this multiple of the typical step length. */
const MAX_ON_FOOT_STEP_RATIO = 1.15;
const MIN_PLAUSIBLE_SPM = 60;
const MAX_PLAUSIBLE_SPM = 260;
/** FIT's marker for "no value", which converters copy into GPX and TCX. */
const INVALID_CADENCE = 255;

function isMeasured(cadence: number | null): cadence is number {
  return cadence !== null && cadence > 0 && cadence !== INVALID_CADENCE;
}

/** Returns the step length that `cadenceSpm` implies, relative to the typical one at `speedMps`. */
function calculateStepRatio(cadenceSpm: number, speedMps: number): number {
  const stepLengthM = (speedMps * 60) / cadenceSpm;
  return stepLengthM / (STEP_LENGTH_AT_1_MPS_M * Math.sqrt(speedMps));
}

/** Returns the median moving speed; null where the samples have no distance. */
function measureSpeedMps(intervals: Interval[]): number | null {
  const speedsMps = intervals
    .filter(isMoving)
    .flatMap(interval => interval.speedMps ?? []);
  return speedsMps.length > 0 ? calculateMedian(speedsMps) : null;
}

function convertToBothFeet(cadence: number, intervals: Interval[]): number {
  if (cadence > MAX_PER_LEG_CADENCE) {
    return cadence;
  }
  const speedMps = measureSpeedMps(intervals);
  const isPerLeg =
    speedMps === null ||
    calculateStepRatio(cadence, speedMps) >= MIN_PER_LEG_STEP_RATIO;
  return isPerLeg ? cadence * 2 : cadence;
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
    return convertToBothFeet(calculateMedian(sampleCadences), intervals);
  }
  if (isMeasured(averageCadence)) {
    return convertToBothFeet(averageCadence, intervals);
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

/** True when `cadenceSpm` implies the steps of a walker or a runner, whatever sport the file declares. */
export function isOnFoot(cadenceSpm: number, intervals: Interval[]): boolean {
  const speedMps = measureSpeedMps(intervals);
  return (
    speedMps !== null &&
    !hasCyclingSpeed(intervals) &&
    calculateStepRatio(cadenceSpm, speedMps) <= MAX_ON_FOOT_STEP_RATIO
  );
}
