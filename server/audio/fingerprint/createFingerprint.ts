/**
 * Landmark fingerprints after Wang, "An industrial-strength audio search algorithm" (2003). A
 * landmark here has three peaks instead of two, so that a hash matches few rows in a large index.
 *
 * Stored fingerprints depend on every constant in spectralPeaks.ts and landmarks.ts.
 */
import type { Fingerprint } from './Fingerprint';
import { createLandmarks, type Landmark } from './landmarks';
import { selectStrongestPeaks, type SpectralPeak } from './spectralPeaks';

/** 290 Hz. */
const MIN_MIDRANGE_BIN = 27;
/** A frame index has 16 bits, which cover 25 minutes. */
const FRAME_LIMIT = 2 ** 16;

export interface FingerprintDensity {
  anchorsPerS: number;
  targetCount: number;
  peaksPerS: number;
}

export const SONG_DENSITY: FingerprintDensity = {
  anchorsPerS: 7,
  targetCount: 3,
  peaksPerS: 20,
};
/** Noise changes the ranking of peaks, so a clip needs more of them to include the song's. */
export const CLIP_DENSITY: FingerprintDensity = {
  anchorsPerS: 16,
  targetCount: 8,
  peaksPerS: 35,
};

/** `peaks` is sorted strongest first. */
export function createFingerprint(
  peaks: SpectralPeak[],
  { anchorsPerS, targetCount, peaksPerS }: FingerprintDensity,
): Fingerprint {
  // Bass is what remains under noise, but a small loudspeaker omits it. Select with and without it.
  const peakSets = [
    peaks,
    peaks.filter(peak => peak.bin >= MIN_MIDRANGE_BIN),
  ].map(peakSet => selectStrongestPeaks(peakSet, peaksPerS));
  const selectedPeaks = [...new Set(peakSets.flat())];
  const landmarks = peakSets.flatMap(peakSet =>
    createLandmarks(selectStrongestPeaks(peakSet, anchorsPerS), targetCount),
  );
  return {
    landmarks: mergeLandmarks(landmarks),
    peaks: {
      frames: new Uint16Array(selectedPeaks.map(peak => peak.frame)),
      bins: new Uint16Array(selectedPeaks.map(peak => peak.bin)),
    },
  };
}

/** Removes duplicates and sorts by hash, which is the order of the index. */
function mergeLandmarks(landmarks: Landmark[]): Fingerprint['landmarks'] {
  // One number per landmark allows the native sort, which is several times faster.
  const keys = new Float64Array(
    landmarks.map(({ hash, frame }) => hash * FRAME_LIMIT + frame),
  )
    .sort()
    .filter(
      (key, index, sortedKeys) => index === 0 || key !== sortedKeys[index - 1],
    );
  const hashes = new Int32Array(keys.length);
  const frames = new Uint16Array(keys.length);
  keys.forEach((key, index) => {
    hashes[index] = Math.floor(key / FRAME_LIMIT);
    frames[index] = key - hashes[index] * FRAME_LIMIT;
  });
  return { hashes, frames };
}
