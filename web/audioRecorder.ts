import { encodeWav } from '../domain/encodeWav';
import { CLIP_SAMPLE_RATE_HZ } from '../model/bpm';
import type { UploadableFile } from '../services/api/postAudioFile';
import type { AudioRecorder } from '../services/AudioRecorder';
import { createPickedFile } from './filePicker';

/** Speech processing treats music as noise and removes it. */
const UNPROCESSED_AUDIO: MediaTrackConstraints = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

export const audioRecorder: AudioRecorder = {
  async startRecording(onSamples) {
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: UNPROCESSED_AUDIO,
    });
    // Firefox connects a microphone only to a context at the device's sample rate.
    const context = new AudioContext();

    async function stopRecording(): Promise<void> {
      stream.getTracks().forEach(track => track.stop());
      await context.close();
    }

    try {
      await context.audioWorklet.addModule('/microphoneProcessor.js');
      const processor = new AudioWorkletNode(context, 'microphone', {
        channelCount: 1,
        channelCountMode: 'explicit',
      });
      processor.port.onmessage = event => onSamples(event.data);
      // The processor's output is silent. Safari runs only the nodes that reach the destination.
      context
        .createMediaStreamSource(stream)
        .connect(processor)
        .connect(context.destination);
    } catch (error) {
      await stopRecording();
      throw error;
    }
    return {
      sampleRateHz: context.sampleRate,
      stopRecording,
      createClipFile: samples => createClipFile(samples, context.sampleRate),
    };
  },
};

async function createClipFile(
  samples: Float32Array,
  sampleRateHz: number,
): Promise<UploadableFile> {
  // decodeAudioData resamples to the rate of its context.
  const resampler = new OfflineAudioContext({
    length: 1,
    sampleRate: CLIP_SAMPLE_RATE_HZ,
  });
  const clip = await resampler.decodeAudioData(
    new Uint8Array(encodeWav(samples, sampleRateHz)).buffer,
  );
  const wav = encodeWav(clip.getChannelData(0), CLIP_SAMPLE_RATE_HZ);
  return createPickedFile(
    new File([new Uint8Array(wav)], 'clip.wav', { type: 'audio/wav' }),
  );
}
