import { ClipBuffer } from '../../domain/tempo/ClipBuffer';
import { throwIfAborted } from '../../model/errors';
import type { UploadableFile } from '../../services/api/postAudioFile';
import type { AudioRecorder } from '../../services/AudioRecorder';
import { ListenerSet } from '../../services/ListenerSet';

/** A recorder reports no error when a call or another app takes the microphone: its samples stop. */
export const SAMPLE_TIMEOUT_MS = 4000;

interface RecordClipOptions {
  signal: AbortSignal;
  onLevels(levels: readonly number[]): void;
}

/** Records one clip. The microphone is released before the promise settles, also after an abort. */
export async function recordClip(
  recorder: AudioRecorder,
  options: RecordClipOptions,
): Promise<UploadableFile> {
  throwIfAborted(options.signal);
  const sampleEvents = new ListenerSet<Float32Array>();
  const recording = await recorder.startRecording(sampleEvents.emit);
  const buffer = new ClipBuffer(recording.sampleRateHz);
  try {
    throwIfAborted(options.signal);
    await fillBuffer(buffer, sampleEvents, options);
  } finally {
    await recording.stopRecording();
  }
  throwIfAborted(options.signal);
  if (!buffer.isFull) {
    throw new Error(`The recorder sent no samples for ${SAMPLE_TIMEOUT_MS} ms`);
  }
  return recording.createClipFile(buffer.samples);
}

/** Resolves when `buffer` is full, `signal` aborts or no samples arrive for SAMPLE_TIMEOUT_MS. */
function fillBuffer(
  buffer: ClipBuffer,
  sampleEvents: ListenerSet<Float32Array>,
  { signal, onLevels }: RecordClipOptions,
): Promise<void> {
  return new Promise(resolve => {
    let timer = setTimeout(stopFilling, SAMPLE_TIMEOUT_MS);
    const unsubscribe = sampleEvents.subscribe(appendSamples);
    signal.addEventListener('abort', stopFilling);

    function appendSamples(samples: Float32Array): void {
      const previousLevels = buffer.levels;
      buffer.appendSamples(samples);
      if (buffer.levels !== previousLevels) {
        clearTimeout(timer);
        timer = setTimeout(stopFilling, SAMPLE_TIMEOUT_MS);
        onLevels(buffer.levels);
      }
      if (buffer.isFull) {
        stopFilling();
      }
    }

    function stopFilling(): void {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener('abort', stopFilling);
      resolve();
    }
  });
}
