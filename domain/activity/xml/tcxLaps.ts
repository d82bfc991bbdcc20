import { calculateSum } from '../../math/statistics';
import {
  isMoving,
  measureIntervals,
  sumDistances,
  sumDurations,
} from '../measureIntervals';
import type { Recording, Sample } from '../Recording';

/** The difference between a lap's timer and its points that sampling can explain. */
const TIMER_TOLERANCE_S = 30;
/** The same for a lap's distance, as a ratio. */
const MAX_DISTANCE_RATIO = 1.1;

export interface Lap {
  timeS: number | null;
  distanceM: number | null;
  stepCount: number | null;
  averageCadence: number | null;
  samples: Sample[];
}

export function createLap(): Lap {
  return {
    timeS: null,
    distanceM: null,
    stepCount: null,
    averageCadence: null,
    samples: [],
  };
}

/** Returns the time that the lap's points cover. */
function measureElapsedS({ samples }: Lap): number {
  const timesS = samples.flatMap(sample => sample.timeS ?? []);
  return (timesS.at(-1) ?? 0) - (timesS.at(0) ?? 0);
}

/** Some apps leave a lap's totals at 0 although it has points. */
function isUnmeasured(lap: Lap): boolean {
  return lap.timeS === 0 && measureElapsedS(lap) > TIMER_TOLERANCE_S;
}

/** A timer reads at least the moving time of the lap's points, and at most their elapsed time. */
function isPossibleTimerTime(lap: Lap, timeS: number): boolean {
  const movingS = sumDurations(measureIntervals(lap.samples).filter(isMoving));
  return (
    timeS >= movingS - TIMER_TOLERANCE_S &&
    timeS <= measureElapsedS(lap) + TIMER_TOLERANCE_S
  );
}

/** Returns the distance between the first and the last point of `laps`, along their track. */
function measureDistanceM(laps: Lap[]): number {
  return sumDistances(measureIntervals(laps.flatMap(lap => lap.samples)));
}

/** Long pauses can make either reading of the times possible, and then the distances decide. */
function exceedsPoints(laps: Lap[]): boolean {
  const statedM = calculateSum(laps.map(lap => lap.distanceM ?? 0));
  return (
    laps.some(lap => !isPossibleTimerTime(lap, lap.timeS ?? 0)) ||
    statedM > measureDistanceM(laps) * MAX_DISTANCE_RATIO
  );
}

/** Some converters write running totals: a lap's points then match the increase of its time, not the time itself. */
function hasRunningTotals(laps: Lap[]): boolean {
  const timesS = laps.map(lap => lap.timeS ?? 0);
  return (
    laps.length > 1 &&
    laps.every(
      (lap, index) =>
        lap.samples.length > 0 &&
        isPossibleTimerTime(lap, timesS[index] - (timesS[index - 1] ?? 0)),
    ) &&
    exceedsPoints(laps)
  );
}

/** Returns null unless every lap has a value. */
function sumLapValues(values: (number | null)[]): number | null {
  return values.every(value => value !== null) ? calculateSum(values) : null;
}

/** Weights each lap that has a cadence by its time. */
function calculateAverageCadence(laps: Lap[]): number | null {
  let weightedSum = 0;
  let totalTimeS = 0;
  for (const { averageCadence, timeS } of laps) {
    if (averageCadence && timeS) {
      weightedSum += averageCadence * timeS;
      totalTimeS += timeS;
    }
  }
  return totalTimeS > 0 ? weightedSum / totalTimeS : null;
}

export function addLapTotals(recording: Recording, laps: Lap[]): Recording {
  const averageCadence = calculateAverageCadence(laps);
  if (laps.some(isUnmeasured)) {
    return { ...recording, averageCadence };
  }
  const summedLaps = hasRunningTotals(laps) ? laps.slice(-1) : laps;
  return {
    ...recording,
    totalTimeS: sumLapValues(summedLaps.map(lap => lap.timeS)),
    totalDistanceM: sumLapValues(summedLaps.map(lap => lap.distanceM)),
    totalStepCount: sumLapValues(laps.map(lap => lap.stepCount)),
    averageCadence,
  };
}
