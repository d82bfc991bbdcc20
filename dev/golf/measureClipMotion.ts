import { FrameMotionMeter } from '../../domain/golf/video/FrameMotionMeter';
import type { LumaFrame } from '../../domain/golf/video/LumaFrame';
import type { FrameMotion } from '../../domain/golf/video/measureFrameMotion';

/** Passes the `frames` of a whole clip through the meter that a live capture uses. */
export function measureClipMotion(frames: readonly LumaFrame[]): FrameMotion[] {
  const meter = new FrameMotionMeter();
  return frames.flatMap(frame => meter.measureFrame(frame) ?? []);
}
