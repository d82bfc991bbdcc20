import type { AudioGraph } from '../../services/audio/AudioGraph';
import { createSourceChain } from '../../services/audio/createSourceChain';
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

    // Without a stretcher, as on an insecure origin, the tempo is right and the pitch follows it.
    createStretchedSource: (buffer: AudioBuffer, rate) =>
      pool.createSource(buffer, rate) ??
      createSourceChain(
        new AudioBufferSourceNode(context, { playbackRate: rate }),
        buffer,
        setEndedListener,
      ),

    setEndedListener,
  };
}

function setEndedListener(
  source: AudioScheduledSourceNode,
  listener: (() => void) | null,
): void {
  source.onended = listener;
}
