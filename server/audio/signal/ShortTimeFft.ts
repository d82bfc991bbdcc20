import { RealFft } from './RealFft';

/** A short-time Fourier transform with a Hann window. Create each instance once, like RealFft. */
export class ShortTimeFft {
  private readonly fft: RealFft;
  private readonly window: number[];
  private readonly hopSize: number;

  constructor(windowSize: number, hopSize: number) {
    this.fft = new RealFft(windowSize);
    this.hopSize = hopSize;
    // Scaled so that a sinusoid of amplitude 1 has power 1.
    this.window = Array.from(
      { length: windowSize },
      (_, index) =>
        (4 / windowSize) * Math.sin((Math.PI * index) / windowSize) ** 2,
    );
  }

  countFrames(samples: Float32Array): number {
    return Math.max(
      0,
      Math.floor((samples.length - this.window.length) / this.hopSize) + 1,
    );
  }

  /**
   * Yields the power spectrum of each frame, in one reused array. A callback would cost more, because
   * V8 compiles a closure again after a major garbage collection.
   */
  *iterateFrames(
    samples: Float32Array,
  ): Generator<{ power: Float32Array; frame: number }> {
    const { signal, spectrum } = this.fft;
    const power = new Float32Array(this.window.length / 2);
    const frameCount = this.countFrames(samples);
    for (let frame = 0; frame < frameCount; frame++) {
      applyWindow(samples, frame * this.hopSize, this.window, signal);
      this.fft.transformForward();
      calculatePower(spectrum, power);
      yield { power, frame };
    }
  }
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
function calculatePower(spectrum: Float32Array, output: Float32Array): void {
  for (let bin = 1; bin < output.length; bin++) {
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    output[bin] = real * real + imaginary * imaginary;
  }
}
