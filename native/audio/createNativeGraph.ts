import {
  AudioContext,
  type AudioScheduledSourceNode,
} from 'react-native-audio-api';
import type { AudioGraph } from '../../services/audio/AudioGraph';

/**
 * The library's time stretcher emits nothing until it has 70 ms of input, and its search window
 * is centred 10 ms behind the read position. `getLatency()` returns a fixed estimate of 30 ms.
 */
const STRETCH_INPUT_DELAY_S = 0.08;

export function createNativeGraph(): AudioGraph & { context: AudioContext } {
  const context = new AudioContext();
  return {
    context,
    decodeAudio: bytes => context.decodeAudioData(bytes),

    createStretchedSource(rate) {
      const source = context.createBufferSource({ pitchCorrection: true });
      source.playbackRate.value = rate;
      // The source reads up to 0.8 % faster than the stretcher plays, and would end that much too
      // early. A looping source runs until its stop time.
      source.loop = true;
      return { source, output: source, latencyS: STRETCH_INPUT_DELAY_S / rate };
    },

    setEndedListener(source: AudioScheduledSourceNode, listener) {
      source.onEnded = listener;
    },
  };
}
