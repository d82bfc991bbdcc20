import type { AudioBuffer, AudioContext } from 'react-native-audio-api';
import type { SourceChain } from '../../services/audio/AudioGraph';

const CHUNK_DURATION_S = 2;
/** Playback continues while the JavaScript thread is blocked for up to 14 s. */
const QUEUED_CHUNK_COUNT = 8;
/**
 * The library's time stretcher emits nothing until it has 70 ms of input, and its search window
 * is centred 10 ms behind the read position. `getLatency()` returns a fixed estimate of 30 ms.
 */
const STRETCH_LATENCY_S = 0.08;

/** Plays `buffer` through a short queue of chunks, because the library copies all that a source is given. */
export function createChunkedSource(
  context: AudioContext,
  buffer: AudioBuffer,
  rate: number,
): SourceChain {
  const { numberOfChannels, sampleRate } = buffer;
  const pitchCorrection = rate !== 1;
  const source = context.createBufferQueueSource({ pitchCorrection });
  source.playbackRate.value = rate;
  const channels = Array.from({ length: numberOfChannels }, (_, index) =>
    buffer.getChannelData(index),
  );
  // `enqueueBuffer` copies the chunk, so one buffer serves every call.
  const chunk = context.createBuffer(
    numberOfChannels,
    CHUNK_DURATION_S * sampleRate,
    sampleRate,
  );
  let startFrame = 0;

  /** Silence follows the last sample, because the time stretcher stops when its input does. */
  function enqueueChunk(): void {
    const endFrame = startFrame + chunk.length;
    channels.forEach((samples, index) =>
      chunk
        .getChannelData(index)
        .fill(0)
        .set(samples.subarray(startFrame, endFrame)),
    );
    source.enqueueBuffer(chunk);
    startFrame = endFrame;
  }

  return {
    output: source,
    latencyS: pitchCorrection ? STRETCH_LATENCY_S : 0,
    startSource(timeS, offsetS) {
      startFrame = Math.round(offsetS * sampleRate);
      source.onBufferEnded = enqueueChunk;
      // The library throws a RangeError for its own default offset.
      source.start(timeS, 0);
      for (let count = 0; count < QUEUED_CHUNK_COUNT; count += 1) {
        enqueueChunk();
      }
    },
    changeRate: pitchCorrection
      ? (nextRate, timeS) => source.playbackRate.setValueAtTime(nextRate, timeS)
      : null,
    releaseSource() {
      source.onBufferEnded = null;
      source.stop(0);
    },
  };
}
