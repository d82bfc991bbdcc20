import { calculateQuantile } from '../../math/statistics';
import {
  applyGaussianFilter,
  removeSpikes,
  resampleSignal,
  type Signal,
} from '../signal';
import { BAND_COUNT, type FrameMotion } from './measureFrameMotion';

export const VIDEO_RATE_HZ = 120;
/** Under one frame at 30 fps, so that the minimum at the top remains. */
const SPEED_SIGMA_S = 0.02;
const CENTROID_SIGMA_S = 0.03;
/** The energy that a band has most of the time comes from wind, passers-by or noise. */
const BACKGROUND_QUANTILE = 0.2;
/** Keeps the centroid defined, near 0, while nothing moves. */
const MIN_ENERGY = 0.002;
/** The variance of the position within one band. */
const BAND_VARIANCE = 1 / (12 * BAND_COUNT ** 2);
/** Each step down the frame outweighs the one above it, so the lowest moving part dominates. */
const LOW_WEIGHT_EXPONENT = 6;

export interface VideoSignals {
  /** The square root of the motion energy, which grows about linearly with the golfer's speed. */
  speed: Signal;
  /** `speed`, weighted towards the bottom of the frame, where the hands and the club start. */
  lowSpeed: Signal;
  /** The vertical centroid of the motion, from 0 at the top of the frame to 1 at the bottom. */
  centroid: Signal;
  /** The vertical standard deviation of the motion, which is proportional to the golfer's size in the frame. */
  spread: Signal;
}

export function countVideoSamples(durationS: number): number {
  return Math.round(durationS * VIDEO_RATE_HZ);
}

/** Returns, for each frame, the mean of its band energies times the band position to the power `exponent`. */
function calculateMoments(
  energiesByFrame: number[][],
  exponent: number,
): number[] {
  const weights = Array.from(
    { length: BAND_COUNT },
    (_, band) => ((band + 0.5) / BAND_COUNT) ** exponent / BAND_COUNT,
  );
  return energiesByFrame.map(energies =>
    energies.reduce((sum, energy, band) => sum + weights[band] * energy, 0),
  );
}

function subtractBackground(energiesByFrame: number[][]): number[][] {
  const background = energiesByFrame[0].map((_, band) =>
    calculateQuantile(
      energiesByFrame.map(energies => energies[band]),
      BACKGROUND_QUANTILE,
    ),
  );
  return energiesByFrame.map(energies =>
    energies.map((energy, band) => Math.max(0, energy - background[band])),
  );
}

/** The times of `motions` must be increasing. */
export function createVideoSignals(
  motions: readonly FrameMotion[],
): VideoSignals {
  const timesS = motions.map(motion => motion.timeS);
  const createSignal = (values: number[], sigmaS: number): Signal =>
    applyGaussianFilter(
      resampleSignal(timesS, values, VIDEO_RATE_HZ),
      sigmaS * VIDEO_RATE_HZ,
    );

  const energiesByFrame = motions.map(motion => motion.bandEnergies);
  const foreground = subtractBackground(energiesByFrame);
  const energies = calculateMoments(foreground, 0);
  const lowEnergies = removeSpikes(
    calculateMoments(energiesByFrame, LOW_WEIGHT_EXPONENT),
  );
  const totalEnergy = createSignal(energies, CENTROID_SIGMA_S);
  const [centroid, meanSquare] = [1, 2].map(exponent =>
    createSignal(calculateMoments(foreground, exponent), CENTROID_SIGMA_S).map(
      (moment, index) => moment / (totalEnergy[index] + MIN_ENERGY),
    ),
  );
  return {
    speed: createSignal(energies.map(Math.sqrt), SPEED_SIGMA_S),
    lowSpeed: createSignal(lowEnergies.map(Math.sqrt), SPEED_SIGMA_S),
    centroid,
    spread: centroid.map((mean, index) =>
      Math.sqrt(meanSquare[index] - mean ** 2 + BAND_VARIANCE),
    ),
  };
}
