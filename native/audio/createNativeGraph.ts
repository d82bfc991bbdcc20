import {
  AudioContext,
  type AudioBuffer,
  type AudioScheduledSourceNode,
} from 'react-native-audio-api';
import type { AudioGraph } from '../../services/audio/AudioGraph';
import { createChunkedSource } from './createChunkedSource';

/** Runs a full garbage collection. Hermes defines it together with `HermesInternal`, in release builds too. */
declare function gc(): void;

/** The rate of most songs. The default is the output's rate, at which a decoded song can be twice as large. */
const SAMPLE_RATE_HZ = 44_100;

export interface NativeGraph extends AudioGraph {
  context: AudioContext;
}

export function createNativeGraph(): NativeGraph {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
  return {
    context,

    decodeAudio(audio) {
      // Only a collection frees a played song, and Hermes would start one after this song is decoded.
      gc();
      return context.decodeAudioData(audio);
    },

    createSource: (buffer: AudioBuffer, rate) =>
      createChunkedSource(context, buffer, rate),

    setEndedListener(source: AudioScheduledSourceNode, listener) {
      source.onEnded = listener;
    },
  };
}
