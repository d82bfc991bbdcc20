import { calculateDotProduct, calculateQuantile } from '../../math/statistics';
import {
  applyGaussianFilter,
  resampleSignal,
  type Signal,
  sliceSignal,
} from '../signal';
import type { MotionSample } from './MotionSample';

export const MOTION_RATE_HZ = 200;
const SMOOTHING_SIGMA_S = 0.015;
/** Above the zero-rate offset of phone gyroscopes. A larger constant rate is a real rotation. */
const MAX_BIAS_RAD_PER_S = 0.2;
const POWER_ITERATION_COUNT = 12;
const AXIS_INDICES = [0, 1, 2];

export interface MotionSignals {
  /** One signal per sensor axis, in rad/s, without the gyroscope bias. */
  rotation: Signal[];
  angularSpeed: Signal;
  acceleration: Signal;
}

export function countMotionSamples(durationS: number): number {
  return Math.round(durationS * MOTION_RATE_HZ);
}

function calculateMagnitudes([x, y, z]: Signal[]): Signal {
  return x.map((_, index) => Math.hypot(x[index], y[index], z[index]));
}

/** Subtracts the median of each axis over the samples at rest. */
function removeBias(rotation: Signal[]): Signal[] {
  const magnitudes = calculateMagnitudes(rotation);
  return rotation.map(axis => {
    const restRates = axis.filter(
      (_, index) => magnitudes[index] < MAX_BIAS_RAD_PER_S,
    );
    const bias = calculateQuantile(restRates, 0.5);
    return axis.map(rate => rate - bias);
  });
}

/** Resamples and smooths `samples`, whose times must be increasing. */
export function createMotionSignals(
  samples: readonly MotionSample[],
): MotionSignals {
  const timesS = samples.map(sample => sample.timeS);
  const createSignal = (getValue: (sample: MotionSample) => number): Signal =>
    applyGaussianFilter(
      resampleSignal(timesS, samples.map(getValue), MOTION_RATE_HZ),
      countMotionSamples(SMOOTHING_SIGMA_S),
    );

  const rotation = removeBias(
    AXIS_INDICES.map(axisIndex =>
      createSignal(sample => sample.rotationRadPerS[axisIndex]),
    ),
  );
  return {
    rotation,
    angularSpeed: calculateMagnitudes(rotation),
    acceleration: createSignal(sample => sample.accelerationMPerS2),
  };
}

/**
 * Returns the rotation rate about the principal axis of an index range, which makes the result
 * independent of grip and handedness. The fastest rotation in the range is positive.
 */
export function projectOnPrincipalAxis(
  rotation: Signal[],
  startIndex: number,
  endIndex: number,
): Signal {
  const windows = rotation.map(axis => sliceSignal(axis, startIndex, endIndex));
  const moments = windows.map(row =>
    windows.map(column => calculateDotProduct(row, column)),
  );

  let direction = rotation.map(axis => axis[endIndex - 1]);
  for (let iteration = 0; iteration < POWER_ITERATION_COUNT; iteration++) {
    const product = moments.map(row => calculateDotProduct(row, direction));
    const length = Math.hypot(...product);
    direction = product.map(component => component / length);
  }

  const [x, y, z] = rotation;
  const rate = x.map(
    (_, index) =>
      x[index] * direction[0] +
      y[index] * direction[1] +
      z[index] * direction[2],
  );
  const rangeRate = sliceSignal(rate, startIndex, endIndex);
  const isInverted = -Math.min(...rangeRate) > Math.max(...rangeRate);
  return isInverted ? rate.map(value => -value) : rate;
}
