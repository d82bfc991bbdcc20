/** Decoded samples, one array per channel. */
export interface PcmChunk {
  channelData: Float32Array[];
  sampleRate: number;
}

export interface StreamDecoder {
  decode(block: Uint8Array): PcmChunk;
  flush?(): PcmChunk;
  free(): void;
}

/** A decoder with its input, split so that each block decodes to a bounded number of samples. */
export interface EncodedStream {
  decoder: StreamDecoder;
  blocks: Iterable<Uint8Array>;
}
