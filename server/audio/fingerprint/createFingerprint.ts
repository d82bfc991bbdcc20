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
  const landmarks = removeDuplicates(
    peakSets.flatMap(peakSet =>
      createLandmarks(selectStrongestPeaks(peakSet, anchorsPerS), targetCount),
    ),
  );
  return {
    landmarks: {
      hashes: new Int32Array(landmarks.map(landmark => landmark.hash)),
      frames: new Uint16Array(landmarks.map(landmark => landmark.frame)),
    },
    peaks: {
      frames: new Uint16Array(selectedPeaks.map(peak => peak.frame)),
      bins: new Uint16Array(selectedPeaks.map(peak => peak.bin)),
    },
  };
}

/** The result is in hash order, which is also the order of the index. */
function removeDuplicates(landmarks: Landmark[]): Landmark[] {
  return landmarks
    .toSorted(compareLandmarks)
    .filter(
      (landmark, index, sorted) =>
        index === 0 || compareLandmarks(landmark, sorted[index - 1]) !== 0,
    );
}

function compareLandmarks(a: Landmark, b: Landmark): number {
  return a.hash - b.hash || a.frame - b.frame;
}
