import { z } from 'zod';
import { FALLBACKS } from './knownValues';
import { MAX_SEGMENT_COUNT, rideSegmentSchema } from './segment';

export const MAX_RIDE_POINT_COUNT = 600;
export const MAX_RIDE_NAME_LENGTH = 120;

export const MIN_AVERAGE_SPEED_KMH = 5;
export const MAX_AVERAGE_SPEED_KMH = 60;
export const DEFAULT_AVERAGE_SPEED_KMH = 22;

/** A sample of an elevation profile; `tS` is moving time. */
export const elevationPointSchema = z.object({
  tS: z.number().nonnegative(),
  eleM: z.number(),
});
export type ElevationPoint = z.infer<typeof elevationPointSchema>;

export const ridePointSchema = z.object({
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  eleM: z.number().nullable(),
  tS: z.number().nonnegative(),
});
export type RidePoint = z.infer<typeof ridePointSchema>;

/** A name that the rider types. */
export const rideNameSchema = z
  .string()
  .trim()
  .min(1, 'Give the ride a name.')
  .max(MAX_RIDE_NAME_LENGTH, `Use at most ${MAX_RIDE_NAME_LENGTH} characters.`);

export const rideSchema = z.object({
  id: z.uuid(),
  name: z.string().max(MAX_RIDE_NAME_LENGTH),
  fileType: z
    .enum(['fit', 'gpx', 'tcx', 'zip'])
    .register(FALLBACKS, { fallback: 'gpx' }),
  distanceM: z.number().nonnegative().nullable().default(null),
  /** Null when the file has no usable elevation. */
  ascentM: z.number().nonnegative().nullable().default(null),
  points: z.array(ridePointSchema).max(MAX_RIDE_POINT_COUNT),
  segments: z.array(rideSegmentSchema).min(1).max(MAX_SEGMENT_COUNT),
  /** The rider's own time for the whole ride. `points` and `segments` keep the times of the import. */
  finishTimeS: z.int().positive().nullable().default(null),
  /** When the ride was recorded; null for a planned route. */
  startedAt: z.iso.datetime().nullable().default(null),
  createdAt: z.iso.datetime(),
});
export type Ride = z.infer<typeof rideSchema>;
