import { z } from 'zod';
import { targetBpmSchema } from './tempo';

export const SWING_COUNT = 3;

export const swingKindSchema = z.enum(['full', 'putt']);
export type SwingKind = z.infer<typeof swingKindSchema>;

export const swingSampleSchema = z.object({
  backswingS: z.number().positive(),
  downswingS: z.number().positive(),
});
export type SwingSample = z.infer<typeof swingSampleSchema>;

/** The swing that a golf playlist is built for. */
export const swingTempoSchema = swingSampleSchema.extend({
  kind: swingKindSchema,
});
export type SwingTempo = z.infer<typeof swingTempoSchema>;

export const swingMeasureSchema = z.object({
  id: z.uuid(),
  method: z.enum(['phone', 'camera', 'watch', 'manual', 'preset']),
  swings: z.array(swingSampleSchema).length(SWING_COUNT),
  ratio: z.number(),
  consistencyPct: z.number(),
  bpm: targetBpmSchema,
  kind: swingKindSchema,
  createdAt: z.iso.datetime(),
});
export type SwingMeasure = z.infer<typeof swingMeasureSchema>;
