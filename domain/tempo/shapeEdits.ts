/** A rise and a bell always go up from `startBpm`, and a fade always goes down. */
import { MAX_BPM, MIN_BPM, type Shape } from '../../model/tempo';

export type ShapeEnd = 'startBpm' | 'endBpm';

export function setCurve(
  { startBpm, endBpm }: Shape,
  curve: Shape['curve'],
): Shape {
  const lowBpm = Math.min(startBpm, endBpm);
  const highBpm = Math.max(startBpm, endBpm);
  return curve === 'fade'
    ? { curve, startBpm: highBpm, endBpm: lowBpm }
    : { curve, startBpm: lowBpm, endBpm: highBpm };
}

export function isHighEnd({ curve }: Shape, end: ShapeEnd): boolean {
  return end === (curve === 'fade' ? 'startBpm' : 'endBpm');
}

/** Returns the values of `end` that leave 1 BPM for the other end. */
export function getEndRange(
  shape: Shape,
  end: ShapeEnd,
): { min: number; max: number } {
  return isHighEnd(shape, end)
    ? { min: MIN_BPM + 1, max: MAX_BPM }
    : { min: MIN_BPM, max: MAX_BPM - 1 };
}

/** Sets one end, and moves the other one if the two would meet. */
export function setEndBpm(shape: Shape, end: ShapeEnd, bpm: number): Shape {
  const otherEnd = end === 'startBpm' ? 'endBpm' : 'startBpm';
  const otherBpm = isHighEnd(shape, end)
    ? Math.min(shape[otherEnd], bpm - 1)
    : Math.max(shape[otherEnd], bpm + 1);
  return { ...shape, [end]: bpm, [otherEnd]: otherBpm };
}
