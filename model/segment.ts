import { z } from 'zod';
import { FALLBACKS } from './knownValues';
import { targetBpmSchema } from './tempo';

export const MAX_SEGMENT_COUNT = 500;
export const MAX_SECTION_NAME_LENGTH = 40;
export const MAX_CUE_NOTE_LENGTH = 200;

export const terrainSchema = z
  .enum(['climb', 'cruise', 'descent'])
  .register(FALLBACKS, { fallback: 'cruise' });
export type Terrain = z.infer<typeof terrainSchema>;

const intervalPhaseSchema = z.enum(['warmUp', 'fast', 'easy', 'coolDown']);
export type IntervalPhase = z.infer<typeof intervalPhaseSchema>;

export const effortSchema = z
  .enum(['easy', 'steady', 'hard', 'allOut'])
  .register(FALLBACKS, { fallback: 'steady' });
export type Effort = z.infer<typeof effortSchema>;

export const sectionNameSchema = z.string().min(1).max(MAX_SECTION_NAME_LENGTH);
export const cueNoteSchema = z.string().max(MAX_CUE_NOTE_LENGTH);

export const rideSegmentSchema = z.object({
  startS: z.int().nonnegative(),
  endS: z.int().positive(),
  type: terrainSchema,
  gradePct: z.number().default(0),
  bpm: targetBpmSchema,
});
export type RideSegment = z.infer<typeof rideSegmentSchema>;

/** A time span of a playlist that has its own tempo. The optional fields come from a workout's section. */
export const segmentSchema = rideSegmentSchema.extend({
  type: z
    .enum([...terrainSchema.options, ...intervalPhaseSchema.options])
    .register(FALLBACKS, { fallback: 'cruise' }),
  name: sectionNameSchema.optional(),
  /** Sets the energy of the segment's songs. */
  effort: effortSchema.optional(),
  cueNote: cueNoteSchema.optional(),
  /** Present when the section ends at a distance, so that `endS` is an estimate. */
  distanceM: z.number().positive().optional(),
  /** True when the athlete ends the section, so that `endS` is an estimate. */
  isOpenEnded: z.boolean().optional(),
  /** The pass of a repeat group that the segment belongs to. `index` starts at 0. */
  repeat: z
    .object({ index: z.int().nonnegative(), count: z.int().positive() })
    .optional(),
  /** The index of an earlier segment whose tracks continue in this one, which has none of its own. */
  musicSegmentRef: z.int().nonnegative().optional(),
});
export type Segment = z.infer<typeof segmentSchema>;

/** The fields of a segment that decide which songs fit it. */
export type SegmentMusic = Pick<Segment, 'bpm' | 'effort'>;
