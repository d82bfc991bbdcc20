import { z } from 'zod';
import { heightCmSchema } from './user';

export const runSettingsSchema = z.object({
  distanceM: z.number().positive(),
  goalTimeS: z.int().positive(),
  /** Null means that the profile's height applies. */
  heightCm: heightCmSchema.nullable(),
  /** An imported or edited cadence, which overrides the estimate. */
  importedCadenceSpm: z.number().positive().nullable(),
  source: z.enum(['manual', 'fit', 'gpx', 'tcx']),
});
export type RunSettings = z.infer<typeof runSettingsSchema>;

export const DEFAULT_RUN_SETTINGS: RunSettings = {
  distanceM: 10_000,
  goalTimeS: 3000,
  heightCm: null,
  importedCadenceSpm: null,
  source: 'manual',
};
