import { calculateSum } from '../../math/statistics';
import type { Recording } from '../Recording';

/** The difference between a lap's timer and its points that sampling can explain. */
const TIMER_TOLERANCE_S = 30;

export interface Lap {
  timeS: number | null;
  distanceM: number | null;
  stepCount: number | null;
  averageCadence: number | null;
  trackCount: number;
  firstPointTimeS: number | null;
  lastPointTimeS: number | null;
}

export function createLap(): Lap {
  return {
    timeS: null,
    distanceM: null,
    stepCount: null,
    averageCadence: null,
    trackCount: 0,
    firstPointTimeS: null,
    lastPointTimeS: null,
  };
}

/** Returns the time that the lap's points cover. */
function measureElapsedS({ firstPointTimeS, lastPointTimeS }: Lap): number {
  return (lastPointTimeS ?? 0) - (firstPointTimeS ?? 0);
}

/** Some apps leave a lap's totals at 0 although it has points. */
function isUnmeasured(lap: Lap): boolean {
  return lap.timeS === 0 && measureElapsedS(lap) > TIMER_TOLERANCE_S;
}

function matchesElapsedTime(lap: Lap, timeS: number): boolean {
  return Math.abs(timeS - measureElapsedS(lap)) <= TIMER_TOLERANCE_S;
}

/** Some converters write running totals: a lap's points then match the increase of its time, not the time itself. */
function hasRunningTotals(laps: Lap[]): boolean {
  const timesS = laps.map(lap => lap.timeS ?? 0);
  return (
    laps.some((lap, index) => !matchesElapsedTime(lap, timesS[index])) &&
    laps.every(
      (lap, index) =>
        lap.firstPointTimeS !== null &&
        matchesElapsedTime(lap, timesS[index] - (timesS[index - 1] ?? 0)),
    )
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
