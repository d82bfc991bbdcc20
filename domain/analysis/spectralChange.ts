import type { Fft } from '../signal/Fft';
import { sumRange } from '../signal/samples';
import { iterateFrames } from '../signal/shortTimeFft';

/** 186 ms, which spans many periods of mains hum. */
const WINDOW_SIZE = 2048;
/** Bands of 86 Hz, which average out the fluctuation of noise. */
const BAND_WIDTH_BINS = 16;
const BAND_COUNT = WINDOW_SIZE / 2 / BAND_WIDTH_BINS;

const FRAMING = { windowSize: WINDOW_SIZE, hopSize: WINDOW_SIZE };

/**
 * Returns the fraction of the spectral magnitude that is new from one window to the next. It is 0
 * for silence and a constant tone, and 0.1 for constant noise.
 */
export function measureSpectralChange(samples: Float32Array, fft: Fft): number {
  const previousMagnitudes = new Float32Array(BAND_COUNT).fill(Infinity);
  let totalRise = 0;
  let totalMagnitude = 0;
  for (const { power } of iterateFrames(samples, FRAMING, fft)) {
    for (let band = 0; band < BAND_COUNT; band++) {
      const startBin = band * BAND_WIDTH_BINS;
      const magnitude = Math.sqrt(
        sumRange(power, startBin, startBin + BAND_WIDTH_BINS),
      );
      totalRise += Math.max(0, magnitude - previousMagnitudes[band]);
      totalMagnitude += magnitude;
      previousMagnitudes[band] = magnitude;
    }
  }
  return totalMagnitude > 0 ? totalRise / totalMagnitude : 0;
}
