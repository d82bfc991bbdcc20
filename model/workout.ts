import { z } from 'zod';
import { MAX_ACTIVITY_DURATION_S } from './generation';
import { MAX_TITLE_LENGTH } from './playlist';
import {
  cueNoteSchema,
  effortSchema,
  MAX_SEGMENT_COUNT,
  sectionNameSchema,
} from './segment';
import { targetBpmSchema } from './tempo';

export const MAX_REPEAT_COUNT = 99;
export const MIN_CADENCE_RPM = 30;
export const MAX_CADENCE_RPM = 200;

const workoutSportSchema = z.enum(['run', 'ride']);
export type WorkoutSport = z.infer<typeof workoutSportSchema>;

const durationSchema = z.number().positive().max(MAX_ACTIVITY_DURATION_S);

const sectionLengthSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('time'), durationS: durationSchema }),
  z.object({ type: z.literal('distance'), distanceM: z.number().positive() }),
  /** The athlete ends the section. `durationS` is the time for which it has music. */
  z.object({ type: z.literal('open'), durationS: durationSchema }),
]);
export type SectionLength = z.infer<typeof sectionLengthSchema>;

const workoutSectionSchema = z.object({
  name: sectionNameSchema,
  effort: effortSchema,
  length: sectionLengthSchema,
  /** Sets a run's cadence, and converts a distance to a time in either sport. */
  paceSPerKm: z.number().positive(),
  /** The pedal cadence. Null in a run. */
  cadenceRpm: z.int().min(MIN_CADENCE_RPM).max(MAX_CADENCE_RPM).nullable(),
  /** Overrides the tempo that follows from the pace or the pedal cadence. */
  bpm: targetBpmSchema.nullable(),
  /** Empty for none. */
  cueNote: cueNoteSchema,
});
export type WorkoutSection = z.infer<typeof workoutSectionSchema>;

/** Consecutive sections. With a `repeatCount` above 1, they are a repeat group. */
const workoutBlockSchema = z.object({
  repeatCount: z.int().min(1).max(MAX_REPEAT_COUNT),
  sections: z.array(workoutSectionSchema).min(1).max(MAX_SEGMENT_COUNT),
});
export type WorkoutBlock = z.infer<typeof workoutBlockSchema>;

export const workoutSchema = z.object({
  id: z.uuid(),
  name: z
    .string()
    .trim()
    .min(1, 'Give the workout a name.')
    .max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters.`),
  sport: workoutSportSchema,
  blocks: z.array(workoutBlockSchema).min(1).max(MAX_SEGMENT_COUNT),
  createdAt: z.iso.datetime(),
});
export type Workout = z.infer<typeof workoutSchema>;

/** A workout that need not be saved: a template, an import or the editor's draft. */
export type WorkoutPlan = Pick<Workout, 'name' | 'sport' | 'blocks'>;
