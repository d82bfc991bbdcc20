/** Decoded samples, one array per channel. A chunk without samples can also lack channels. */
export interface PcmChunk {
  channelData: Float32Array[];
  sampleRate: number;
}
