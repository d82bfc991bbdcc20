import type { Fft } from '../signal/Fft';
import { ANALYSIS_SAMPLE_RATE_HZ } from '../signal/sampleRate';
import {
  addSamples,
  calculateMeanPower,
  calculateMovingAverage,
  sumRange,
} from '../signal/samples';
import { countFrames, iterateFrames } from '../signal/shortTimeFft';

/** 23 ms and 12 ms. */
const WINDOW_SIZE = 256;
const HOP_SIZE = 128;
export const ONSET_FRAME_RATE_HZ = ANALYSIS_SAMPLE_RATE_HZ / HOP_SIZE;
/** The time of the flux at frame 0: a quarter of the way through its window, as measured on clicks. */
export const ONSET_DELAY_S = WINDOW_SIZE / 4 / ANALYSIS_SAMPLE_RATE_HZ;

/**
 * The edges of the sub-bands in each of four bands, as FFT bins of 43 Hz. Sub-bands are about a
 * fifth of an octave wide, so that bass and cymbals have similar weight.
 */
const BAND_EDGES = [
  [1, 2, 3, 4, 5, 6, 7, 8],
  [8, 9, 10, 12, 14, 16, 18, 21],
  [21, 24, 28, 32, 37, 43, 49, 56],
  [56, 64, 74, 85, 98, 113, 128],
];
/** Sub-band power below this fraction of the mean power (-55 dB) contributes no flux. */
const RELATIVE_POWER_FLOOR = 3e-6;
/** The floor for digital silence, -120 dBFS. */
const MIN_POWER_FLOOR = 1e-12;
/** Half a second: slower changes are dynamics, not rhythm. */
const TREND_RADIUS_FRAMES = Math.round(ONSET_FRAME_RATE_HZ / 2);

const FRAMING = { windowSize: WINDOW_SIZE, hopSize: HOP_SIZE };

/** Returns the zero-mean onset strength signal of each band, at ONSET_FRAME_RATE_HZ. */
export function calculateOnsetStrength(
  samples: Float32Array,
  fft: Fft,
): Float32Array[] {
  return calculateSpectralFlux(samples, fft).map(removeTrend);
}

/** Returns, for each band and frame, the sum of its sub-bands' rises in log power over two frames. */
function calculateSpectralFlux(
  samples: Float32Array,
  fft: Fft,
): Float32Array[] {
  const powerFloor = Math.max(
    MIN_POWER_FLOOR,
    RELATIVE_POWER_FLOOR * calculateMeanPower(samples),
  );
  const frameCount = countFrames(samples, FRAMING);
  const fluxByBand = BAND_EDGES.map(() => new Float32Array(frameCount));
  // The levels of the last even and the last odd frame, indexed by a sub-band's first bin.
  const levelHistory = [0, 1].map(() =>
    new Float32Array(WINDOW_SIZE / 2).fill(Infinity),
  );

  for (const { power, frame } of iterateFrames(samples, FRAMING, fft)) {
    const levels = levelHistory[frame % 2];
    for (let band = 0; band < BAND_EDGES.length; band++) {
      fluxByBand[band][frame] = calculateBandFlux(
        power,
        powerFloor,
        BAND_EDGES[band],
        levels,
      );
    }
  }
  return fluxByBand;
}

/** Returns the flux relative to `levels`, and replaces `levels` with this frame's. */
function calculateBandFlux(
  power: Float32Array,
  powerFloor: number,
  edges: number[],
  levels: Float32Array,
): number {
  // The logarithm of a product of ratios replaces one logarithm per sub-band.
  let product = 1;
  for (let index = 1; index < edges.length; index++) {
    const startBin = edges[index - 1];
    const level = powerFloor + sumRange(power, startBin, edges[index]);
    product *= Math.max(1, level / levels[startBin]);
    levels[startBin] = level;
  }
  return Math.log(product);
}

function removeTrend(flux: Float32Array): Float32Array {
  const onsets = flux.slice();
  addSamples(onsets, calculateMovingAverage(flux, TREND_RADIUS_FRAMES), -1);
  return onsets;
}
