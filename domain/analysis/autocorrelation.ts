import type { Fft } from '../signal/Fft';
import { interpolateSample } from '../signal/samples';
import { convertToPeriodFrames } from './spectrogram';

/** 12 s of onset frames, which holds eight beats at the slowest tempo. */
const WINDOW_SIZE = 1024;

/** Twice the window, so that the correlation is not circular. */
const FFT_SIZE = 2 * WINDOW_SIZE;

/**
 * Returns the generalised autocorrelation of `onsets` by lag in frames, summed over half-overlapping
 * windows and scaled to 1 at lag 0. It inverts the magnitude spectrum instead of the power spectrum,
 * which narrows the peaks.
 */
export function calculateAutocorrelation(
  onsets: Float32Array,
  fft: Fft,
): Float32Array {
  const magnitudes = new Float32Array(FFT_SIZE);
  for (const start of listWindowStarts(onsets.length)) {
    addMagnitudes(onsets.subarray(start, start + WINDOW_SIZE), magnitudes, fft);
  }

  // The real part of a forward transform is the inverse transform of a real, even spectrum.
  const transform = fft(magnitudes);
  const scale = transform[0] > 0 ? 1 / transform[0] : 0;
  return new Float32Array(WINDOW_SIZE).map(
    (_, lag) => transform[2 * lag] * scale,
  );
}

/** Returns `autocorrelation` at each of `beatLags`, which count beats at `bpm`. */
export function sampleAutocorrelation(
  autocorrelation: Float32Array,
  bpm: number,
  beatLags: number[],
): number[] {
  const periodFrames = convertToPeriodFrames(bpm);
  return beatLags.map(beatLag =>
    interpolateSample(autocorrelation, beatLag * periodFrames),
  );
}

function listWindowStarts(frameCount: number): number[] {
  const lastStart = frameCount - WINDOW_SIZE;
  if (lastStart <= 0) {
    return [0];
  }
  const hopCount = Math.ceil(lastStart / (WINDOW_SIZE / 2));
  return Array.from({ length: hopCount + 1 }, (_, index) =>
    Math.floor((index * lastStart) / hopCount),
  );
}

function addMagnitudes(
  frames: Float32Array,
  magnitudes: Float32Array,
  fft: Fft,
): void {
  const signal = new Float32Array(FFT_SIZE);
  signal.set(frames);
  const spectrum = fft(signal);
  for (let bin = 1; bin < WINDOW_SIZE; bin++) {
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    magnitudes[bin] += Math.sqrt(real * real + imaginary * imaginary);
  }
}
