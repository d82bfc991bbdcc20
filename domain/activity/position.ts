import type { Sample } from './Recording';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export type PositionedSample = Sample & { lat: number; lon: number };

/** A receiver without a fix writes 0°, 0° or an out-of-range value. */
export function hasPosition(sample: Sample): sample is PositionedSample {
  const { lat, lon } = sample;
  return (
    lat !== null &&
    lon !== null &&
    (lat !== 0 || lon !== 0) &&
    lat >= -90 &&
    lat <= 90 &&
    lon >= -180 &&
    lon <= 180
  );
}

/** Returns the great-circle distance by the haversine formula. */
export function calculateDistanceM(
  from: PositionedSample,
  to: PositionedSample,
): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      lonSine *
      lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
