import type { Fft } from './Fft';

export interface Framing {
  windowSize: number;
  hopSize: number;
}

export function countFrames(
  samples: Float32Array,
  { windowSize, hopSize }: Framing,
): number {
  return Math.max(0, Math.floor((samples.length - windowSize) / hopSize) + 1);
}

/**
 * Yields the power spectrum of each Hann-windowed frame, in one reused array. A callback would cost
 * more, because V8 compiles a closure again after a major garbage collection.
 */
export function* iterateFrames(
  samples: Float32Array,
  framing: Framing,
  fft: Fft,
): Generator<{ power: Float32Array; frame: number }> {
  const window = createHannWindow(framing.windowSize);
  const signal = new Float32Array(framing.windowSize);
  const power = new Float32Array(framing.windowSize / 2);
  const frameCount = countFrames(samples, framing);
  for (let frame = 0; frame < frameCount; frame++) {
    applyWindow(samples, frame * framing.hopSize, window, signal);
    calculatePower(fft(signal), power);
    yield { power, frame };
  }
}

/** Scaled so that a sinusoid of amplitude 1 has power 1. */
function createHannWindow(size: number): number[] {
  return Array.from(
    { length: size },
    (_, index) => (4 / size) * Math.sin((Math.PI * index) / size) ** 2,
  );
}

/** The length of `window` is a multiple of 4. Unrolling nearly halves the time of this loop. */
function applyWindow(
  samples: Float32Array,
  offset: number,
  window: number[],
  output: Float32Array,
): void {
  for (let index = 0; index < window.length; index += 4) {
    const start = offset + index;
    output[index] = samples[start] * window[index];
    output[index + 1] = samples[start + 1] * window[index + 1];
    output[index + 2] = samples[start + 2] * window[index + 2];
    output[index + 3] = samples[start + 3] * window[index + 3];
  }
}

/** Leaves bin 0, the DC offset, at zero. */
function calculatePower(
  spectrum: ArrayLike<number>,
  output: Float32Array,
): void {
  for (let bin = 1; bin < output.length; bin++) {
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    output[bin] = real * real + imaginary * imaginary;
  }
}
