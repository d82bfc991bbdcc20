import type { Activity } from '../../model/activity';
import type { Ride } from '../../model/ride';

const TRUNCATED_NOTICE = 'This file is cut off, so the end may be missing.';

/** Returns what to tell the runner about values that `activity` lacks. */
export function listRunNotices(activity: Activity): string[] {
  return [
    activity.cadenceSpm === null && 'No cadence in file',
    activity.movingTimeS === null && 'No time in file, so your pace is kept.',
    activity.distanceM === null && 'No distance in file, so your pace is kept.',
    activity.isTruncated && TRUNCATED_NOTICE,
  ].filter(notice => notice !== false);
}

/** Returns what to tell the rider. A stored ride has no `activity`. */
export function listRideNotices(ride: Ride, activity?: Activity): string[] {
  return [
    ride.ascentM === null &&
      'No elevation in file, so the whole ride is one cruise section.',
    activity?.isTruncated === true && TRUNCATED_NOTICE,
  ].filter(notice => notice !== false);
}
