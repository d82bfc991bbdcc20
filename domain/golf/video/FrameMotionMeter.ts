import type { LumaFrame } from './LumaFrame';
import { type FrameMotion, measureFrameMotion } from './measureFrameMotion';

/** Larger frames are halved: they cost more time and detect no better. */
const MAX_ANALYSIS_SIZE = 96;
/**
 * A frame is compared with the latest one that is at least this much older. That is 1/30 s at 30
 * and at 60 fps, so the noise thresholds hold for both.
 */
const MIN_FRAME_DISTANCE_S = 0.028;

function halveFrame({ timeS, size, pixels }: LumaFrame): LumaFrame {
  const halfSize = Math.floor(size / 2);
  const halfPixels = new Uint8Array(halfSize * halfSize);
  for (let row = 0; row < halfSize; row++) {
    for (let column = 0; column < halfSize; column++) {
      const index = 2 * (row * size + column);
      const sum =
        pixels[index] +
        pixels[index + 1] +
        pixels[index + size] +
        pixels[index + size + 1];
      halfPixels[row * halfSize + column] = Math.round(sum / 4);
    }
  }
  return { timeS, size: halfSize, pixels: halfPixels };
}

/** Reduces a stream of frames to the input of `detectVideoSwings`, one frame at a time. */
export class FrameMotionMeter {
  private recentFrames: LumaFrame[] = [];

  /** Returns null while no earlier frame is available for comparison. */
  measureFrame(frame: LumaFrame): FrameMotion | null {
    let analysisFrame = frame;
    while (analysisFrame.size > MAX_ANALYSIS_SIZE) {
      analysisFrame = halveFrame(analysisFrame);
    }
    const isOldEnough = ({ timeS }: LumaFrame): boolean =>
      frame.timeS - timeS >= MIN_FRAME_DISTANCE_S;

    // After the camera's clock restarts, the stored frames would never be old enough.
    this.recentFrames = this.recentFrames.filter(
      ({ timeS }) => timeS < frame.timeS,
    );
    this.recentFrames.push(analysisFrame);
    while (this.recentFrames.length > 1 && isOldEnough(this.recentFrames[1])) {
      this.recentFrames.shift();
    }
    const [referenceFrame] = this.recentFrames;
    return isOldEnough(referenceFrame)
      ? measureFrameMotion(referenceFrame, analysisFrame)
      : null;
  }
}
