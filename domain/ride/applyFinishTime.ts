import type { Ride } from '../../model/ride';
import { getRideDurationS } from './createRide';

/** Keeps the shortest segment, of 60 s, from rounding to nothing. */
const MIN_TIME_SCALE = 1 / 30;

/**
 * Returns `ride` with every time scaled to its `finishTimeS`. The result is never stored,
 * because the stored `startS` identifies a segment's edits across devices.
 */
export function applyFinishTime(ride: Ride): Ride {
  if (ride.finishTimeS === null) {
    return ride;
  }
  const timeScale = Math.max(
    MIN_TIME_SCALE,
    ride.finishTimeS / getRideDurationS(ride),
  );
  const scaleTime = (timeS: number): number => Math.round(timeS * timeScale);
  return {
    ...ride,
    points: ride.points.map(point => ({ ...point, tS: scaleTime(point.tS) })),
    segments: ride.segments.map(segment => ({
      ...segment,
      startS: scaleTime(segment.startS),
      endS: scaleTime(segment.endS),
    })),
  };
}
