/** A fictional start in the Atlantic, so that no sample describes a real route. */
const START = { lat: 40, lon: -35, eleM: 120 };
export const START_TIME_S = Date.UTC(2026, 4, 17, 8) / 1000;
const METRES_PER_DEGREE_LATITUDE = 111_195.08;

/** A stretch at constant speed and grade. */
export interface Leg {
  durationS: number;
  speedMps: number;
  gradePct?: number;
  /** As a device stores it: steps of one foot, or pedal revolutions, per minute. */
  cadence?: number;
}

/** The encoders omit the values that are undefined. */
export interface TrackPoint {
  timeS?: number;
  lat?: number;
  lon?: number;
  eleM?: number;
  distanceM?: number;
  cadence?: number;
}

export type SimulatedPoint = TrackPoint & Required<Omit<TrackPoint, 'cadence'>>;

/** Returns a northbound track with one point every `intervalS`. */
export function simulateTrack(legs: Leg[], intervalS = 5): SimulatedPoint[] {
  let point: SimulatedPoint = {
    ...START,
    timeS: START_TIME_S,
    distanceM: 0,
    cadence: legs[0].cadence,
  };
  const points = [point];
  for (const { durationS, speedMps, gradePct = 0, cadence } of legs) {
    const stepM = speedMps * intervalS;
    for (let elapsedS = 0; elapsedS < durationS; elapsedS += intervalS) {
      point = {
        timeS: point.timeS + intervalS,
        lat: point.lat + stepM / METRES_PER_DEGREE_LATITUDE,
        lon: point.lon,
        eleM: point.eleM + (stepM * gradePct) / 100,
        distanceM: point.distanceM + stepM,
        cadence,
      };
      points.push(point);
    }
  }
  return points;
}

/** Returns `points` without `fields`, like a recording from a device that lacks those sensors. */
export function omitFields(
  points: TrackPoint[],
  ...fields: (keyof TrackPoint)[]
): TrackPoint[] {
  const omittedValues = Object.fromEntries(
    fields.map(field => [field, undefined]),
  );
  return points.map(point => ({ ...point, ...omittedValues }));
}

/** Returns the change of `field` from the first of `points` to the last. */
export function measureSpan(
  points: TrackPoint[],
  field: 'timeS' | 'distanceM',
): number {
  return (points.at(-1)?.[field] ?? 0) - (points.at(0)?.[field] ?? 0);
}
