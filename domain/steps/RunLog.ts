import { READING_INTERVAL_S, type StepEstimate } from './StepReading';
import { isInStep } from './stepTempo';

const MIN_SUMMARY_RUNNING_S = 60;
/** Ten minutes. */
const MAX_RECENT_READING_COUNT = 600;

/** The totals count only the time spent running. */
export interface RunLog {
  runningS: number;
  inStepS: number;
  stepCount: number;
  /** One value for each of the latest readings. Null is a walk or a stop. */
  recentCadencesSpm: (number | null)[];
}

export const EMPTY_RUN_LOG: RunLog = {
  runningS: 0,
  inStepS: 0,
  stepCount: 0,
  recentCadencesSpm: [],
};

/** `musicSpm` is the cadence that matches the beat that is heard. */
export function appendEstimate(
  log: RunLog,
  estimate: StepEstimate,
  musicSpm: number,
): RunLog {
  const cadenceSpm = estimate.gait === 'run' ? estimate.cadenceSpm : null;
  const recentCadencesSpm = [...log.recentCadencesSpm, cadenceSpm].slice(
    -MAX_RECENT_READING_COUNT,
  );
  if (cadenceSpm === null) {
    return { ...log, recentCadencesSpm };
  }
  return {
    runningS: log.runningS + READING_INTERVAL_S,
    inStepS:
      log.inStepS + (isInStep(cadenceSpm, musicSpm) ? READING_INTERVAL_S : 0),
    stepCount: log.stepCount + (cadenceSpm * READING_INTERVAL_S) / 60,
    recentCadencesSpm,
  };
}

export function hasSummary({ runningS }: RunLog): boolean {
  return runningS >= MIN_SUMMARY_RUNNING_S;
}

/** Returns whole steps per minute, or NaN before any running. */
export function calculateMeanCadence({ stepCount, runningS }: RunLog): number {
  return Math.round((60 * stepCount) / runningS);
}
