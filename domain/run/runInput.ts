import { MAX_ACTIVITY_DURATION_S } from '../../model/generation';
import type { Units } from '../../model/user';
import { DISTANCE_UNITS } from '../format/distance';
import { parseDecimal } from '../format/numbers';
import { calculatePace } from './cadence';

/** Faster than a 100 m world record. */
export const MIN_PACE_S_PER_KM = 90;
export const MAX_PACE_S_PER_KM = 3600;

export const RACES = [
  { name: '5K', distanceM: 5000 },
  { name: '10K', distanceM: 10_000 },
  { name: 'Half', distanceM: 21_097.5 },
  { name: 'Marathon', distanceM: 42_195 },
];

/** Returns null unless `text` is a positive number. */
export function parseDistanceM(text: string, units: Units): number | null {
  const distance = parseDecimal(text);
  return distance ? distance * DISTANCE_UNITS[units].lengthM : null;
}

/** Returns the message for an implausible goal, or null. */
export function findGoalError(
  distanceM: number,
  goalTimeS: number,
): string | null {
  if (goalTimeS > MAX_ACTIVITY_DURATION_S) {
    return 'A playlist can cover up to 24 hours.';
  }
  const paceSPerKm = calculatePace(distanceM, goalTimeS);
  if (paceSPerKm < MIN_PACE_S_PER_KM) {
    return 'Too fast for that distance. Write hours like 1:45:00.';
  }
  return paceSPerKm > MAX_PACE_S_PER_KM
    ? 'Too slow for that distance. Write minutes like 50:00.'
    : null;
}
