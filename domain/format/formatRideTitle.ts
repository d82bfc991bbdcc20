import type { Ride } from '../../model/ride';
import type { Units } from '../../model/user';
import { formatDistance } from './distance';

/** One word with a digit or an underscore, such as "18234567890_ACTIVITY". */
const GENERATED_NAME_PATTERN = /^\S*[\d_]\S*$/;
/** A shorter name with a digit, such as "A66", is probably the rider's own. */
const MIN_GENERATED_NAME_LENGTH = 8;

/** Returns the ride's name, or "42.6 km ride" if a device generated that name. */
export function formatRideTitle(
  ride: Pick<Ride, 'name' | 'distanceM'>,
  units: Units,
): string {
  const name = ride.name.trim();
  const isGenerated =
    name.length >= MIN_GENERATED_NAME_LENGTH &&
    GENERATED_NAME_PATTERN.test(name);
  if (name && !isGenerated) {
    return name;
  }
  return ride.distanceM
    ? `${formatDistance(ride.distanceM, units)} ride`
    : 'Ride';
}
