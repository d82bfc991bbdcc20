import { ANALYSIS_SAMPLE_RATE_HZ } from '../signal/sampleRate';
import {
  calculateMeanPower,
  calculateMovingAverage,
  sumRange,
} from '../signal/samples';
import { ShortTimeFft } from '../signal/ShortTimeFft';

/** 23 ms and 5.8 ms. */
const WINDOW_SIZE = 256;
const HOP_SIZE = 64;
export const ONSET_FRAME_RATE_HZ = ANALYSIS_SAMPLE_RATE_HZ / HOP_SIZE;
/** The time of frame 0: the centre of its window. */
export const ONSET_DELAY_S = WINDOW_SIZE / 2 / ANALYSIS_SAMPLE_RATE_HZ;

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
const SMOOTHING_RADIUS_FRAMES = 1;
/** Half a second: slower changes are dynamics, not rhythm. */
const TREND_RADIUS_FRAMES = Math.round(ONSET_FRAME_RATE_HZ / 2);

const shortTimeFft = new ShortTimeFft(WINDOW_SIZE, HOP_SIZE);

/** Returns the zero-mean onset strength signal of each band, at ONSET_FRAME_RATE_HZ. */
export function calculateOnsetStrength(samples: Float32Array): Float32Array[] {
  return calculateSpectralFlux(samples).map(applyBandPass);
}

/** Returns, for each band and frame, the sum of its sub-bands' rises in log power over two frames. */
function calculateSpectralFlux(samples: Float32Array): Float32Array[] {
  const powerFloor = Math.max(
    MIN_POWER_FLOOR,
    RELATIVE_POWER_FLOOR * calculateMeanPower(samples),
  );
  const frameCount = shortTimeFft.countFrames(samples);
  const fluxByBand = BAND_EDGES.map(() => new Float32Array(frameCount));
  // The levels of the last even and the last odd frame, indexed by a sub-band's first bin.
  const levelHistory = [0, 1].map(() =>
    new Float32Array(WINDOW_SIZE / 2).fill(Infinity),
  );

  shortTimeFft.visitFrames(samples, (power, frame) => {
    const levels = levelHistory[frame % 2];
    for (let band = 0; band < BAND_EDGES.length; band++) {
      const edges = BAND_EDGES[band];
      let flux = 0;
      for (let index = 1; index < edges.length; index++) {
        const startBin = edges[index - 1];
        const level = Math.log(
          powerFloor + sumRange(power, startBin, edges[index]),
        );
        flux += Math.max(0, level - levels[startBin]);
        levels[startBin] = level;
      }
      fluxByBand[band][frame] = flux;
    }
  });
  return fluxByBand;
}

function applyBandPass(flux: Float32Array): Float32Array {
  const output = calculateMovingAverage(flux, SMOOTHING_RADIUS_FRAMES);
  const trend = calculateMovingAverage(flux, TREND_RADIUS_FRAMES);
  for (let frame = 0; frame < output.length; frame++) {
    output[frame] -= trend[frame];
  }
  return output;
}
