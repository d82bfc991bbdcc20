import { RealFft } from './RealFft';

const fftBySize = new Map<number, RealFft>();

/** The server's `Fft`, in WebAssembly with SIMD. */
export function runSimdFft(signal: Float32Array): Float32Array {
  const fft = fftBySize.get(signal.length) ?? new RealFft(signal.length);
  fftBySize.set(signal.length, fft);
  fft.signal.set(signal);
  fft.transformForward();
  return fft.spectrum;
}
