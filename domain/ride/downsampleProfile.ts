import type { ActivityPoint } from '../../model/activity';
import { MAX_RIDE_POINT_COUNT, type RidePoint } from '../../model/ride';
import type { ProfileSample } from './createProfile';

/** About 1 m. */
const COORDINATE_DECIMALS = 5;

function roundCoordinate(degrees: number | null): number | null {
  return degrees === null ? null : Number(degrees.toFixed(COORDINATE_DECIMALS));
}

/** Keeps the first sample of each equal time bucket. The final time has a bucket of its own. */
function selectSamples(profile: ProfileSample[]): ProfileSample[] {
  const durationS = profile[profile.length - 1].tS;
  const getBucket = ({ tS }: ProfileSample): number =>
    Math.floor((tS / durationS) * (MAX_RIDE_POINT_COUNT - 1));
  return profile.filter(
    (sample, index) =>
      index === 0 || getBucket(sample) > getBucket(profile[index - 1]),
  );
}

/** Returns at most MAX_RIDE_POINT_COUNT points of `profile`, with the positions of `points`. */
export function downsampleProfile(
  profile: ProfileSample[],
  points: ActivityPoint[],
): RidePoint[] {
  let index = 0;
  return selectSamples(profile).map(sample => {
    while (
      index < points.length - 1 &&
      points[index].distanceM < sample.distanceM
    ) {
      index += 1;
    }
    return {
      lat: roundCoordinate(points[index].lat),
      lon: roundCoordinate(points[index].lon),
      eleM: Number(sample.eleM.toFixed(1)),
      tS: Math.round(sample.tS),
    };
  });
}
