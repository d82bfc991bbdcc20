import type { UploadableFile } from './api/postAudioFile';

export interface Recording {
  sampleRateHz: number;
  /** Releases the microphone. It never rejects. */
  stopRecording(): Promise<void>;
  /** Encodes `samples`, which are at `sampleRateHz`, as a WAV file at CLIP_SAMPLE_RATE_HZ. */
  createClipFile(samples: Float32Array): Promise<UploadableFile>;
}

export interface AudioRecorder {
  /** Requires the microphone permission. `onSamples` receives mono samples from -1 to 1. */
  startRecording(
    onSamples: (samples: Float32Array) => void,
  ): Promise<Recording>;
}
