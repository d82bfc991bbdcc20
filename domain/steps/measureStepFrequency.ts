/**
 * Complex demodulation at two cycles per stride. A window of one stride rejects every other harmonic
 * of the stride, and the drift of its phase is the error of the assumed frequency.
 */
import { calculateDotProduct, calculateSum } from '../math/statistics';

/** A stride below this fraction of the strongest one precedes the first step, and its phase is noise. */
const MIN_AMPLITUDE_RATIO = 0.2;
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
  const shifts = phasors.slice(1).map((phasor, index) => ({
    amplitude: Math.min(phasor.amplitude, phasors[index].amplitude),
    phase: wrapPhase(phasor.phase - phasors[index].phase),
  }));
  const maxAmplitude = Math.max(...shifts.map(({ amplitude }) => amplitude));
  const weights = shifts.map(({ amplitude }, index) =>
    amplitude >= MIN_AMPLITUDE_RATIO * maxAmplitude
      ? WEIGHT_DECAY ** (shifts.length - index)
      : 0,
  );
  const phaseShifts = shifts.map(({ phase }) => phase);
  const meanPhaseShift =
    calculateDotProduct(weights, phaseShifts) / calculateSum(weights);
  return 2 / strideLength + meanPhaseShift / hopLength;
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
