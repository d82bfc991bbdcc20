import type { Fft } from '../signal/Fft';
import { calculateMovingAverage } from '../signal/samples';
import { iterateFrames } from '../signal/shortTimeFft';

/** 93 ms, with bins of 11 Hz that resolve the harmonics of a voice. */
const FRAMING = { windowSize: 1024, hopSize: 1024 };
const ENVELOPE_RADIUS_BINS = 4;

/**
 * Returns the correlation between spectral peaks 186 ms apart: about 0.5 for held notes, and at
 * most 0.2 for speech, whose pitch changes with each syllable. `samples` must not be silent.
 */
export function measurePitchStability(samples: Float32Array, fft: Fft): number {
  // The peaks of the last even and the last odd frame.
  const peakHistory = [0, 1].map(
    () => new Float32Array(FRAMING.windowSize / 2),
  );
  let covariance = 0;
  let variance = 0;
  for (const { power, frame } of iterateFrames(samples, FRAMING, fft)) {
    const previousPeaks = peakHistory[frame % 2];
    const magnitudes = power.map(Math.sqrt);
    const envelope = calculateMovingAverage(magnitudes, ENVELOPE_RADIUS_BINS);
    for (let bin = 0; bin < magnitudes.length; bin++) {
      const peak = magnitudes[bin] - envelope[bin];
      covariance += peak * previousPeaks[bin];
      variance += peak * peak;
      previousPeaks[bin] = peak;
    }
  }
  return covariance / variance;
}
