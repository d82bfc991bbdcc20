/** Parsers for the section editor's fields. Each returns null for text that is invalid or out of range. */
import { MAX_ACTIVITY_DURATION_S } from '../../model/generation';
import type { Units } from '../../model/user';
import { MAX_CADENCE_RPM, MIN_CADENCE_RPM } from '../../model/workout';
import { getKilometresPerUnit } from '../format/distance';
import { parseDecimal } from '../format/numbers';
import { parseClockS } from '../format/time';
import {
  MAX_PACE_S_PER_KM,
  MIN_PACE_S_PER_KM,
  parseDistanceM,
} from '../run/runInput';

const SECONDS_PER_HOUR = 3600;
const MIN_DISTANCE_M = 10;
/** Low enough to reject "200" typed for 200 m. */
const MAX_DISTANCE_M = 180_000;
const MIN_SPEED_KMH = 1;
const MAX_SPEED_KMH = 100;

export function parseSectionDurationS(text: string): number | null {
  return filterRange(parseClockS(text) ?? 0, 1, MAX_ACTIVITY_DURATION_S);
}

export function parseSectionDistanceM(
  text: string,
  units: Units,
): number | null {
  return filterRange(
    parseDistanceM(text, units) ?? 0,
    MIN_DISTANCE_M,
    MAX_DISTANCE_M,
  );
}

export function parsePaceSPerKm(text: string, units: Units): number | null {
  const paceSPerKm = (parseClockS(text) ?? 0) / getKilometresPerUnit(units);
  return filterRange(paceSPerKm, MIN_PACE_S_PER_KM, MAX_PACE_S_PER_KM);
}

/** Parses km/h or mph, and returns seconds per kilometre. */
export function parseSpeedAsPace(text: string, units: Units): number | null {
  const speedKmh = filterRange(
    (parseDecimal(text) ?? 0) * getKilometresPerUnit(units),
    MIN_SPEED_KMH,
    MAX_SPEED_KMH,
  );
  return speedKmh && SECONDS_PER_HOUR / speedKmh;
}

/** The inverse of `parseSpeedAsPace`, to one decimal place. */
export function formatPaceAsSpeed(paceSPerKm: number, units: Units): string {
  const speed = SECONDS_PER_HOUR / paceSPerKm / getKilometresPerUnit(units);
  return String(Number(speed.toFixed(1)));
}

export function parseCadenceRpm(text: string): number | null {
  return filterRange(
    Math.round(parseDecimal(text) ?? 0),
    MIN_CADENCE_RPM,
    MAX_CADENCE_RPM,
  );
}

function filterRange(value: number, min: number, max: number): number | null {
  return value >= min && value <= max ? value : null;
}
