/**
 * An unscaled forward FFT of a real `signal`, whose length is a power of two from 32. It returns the
 * interleaved real and imaginary parts of the bins below the Nyquist frequency, in an array that the
 * next call may overwrite. The imaginary part of bin 0 is unspecified.
 */
export type Fft = (signal: Float32Array) => ArrayLike<number>;
