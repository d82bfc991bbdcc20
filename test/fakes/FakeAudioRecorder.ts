import type { AudioRecorder } from '../../services/AudioRecorder';
import { FakePickedFile } from './FakePickedFile';

const SAMPLE_RATE_HZ = 800;

export class FakeAudioRecorder implements AudioRecorder {
  readonly clipFiles: FakePickedFile[] = [];
  private onSamples: ((samples: Float32Array) => void) | null = null;

  get isRecording() {
    return this.onSamples !== null;
  }

  async startRecording(onSamples: (samples: Float32Array) => void) {
    this.onSamples = onSamples;
    return {
      sampleRateHz: SAMPLE_RATE_HZ,
      stopRecording: async () => {
        this.onSamples = null;
      },
      createClipFile: async (samples: Float32Array) => {
        const file = new FakePickedFile('clip.wav', samples.byteLength);
        this.clipFiles.push(file);
        return file;
      },
    };
  }

  emitSamples(durationS: number, amplitude = 0.1) {
    this.onSamples?.(
      new Float32Array(durationS * SAMPLE_RATE_HZ).fill(amplitude),
    );
  }
}
