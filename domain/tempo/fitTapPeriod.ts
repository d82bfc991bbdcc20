import { findMaxBy } from '../math/extrema';
import { fitSlope } from '../math/fitSlope';
import { calculateSum } from '../math/statistics';

/** 400 BPM. A shorter interval is a double touch. */
const MIN_PERIOD_MS = 150;
/** Only the latest intervals are tried as the period. */
const MAX_CANDIDATE_COUNT = 8;
/** The relative deviation from the period within which a tap is the next beat. */
const BEAT_TOLERANCE = 0.3;

/** The times of taps on consecutive beats. A missed tap or a pause ends a run. */
type Run = number[];

/**
 * Finds the interval that links the most of the increasing `timesMs` into runs, and returns the
 * least-squares period of those runs. Returns null if all the taps are too close to be beats.
 */
export function fitTapPeriod(timesMs: readonly number[]): number | null {
  const runsByCandidate = listIntervals(timesMs)
    .filter(intervalMs => intervalMs >= MIN_PERIOD_MS)
    .slice(-MAX_CANDIDATE_COUNT)
    // The shorter period wins a tie, because the longer one spans a missed tap.
    .sort((first, second) => first - second)
    .map(periodMs => findRuns(timesMs, periodMs));
  if (runsByCandidate.length === 0) {
    return null;
  }
  const bestRuns = findMaxBy(runsByCandidate, countLinks);
  // One interval is an imprecise period, so the taps are linked again with the fitted one.
  return fitCommonPeriod(findRuns(timesMs, fitCommonPeriod(bestRuns)));
}

export function listIntervals(timesMs: readonly number[]): number[] {
  return timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
}

function countLinks(runs: Run[]): number {
  return calculateSum(runs.map(run => run.length - 1));
}

/** A spurious tap is in no run. */
function findRuns(timesMs: readonly number[], periodMs: number): Run[] {
  const runs: Run[] = [];
  let remainingTimesMs = timesMs;
  while (remainingTimesMs.length > 0) {
    const run = followRun(remainingTimesMs, periodMs);
    runs.push(run);
    remainingTimesMs = remainingTimesMs.filter(timeMs => !run.includes(timeMs));
  }
  return runs.filter(run => run.length > 1);
}

/** Starts at the first tap, and continues with the tap nearest to one period later. */
function followRun(timesMs: readonly number[], periodMs: number): Run {
  const [startMs] = timesMs;
  const errorsMs = timesMs.map(timeMs => Math.abs(timeMs - startMs - periodMs));
  const minErrorMs = Math.min(...errorsMs);
  if (minErrorMs > BEAT_TOLERANCE * periodMs) {
    return [startMs];
  }
  return [
    startMs,
    ...followRun(timesMs.slice(errorsMs.indexOf(minErrorMs)), periodMs),
  ];
}

/** The variance of the slope through n taps is inversely proportional to n³ - n. */
function fitCommonPeriod(runs: Run[]): number {
  const weights = runs.map(({ length }) => length ** 3 - length);
  const weightedPeriodsMs = runs.map(
    (run, index) => weights[index] * fitSlope([...run.keys()], run),
  );
  return calculateSum(weightedPeriodsMs) / calculateSum(weights);
}
