declare module '@echogarden/pffft-wasm/simd' {
  /** The C API of PFFFT. Each pointer is a byte offset into the module's memory. */
  interface PffftModule {
    HEAPF32: Float32Array;
    _pffft_aligned_malloc(byteCount: number): number;
    _pffft_new_setup(size: number, transformType: number): number;
    _pffft_transform_ordered(
      setup: number,
      input: number,
      output: number,
      work: number,
      direction: number,
    ): void;
  }

  export default function loadPffft(): Promise<PffftModule>;
}
