import type { Activity } from '../../model/activity';
import type { Ride } from '../../model/ride';
import type { Units } from '../../model/user';
import { getRideDurationS } from '../ride/createRide';
import {
  DISTANCE_UNITS,
  formatDistance,
  getKilometresPerUnit,
} from './distance';
import { formatClock } from './time';

const METRES_PER_FOOT = 0.3048;

export function formatElevation(elevationM: number, units: Units): string {
  return units === 'metric'
    ? `${Math.round(elevationM)}\u00a0m`
    : `${Math.round(elevationM / METRES_PER_FOOT)}\u00a0ft`;
}

/** Returns "23.6 km/h" or "14.7 mph". */
export function formatSpeed(speedKmh: number, units: Units): string {
  const speed = Number((speedKmh / getKilometresPerUnit(units)).toFixed(1));
  return `${speed} ${DISTANCE_UNITS[units].speedSymbol}`;
}

function formatDate(timestamp: string): string {
  return new Date(timestamp).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}

/** Returns the date of the recording, or else that of the import. */
export function formatRideDate({ startedAt, createdAt }: Ride): string {
  return startedAt === null
    ? `Added ${formatDate(createdAt)}`
    : formatDate(startedAt);
}

/** Returns "42.6 km · 1:48:20 · 812 m up", without the values that `ride` lacks. */
export function formatRideSummary(ride: Ride, units: Units): string {
  return [
    ride.distanceM !== null && formatDistance(ride.distanceM, units),
    formatClock(ride.finishTimeS ?? getRideDurationS(ride)),
    ride.ascentM !== null && `${formatElevation(ride.ascentM, units)}\u00a0up`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns the date, distance and moving time that `activity` has. */
export function formatActivitySummary(
  { startedAt, distanceM, movingTimeS }: Activity,
  units: Units,
): string {
  return [
    startedAt !== null && formatDate(startedAt),
    distanceM !== null && formatDistance(distanceM, units),
    movingTimeS !== null && formatClock(movingTimeS),
  ]
    .filter(Boolean)
    .join(' · ');
}
