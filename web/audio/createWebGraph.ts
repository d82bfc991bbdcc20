import type { AudioGraph } from '../../services/audio/AudioGraph';

export function createWebGraph<Context extends BaseAudioContext>(
  context: Context,
): AudioGraph & { context: Context } {
  return {
    context,
    decodeAudio: bytes => context.decodeAudioData(bytes),

    createStretchedSource(rate) {
      const source = new AudioBufferSourceNode(context, { playbackRate: rate });
      return { source, output: source, latencyS: 0 };
    },

    setEndedListener(source: AudioScheduledSourceNode, listener) {
      source.onended = listener;
    },
  };
}
