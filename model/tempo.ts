import { z } from 'zod';
import { FALLBACKS } from './knownValues';

export const MIN_BPM = 60;
export const MAX_BPM = 200;

/** A tempo that the user can ask for. A song's own tempo may lie outside this range. */
export const targetBpmSchema = z.int().min(MIN_BPM).max(MAX_BPM);

export const shapeSchema = z.object({
  curve: z
    .enum(['rise', 'bell', 'fade'])
    .register(FALLBACKS, { fallback: 'bell' }),
  startBpm: targetBpmSchema,
  /** The final tempo of a rise or fade, and the peak of a bell. */
  endBpm: targetBpmSchema,
});
export type Shape = z.infer<typeof shapeSchema>;
