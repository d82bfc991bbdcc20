/** The protocol of the companion apps in ios/InstepWatch and android/wear. docs/golf.md describes it. */
import { z } from 'zod';
import type { MotionSample } from '../motion/MotionSample';

export const WATCH_PROTOCOL_VERSION = 1;

/** Rows of five integers, `t,gx,gy,gz,a`, in ms, mrad/s and mm/s², separated by semicolons. */
const samplesSchema = z
  .string()
  .regex(/^-?\d+(,-?\d+){4}(;-?\d+(,-?\d+){4})*$/)
  .transform(text =>
    text.split(';').map((row): MotionSample => {
      const [timeS, gx, gy, gz, accelerationMPerS2] = row
        .split(',')
        .map(field => Number(field) / 1000);
      return { timeS, rotationRadPerS: [gx, gy, gz], accelerationMPerS2 };
    }),
  );

const envelopeSchema = z.object({
  version: z.literal(WATCH_PROTOCOL_VERSION),
  captureId: z.string(),
});

const endReasonSchema = z.enum(['stopped', 'permission_denied', 'no_sensor']);

/** A message from the watch to the phone. */
export const watchMessageSchema = z.discriminatedUnion('type', [
  envelopeSchema.extend({
    type: z.literal('motion'),
    sequence: z.int().nonnegative(),
    samples: samplesSchema,
  }),
  envelopeSchema.extend({ type: z.literal('end'), reason: endReasonSchema }),
]);
export type WatchMessage = z.input<typeof watchMessageSchema>;

/** The only message from the phone to the watch. */
export type StopMessage = z.infer<typeof envelopeSchema> & { type: 'stop' };
