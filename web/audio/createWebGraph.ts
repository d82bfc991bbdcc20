import type { AudioGraph } from '../../services/audio/AudioGraph';
import { PitchShifterPool } from './PitchShifterPool';

export interface WebGraph<Context extends BaseAudioContext> extends AudioGraph {
  context: Context;
  decodeAudio(bytes: ArrayBuffer): Promise<AudioBuffer>;
}

export function createWebGraph<Context extends BaseAudioContext>(
  context: Context,
): WebGraph<Context> {
  const pool = new PitchShifterPool(context);
  return {
    context,

    async decodeAudio(bytes) {
      const [buffer] = await Promise.all([
        context.decodeAudioData(bytes),
        pool.loadShifters(),
      ]);
      return buffer;
    },

    createStretchedSource: rate => pool.createStretchedSource(rate),

    setEndedListener(source: AudioScheduledSourceNode, listener) {
      source.onended = listener;
    },
  };
}
