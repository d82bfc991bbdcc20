import { z } from 'zod';
import { FALLBACKS } from './knownValues';
import { streamingServiceSchema } from './streamingService';

export const MIN_HEIGHT_CM = 100;
export const MAX_HEIGHT_CM = 250;
export const MAX_DISPLAY_NAME_LENGTH = 60;

export const heightCmSchema = z.number().min(MIN_HEIGHT_CM).max(MAX_HEIGHT_CM);

export const unitsSchema = z
  .enum(['metric', 'imperial'])
  .register(FALLBACKS, { fallback: 'metric' });
export type Units = z.infer<typeof unitsSchema>;

/** The fields of a user that the user can edit. */
export const profileSchema = z.object({
  displayName: z
    .string()
    .trim()
    .max(
      MAX_DISPLAY_NAME_LENGTH,
      `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`,
    ),
  units: unitsSchema,
  heightCm: heightCmSchema.nullable(),
  defaultExport: streamingServiceSchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const DEFAULT_PROFILE: Profile = {
  displayName: '',
  units: 'metric',
  heightCm: null,
  defaultExport: null,
};

export const userSchema = profileSchema.extend({
  id: z.uuid(),
  email: z.string(),
  createdAt: z.iso.datetime(),
});
export type User = z.infer<typeof userSchema>;
