import type { Activity } from '../../model/activity';
import {
  type ElevationPoint,
  MAX_AVERAGE_SPEED_KMH,
  MAX_RIDE_NAME_LENGTH,
  MIN_AVERAGE_SPEED_KMH,
  type Ride,
} from '../../model/ride';
import { truncateText } from '../format/truncateText';
import {
  calculateAscent,
  createProfile,
  type ProfileSample,
} from './createProfile';
import { downsampleProfile } from './downsampleProfile';
import { estimateRouteTimes } from './estimateRouteTimes';
import { removeStandingTime } from './removeStandingTime';
import { MIN_SEGMENT_DURATION_S, segmentProfile } from './segmentProfile';
import { DEFAULT_BPM_BY_TERRAIN } from './terrainBpm';

const KMH_PER_MPS = 3.6;

export interface RideOptions extends Pick<Ride, 'id' | 'createdAt'> {
  /** Required for a planned route, and otherwise ignored. */
  averageSpeedKmh?: number;
}

type RideTerrain = Pick<Ride, 'ascentM' | 'points' | 'segments'>;

export function calculateSpeedKmh(
  distanceM: number,
  durationS: number,
): number {
  return (distanceM / durationS) * KMH_PER_MPS;
}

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

/** Returns the part of the device's total time that the points of `activity` do not cover. */
export function measureUntrackedTimeS({
  isPlanned,
  movingTimeS,
  points,
}: Activity): number {
  const trackedS = points.at(-1)?.tS ?? 0;
  const untrackedS = (movingTimeS ?? 0) - trackedS;
  return !isPlanned && trackedS > 0 && untrackedS >= MIN_SEGMENT_DURATION_S
    ? untrackedS
    : 0;
}

/** Extends a track that stops early to the device's total time, at a grade of 0. */
function extendProfile(
  profile: ProfileSample[],
  activity: Activity,
): ProfileSample[] {
  const untrackedS = measureUntrackedTimeS(activity);
  if (untrackedS === 0) {
    return profile;
  }
  const last = profile[profile.length - 1];
  const tS = last.tS + untrackedS;
  return [
    ...profile,
    { ...last, tS, distanceM: (last.distanceM * tS) / last.tS },
  ];
}

function analyzeTerrain(activity: Activity, durationS: number): RideTerrain {
  const recordedProfile = createProfile(removeStandingTime(activity.points));
  if (recordedProfile.length === 0) {
    return createFlatTerrain(durationS);
  }
  const hasPointTimes =
    !activity.isPlanned && recordedProfile.some(sample => sample.tS >= 1);
  const profile = hasPointTimes
    ? extendProfile(recordedProfile, activity)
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
    activity.isPlanned || activity.movingTimeS === null
      ? estimateDurationS(activity.distanceM ?? 0, averageSpeedKmh)
      : activity.movingTimeS;
  return {
    id,
    name: truncateText(activity.name, MAX_RIDE_NAME_LENGTH),
    fileType: activity.isFromZip ? 'zip' : activity.fileType,
    distanceM:
      activity.distanceM === null ? null : Math.round(activity.distanceM),
    ...analyzeTerrain(activity, durationS),
    finishTimeS: null,
    startedAt: activity.startedAt,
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
