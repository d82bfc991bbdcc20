/**
 * Measures where two frames differ. A change of exposure or lighting is removed as one global gain.
 * Camera shake is removed with a Lucas-Kanade fit of one global translation, iteratively reweighted
 * so that the golfer does not influence the fit.
 */
import { calculateMedian } from '../../math/statistics';
import type { LumaFrame } from './LumaFrame';

export const BAND_COUNT = 16;
/** A luma difference below this is sensor or compression noise. */
const NOISE_THRESHOLD = 3;
/** A shift below this is residual shake, which is visible at every edge of the background. */
const SHIFT_THRESHOLD_PX = 0.15;
/** Gives about 250 samples of a frame of 64 × 64 pixels. It is odd, so that they cover every column. */
const GAIN_STRIDE_PX = 17;
const FIT_ITERATION_COUNT = 3;
const FIT_STRIDE_PX = 2;
/** The luma residual at which a pixel has half its weight in the fit. */
const FIT_RESIDUAL_SCALE = 3;

export interface FrameMotion {
  /** The midpoint of the two frames. */
  timeS: number;
  /** The mean luma change above the noise in each of BAND_COUNT horizontal bands, from the top. */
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

/** Returns the factor by which the background, which is most of the frame, has become brighter. */
function estimateGain(before: Uint8Array, after: Uint8Array): number {
  const ratios: number[] = [];
  for (let index = 0; index < before.length; index += GAIN_STRIDE_PX) {
    // The offset keeps the ratio defined for a black pixel.
    ratios.push((after[index] + 1) / (before[index] + 1));
  }
  return calculateMedian(ratios);
}

/** The derivatives of the border pixels remain 0. */
function calculateDerivatives(
  { pixels: before, size }: LumaFrame,
  { pixels: after }: LumaFrame,
): Derivatives {
  const gain = estimateGain(before, after);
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

function sumBandEnergies(
  { size, horizontal, vertical, temporal }: Derivatives,
  { x: shiftX, y: shiftY }: Shift,
): number[] {
  const bandEnergies: number[] = Array(BAND_COUNT).fill(0);
  const bandPixelCount = (size * size) / BAND_COUNT;
  for (let row = 1; row < size - 1; row++) {
    const endIndex = (row + 1) * size - 1;
    let rowEnergy = 0;
    for (let index = row * size + 1; index < endIndex; index++) {
      const dx = horizontal[index];
      const dy = vertical[index];
      const residual = temporal[index] - shiftX * dx - shiftY * dy;
      if (residual > NOISE_THRESHOLD || residual < -NOISE_THRESHOLD) {
        const threshold =
          NOISE_THRESHOLD + SHIFT_THRESHOLD_PX * Math.sqrt(dx * dx + dy * dy);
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
  const derivatives = calculateDerivatives(before, after);
  let shift = { x: 0, y: 0 };
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration++) {
    shift = refineShift(derivatives, shift);
  }
  return {
    timeS: (before.timeS + after.timeS) / 2,
    bandEnergies: sumBandEnergies(derivatives, shift),
  };
}
