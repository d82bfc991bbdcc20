import { z } from 'zod';
import { FALLBACKS } from './knownValues';
import { targetBpmSchema } from './tempo';

export const SWING_COUNT = 3;
const MIN_MANUAL_TIME_S = 0.1;
const MAX_MANUAL_TIME_S = 2;

export const swingKindSchema = z.enum(['full', 'putt']);
export type SwingKind = z.infer<typeof swingKindSchema>;

export const swingSampleSchema = z.object({
  backswingS: z.number().positive(),
  downswingS: z.number().positive(),
});
export type SwingSample = z.infer<typeof swingSampleSchema>;

const MANUAL_TIME_MESSAGE = `Enter ${MIN_MANUAL_TIME_S.toFixed(1)} to ${MAX_MANUAL_TIME_S.toFixed(1)} seconds.`;

const manualTimeSchema = z
  .number(MANUAL_TIME_MESSAGE)
  .min(MIN_MANUAL_TIME_S, MANUAL_TIME_MESSAGE)
  .max(MAX_MANUAL_TIME_S, MANUAL_TIME_MESSAGE);

/** Times that the golfer copies from another timing device. */
export const manualSwingSchema = z
  .object({ backswingS: manualTimeSchema, downswingS: manualTimeSchema })
  .refine(swing => swing.backswingS > swing.downswingS, {
    path: ['backswingS'],
    message: 'The backswing must be longer than the downswing.',
    when: payload => payload.issues.length === 0,
  });

/** The swing that a golf playlist is built for. */
export const swingTempoSchema = swingSampleSchema.extend({
  kind: swingKindSchema,
});
export type SwingTempo = z.infer<typeof swingTempoSchema>;

export const captureMethodSchema = z.enum(['phone', 'camera', 'watch']);
export type CaptureMethod = z.infer<typeof captureMethodSchema>;

export const swingMeasureSchema = z.object({
  id: z.uuid(),
  method: z
    .enum([...captureMethodSchema.options, 'manual', 'preset'])
    .register(FALLBACKS, { fallback: 'manual' }),
  swings: z.array(swingSampleSchema).length(SWING_COUNT),
  ratio: z.number(),
  consistencyPct: z.number(),
  bpm: targetBpmSchema,
  kind: swingKindSchema,
  createdAt: z.iso.datetime(),
});
export type SwingMeasure = z.infer<typeof swingMeasureSchema>;
