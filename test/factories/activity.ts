import { createSampleFile } from '../../dev/activities/sampleActivities';
import {
  type Leg,
  simulateTrack,
  START_TIME_S,
} from '../../dev/activities/simulateTrack';
import { parseActivityFile } from '../../domain/activity/parseActivityFile';
import type { Activity, ActivityPoint } from '../../model/activity';

/** Imports `content` under a file name that reveals nothing about it. */
export function parseContent(
  content: string | Uint8Array,
): Promise<Activity[]> {
  return parseActivityFile(createSampleFile('download', content));
}

/** Returns one point every 5 s. */
export function createActivityPoints(legs: Leg[]): ActivityPoint[] {
  return simulateTrack(legs).map(
    ({ lat, lon, eleM, distanceM, timeS }, index, points) => ({
      lat,
      lon,
      eleM,
      distanceM,
      tS: timeS - START_TIME_S,
      isAfterPause: false,
      isStanding: distanceM === points[index - 1]?.distanceM,
    }),
  );
}

export function createRideActivity(
  points: ActivityPoint[],
  overrides: Partial<Activity> = {},
): Activity {
  return {
    name: 'Ride',
    fileType: 'gpx',
    isFromZip: false,
    sport: 'ride',
    startedAt: null,
    distanceM: points[points.length - 1].distanceM,
    movingTimeS: points[points.length - 1].tS,
    cadenceSpm: null,
    deviceAscentM: null,
    isPlanned: false,
    isTruncated: false,
    points,
    ...overrides,
  };
}
