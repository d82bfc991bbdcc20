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
  createdAt: z.iso.datetime(),
});
export type Ride = z.infer<typeof rideSchema>;
