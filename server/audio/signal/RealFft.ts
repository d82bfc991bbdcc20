import loadPffft from '@echogarden/pffft-wasm/simd';

const PFFFT_REAL = 0;
const PFFFT_FORWARD = 0;
const PFFFT_BACKWARD = 1;

const pffft = await loadPffft();

/**
 * An unscaled real FFT between two buffers in WebAssembly memory. The buffers are never freed, so
 * create each instance once, at module level.
 */
export class RealFft {
  private readonly size: number;
  private readonly setup: number;
  private readonly signalPointer: number;
  private readonly spectrumPointer: number;
  private readonly workPointer: number;

  /** `size` is a power of two, at least 32. */
  constructor(size: number) {
    const byteCount = size * Float32Array.BYTES_PER_ELEMENT;
    this.size = size;
    this.setup = pffft._pffft_new_setup(size, PFFFT_REAL);
    this.signalPointer = pffft._pffft_aligned_malloc(byteCount);
    this.spectrumPointer = pffft._pffft_aligned_malloc(byteCount);
    this.workPointer = pffft._pffft_aligned_malloc(byteCount);
  }

  get signal(): Float32Array {
    return this.createView(this.signalPointer);
  }

  /** Interleaved real and imaginary parts. Index 1 holds the real Nyquist bin. */
  get spectrum(): Float32Array {
    return this.createView(this.spectrumPointer);
  }

  transformForward(): void {
    this.transform(this.signalPointer, this.spectrumPointer, PFFFT_FORWARD);
  }

  transformBackward(): void {
    this.transform(this.spectrumPointer, this.signalPointer, PFFFT_BACKWARD);
  }

  private transform(input: number, output: number, direction: number): void {
    pffft._pffft_transform_ordered(
      this.setup,
      input,
      output,
      this.workPointer,
      direction,
    );
  }

  private createView(pointer: number): Float32Array {
    return new Float32Array(pffft.HEAPF32.buffer, pointer, this.size);
  }
}
