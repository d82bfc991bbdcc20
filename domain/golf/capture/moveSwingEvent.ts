import { convertToSwingSample, type SwingEvents } from '../DetectedSwing';
import type { CapturedSwing } from './SwingRecorder';

const MIN_DOWNSWING_S = 0.1;

export type SwingEvent = keyof SwingEvents;

/** Returns the index of the frame that is nearest to `event`. */
export function findEventFrameIndex(
  swing: CapturedSwing,
  event: SwingEvent,
): number {
  const distancesS = swing.frames.map(({ timeS }) =>
    Math.abs(timeS - swing[event]),
  );
  return distancesS.indexOf(Math.min(...distancesS));
}

/**
 * Returns null when the move leaves the clip, makes the downswing shorter than MIN_DOWNSWING_S,
 * or makes the backswing no longer than the downswing.
 */
export function moveSwingEvent(
  swing: CapturedSwing,
  event: SwingEvent,
  frameOffset: number,
): CapturedSwing | null {
  const frameIndex = findEventFrameIndex(swing, event) + frameOffset;
  if (frameIndex < 0 || frameIndex >= swing.frames.length) {
    return null;
  }
  const movedSwing = { ...swing, [event]: swing.frames[frameIndex].timeS };
  const { backswingS, downswingS } = convertToSwingSample(movedSwing);
  const isValid = downswingS >= MIN_DOWNSWING_S && backswingS > downswingS;
  return isValid ? movedSwing : null;
}
