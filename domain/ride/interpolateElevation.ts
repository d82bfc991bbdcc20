import type { ElevationPoint } from '../../model/ride';
import { interpolateLinearly } from '../math/interpolateLinearly';

/** Returns the elevation at `timeS`. Outside the profile the nearest point holds; an empty profile gives 0. */
export function interpolateElevation(
  points: ElevationPoint[],
  timeS: number,
): number {
  if (points.length === 0) {
    return 0;
  }
  const [eleM] = interpolateLinearly(
    points.map(point => point.tS),
    points.map(point => point.eleM),
    [timeS],
  );
  return eleM;
}
