import { ListenerSet } from '../../services/ListenerSet';
import { createPendingTransfers } from '../../test/fakes/createPendingTransfers';
import { FakeAudioRecorder } from '../../test/fakes/FakeAudioRecorder';
import { FakeNetworkMonitor } from '../../test/fakes/FakeNetworkMonitor';
import { createIdentificationStore } from './identificationStore';
import { SAMPLE_TIMEOUT_MS } from './recordClip';

let services, player, recorder, requests, store;

beforeEach(() => {
  vi.useFakeTimers();
  const transfers = createPendingTransfers();
  requests = transfers.requests;
  recorder = new FakeAudioRecorder();
  player = { releaseAudio: vi.fn() };
  services = {
    api: { bpm: { identifyClip: transfers.sendFile } },
    audioRecorder: recorder,
    foregroundMonitor: new ListenerSet(),
    networkMonitor: new FakeNetworkMonitor(),
    permissionService: { requestPermission: async () => 'granted' },
  };
  store = createIdentificationStore(services, player);
});
afterEach(() => vi.useRealTimers());

const flushPromises = () => vi.advanceTimersByTimeAsync(0);

async function startIdentification() {
  store.getState().startIdentification();
  await flushPromises();
}

async function recordFullClip() {
  await startIdentification();
  recorder.emitSamples(10);
  await flushPromises();
}

it('does not record until the player has released the audio session', async () => {
  player.releaseAudio.mockReturnValue(new Promise(() => {}));

  await startIdentification();

  expect(recorder.isRecording).toBe(false);
});

it('reports the level while it records', async () => {
  await startIdentification();

  recorder.emitSamples(0.25, 1);

  expect(store.getState().step).toEqual({
    status: 'recording',
    levels: [1, 1],
  });
});

it('releases the microphone before it sends the clip', async () => {
  await recordFullClip();

  expect(requests).toHaveLength(1);
  expect(recorder.isRecording).toBe(false);
});

it.each([
  ['a result', () => requests[0].resolve({ song: null, bpm: 120 })],
  ['a failure', () => requests[0].reject(new Error('Request failed'))],
  ['a cancellation', () => store.getState().resetIdentification()],
])('disposes of the clip after %s', async (_name, endRequest) => {
  await recordFullClip();

  endRequest();
  await flushPromises();

  expect(recorder.clipFiles[0].isDisposed).toBe(true);
});

it.each([
  ['on cancellation', () => store.getState().resetIdentification()],
  ['in the background', () => services.foregroundMonitor.emit(false)],
])(
  'releases the microphone and sends nothing %s',
  async (_name, interruptRecording) => {
    await startIdentification();

    interruptRecording();
    await flushPromises();

    expect(recorder.isRecording).toBe(false);
    expect(requests).toEqual([]);
    expect(store.getState().step.status).toBe('idle');
  },
);

it('releases a microphone that opens after the cancellation', async () => {
  const startRecording = recorder.startRecording.bind(recorder);
  recorder.startRecording = onSamples => {
    store.getState().cancelRecording();
    return startRecording(onSamples);
  };

  await startIdentification();

  expect(recorder.isRecording).toBe(false);
});

it('records after a permission prompt that sent the app to the background', async () => {
  services.permissionService.requestPermission = async () => {
    services.foregroundMonitor.emit(false);
    services.foregroundMonitor.emit(true);
    return 'granted';
  };

  await startIdentification();

  expect(recorder.isRecording).toBe(true);
});

it('reports an interruption when the samples stop', async () => {
  await startIdentification();
  recorder.emitSamples(3);

  await vi.advanceTimersByTimeAsync(SAMPLE_TIMEOUT_MS);

  expect(store.getState().step.problem).toBe('interrupted');
  expect(recorder.isRecording).toBe(false);
});

it('fails without recording while offline', async () => {
  services.networkMonitor.setOnline(false);

  await startIdentification();

  expect(store.getState().step.error.code).toBe('network_unavailable');
  expect(recorder.isRecording).toBe(false);
});

it('ignores a progress event that follows the response', async () => {
  await recordFullClip();
  requests[0].resolve({ song: null, bpm: 120 });
  await flushPromises();

  requests[0].onProgress(1);

  expect(store.getState().step.status).toBe('done');
});
