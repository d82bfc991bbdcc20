import { calculateMean } from '../math/statistics';
import { fitTapPeriod, listIntervals } from './fitTapPeriod';

export const MIN_TAP_COUNT = 4;
/** A longer gap between two taps starts a new measurement. */
export const TAP_TIMEOUT_MS = 2500;

const MS_PER_MINUTE = 60_000;
/** Bounds the work for one tap. */
const MAX_FITTED_TAP_COUNT = 64;
/** The relative difference from which intervals belong to another tempo. */
const TEMPO_CHANGE_FRACTION = 0.12;

/** Returns the taps of the current measurement after a tap at `timeMs`. */
export function addTap(
  tapTimesMs: readonly number[],
  timeMs: number,
): readonly number[] {
  const intervalMs = timeMs - (tapTimesMs.at(-1) ?? -Infinity);
  if (intervalMs === 0) {
    return tapTimesMs;
  }
  if (intervalMs < 0 || intervalMs > TAP_TIMEOUT_MS) {
    return [timeMs];
  }
  const timesMs = [...tapTimesMs, timeMs];
  return hasTempoChanged(timesMs) ? timesMs.slice(-MIN_TAP_COUNT) : timesMs;
}

/**
 * Returns the unrounded BPM of the increasing `tapTimesMs`, allowing for missed and spurious taps, or
 * null for fewer than MIN_TAP_COUNT taps.
 */
export function calculateTapTempo(
  tapTimesMs: readonly number[],
): number | null {
  const periodMs = estimatePeriod(tapTimesMs);
  return periodMs === null ? null : MS_PER_MINUTE / periodMs;
}

/** Whether the last MIN_TAP_COUNT taps agree with each other, and none with the earlier tempo. */
function hasTempoChanged(timesMs: readonly number[]): boolean {
  const earlierPeriodMs = estimatePeriod(timesMs.slice(0, -MIN_TAP_COUNT));
  if (earlierPeriodMs === null) {
    return false;
  }
  const intervalsMs = listIntervals(timesMs.slice(-MIN_TAP_COUNT));
  const meanMs = calculateMean(intervalsMs);
  return intervalsMs.every(
    intervalMs =>
      isSameTempo(intervalMs, meanMs) &&
      !isSameTempo(intervalMs, earlierPeriodMs),
  );
}

function isSameTempo(intervalMs: number, periodMs: number): boolean {
  return Math.abs(intervalMs / periodMs - 1) < TEMPO_CHANGE_FRACTION;
}

function estimatePeriod(timesMs: readonly number[]): number | null {
  return timesMs.length < MIN_TAP_COUNT
    ? null
    : fitTapPeriod(timesMs.slice(-MAX_FITTED_TAP_COUNT));
}
