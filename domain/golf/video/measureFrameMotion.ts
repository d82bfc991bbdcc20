/**
 * Measures where two frames differ. A change of exposure or lighting is removed as one global gain.
 * Camera shake is removed with a Lucas-Kanade fit of one global translation, iteratively reweighted
 * so that the golfer does not influence the fit.
 */
import { calculateMean, calculateMedian } from '../../math/statistics';
import type { LumaFrame } from './LumaFrame';

export const BAND_COUNT = 16;
/** A luma difference below this is sensor or compression noise, even in good light. */
const MIN_NOISE_THRESHOLD = 3;
/** Gaussian noise exceeds this multiple of its median magnitude in under 1 % of the pixels. */
const NOISE_MEDIAN_RATIO = 4;
/** A shift below this is residual shake, which is visible at every edge of the background. */
const MIN_SHIFT_THRESHOLD_PX = 0.15;
/** Gives about 250 samples of a frame of 64 × 64 pixels. It is odd, so that they cover every column. */
const SAMPLE_STRIDE_PX = 17;
const FIT_ITERATION_COUNT = 3;
const FIT_STRIDE_PX = 2;
/** The luma residual at which a pixel has half its weight in the fit. */
const FIT_RESIDUAL_SCALE = 3;

export interface FrameMotion {
  /** The midpoint of the two frames. */
  timeS: number;
  /**
   * The mean luma change above the noise in each of BAND_COUNT horizontal bands, from the top. It is
   * in percent of the frame's mean luma, so that dim and bright scenes have the same scale.
   */
  bandEnergies: number[];
}

interface Derivatives {
  size: number;
  horizontal: Float32Array;
  vertical: Float32Array;
  temporal: Float32Array;
}

interface Shift {
  x: number;
  y: number;
}

function samplePixels(
  size: number,
  getValue: (index: number) => number,
): number[] {
  const values: number[] = [];
  for (let index = 0; index < size * size; index += SAMPLE_STRIDE_PX) {
    values.push(getValue(index));
  }
  return values;
}

/** Returns at least 1, so that the result can be a divisor. */
function getLuma({ pixels }: LumaFrame, index: number): number {
  return Math.max(1, pixels[index]);
}

/** Returns the factor by which the background, which is most of the frame, has become brighter. */
function estimateGain(before: LumaFrame, after: LumaFrame): number {
  return calculateMedian(
    samplePixels(
      after.size,
      index => getLuma(after, index) / getLuma(before, index),
    ),
  );
}

/** The derivatives of the border pixels remain 0. */
function calculateDerivatives(
  { pixels: before, size }: LumaFrame,
  { pixels: after }: LumaFrame,
  gain: number,
): Derivatives {
  const horizontal = new Float32Array(size * size);
  const vertical = new Float32Array(size * size);
  const temporal = new Float32Array(size * size);
  for (let row = 1; row < size - 1; row++) {
    const endIndex = (row + 1) * size - 1;
    for (let index = row * size + 1; index < endIndex; index++) {
      horizontal[index] =
        (before[index + 1] -
          before[index - 1] +
          after[index + 1] -
          after[index - 1]) /
        4;
      vertical[index] =
        (before[index + size] -
          before[index - size] +
          after[index + size] -
          after[index - size]) /
        4;
      temporal[index] = after[index] - gain * before[index];
    }
  }
  return { size, horizontal, vertical, temporal };
}

/** Solves the weighted least-squares problem once, with weights from the residuals of `shift`. */
function refineShift(
  { size, horizontal, vertical, temporal }: Derivatives,
  shift: Shift,
): Shift {
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  let sumXT = 0;
  let sumYT = 0;
  for (let row = 1; row < size - 1; row += FIT_STRIDE_PX) {
    const endIndex = (row + 1) * size - 1;
    for (let index = row * size + 1; index < endIndex; index += FIT_STRIDE_PX) {
      const dx = horizontal[index];
      const dy = vertical[index];
      const dt = temporal[index];
      const residual = (dt - shift.x * dx - shift.y * dy) / FIT_RESIDUAL_SCALE;
      const weight = 1 / (1 + residual * residual);
      sumXX += weight * dx * dx;
      sumXY += weight * dx * dy;
      sumYY += weight * dy * dy;
      sumXT += weight * dx * dt;
      sumYT += weight * dy * dt;
    }
  }
  const determinant = sumXX * sumYY - sumXY * sumXY;
  if (determinant < 1) {
    return shift;
  }
  return {
    x: (sumYY * sumXT - sumXY * sumYT) / determinant,
    y: (sumXX * sumYT - sumXY * sumXT) / determinant,
  };
}

function estimateNoiseThreshold(
  { size, horizontal, vertical, temporal }: Derivatives,
  shift: Shift,
): number {
  const residuals = samplePixels(size, index =>
    Math.abs(
      temporal[index] - shift.x * horizontal[index] - shift.y * vertical[index],
    ),
  );
  return Math.max(
    MIN_NOISE_THRESHOLD,
    NOISE_MEDIAN_RATIO * calculateMedian(residuals),
  );
}

function sumBandEnergies(
  { size, horizontal, vertical, temporal }: Derivatives,
  { x: shiftX, y: shiftY }: Shift,
  noiseThreshold: number,
): number[] {
  // The fit is linear, so its error at an edge grows with the shift.
  const shiftThresholdPx = MIN_SHIFT_THRESHOLD_PX + Math.hypot(shiftX, shiftY);
  const bandEnergies: number[] = Array(BAND_COUNT).fill(0);
  const bandPixelCount = (size * size) / BAND_COUNT;
  for (let row = 1; row < size - 1; row++) {
    const endIndex = (row + 1) * size - 1;
    let rowEnergy = 0;
    for (let index = row * size + 1; index < endIndex; index++) {
      const dx = horizontal[index];
      const dy = vertical[index];
      const residual = temporal[index] - shiftX * dx - shiftY * dy;
      if (residual > noiseThreshold || residual < -noiseThreshold) {
        const threshold =
          noiseThreshold + shiftThresholdPx * Math.sqrt(dx * dx + dy * dy);
        rowEnergy += Math.max(0, Math.abs(residual) - threshold);
      }
    }
    bandEnergies[Math.floor((row * BAND_COUNT) / size)] +=
      rowEnergy / bandPixelCount;
  }
  return bandEnergies;
}

/** `before` and `after` must have the same size. */
export function measureFrameMotion(
  before: LumaFrame,
  after: LumaFrame,
): FrameMotion {
  const derivatives = calculateDerivatives(
    before,
    after,
    estimateGain(before, after),
  );
  let shift = { x: 0, y: 0 };
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration++) {
    shift = refineShift(derivatives, shift);
  }
  const noiseThreshold = estimateNoiseThreshold(derivatives, shift);
  const meanLuma = calculateMean(
    samplePixels(after.size, index => getLuma(after, index)),
  );
  return {
    timeS: (before.timeS + after.timeS) / 2,
    bandEnergies: sumBandEnergies(derivatives, shift, noiseThreshold).map(
      energy => (100 * energy) / meanLuma,
    ),
  };
}
