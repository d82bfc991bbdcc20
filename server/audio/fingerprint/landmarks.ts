import type { SpectralPeak } from './spectralPeaks';

/** An anchor's targets lie 70 ms to 1 s after it. */
const MIN_TARGET_DELAY_FRAMES = 3;
const MAX_TARGET_DELAY_FRAMES = 44;
/** Delays are quantised, so that an error of one frame usually leaves the hash unchanged. */
const DELAY_STEP_FRAMES = 3;
/** The odd multiplier of Fibonacci hashing. */
const HASH_MULTIPLIER = 0x9e3779b1;

/** Three peaks: an anchor and two later targets. */
export interface Landmark {
  /** A signed 32-bit hash of the three bins and the two delays. */
  hash: number;
  /** The frame of the anchor. */
  frame: number;
}

/** Combines each of `peaks` with every pair of its `targetCount` strongest targets. */
export function createLandmarks(
  peaks: SpectralPeak[],
  targetCount: number,
): Landmark[] {
  const peaksByTime = peaks.toSorted((a, b) => a.frame - b.frame);
  const landmarks: Landmark[] = [];
  peaksByTime.forEach((anchor, anchorIndex) => {
    const targets = findTargets(peaksByTime, anchorIndex, targetCount);
    for (let first = 0; first < targets.length; first++) {
      const pairHash = extendHash(anchor.bin, anchor, targets[first]);
      for (let second = first + 1; second < targets.length; second++) {
        landmarks.push({
          hash: extendHash(pairHash, anchor, targets[second]),
          frame: anchor.frame,
        });
      }
    }
  });
  return landmarks;
}

/** Returns the targets in order of bin, which noise does not change. */
function findTargets(
  peaksByTime: SpectralPeak[],
  anchorIndex: number,
  targetCount: number,
): SpectralPeak[] {
  const targets: SpectralPeak[] = [];
  for (let index = anchorIndex + 1; index < peaksByTime.length; index++) {
    const delayFrames =
      peaksByTime[index].frame - peaksByTime[anchorIndex].frame;
    if (delayFrames > MAX_TARGET_DELAY_FRAMES) {
      break;
    }
    if (delayFrames >= MIN_TARGET_DELAY_FRAMES) {
      targets.push(peaksByTime[index]);
    }
  }
  return targets
    .sort((a, b) => b.strength - a.strength)
    .slice(0, targetCount)
    .sort((a, b) => a.bin - b.bin || a.frame - b.frame);
}

function extendHash(
  hash: number,
  anchor: SpectralPeak,
  target: SpectralPeak,
): number {
  const delay = Math.floor((target.frame - anchor.frame) / DELAY_STEP_FRAMES);
  return Math.imul(hash, HASH_MULTIPLIER) ^ ((target.bin << 4) | delay);
}
