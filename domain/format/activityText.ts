import type { Activity } from '../../model/activity';
import type { Ride } from '../../model/ride';
import type { Units } from '../../model/user';
import { getRideDurationS } from '../ride/createRide';
import { formatDistance } from './distance';
import { formatClock } from './time';

const METRES_PER_FOOT = 0.3048;

export function formatElevation(elevationM: number, units: Units): string {
  return units === 'metric'
    ? `${Math.round(elevationM)} m`
    : `${Math.round(elevationM / METRES_PER_FOOT)} ft`;
}

/** Returns "42.6 km · 1:48:20 · 812 m up", without the values that `ride` lacks. */
export function formatRideSummary(ride: Ride, units: Units): string {
  return [
    ride.distanceM !== null && formatDistance(ride.distanceM, units),
    formatClock(getRideDurationS(ride)),
    ride.ascentM !== null && `${formatElevation(ride.ascentM, units)} up`,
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
    startedAt !== null &&
      new Date(startedAt).toLocaleDateString(undefined, {
        day: 'numeric',
        month: 'short',
        year: 'numeric',
      }),
    distanceM !== null && formatDistance(distanceM, units),
    movingTimeS !== null && formatClock(movingTimeS),
  ]
    .filter(Boolean)
    .join(' · ');
}
