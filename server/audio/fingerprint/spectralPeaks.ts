import { ANALYSIS_SAMPLE_RATE_HZ } from '../../../domain/signal/sampleRate';
import { iterateFrames } from '../../../domain/signal/shortTimeFft';
import { runSimdFft } from '../signal/runSimdFft';

/** 93 ms and 23 ms, with bins of 10.8 Hz. */
const WINDOW_SIZE = 1024;
const HOP_SIZE = 256;
const BIN_COUNT = WINDOW_SIZE / 2;
export const PEAK_FRAME_RATE_HZ = ANALYSIS_SAMPLE_RATE_HZ / HOP_SIZE;

/** 86 Hz to 4.8 kHz. */
export const MIN_BIN = 8;
export const MAX_BIN = 450;

/** A peak is the maximum of this neighbourhood. */
const PEAK_RADIUS_FRAMES = 2;
const PEAK_RADIUS_BINS = 3;
/** The fraction of the magnitude two frames earlier that is subtracted. */
const SUSTAIN_SUPPRESSION = 0.8;
const SELECTION_RADIUS_FRAMES = Math.round(PEAK_FRAME_RATE_HZ / 2);

const FRAMING = { windowSize: WINDOW_SIZE, hopSize: HOP_SIZE };

export interface SpectralPeak {
  frame: number;
  bin: number;
  strength: number;
}

/**
 * Returns the local maxima of the rise in magnitude, strongest first. The start of a note keeps its
 * time under noise and reverberation, whereas the maximum of a sustained note does not.
 */
export function findSpectralPeaks(samples: Float32Array): SpectralPeak[] {
  const peaks: SpectralPeak[] = [];
  // The magnitudes of the last even and the last odd frame.
  const magnitudeHistory = [0, 1].map(() =>
    new Float32Array(BIN_COUNT).fill(Infinity),
  );
  // A sliding window of frames, oldest first.
  const riseRows = Array.from(
    { length: 2 * PEAK_RADIUS_FRAMES + 1 },
    () => new Float32Array(BIN_COUNT),
  );

  for (const { power, frame } of iterateFrames(samples, FRAMING, runSimdFft)) {
    const reusedRow = riseRows[0];
    riseRows.shift();
    riseRows.push(reusedRow);
    calculateRise(power, magnitudeHistory[frame % 2], reusedRow);
    collectPeaks(riseRows, frame - PEAK_RADIUS_FRAMES, peaks);
  }
  return peaks.sort((a, b) => b.strength - a.strength);
}

/** Keeps each of `peaks` (strongest first) that ranks within `countPerS` in the second around it. */
export function selectStrongestPeaks(
  peaks: SpectralPeak[],
  countPerS: number,
): SpectralPeak[] {
  const lastFrame = peaks.reduce((last, peak) => Math.max(last, peak.frame), 0);
  const strongerCounts = new Uint16Array(lastFrame + SELECTION_RADIUS_FRAMES);
  const selectedPeaks: SpectralPeak[] = [];
  for (const peak of peaks) {
    if (strongerCounts[peak.frame] < countPerS) {
      selectedPeaks.push(peak);
    }
    const endFrame = peak.frame + SELECTION_RADIUS_FRAMES;
    for (
      let frame = Math.max(0, peak.frame - SELECTION_RADIUS_FRAMES);
      frame < endFrame;
      frame++
    ) {
      strongerCounts[frame]++;
    }
  }
  return selectedPeaks;
}

/** Writes the rise over `magnitudes` to `output`, and replaces `magnitudes` with this frame's. */
function calculateRise(
  power: Float32Array,
  magnitudes: Float32Array,
  output: Float32Array,
): void {
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    // The factor `bin` flattens pink noise, so strength is proportional to the signal-to-noise ratio.
    const magnitude = Math.sqrt(power[bin] * bin);
    output[bin] = magnitude - SUSTAIN_SUPPRESSION * magnitudes[bin];
    magnitudes[bin] = magnitude;
  }
}

/** Appends the local maxima of the middle row, which is at `frame`, to `peaks`. */
function collectPeaks(
  riseRows: Float32Array[],
  frame: number,
  peaks: SpectralPeak[],
): void {
  const centreRow = riseRows[PEAK_RADIUS_FRAMES];
  for (let bin = MIN_BIN; bin <= MAX_BIN; bin++) {
    const strength = centreRow[bin];
    // The two adjacent bins reject most candidates before the full comparison.
    if (
      strength > 0 &&
      strength > centreRow[bin - 1] &&
      strength >= centreRow[bin + 1] &&
      isLocalMaximum(riseRows, bin, strength)
    ) {
      peaks.push({ frame, bin, strength });
    }
  }
}

function isLocalMaximum(
  rows: Float32Array[],
  centreBin: number,
  value: number,
): boolean {
  for (const row of rows) {
    for (
      let bin = centreBin - PEAK_RADIUS_BINS;
      bin <= centreBin + PEAK_RADIUS_BINS;
      bin++
    ) {
      if (row[bin] > value) {
        return false;
      }
    }
  }
  return true;
}
