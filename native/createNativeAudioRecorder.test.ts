import { Platform } from 'react-native';
import AudioRecord from 'react-native-audio-record';
import { unlink, writeFile } from 'react-native-fs';
import { encodeWav } from '../domain/encodeWav';
import { isMusicFileName } from '../domain/music/musicFileNames';
import {
  audioApiModule as mockAudioApi,
  resetSimulatedPhone,
} from '../test/nativeAudio/simulatedPhone';
import { createNativeAudioRecorder } from './createNativeAudioRecorder';

jest.mock('react-native-audio-api', () => mockAudioApi);
jest.mock('react-native-audio-record', () => ({
  init: jest.fn(),
  on: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(async () => '/documents/microphone.wav'),
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  unlink: jest.fn(async () => undefined),
  writeFile: jest.fn(),
}));

let phone, recorder, recording, onSamples;

beforeEach(async () => {
  jest.clearAllMocks();
  jest.clearAllTimers();
  phone = resetSimulatedPhone();
  AudioRecord.start.mockImplementation(() => {
    phone.otherAppState = Platform.OS === 'ios' ? 'paused' : 'playing';
  });
  onSamples = jest.fn();
  recorder = createNativeAudioRecorder();
  recording = await recorder.startRecording(onSamples);
});

it('initialises the library once, for 16 kHz mono', async () => {
  await recording.stopRecording();
  await recorder.startRecording(onSamples);

  expect(AudioRecord.init.mock.calls).toMatchObject([
    [{ sampleRate: 16_000, channels: 1, bitsPerSample: 16 }],
  ]);
});

it("leaves another app's music playing afterwards", async () => {
  await recording.stopRecording();

  expect(phone.otherAppState).toBe('playing');
});

it('decodes base64 little-endian samples', () => {
  const [, emitData] = AudioRecord.on.mock.calls[0];

  emitData(Buffer.from([0x00, 0x40, 0x00, 0x80]).toString('base64'));

  expect(onSamples).toHaveBeenCalledWith(Float32Array.of(0.5, -1));
});

it("deletes the library's own file", async () => {
  await recording.stopRecording();

  expect(unlink).toHaveBeenCalledWith('/documents/microphone.wav');
});

it("hides the library's own file from the music scan", () => {
  const [{ wavFile }] = AudioRecord.init.mock.calls[0];

  expect(isMusicFileName(wavFile)).toBe(false);
});

it('does not start while the previous recording is stopping', async () => {
  AudioRecord.stop.mockReturnValueOnce(new Promise(() => {}));
  recording.stopRecording();

  recorder.startRecording(onSamples);
  await jest.advanceTimersByTimeAsync(100);

  expect(AudioRecord.start).toHaveBeenCalledTimes(1);
});

it('starts again after a stop that never settles', async () => {
  AudioRecord.stop.mockReturnValueOnce(new Promise(() => {}));
  recording.stopRecording();

  recorder.startRecording(onSamples);
  await jest.advanceTimersByTimeAsync(2000);

  expect(AudioRecord.start).toHaveBeenCalledTimes(2);
});

it('sends a clip from a WAV file in the caches directory', async () => {
  const samples = Float32Array.of(0.5, -0.5);
  const formData = { append: jest.fn() };

  const file = await recording.createClipFile(samples);
  await file.appendToFormData(formData, 'file');

  const path = `/caches/${file.name}`;
  expect(writeFile).toHaveBeenCalledWith(
    path,
    encodeWav(samples, 16_000).toString('base64'),
    'base64',
  );
  expect(formData.append).toHaveBeenCalledWith('file', {
    uri: `file://${path}`,
    name: file.name,
    type: 'audio/wav',
  });
});

it('deletes a clip on disposal', async () => {
  const file = await recording.createClipFile(new Float32Array(2));

  await file.dispose();

  expect(unlink).toHaveBeenCalledWith(`/caches/${file.name}`);
});
