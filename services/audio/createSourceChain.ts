import type {
  AudioGraph,
  BufferSourceNode,
  DecodedBuffer,
  SourceChain,
} from './AudioGraph';

/** Plays `buffer` from `source` with no further processing, and frees the samples when it ends. */
export function createSourceChain(
  source: BufferSourceNode,
  buffer: DecodedBuffer,
  setEndedListener: AudioGraph['setEndedListener'],
): SourceChain {
  source.buffer = buffer;
  setEndedListener(source, () => {
    setEndedListener(source, null);
    source.buffer = null;
  });
  return {
    output: source,
    latencyS: 0,
    startSource(timeS, offsetS, endTimeS) {
      source.start(timeS, offsetS);
      source.stop(endTimeS);
    },
    releaseSource: () => source.stop(0),
  };
}
