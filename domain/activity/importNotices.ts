import type { Activity } from '../../model/activity';
import type { Ride } from '../../model/ride';
import { formatMinutes } from '../format/time';
import { getRideDurationS, measureUntrackedTimeS } from '../ride/createRide';

/** Shorter stops, as at a few junctions, need no explanation. */
const MIN_REPORTED_STANDING_TIME_S = 120;

function describeTruncation({ movingTimeS }: Activity): string {
  const readPart =
    movingTimeS !== null && movingTimeS >= 60
      ? `first ${formatMinutes(movingTimeS)}`
      : 'start';
  return `This file is cut off or damaged. Only the ${readPart} could be read.`;
}

/** Returns what to tell the runner about values that `activity` lacks. */
export function listRunNotices(activity: Activity): string[] {
  return [
    activity.cadenceSpm === null && 'No cadence in file',
    activity.movingTimeS === null && 'No time in file, so your pace is kept.',
    activity.distanceM === null && 'No distance in file, so your pace is kept.',
    activity.isTruncated && describeTruncation(activity),
  ].filter(notice => notice !== false);
}

/** Returns what to tell the rider about the differences between `activity` and the `ride` made from it. */
export function listRideNotices(ride: Ride, activity: Activity): string[] {
  const untrackedS =
    ride.ascentM === null ? 0 : measureUntrackedTimeS(activity);
  const standingS = activity.isPlanned
    ? 0
    : (activity.movingTimeS ?? 0) - getRideDurationS(ride);
  return [
    activity.isTruncated && describeTruncation(activity),
    untrackedS > 0 &&
      `The track stops ${formatMinutes(untrackedS)} early, so the rest is one cruise section.`,
    standingS >= MIN_REPORTED_STANDING_TIME_S &&
      `${formatMinutes(standingS)} of stops left out, so the music follows your riding time.`,
  ].filter(notice => notice !== false);
}
