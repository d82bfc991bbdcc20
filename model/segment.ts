import { z } from 'zod';
import { FALLBACKS } from './knownValues';
import { targetBpmSchema } from './tempo';

export const MAX_SEGMENT_COUNT = 500;

export const terrainSchema = z
  .enum(['climb', 'cruise', 'descent'])
  .register(FALLBACKS, { fallback: 'cruise' });
export type Terrain = z.infer<typeof terrainSchema>;

export const intervalPhaseSchema = z.enum([
  'warmUp',
  'fast',
  'easy',
  'coolDown',
]);
export type IntervalPhase = z.infer<typeof intervalPhaseSchema>;

/** A time span of a ride or an interval workout that has its own tempo. */
export const segmentSchema = z.object({
  startS: z.int().nonnegative(),
  endS: z.int().positive(),
  type: z
    .enum([...terrainSchema.options, ...intervalPhaseSchema.options])
    .register(FALLBACKS, { fallback: 'cruise' }),
  gradePct: z.number().default(0),
  bpm: targetBpmSchema,
});
export type Segment = z.infer<typeof segmentSchema>;

export const rideSegmentSchema = segmentSchema.extend({ type: terrainSchema });
export type RideSegment = z.infer<typeof rideSegmentSchema>;
