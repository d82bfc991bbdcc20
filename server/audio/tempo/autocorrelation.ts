import { RealFft } from '../signal/RealFft';

/** 12 s of onset frames, which holds eight beats at the slowest tempo. */
const WINDOW_SIZE = 1024;

/** Twice the window, so that the correlation is not circular. */
const fft = new RealFft(2 * WINDOW_SIZE);

/**
 * Returns the generalised autocorrelation by lag in frames, summed over `bands` and over
 * half-overlapping windows, and scaled to 1 at lag 0. It inverts the magnitude spectrum instead of
 * the power spectrum, which narrows the peaks.
 */
export function calculateAutocorrelation(bands: Float32Array[]): Float32Array {
  const magnitudes = new Float32Array(WINDOW_SIZE);
  for (const band of bands) {
    for (const start of listWindowStarts(band.length)) {
      addMagnitudes(band.subarray(start, start + WINDOW_SIZE), magnitudes);
    }
  }

  const { signal, spectrum } = fft;
  spectrum.fill(0);
  magnitudes.forEach((magnitude, bin) => {
    spectrum[2 * bin] = magnitude;
  });
  fft.transformBackward();
  const scale = signal[0] > 0 ? 1 / signal[0] : 0;
  return signal.subarray(0, WINDOW_SIZE).map(value => value * scale);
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

function addMagnitudes(frames: Float32Array, magnitudes: Float32Array): void {
  const { signal, spectrum } = fft;
  signal.fill(0).set(frames);
  fft.transformForward();
  for (let bin = 1; bin < magnitudes.length; bin++) {
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    magnitudes[bin] += Math.sqrt(real * real + imaginary * imaginary);
  }
}
