import { calculateMean, calculateSum } from '../math/statistics';
import {
  calculateDistanceM,
  hasPosition,
  type PositionedSample,
} from './position';
import type { Sample } from './Recording';

/** A gap is an unmarked pause when it exceeds both this duration and this multiple of the usual interval. */
const MIN_PAUSE_GAP_S = 300;
const MIN_PAUSE_GAP_RATIO = 60;

/** A jump is a sensor error when it exceeds both this distance and this speed. */
const MIN_JUMP_DISTANCE_M = 500;
const MIN_JUMP_SPEED_MPS = 70;

/** Speed is judged over a window, because positions repeat while moving and drift while standing. */
const MOVEMENT_WINDOW_S = 10;
const MIN_MOVING_SPEED_MPS = 0.5;

/** Below this fraction of the GPS distance, the device's distance sensor has failed. */
const MIN_DEVICE_DISTANCE_RATIO = 0.5;

/** The span from the previous sample to `sample`. A pause has no duration and no distance. */
export interface Interval {
  sample: Sample;
  durationS: number;
  distanceM: number;
  isPause: boolean;
  /** The speed over the surrounding window; null where it cannot be measured. */
  speedMps: number | null;
}

export function isMoving({ speedMps }: Interval): boolean {
  return speedMps === null || speedMps >= MIN_MOVING_SPEED_MPS;
}

export function sumDurations(intervals: Interval[]): number {
  return calculateSum(intervals.map(interval => interval.durationS));
}

export function sumDistances(intervals: Interval[]): number {
  return calculateSum(intervals.map(interval => interval.distanceM));
}

/** Returns the time from the previous timed sample to each sample; 0 where the clock goes back. */
function measureTimeGaps(samples: Sample[]): number[] {
  let previousTimeS = Infinity;
  return samples.map(({ timeS }) => {
    if (timeS === null) {
      return 0;
    }
    const gapS = Math.max(0, timeS - previousTimeS);
    previousTimeS = timeS;
    return gapS;
  });
}

function findPauses(samples: Sample[], gapsS: number[]): boolean[] {
  const shortGapsS = gapsS.filter(gapS => gapS > 0 && gapS <= MIN_PAUSE_GAP_S);
  const usualGapS =
    shortGapsS.length > 0 ? calculateMean(shortGapsS) : Infinity;
  const maxGapS = Math.max(MIN_PAUSE_GAP_S, usualGapS * MIN_PAUSE_GAP_RATIO);
  return samples.map(
    (sample, index) => sample.isAfterPause || gapsS[index] > maxGapS,
  );
}

/** Returns `distanceM`, or 0 when it implies an implausible speed between the two samples. */
function rejectJump(distanceM: number, from: Sample, to: Sample): number {
  if (
    distanceM < MIN_JUMP_DISTANCE_M ||
    from.timeS === null ||
    to.timeS === null ||
    from.timeS === to.timeS
  ) {
    return distanceM;
  }
  return distanceM / Math.abs(to.timeS - from.timeS) > MIN_JUMP_SPEED_MPS
    ? 0
    : distanceM;
}

/** A receiver without a fix can repeat its position, so each step starts where the position last changed. */
function measureGpsDistances(samples: Sample[], pauses: boolean[]): number[] {
  let previous: PositionedSample | null = null;
  return samples.map((sample, index) => {
    if (pauses[index]) {
      previous = null;
    }
    if (!hasPosition(sample)) {
      return 0;
    }
    const from = previous ?? sample;
    const distanceM = calculateDistanceM(from, sample);
    previous = distanceM === 0 ? from : sample;
    return rejectJump(distanceM, from, sample);
  });
}

/** The device's counter can restart at a lap, and reads 0 while its sensor is disconnected. */
function measureDeviceDistances(
  samples: Sample[],
  pauses: boolean[],
): number[] {
  let previous: Sample | null = null;
  return samples.map((sample, index) => {
    if (pauses[index]) {
      previous = null;
    }
    if (
      sample.distanceM === null ||
      (sample.distanceM === 0 && previous?.distanceM)
    ) {
      return 0;
    }
    const from = previous ?? sample;
    const distanceM = sample.distanceM - (from.distanceM ?? 0);
    previous = distanceM === 0 ? from : sample;
    return rejectJump(Math.max(0, distanceM), from, sample);
  });
}

/** Sets `speedMps` for consecutive windows. GPS speed uses displacement, which drift does not add to. */
function assignSpeeds(intervals: Interval[], usesGps: boolean): void {
  let startIndex = 0;
  let durationS = 0;
  let pathM = 0;
  for (let index = 1; index < intervals.length; index += 1) {
    if (intervals[index].isPause) {
      startIndex = index;
      continue;
    }
    durationS += intervals[index].durationS;
    pathM += intervals[index].distanceM;
    const next = intervals.at(index + 1);
    // A long gap can be an automatic pause, so it is not averaged with the movement before it.
    const isWindowEnd =
      !next ||
      next.isPause ||
      Math.max(durationS, next.durationS) >= MOVEMENT_WINDOW_S;
    if (!isWindowEnd) {
      continue;
    }
    const from = intervals[startIndex].sample;
    const to = intervals[index].sample;
    const distanceM =
      usesGps && hasPosition(from) && hasPosition(to)
        ? Math.min(pathM, calculateDistanceM(from, to))
        : pathM;
    for (let member = startIndex + 1; member <= index; member += 1) {
      intervals[member].speedMps = durationS > 0 ? distanceM / durationS : 0;
    }
    startIndex = index;
    durationS = 0;
    pathM = 0;
  }
}

/** Returns one interval for each sample. Distance is the device's own where it has one. */
export function measureIntervals(samples: Sample[]): Interval[] {
  const gapsS = measureTimeGaps(samples);
  const pauses = findPauses(samples, gapsS);
  const gpsDistancesM = measureGpsDistances(samples, pauses);
  const deviceDistancesM = measureDeviceDistances(samples, pauses);
  const usesGps =
    calculateSum(deviceDistancesM) <
    calculateSum(gpsDistancesM) * MIN_DEVICE_DISTANCE_RATIO;
  const distancesM = usesGps ? gpsDistancesM : deviceDistancesM;

  const intervals = samples.map((sample, index): Interval => ({
    sample,
    durationS: pauses[index] ? 0 : gapsS[index],
    distanceM: distancesM[index],
    isPause: pauses[index],
    speedMps: null,
  }));
  if (distancesM.some(distanceM => distanceM > 0)) {
    assignSpeeds(intervals, usesGps);
  }
  return intervals;
}
