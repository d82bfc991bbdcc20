import type { SourceChain } from '../../services/audio/AudioGraph';

/** Plays `buffer` without a time stretcher, so the pitch follows `rate`. */
export function createBufferSource(
  context: BaseAudioContext,
  buffer: AudioBuffer,
  rate: number,
): SourceChain {
  const source = new AudioBufferSourceNode(context, {
    buffer,
    playbackRate: rate,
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
