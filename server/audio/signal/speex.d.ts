declare module '@echogarden/speex-resampler-wasm/simd' {
  /** The C API of the SpeexDSP resampler. Each pointer is a byte offset into the module's memory. */
  interface SpeexModule {
    HEAPF32: Float32Array;
    HEAPU32: Uint32Array;
    _malloc(byteCount: number): number;
    _free(pointer: number): void;
    _speex_resampler_init(
      channelCount: number,
      inputRateHz: number,
      outputRateHz: number,
      quality: number,
      errorCode: number,
    ): number;
    _speex_resampler_skip_zeros(state: number): number;
    _speex_resampler_process_float(
      state: number,
      channelIndex: number,
      input: number,
      inputLength: number,
      output: number,
      outputLength: number,
    ): number;
    _speex_resampler_destroy(state: number): void;
  }

  export default function loadSpeex(): Promise<SpeexModule>;
}
