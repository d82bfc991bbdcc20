import type { DetectedSwing } from '../DetectedSwing';
import type { LumaFrame } from '../video/LumaFrame';
import type { TimeBuffer } from './TimeBuffer';

/** Interpolation over a longer gap can move an event by more than a frame. */
const MAX_GAP_S = 0.12;

export type MissReason =
  | 'no_signal'
  | 'signal_gap'
  | 'no_movement'
  | 'too_gentle'
  | 'too_large'
  | 'unclear';

export interface CapturedSwing extends DetectedSwing {
  /** The frames that the trace covers. Empty for a motion sensor. */
  frames: LumaFrame[];
}

/** Buffers the samples of one attempt. */
export interface SwingRecorder<Sample> {
  addSample(sample: Sample): void;
  /** Returns null until a swing is complete. */
  findSwing(): CapturedSwing | 'signal_gap' | null;
  /** Returns the most likely reason why `findSwing` has found nothing. */
  explainMiss(): MissReason;
}

type SampleBuffer = TimeBuffer<{ timeS: number }>;

/** Returns the first of `swings` once `buffer` extends `lookaheadS` past its impact. */
export function selectCompleteSwing(
  swings: DetectedSwing[],
  buffer: SampleBuffer,
  lookaheadS: number,
  frames: LumaFrame[] = [],
): CapturedSwing | 'signal_gap' | null {
  const swing = swings.at(0);
  if (!swing || buffer.getEndTime() < swing.impactTimeS + lookaheadS) {
    return null;
  }
  if (
    buffer.findLongestGap(
      swing.takeawayTimeS - MAX_GAP_S,
      swing.impactTimeS + MAX_GAP_S,
    ) > MAX_GAP_S
  ) {
    return 'signal_gap';
  }
  const startTimeS = swing.trace[0].timeS;
  const endTimeS = swing.trace[swing.trace.length - 1].timeS;
  return {
    ...swing,
    frames: frames.filter(
      ({ timeS }) => timeS >= startTimeS && timeS <= endTimeS,
    ),
  };
}

export function findSignalFault(buffer: SampleBuffer): MissReason | null {
  if (buffer.items.length === 0) {
    return 'no_signal';
  }
  return buffer.findLongestGap(-Infinity, Infinity) > MAX_GAP_S
    ? 'signal_gap'
    : null;
}
