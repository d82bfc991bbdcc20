import loadSpeex from '@echogarden/speex-resampler-wasm/simd';

/** The lowest setting, of 0 to 10, that attenuates the whole stop band by 60 dB. */
const QUALITY = 2;
const NULL_POINTER = 0;
/** The size of a sample and of a length. */
const WORD_BYTES = 4;

const speex = await loadSpeex();
const inputLengthPointer = speex._malloc(WORD_BYTES);
const outputLengthPointer = speex._malloc(WORD_BYTES);

/** Resamples a mono stream with SpeexDSP. The output has no delay. Call `dispose` after the last chunk. */
export class Resampler {
  private readonly state: number;
  private readonly ratio: number;

  constructor(inputRateHz: number, outputRateHz: number) {
    this.ratio = outputRateHz / inputRateHz;
    this.state = speex._speex_resampler_init(
      1,
      inputRateHz,
      outputRateHz,
      QUALITY,
      NULL_POINTER,
    );
    speex._speex_resampler_skip_zeros(this.state);
  }

  resampleChunk(chunk: Float32Array): Float32Array {
    const maxOutputLength = Math.ceil(chunk.length * this.ratio) + 1;
    const inputPointer = speex._malloc(chunk.length * WORD_BYTES);
    const outputPointer = speex._malloc(maxOutputLength * WORD_BYTES);
    speex.HEAPF32.set(chunk, inputPointer / WORD_BYTES);
    speex.HEAPU32[inputLengthPointer / WORD_BYTES] = chunk.length;
    speex.HEAPU32[outputLengthPointer / WORD_BYTES] = maxOutputLength;

    speex._speex_resampler_process_float(
      this.state,
      0,
      inputPointer,
      inputLengthPointer,
      outputPointer,
      outputLengthPointer,
    );

    const outputStart = outputPointer / WORD_BYTES;
    const outputLength = speex.HEAPU32[outputLengthPointer / WORD_BYTES];
    const output = speex.HEAPF32.slice(outputStart, outputStart + outputLength);
    speex._free(inputPointer);
    speex._free(outputPointer);
    return output;
  }

  dispose(): void {
    speex._speex_resampler_destroy(this.state);
  }
}
