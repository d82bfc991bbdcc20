import type { Units } from '../../model/user';
import { formatClock } from './time';

export const DISTANCE_UNITS: Record<
  Units,
  { symbol: string; speedSymbol: string; lengthM: number }
> = {
  metric: { symbol: 'km', speedSymbol: 'km/h', lengthM: 1000 },
  imperial: { symbol: 'mi', speedSymbol: 'mph', lengthM: 1609.344 },
};

/** Returns kilometres or miles, rounded to `decimalCount` places. */
export function convertDistance(
  distanceM: number,
  units: Units,
  decimalCount = 2,
): number {
  return Number(
    (distanceM / DISTANCE_UNITS[units].lengthM).toFixed(decimalCount),
  );
}

/** Returns "42.6 km" or "26.5 mi". */
export function formatDistance(distanceM: number, units: Units): string {
  return `${convertDistance(distanceM, units, 1)} ${DISTANCE_UNITS[units].symbol}`;
}

export function getKilometresPerUnit(units: Units): number {
  return DISTANCE_UNITS[units].lengthM / DISTANCE_UNITS.metric.lengthM;
}

/** Returns the time per kilometre or mile, as m:ss. */
export function formatPace(paceSPerKm: number, units: Units): string {
  return formatClock(paceSPerKm * getKilometresPerUnit(units));
}

/** Returns "5:00 /km". */
export function formatPaceWithUnit(paceSPerKm: number, units: Units): string {
  return `${formatPace(paceSPerKm, units)}\u00a0/${DISTANCE_UNITS[units].symbol}`;
}
