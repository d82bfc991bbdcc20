/**
 * The spectral peak of the acceleration's magnitude gives the step frequency to about 3 spm. The
 * autocorrelation peak near two steps gives the stride: a phone on one side of the body receives
 * unequal left and right steps, so only the stride repeats exactly. The steps' phase then gives
 * their mean frequency, which includes the slower steps of a turn that both peaks ignore.
 */
import type { Fft } from '../signal/Fft';
import {
  calculateMovingAverage,
  calculateRms,
  sumRange,
} from '../signal/samples';
import { measureStepFrequency } from './measureStepFrequency';
import { MIN_RUN_SPM, NO_STEPS, type StepEstimate } from './StepReading';

export const SIGNAL_RATE_HZ = 25;
const SAMPLES_PER_MINUTE = 60 * SIGNAL_RATE_HZ;
const FFT_SIZE = 512;
const SPM_PER_BIN = SAMPLES_PER_MINUTE / FFT_SIZE;
const LAG_SEARCH_RADIUS = 2;

const MIN_STEP_SPM = 80;
const MAX_STEP_SPM = 215;
/** Only running has this RMS. The search then starts above every stride frequency. */
const HIGH_RMS_M_PER_S2 = 7;
const MIN_HIGH_RMS_STEP_SPM = 115;

const MIN_RUN_RMS_M_PER_S2 = 3.5;
const MAX_WALK_SPM = 150;

/** Handling the phone stays below this amplitude, and so does most pedalling. */
const MIN_STEP_AMPLITUDE_M_PER_S2 = 1.4;
const MIN_STRIDE_CORRELATION = 0.5;
/** A stop shows in the end of the window long before the steps have left it. */
const RECENT_SAMPLE_COUNT = Math.round(1.5 * SIGNAL_RATE_HZ);
const MIN_RECENT_RMS_RATIO = 0.6;

/** `magnitudes` has a few seconds of acceleration in m/s² at SIGNAL_RATE_HZ, and at most FFT_SIZE values. */
export function estimateSteps(
  magnitudes: Float32Array,
  fft: Fft,
): StepEstimate {
  const mean = sumRange(magnitudes, 0, magnitudes.length) / magnitudes.length;
  const signal = magnitudes.map(magnitude => magnitude - mean);
  const rms = calculateRms(signal);
  const recentRms = calculateRms(signal.subarray(-RECENT_SAMPLE_COUNT));
  if (recentRms < MIN_RECENT_RMS_RATIO * rms) {
    return NO_STEPS;
  }

  const minSpm =
    rms >= HIGH_RMS_M_PER_S2 ? MIN_HIGH_RMS_STEP_SPM : MIN_STEP_SPM;
  const peak = findSpectralPeak(signal, minSpm, fft);
  if (peak.amplitude < MIN_STEP_AMPLITUDE_M_PER_S2) {
    return NO_STEPS;
  }

  const stride = findCorrelationPeak(
    calculateMovingAverage(signal, 1),
    Math.round((2 * SAMPLES_PER_MINUTE) / peak.frequencySpm),
  );
  if (stride.correlation < MIN_STRIDE_CORRELATION) {
    return NO_STEPS;
  }
  const stepsPerSample = measureStepFrequency(signal, stride.lag);
  return classifyGait(stepsPerSample * SAMPLES_PER_MINUTE, rms);
}

function classifyGait(cadenceSpm: number, rms: number): StepEstimate {
  if (cadenceSpm >= MIN_RUN_SPM && rms >= MIN_RUN_RMS_M_PER_S2) {
    return { gait: 'run', cadenceSpm };
  }
  return cadenceSpm <= MAX_WALK_SPM ? { gait: 'walk', cadenceSpm } : NO_STEPS;
}

function findSpectralPeak(
  signal: Float32Array,
  minSpm: number,
  fft: Fft,
): { frequencySpm: number; amplitude: number } {
  const paddedSignal = new Float32Array(FFT_SIZE);
  paddedSignal.set(signal);
  const spectrum = fft(paddedSignal);
  const lastBin = Math.floor(MAX_STEP_SPM / SPM_PER_BIN);
  let peak = { frequencySpm: minSpm, amplitude: 0 };
  for (let bin = Math.ceil(minSpm / SPM_PER_BIN); bin <= lastBin; bin++) {
    const amplitude =
      (2 * Math.hypot(spectrum[2 * bin], spectrum[2 * bin + 1])) /
      signal.length;
    if (amplitude > peak.amplitude) {
      peak = { frequencySpm: bin * SPM_PER_BIN, amplitude };
    }
  }
  return peak;
}

/** Returns the lag of the highest autocorrelation near `expectedLag`, in samples. */
function findCorrelationPeak(
  signal: Float32Array,
  expectedLag: number,
): { lag: number; correlation: number } {
  let peak = { lag: expectedLag, correlation: -Infinity };
  for (let offset = -LAG_SEARCH_RADIUS; offset <= LAG_SEARCH_RADIUS; offset++) {
    const correlation = calculateAutocorrelation(signal, expectedLag + offset);
    if (correlation > peak.correlation) {
      peak = { lag: expectedLag + offset, correlation };
    }
  }
  return peak;
}

/** Returns a value from -1 to 1. */
function calculateAutocorrelation(signal: Float32Array, lag: number): number {
  const earlier = signal.subarray(0, -lag);
  const later = signal.subarray(lag);
  let productSum = 0;
  for (let index = 0; index < later.length; index++) {
    productSum += earlier[index] * later[index];
  }
  return (
    productSum / (later.length * calculateRms(earlier) * calculateRms(later))
  );
}
