import { Buffer } from 'buffer';
import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
import AudioRecord from 'react-native-audio-record';
import { CachesDirectoryPath, unlink, writeFile } from 'react-native-fs';
import { createUuid } from '../domain/createUuid';
import { encodeWav } from '../domain/encodeWav';
import { CLIP_SAMPLE_RATE_HZ } from '../model/bpm';
import type { UploadableFile } from '../services/api/postAudioFile';
import type { AudioRecorder } from '../services/AudioRecorder';
import { appendFilePart } from './appendFilePart';

/** Android applies neither noise suppression nor gain control to this source. */
const VOICE_RECOGNITION_SOURCE = 6;
const BYTES_PER_SAMPLE = 2;
const FULL_SCALE = 0x8000;
/** On iOS, a recording that the app's termination interrupts stays in Documents. Files and the music scan omit a hidden file. */
const WAV_FILE_NAME = '.microphone.wav';
/** On Android, `stop` never settles if the recording thread has already ended. */
const STOP_TIMEOUT_MS = 2000;

/** `start` leaves the iOS audio category at record-only. The player sets it back before it plays. */
export function createNativeAudioRecorder(): AudioRecorder {
  let isInitialized = false;
  let lastRecordingEnd = Promise.resolve();

  return {
    async startRecording(onSamples) {
      // The library has one recorder, so a recording waits for the end of the one before it.
      const previousRecordingEnd = lastRecordingEnd;
      let signalEnd: () => void;
      lastRecordingEnd = new Promise(resolve => {
        signalEnd = resolve;
      });
      await previousRecordingEnd;
      await setSessionActivity(true);

      // On Android, each `init` creates a recorder that is never released, and needs the permission.
      if (!isInitialized) {
        AudioRecord.init({
          sampleRate: CLIP_SAMPLE_RATE_HZ,
          channels: 1,
          bitsPerSample: 8 * BYTES_PER_SAMPLE,
          audioSource: VOICE_RECOGNITION_SOURCE,
          wavFile: WAV_FILE_NAME,
        });
        isInitialized = true;
      }
      // `on` replaces the previous listener.
      AudioRecord.on('data', base64 => onSamples(decodeSamples(base64)));
      AudioRecord.start();

      return {
        sampleRateHz: CLIP_SAMPLE_RATE_HZ,
        stopRecording: () =>
          stopRecorder()
            .then(() => setSessionActivity(false))
            .then(signalEnd),
        createClipFile,
      };
    },
  };
}

/**
 * On iOS the recorder activates the session and never deactivates it, so another app's music would
 * not resume. AudioManager deactivates only a session that it has activated itself.
 */
async function setSessionActivity(isActive: boolean): Promise<void> {
  if (Platform.OS !== 'ios') {
    return;
  }
  if (isActive) {
    AudioManager.setAudioSessionOptions({
      iosCategory: 'record',
      iosMode: 'default',
    });
  }
  await AudioManager.setAudioSessionActivity(isActive).catch(error =>
    console.warn(
      `Failed to set the audio session's activity to ${isActive}`,
      error,
    ),
  );
}

/** The library also writes the recording to the documents directory, which the system backs up. */
function stopRecorder(): Promise<void> {
  return new Promise(resolve => {
    setTimeout(resolve, STOP_TIMEOUT_MS);
    AudioRecord.stop().then(deleteFile).then(resolve);
  });
}

function decodeSamples(base64: string): Float32Array {
  const bytes = Buffer.from(base64, 'base64');
  const samples = new Float32Array(bytes.length / BYTES_PER_SAMPLE);
  for (let index = 0; index < samples.length; index += 1) {
    samples[index] = bytes.readInt16LE(index * BYTES_PER_SAMPLE) / FULL_SCALE;
  }
  return samples;
}

/** React Native's FormData sends binary data only from a file. */
async function createClipFile(samples: Float32Array): Promise<UploadableFile> {
  const name = `${createUuid()}.wav`;
  const path = `${CachesDirectoryPath}/${name}`;
  const wav = encodeWav(samples, CLIP_SAMPLE_RATE_HZ);
  await writeFile(path, wav.toString('base64'), 'base64');
  return {
    name,
    sizeBytes: wav.length,
    appendToFormData: async (formData, fieldName) =>
      appendFilePart(formData, fieldName, {
        uri: `file://${path}`,
        name,
        type: 'audio/wav',
      }),
    dispose: () => deleteFile(path),
  };
}

function deleteFile(path: string): Promise<void> {
  return unlink(path).catch(error =>
    console.warn(`Failed to delete ${path}`, error),
  );
}
