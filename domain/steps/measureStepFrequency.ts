/**
 * Complex demodulation at two cycles per stride. A window of one stride rejects every other harmonic
 * of the stride, and the drift of its phase is the error of the assumed frequency.
 */
import { calculateDotProduct, calculateSum } from '../math/statistics';

/** The current gait starts at the first ONSET_STRIDE_COUNT strides with this fraction of the largest amplitude. */
const ONSET_AMPLITUDE_RATIO = 0.65;
const ONSET_STRIDE_COUNT = 3;
/** The weight of a step relative to the next one. Below 1, it shortens the delay of the mean. */
const WEIGHT_DECAY = 0.97;

interface Phasor {
  amplitude: number;
  /** In cycles, relative to index 0 of the signal. */
  phase: number;
}

/** Returns the mean number of steps per sample. `strideLength` is the nearest whole number of samples in two steps. */
export function measureStepFrequency(
  signal: Float32Array,
  strideLength: number,
): number {
  const hopLength = Math.round(strideLength / 2);
  const phasors: Phasor[] = [];
  for (let end = signal.length; end >= strideLength; end -= hopLength) {
    phasors.unshift(demodulateStride(signal, end - strideLength, end));
  }
  const phases = phasors
    .slice(findGaitOnset(phasors))
    .map(({ phase }) => phase);
  const phaseShifts = phases
    .slice(1)
    .map((phase, index) => wrapPhase(phase - phases[index]));
  const weights = phaseShifts.map(
    (_shift, index) => WEIGHT_DECAY ** (phaseShifts.length - index),
  );
  const meanPhaseShift =
    calculateDotProduct(weights, phaseShifts) / calculateSum(weights);
  return 2 / strideLength + meanPhaseShift / hopLength;
}

/** Returns the index after the weaker strides of a preceding walk or stop, or 0 without a clear onset. */
function findGaitOnset(phasors: Phasor[]): number {
  const amplitudes = phasors.map(({ amplitude }) => amplitude);
  const minAmplitude = ONSET_AMPLITUDE_RATIO * Math.max(...amplitudes);
  for (let end = ONSET_STRIDE_COUNT; end <= amplitudes.length; end++) {
    const start = end - ONSET_STRIDE_COUNT;
    if (Math.min(...amplitudes.slice(start, end)) >= minAmplitude) {
      return start;
    }
  }
  return 0;
}

function demodulateStride(
  signal: Float32Array,
  start: number,
  end: number,
): Phasor {
  const radPerSample = (4 * Math.PI) / (end - start);
  let real = 0;
  let imaginary = 0;
  for (let index = start; index < end; index++) {
    real += signal[index] * Math.cos(radPerSample * index);
    imaginary -= signal[index] * Math.sin(radPerSample * index);
  }
  return {
    amplitude: Math.hypot(real, imaginary),
    phase: Math.atan2(imaginary, real) / (2 * Math.PI),
  };
}

/** Returns the equivalent phase from -0.5 to 0.5 cycles. */
function wrapPhase(phase: number): number {
  return phase - Math.round(phase);
}
