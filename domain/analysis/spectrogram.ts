import type { Fft } from '../signal/Fft';
import { ANALYSIS_SAMPLE_RATE_HZ } from '../signal/sampleRate';
import { sumRange } from '../signal/samples';
import { countFrames, iterateFrames } from '../signal/shortTimeFft';

/** 23 ms and 12 ms. */
const FRAMING = { windowSize: 256, hopSize: 128 };
export const FRAME_RATE_HZ = ANALYSIS_SAMPLE_RATE_HZ / FRAMING.hopSize;

/**
 * The edges of the sub-bands in each of five bands, as FFT bins of 43 Hz. The bands start at 43, 170,
 * 340, 900 and 2,400 Hz. A sub-band is one bin or about a fifth of an octave wide.
 */
const BAND_EDGES = [
  [1, 2, 3, 4],
  [4, 5, 6, 7, 8],
  [8, 9, 10, 12, 14, 16, 18, 21],
  [21, 24, 28, 32, 37, 43, 49, 56],
  [56, 64, 74, 85, 98, 113],
];

/** Magnitudes, indexed by band, sub-band and frame. */
export type Spectrogram = Float32Array[][];

export function calculateSpectrogram(
  samples: Float32Array,
  fft: Fft,
): Spectrogram {
  const frameCount = countFrames(samples, FRAMING);
  const bands = BAND_EDGES.map(edges =>
    edges.slice(1).map((endBin, index) => ({
      startBin: edges[index],
      endBin,
      magnitudes: new Float32Array(frameCount),
    })),
  );
  const subBands = bands.flat();
  for (const { power, frame } of iterateFrames(samples, FRAMING, fft)) {
    for (const { startBin, endBin, magnitudes } of subBands) {
      magnitudes[frame] = Math.sqrt(sumRange(power, startBin, endBin));
    }
  }
  return bands.map(band => band.map(({ magnitudes }) => magnitudes));
}

export function convertToPeriodFrames(bpm: number): number {
  return (60 * FRAME_RATE_HZ) / bpm;
}
