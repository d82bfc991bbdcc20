import { z } from 'zod';
import { heightCmSchema } from './user';

const MAX_REPEAT_COUNT = 20;
const MAX_PHASE_DURATION_S = 30 * 60;

const phaseSettingsSchema = z.object({
  /** A phase of 0 s is omitted. */
  durationS: z.int().min(0).max(MAX_PHASE_DURATION_S),
  paceSPerKm: z.number().positive(),
});

/** A warm-up, `repeatCount` pairs of fast and easy, and a cool-down. */
const intervalWorkoutSchema = z.object({
  repeatCount: z.int().min(1).max(MAX_REPEAT_COUNT),
  warmUp: phaseSettingsSchema,
  fast: phaseSettingsSchema,
  easy: phaseSettingsSchema,
  coolDown: phaseSettingsSchema,
});
export type IntervalWorkout = z.infer<typeof intervalWorkoutSchema>;

const DEFAULT_INTERVAL_WORKOUT: IntervalWorkout = {
  repeatCount: 6,
  warmUp: { durationS: 300, paceSPerKm: 350 },
  fast: { durationS: 210, paceSPerKm: 270 },
  easy: { durationS: 120, paceSPerKm: 320 },
  coolDown: { durationS: 300, paceSPerKm: 350 },
};

export const runSettingsSchema = z.object({
  distanceM: z.number().positive(),
  goalTimeS: z.int().positive(),
  /** Null means that the profile's height applies. */
  heightCm: heightCmSchema.nullable(),
  /** An imported or edited cadence, which overrides the estimate. */
  importedCadenceSpm: z.number().positive().nullable(),
  /** The pace at which the runner has `importedCadenceSpm`. Null means the goal pace. */
  cadencePaceSPerKm: z.number().positive().nullable().default(null),
  source: z.enum(['manual', 'fit', 'gpx', 'tcx']),
  /** The cadence last measured on a phone. Its `source` is `manual`, because release 0.1.0 rejects other values. */
  measuredCadenceSpm: z.number().positive().nullable().default(null),
  /** Only release 0.1.0 edits this. It opens as the Intervals template. */
  intervals: intervalWorkoutSchema.default(DEFAULT_INTERVAL_WORKOUT),
});
export type RunSettings = z.infer<typeof runSettingsSchema>;

export const DEFAULT_RUN_SETTINGS: RunSettings = {
  distanceM: 10_000,
  goalTimeS: 3000,
  heightCm: null,
  importedCadenceSpm: null,
  cadencePaceSPerKm: null,
  source: 'manual',
  measuredCadenceSpm: null,
  intervals: DEFAULT_INTERVAL_WORKOUT,
};
