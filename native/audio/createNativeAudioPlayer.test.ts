/** Runs Listen's stores on the native adapters, on a simulated phone. */
import { DeviceEventEmitter, Image, Platform } from 'react-native';
import { NO_SONG_BEATS } from '../../model/beats';
import { createPlayer } from '../../stores/player/Player';
import {
  createPlayablePlaylist,
  createRidePlaylist,
} from '../../test/factories/playback';
import { FakeNetworkMonitor } from '../../test/fakes/FakeNetworkMonitor';
import { MemoryStore } from '../../test/fakes/MemoryStore';
import {
  audioApiModule as mockAudioApi,
  speechModule as mockSpeech,
  resetSimulatedPhone,
} from '../../test/nativeAudio/simulatedPhone';
import { createTestResolver } from '../../test/player/createTestResolver';
import { createNativeAudioPlayer } from './createNativeAudioPlayer';

jest.mock('react-native-audio-api', () => mockAudioApi);
jest.mock('@mhpdev/react-native-speech', () => mockSpeech);

const STEP_S = 0.1;
const FULL_VOLUME = [{ gain: 0.8, rate: 1 }];
const DUCKED = [{ gain: 0.2, rate: 1 }];

let phone;
let listen;

async function advanceTime(durationS) {
  for (let elapsedS = 0; elapsedS < durationS; elapsedS += STEP_S) {
    await jest.advanceTimersByTimeAsync(1000 * STEP_S);
    phone.contexts.forEach(context => context.advanceClock(STEP_S));
  }
}

async function playPlaylist(playlist = createPlayablePlaylist(), mode) {
  listen.getState().startPlaylist(playlist, mode);
  await advanceTime(4);
}

async function emitEvent(eventName, payload) {
  phone.events.emit(eventName, payload);
  await advanceTime(2);
}

beforeEach(() => {
  jest.clearAllTimers();
  jest.spyOn(console, 'warn').mockImplementation();
  jest
    .spyOn(Image, 'resolveAssetSource')
    .mockReturnValue({ uri: 'file:///Instep%20App/artwork.png' });
  globalThis.gc = () => {};
  DeviceEventEmitter.removeAllListeners('audioOutputDisconnected');
  phone = resetSimulatedPhone();
  const audioPlayer = createNativeAudioPlayer({ sendRequest: async () => {} });
  listen = createPlayer({
    api: { serverUrl: 'https://instep.test' },
    audioPlayer,
    audioResolver: createTestResolver(
      { getBeats: async () => NO_SONG_BEATS },
      audioPlayer,
    ),
    keyValueStore: new MemoryStore(),
    networkMonitor: new FakeNetworkMonitor(),
  }).listen;
});

describe('playback', () => {
  it('opens no audio device before the first sound', () => {
    expect(phone.contexts).toEqual([]);
  });

  it("pauses another app's music", async () => {
    await playPlaylist();

    expect(phone.otherAppState).toBe('paused');
  });

  it('has one song at full volume after a join', async () => {
    await playPlaylist();

    await advanceTime(30);

    expect(phone.listAudibleMusic()).toEqual(FULL_VOLUME);
  });

  it('is heard after Pause and Play in quick succession', async () => {
    await playPlaylist();

    phone.events.emit('playbackNotificationPause');
    await emitEvent('playbackNotificationPlay');

    expect(phone.listAudibleMusic()).toEqual(FULL_VOLUME);
  });

  it('glides from an unstretched song to a tempo override', async () => {
    await playPlaylist();

    listen.getState().setTempoOverride(168);
    await advanceTime(6);

    expect(phone.listAudibleMusic()).toEqual([{ gain: 0.8, rate: 1.05 }]);
  });

  it('frees the session and the audio focus when it is closed', async () => {
    await playPlaylist();

    await emitEvent('playbackNotificationDismissed');

    expect(phone).toMatchObject({ isSessionActive: false, isObserving: false });
  });
});

describe('a stream that fails to start', () => {
  it('is replaced', async () => {
    phone.failingStartCount = 1;

    await playPlaylist();

    expect(phone.listAudibleMusic()).toEqual(FULL_VOLUME);
  });

  it('is reported when its replacement fails too', async () => {
    phone.failingStartCount = 2;

    await playPlaylist();

    expect(listen.getState()).toMatchObject({
      status: 'paused',
      isOutputBusy: true,
    });
  });

  it('does not affect a later Play', async () => {
    phone.failingStartCount = 2;
    await playPlaylist();

    await emitEvent('playbackNotificationPlay');

    expect(phone.listAudibleMusic()).toEqual(FULL_VOLUME);
  });
});

describe('a stream that fails without an event', () => {
  it('is replaced', async () => {
    await playPlaylist();

    phone.contexts[0].isStreamDead = true;
    await advanceTime(7);

    expect(phone.listAudibleMusic()).toEqual(FULL_VOLUME);
  });

  it('keeps the position in the song, although the new clock starts at 0', async () => {
    await playPlaylist();

    phone.contexts[0].isStreamDead = true;
    await advanceTime(7);

    expect(phone.nowPlaying.elapsedTime).toBeCloseTo(4, 0);
  });

  it('pauses Listen if its clock never ran', async () => {
    listen.getState().startPlaylist(createPlayablePlaylist());

    await jest.advanceTimersByTimeAsync(10_000);

    expect(listen.getState().status).toBe('paused');
  });
});

describe('a call', () => {
  it('keeps Play from making a sound', async () => {
    phone.setInCall(true);

    await playPlaylist();

    expect(phone.listAudibleMusic()).toEqual([]);
  });

  it('silences the music', async () => {
    await playPlaylist();

    phone.setInCall(true);
    await advanceTime(10);

    expect(phone.listAudibleMusic()).toEqual([]);
  });

  it('is followed by the music', async () => {
    await playPlaylist();
    phone.setInCall(true);
    await advanceTime(10);

    phone.setInCall(false);
    await advanceTime(1);

    expect(phone.listAudibleMusic()).toEqual(FULL_VOLUME);
  });
});

describe('a navigation prompt', () => {
  beforeEach(async () => {
    await playPlaylist();
    await emitEvent('duck');
  });

  it('ducks the music', () => {
    expect(phone.listAudibleMusic()).toEqual(DUCKED);
  });

  it('restores the volume at its end, also after a second prompt', async () => {
    await emitEvent('duck');

    await emitEvent('interruption', { type: 'ended', shouldResume: false });

    expect(phone.listAudibleMusic()).toEqual(FULL_VOLUME);
  });

  it('does not duck a playlist that starts after the focus was abandoned', async () => {
    await playPlaylist();

    expect(phone.listAudibleMusic()).toEqual(FULL_VOLUME);
  });
});

describe('headphones', () => {
  beforeEach(() => playPlaylist());

  it.each([
    ['OldDeviceUnavailable', []],
    ['NewDeviceAvailable', FULL_VOLUME],
  ])(
    'with the route change %s leave the music at %j',
    async (reason, expected) => {
      await emitEvent('routeChange', { reason });

      expect(phone.listAudibleMusic()).toEqual(expected);
    },
  );

  it("silence the music on the Android receiver's event", () => {
    DeviceEventEmitter.emit('audioOutputDisconnected');

    expect(phone.listAudibleMusic()).toEqual([]);
  });
});

describe('a spoken cue', () => {
  beforeEach(() => playPlaylist(createRidePlaylist()));

  it('ducks the music', () => {
    expect(phone.listAudibleMusic()).toEqual(DUCKED);
  });

  it.each(['onFinish', 'onError', 'onStopped'])(
    'restores the volume after %s',
    async eventName => {
      phone.endUtterance(eventName);
      await advanceTime(1);

      expect(phone.listAudibleMusic()).toEqual(FULL_VOLUME);
    },
  );

  it('restores the volume when the engine reports no end', async () => {
    await advanceTime(23);

    expect(phone.listAudibleMusic()).toEqual(FULL_VOLUME);
  });

  it('is not ended by a late event of the previous cue', async () => {
    listen.getState().skipToNextSection();
    await advanceTime(1);

    await emitEvent('onStopped', { id: '1' });

    expect(phone.utterance.text).toBe('Climb. 30 seconds');
  });

  it('stops for a call', () => {
    phone.setInCall(true);

    expect(phone.utterance).toBeNull();
  });
});

it('keeps the full volume on a phone without a speech engine', async () => {
  phone.hasSpeechEngine = false;

  await playPlaylist(createRidePlaylist());

  expect(phone.listAudibleMusic()).toEqual(FULL_VOLUME);
});

describe('the coach', () => {
  beforeEach(() => playPlaylist(createRidePlaylist(), 'coach'));

  it("speaks while another app's music plays", () => {
    expect(phone).toMatchObject({
      otherAppState: 'playing',
      utterance: { text: 'Cruise. 50 seconds' },
    });
  });

  it('ducks that music only on Android', () => {
    expect(phone.utterance.ducksOtherApp).toBe(Platform.OS === 'android');
  });
});

describe('the lock screen', () => {
  beforeEach(() => playPlaylist());

  it("shows the app's artwork by its path when the song has none", () => {
    expect(phone.nowPlaying.artwork).toEqual({
      uri: '/Instep App/artwork.png',
    });
  });

  it('has Next and Previous, and not the controls that would hide them', () => {
    expect(phone.enabledControls).toEqual(
      new Set(['play', 'pause', 'nextTrack', 'previousTrack', 'seekTo']),
    );
  });

  it.each([
    ['playbackNotificationPause', {}, { title: 'A', state: 'paused' }],
    ['playbackNotificationNextTrack', {}, { title: 'B', state: 'playing' }],
    ['playbackNotificationSeekTo', { value: 12 }, { elapsedTime: 12 }],
  ])('applies %s', async (eventName, payload, expected) => {
    await emitEvent(eventName, payload);

    expect(phone.nowPlaying).toMatchObject(expected);
  });
});
