import {
  AudioContext,
  type AudioScheduledSourceNode,
} from 'react-native-audio-api';
import type { AudioGraph } from '../../services/audio/AudioGraph';
import { createSourceChain } from '../../services/audio/createSourceChain';

/**
 * The library's time stretcher emits nothing until it has 70 ms of input, and its search window
 * is centred 10 ms behind the read position. `getLatency()` returns a fixed estimate of 30 ms.
 */
const STRETCH_LATENCY_S = 0.08;

export interface NativeGraph extends AudioGraph {
  context: AudioContext;
  /** Call it after cancelling every sound. */
  suspendRendering(): Promise<void>;
}

export function createNativeGraph(): NativeGraph {
  const context = new AudioContext();
  const endedListeners = new Map<AudioScheduledSourceNode, () => void>();

  function setEndedListener(
    source: AudioScheduledSourceNode,
    listener: (() => void) | null,
  ): void {
    source.onEnded = listener;
    if (listener) {
      endedListeners.set(source, listener);
    } else {
      endedListeners.delete(source);
    }
  }

  return {
    context,
    decodeAudio: bytes => context.decodeAudioData(bytes),

    createStretchedSource(buffer, rate) {
      const source = context.createBufferSource({ pitchCorrection: true });
      source.playbackRate.value = rate;
      // The source reads up to 0.8 % faster than the stretcher plays, and would end that much too
      // early. A looping source runs until its stop time.
      source.loop = true;
      return {
        ...createSourceChain(source, buffer, setEndedListener),
        latencyS: STRETCH_LATENCY_S,
      };
    },

    setEndedListener,

    async suspendRendering() {
      await context.suspend();
      // A suspended context sends no `ended` event, and a song's samples are freed on that event.
      endedListeners.forEach(listener => listener());
    },
  };
}
