import type { AudioGraph } from '../../services/audio/AudioGraph';
import { createBufferSource } from './createBufferSource';
import { StretcherPool } from './StretcherPool';

export interface WebGraph<Context extends BaseAudioContext> extends AudioGraph {
  context: Context;
  decodeAudio(bytes: ArrayBuffer): Promise<AudioBuffer>;
}

export function createWebGraph<Context extends BaseAudioContext>(
  context: Context,
): WebGraph<Context> {
  const pool = new StretcherPool(context);
  // Runs during the first download, so that it does not delay the first sound.
  pool.loadStretchers();
  return {
    context,

    async decodeAudio(bytes) {
      const [buffer] = await Promise.all([
        context.decodeAudioData(bytes),
        pool.loadStretchers(),
      ]);
      return buffer;
    },

    createSource(buffer: AudioBuffer, rate) {
      // The pool is empty on an insecure origin.
      const stretchedSource =
        rate === 1 ? null : pool.createSource(buffer, rate);
      return stretchedSource ?? createBufferSource(context, buffer, rate);
    },

    setEndedListener(source: AudioScheduledSourceNode, listener) {
      source.onended = listener;
    },
  };
}
