import type { Activity } from '../../model/activity';
import {
  type ElevationPoint,
  MAX_AVERAGE_SPEED_KMH,
  MAX_RIDE_NAME_LENGTH,
  MIN_AVERAGE_SPEED_KMH,
  type Ride,
} from '../../model/ride';
import { calculateAscent, createProfile } from './createProfile';
import { downsampleProfile } from './downsampleProfile';
import { estimateRouteTimes } from './estimateRouteTimes';
import { segmentProfile } from './segmentProfile';
import { DEFAULT_BPM_BY_TERRAIN } from './terrainBpm';

const KMH_PER_MPS = 3.6;
/** The first half of an emoji that truncation has split. */
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

export interface RideOptions extends Pick<Ride, 'id' | 'createdAt'> {
  /** Required when the activity's `movingTimeS` is null, and otherwise ignored. */
  averageSpeedKmh?: number;
}

type RideTerrain = Pick<Ride, 'ascentM' | 'points' | 'segments'>;

/** Returns the whole seconds that `distanceM` takes at `averageSpeedKmh`. */
export function estimateDurationS(
  distanceM: number,
  averageSpeedKmh: number | undefined,
): number {
  if (
    !averageSpeedKmh ||
    averageSpeedKmh < MIN_AVERAGE_SPEED_KMH ||
    averageSpeedKmh > MAX_AVERAGE_SPEED_KMH
  ) {
    throw new RangeError(
      `averageSpeedKmh must be from ${MIN_AVERAGE_SPEED_KMH} to ${MAX_AVERAGE_SPEED_KMH}, received ${averageSpeedKmh}`,
    );
  }
  return Math.max(1, Math.round((distanceM * KMH_PER_MPS) / averageSpeedKmh));
}

function createFlatTerrain(durationS: number): RideTerrain {
  return {
    ascentM: null,
    points: [],
    segments: [
      {
        startS: 0,
        endS: durationS,
        type: 'cruise',
        gradePct: 0,
        bpm: DEFAULT_BPM_BY_TERRAIN.cruise,
      },
    ],
  };
}

function analyzeTerrain(activity: Activity, durationS: number): RideTerrain {
  const recordedProfile = createProfile(activity.points);
  if (recordedProfile.length === 0) {
    return createFlatTerrain(durationS);
  }
  const hasPointTimes = recordedProfile.some(sample => sample.tS >= 1);
  const profile = hasPointTimes
    ? recordedProfile
    : estimateRouteTimes(recordedProfile, durationS);
  return {
    ascentM: Math.round(activity.deviceAscentM ?? calculateAscent(profile)),
    points: downsampleProfile(profile, activity.points),
    segments: segmentProfile(profile),
  };
}

/** Segments and downsamples `activity`. Without elevation, the ride is one cruise segment and has no points. */
export function createRide(
  activity: Activity,
  { id, createdAt, averageSpeedKmh }: RideOptions,
): Ride {
  const durationS =
    activity.movingTimeS ??
    estimateDurationS(activity.distanceM ?? 0, averageSpeedKmh);
  return {
    id,
    name: activity.name
      .slice(0, MAX_RIDE_NAME_LENGTH)
      .replace(TRAILING_HIGH_SURROGATE, ''),
    fileType: activity.isFromZip ? 'zip' : activity.fileType,
    distanceM:
      activity.distanceM === null ? null : Math.round(activity.distanceM),
    ...analyzeTerrain(activity, durationS),
    createdAt,
  };
}

export function getRideDurationS({ segments }: Ride): number {
  return segments[segments.length - 1].endS;
}

/** Returns the profile without coordinates, for the chart and for a playlist that may be shared. */
export function getElevationPoints({ points }: Ride): ElevationPoint[] {
  return points.flatMap(({ tS, eleM }) => (eleM === null ? [] : { tS, eleM }));
}
