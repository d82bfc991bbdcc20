/**
 * Finds golf swings in inertial data. Each peak of angular speed is a candidate downswing. The
 * rotation before it is projected on its principal axis, where a swing is a slow negative lobe
 * (the backswing) followed by a fast positive lobe (the downswing).
 */
import type { SwingKind } from '../../../model/swing';
import { calculateMean } from '../../math/statistics';
import {
  createDetectedSwing,
  type DetectedSwing,
  type SwingIndices,
} from '../DetectedSwing';
import {
  findMaximumIndex,
  findPeakIndices,
  findPreviousIndexBelow,
  type Signal,
  sliceSignal,
} from '../signal';
import { splitAtGaps } from '../splitAtGaps';
import type { MotionSample } from './MotionSample';
import {
  countMotionSamples,
  createMotionSignals,
  MOTION_RATE_HZ,
  type MotionSignals,
  projectOnPrincipalAxis,
} from './motionSignals';

type Range = readonly [minimum: number, maximum: number];

interface SwingLimits {
  minPeakSpeedRadPerS: number;
  backswingAngleRad: Range;
  backswingS: Range;
  downswingS: Range;
}

export const SWING_LIMITS: Record<SwingKind, SwingLimits> = {
  full: {
    minPeakSpeedRadPerS: 5,
    backswingAngleRad: [0.8, 6],
    backswingS: [0.35, 2.2],
    downswingS: [0.12, 0.7],
  },
  putt: {
    minPeakSpeedRadPerS: 0.3,
    backswingAngleRad: [0.05, 0.8],
    backswingS: [0.35, 1.5],
    downswingS: [0.15, 0.8],
  },
};

/** A slower peak within this time belongs to the same swing. */
const PEAK_SEPARATION_S = 1;
/** The analyzed range around a peak: the longest swing with its address, and the follow-through. */
const WINDOW_BEFORE_PEAK_S = 3.5;
const WINDOW_AFTER_PEAK_S = 0.8;
/** The time from takeaway to impact of a typical swing. */
const AXIS_WINDOW_S = 1.2;
/** Half of the slowest backswing, and a pause at the top. */
const BACKSWING_PEAK_WINDOW_S = 1.5;
/** The time before takeaway that must be still, and the part of it that must be recorded. */
const ADDRESS_WINDOW_S = 0.4;
const MIN_ADDRESS_S = 0.2;
/** The acceleration can peak this long after the angular speed. */
const IMPACT_SEARCH_MARGIN_S = 0.1;
/** Fractions of a lobe's peak rate at which it starts. */
const TOP_THRESHOLD = 0.01;
const TAKEAWAY_THRESHOLD = 0.08;
/** The follow-through can be faster than impact, so the first peak above this fraction counts. */
const IMPACT_THRESHOLD = 0.8;
/** The mean speed at address as a fraction of the backswing's peak. A waggle stays below it. */
const MAX_ADDRESS_SPEED_RATIO = 0.35;
/** The part of a backswing's rotation that is backwards about one axis. Handling a phone turns it back and forth. */
const MIN_BACKWARD_FRACTION = 0.5;
/** The speed against the direction of impact during the finish, as a fraction of the peak. */
const MAX_REBOUND_RATIO = 0.6;

function isInRange(value: number, [minimum, maximum]: Range): boolean {
  return value >= minimum && value <= maximum;
}

function findCandidateIndices(angularSpeed: Signal, kind: SwingKind): number[] {
  const radius = countMotionSamples(PEAK_SEPARATION_S);
  return findPeakIndices(angularSpeed).filter(
    index =>
      angularSpeed[index] >= SWING_LIMITS[kind].minPeakSpeedRadPerS &&
      angularSpeed[index] >=
        angularSpeed[
          findMaximumIndex(angularSpeed, index - radius, index + radius)
        ],
  );
}

/** A putter is at the ball when it has turned back through the angle of the backswing. */
function findPuttImpact(
  rate: Signal,
  takeawayIndex: number,
  topIndex: number,
): number | undefined {
  let rateSum = 0;
  for (let index = takeawayIndex; index < rate.length; index++) {
    rateSum += rate[index];
    if (index > topIndex && rateSum >= 0) {
      return index;
    }
  }
  return undefined;
}

/**
 * Angular speed and centripetal acceleration both peak at the bottom of the arc. Their sum still
 * has a peak when one sensor saturates. The angle is of no use here, because the forearms roll.
 */
function findFullSwingImpact(
  signals: MotionSignals,
  topIndex: number,
  peakIndex: number,
): number | undefined {
  const endIndex = peakIndex + countMotionSamples(IMPACT_SEARCH_MARGIN_S);
  const [speed, acceleration] = [
    signals.angularSpeed,
    signals.acceleration,
  ].map(signal => {
    const downswing = signal.slice(topIndex, endIndex);
    const maximum = Math.max(...downswing, Number.EPSILON);
    return downswing.map(value => value / maximum);
  });
  const intensity = speed.map((value, index) => value + acceleration[index]);
  const threshold = IMPACT_THRESHOLD * Math.max(...intensity);
  const offset = findPeakIndices(intensity).find(
    index => intensity[index] >= threshold,
  );
  return offset === undefined ? undefined : topIndex + offset;
}

/** A golfer holds the finish. Waving and shaking turn back at about the same speed. */
function isOscillation(
  { rotation, angularSpeed }: MotionSignals,
  peakIndex: number,
): boolean {
  const minimumProduct = -MAX_REBOUND_RATIO * angularSpeed[peakIndex] ** 2;
  return angularSpeed.some(
    (_, index) =>
      index > peakIndex &&
      rotation.reduce((sum, axis) => sum + axis[index] * axis[peakIndex], 0) <
        minimumProduct,
  );
}

function isPlausibleSwing(
  { takeawayIndex, topIndex, impactIndex }: SwingIndices,
  rate: Signal,
  angularSpeed: Signal,
  limits: SwingLimits,
): boolean {
  const backswingS = (topIndex - takeawayIndex) / MOTION_RATE_HZ;
  const downswingS = (impactIndex - topIndex) / MOTION_RATE_HZ;
  const backswingRate = rate.slice(takeawayIndex, topIndex);
  const meanBackwardRate = -calculateMean(backswingRate);
  const meanBackswingSpeed = calculateMean(
    angularSpeed.slice(takeawayIndex, topIndex),
  );
  const backswingPeak = -Math.min(...backswingRate);
  const downswingPeak = Math.max(...rate.slice(topIndex, impactIndex + 1));
  const addressSpeed = calculateMean(
    sliceSignal(
      angularSpeed,
      takeawayIndex - countMotionSamples(ADDRESS_WINDOW_S),
      takeawayIndex + 1,
    ),
  );
  return (
    takeawayIndex >= countMotionSamples(MIN_ADDRESS_S) &&
    isInRange(backswingS, limits.backswingS) &&
    isInRange(downswingS, limits.downswingS) &&
    isInRange(meanBackwardRate * backswingS, limits.backswingAngleRad) &&
    meanBackwardRate > MIN_BACKWARD_FRACTION * meanBackswingSpeed &&
    downswingS < backswingS &&
    downswingPeak > backswingPeak &&
    addressSpeed < MAX_ADDRESS_SPEED_RATIO * backswingPeak
  );
}

function analyzeCandidate(
  signals: MotionSignals,
  peakIndex: number,
  kind: SwingKind,
  startTimeS: number,
): DetectedSwing | null {
  const rate = projectOnPrincipalAxis(
    signals.rotation,
    peakIndex - countMotionSamples(AXIS_WINDOW_S),
    peakIndex + 1,
  );
  const downswingPeakIndex = findMaximumIndex(
    rate,
    peakIndex - countMotionSamples(AXIS_WINDOW_S),
    peakIndex + 1,
  );
  const topIndex = findPreviousIndexBelow(
    rate,
    downswingPeakIndex,
    TOP_THRESHOLD * rate[downswingPeakIndex],
  );

  const reverseRate = rate.map(value => -value);
  const backswingPeakIndex = findMaximumIndex(
    reverseRate,
    topIndex - countMotionSamples(BACKSWING_PEAK_WINDOW_S),
    topIndex,
  );
  const takeawayIndex = findPreviousIndexBelow(
    reverseRate,
    backswingPeakIndex,
    TAKEAWAY_THRESHOLD * reverseRate[backswingPeakIndex],
  );

  const impactIndex =
    kind === 'putt'
      ? findPuttImpact(rate, takeawayIndex, topIndex)
      : findFullSwingImpact(signals, topIndex, peakIndex);
  if (
    impactIndex === undefined ||
    (kind === 'full' && isOscillation(signals, peakIndex))
  ) {
    return null;
  }
  const indices = { takeawayIndex, topIndex, impactIndex };
  return isPlausibleSwing(
    indices,
    rate,
    signals.angularSpeed,
    SWING_LIMITS[kind],
  )
    ? createDetectedSwing(indices, rate, startTimeS, MOTION_RATE_HZ)
    : null;
}

function detectInRun(
  samples: readonly MotionSample[],
  kind: SwingKind,
): DetectedSwing[] {
  const signals = createMotionSignals(samples);
  const swings: DetectedSwing[] = [];
  for (const peakIndex of findCandidateIndices(signals.angularSpeed, kind)) {
    const startIndex = Math.max(
      0,
      peakIndex - countMotionSamples(WINDOW_BEFORE_PEAK_S),
    );
    const sliceWindow = (signal: Signal): Signal =>
      signal.slice(
        startIndex,
        peakIndex + countMotionSamples(WINDOW_AFTER_PEAK_S),
      );
    const windowSignals = {
      rotation: signals.rotation.map(sliceWindow),
      angularSpeed: sliceWindow(signals.angularSpeed),
      acceleration: sliceWindow(signals.acceleration),
    };
    const startTimeS = samples[0].timeS + startIndex / MOTION_RATE_HZ;
    const swing = analyzeCandidate(
      windowSignals,
      peakIndex - startIndex,
      kind,
      startTimeS,
    );
    // A saturated gyroscope gives one swing several equal peaks.
    if (
      swing &&
      swing.takeawayTimeS > (swings.at(-1)?.impactTimeS ?? -Infinity)
    ) {
      swings.push(swing);
    }
  }
  return swings;
}

/** Returns the swings in `samples`, in recording order. The sample rate may be uneven. */
export function detectMotionSwings(
  samples: readonly MotionSample[],
  kind: SwingKind,
): DetectedSwing[] {
  return splitAtGaps(samples).flatMap(run => detectInRun(run, kind));
}
