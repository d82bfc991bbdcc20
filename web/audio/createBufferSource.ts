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
    startSource(timeS, offsetS) {
      source.start(timeS, offsetS);
    },
    changeRate:
      rate === 1
        ? null
        : (nextRate, timeS) =>
            source.playbackRate.setValueAtTime(nextRate, timeS),
    releaseSource: () => source.stop(0),
  };
}
