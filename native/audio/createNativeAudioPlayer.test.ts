import { DeviceEventEmitter, Image } from 'react-native';
import {
  AudioContext,
  AudioManager,
  PlaybackNotificationManager,
} from 'react-native-audio-api';
import { createNativeAudioPlayer } from './createNativeAudioPlayer';

const mockListeners = new Map();

jest.mock('react-native-audio-api', () => {
  function addListener(eventName, listener) {
    mockListeners.set(eventName, listener);
    return { remove: () => mockListeners.delete(eventName) };
  }
  return {
    AudioContext: jest.fn(),
    AudioManager: {
      setAudioSessionOptions: jest.fn(),
      setAudioSessionActivity: jest.fn(),
      observeAudioInterruptions: jest.fn(),
      addSystemEventListener: addListener,
    },
    PlaybackNotificationManager: {
      show: jest.fn(),
      hide: jest.fn(),
      enableControl: jest.fn(),
      addEventListener: addListener,
    },
  };
});

const SAMPLE_RATE_HZ = 100;
const SCHEDULE = {
  startTimeS: 11,
  endTimeS: 40,
  offsetS: 0,
  rate: 1,
  fadeOutS: 0,
};
const NOW_PLAYING = {
  title: 'Title',
  artist: 'Artist',
  album: 'Playlist',
  artUrl: null,
  durationS: 30,
  positionS: 4,
  isPlaying: true,
};

let context;
let source;
let chunkPositionsS;
let oscillator;
let player;

function createNode() {
  const createParam = () => ({
    setValueAtTime: jest.fn(),
    linearRampToValueAtTime: jest.fn(),
  });
  return {
    connect: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
    gain: createParam(),
    playbackRate: createParam(),
  };
}

/** Each sample is its own position in seconds. */
function createBuffer(numberOfChannels, length, sampleRate) {
  const samples = new Float32Array(length).map(
    (_, index) => index / sampleRate,
  );
  return {
    numberOfChannels,
    length,
    sampleRate,
    getChannelData: () => samples,
  };
}

async function scheduleClip(overrides = {}) {
  const clip = await player.loadClip('/song', new AbortController().signal);
  return clip.schedulePlayback({ ...SCHEDULE, ...overrides });
}

beforeEach(() => {
  jest.clearAllMocks();
  globalThis.gc = jest.fn();
  chunkPositionsS = [];
  source = {
    ...createNode(),
    enqueueBuffer: chunk => chunkPositionsS.push(chunk.getChannelData(0)[0]),
  };
  oscillator = createNode();
  context = {
    currentTime: 10,
    resume: jest.fn(),
    suspend: jest.fn(),
    decodeAudioData: jest.fn(async () =>
      createBuffer(1, 30 * SAMPLE_RATE_HZ, SAMPLE_RATE_HZ),
    ),
    createBuffer,
    createBufferQueueSource: () => source,
    createOscillator: () => oscillator,
    createGain: createNode,
  };
  AudioContext.mockImplementation(() => context);
  jest
    .spyOn(Image, 'resolveAssetSource')
    .mockReturnValue({ uri: 'file:///Instep%20App/artwork.png' });
  player = createNativeAudioPlayer({ sendRequest: jest.fn() });
});

describe('the session', () => {
  it('opens no audio device before the first sound', () => {
    expect(AudioContext).not.toHaveBeenCalled();
  });

  it('sets the playback category on every activation', async () => {
    await player.activateSession();
    await player.activateSession();

    expect(AudioManager.setAudioSessionOptions).toHaveBeenNthCalledWith(
      2,
      expect.objectContaining({ iosCategory: 'playback' }),
    );
  });

  it('resumes only after an earlier suspension completes', async () => {
    await player.activateSession();
    context.suspend.mockReturnValue(new Promise(() => {}));

    player.suspendSession();
    player.activateSession();
    await jest.advanceTimersByTimeAsync(0);

    expect(context.resume).toHaveBeenCalledTimes(1);
  });

  it('activates after a refused activation', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    AudioManager.setAudioSessionActivity.mockRejectedValueOnce(new Error());
    await expect(player.activateSession()).rejects.toThrow();

    await player.activateSession();

    expect(context.resume).toHaveBeenCalledTimes(1);
  });

  it('gives up the audio focus on release', async () => {
    await player.activateSession();

    await player.releaseSession();

    expect(AudioManager.observeAudioInterruptions).toHaveBeenLastCalledWith(
      false,
    );
  });
});

describe('a clip', () => {
  it('is decoded after a garbage collection', async () => {
    await scheduleClip();

    expect(gc.mock.invocationCallOrder[0]).toBeLessThan(
      context.decodeAudioData.mock.invocationCallOrder[0],
    );
  });

  it("starts early by the time stretcher's latency", async () => {
    await scheduleClip({ rate: 1.02 });

    expect(source.start).toHaveBeenCalledWith(10.92, 0);
  });

  it('skips what it missed when it starts late', async () => {
    await scheduleClip({ startTimeS: 9 });

    const [[timeS]] = source.start.mock.calls;
    expect(timeS - chunkPositionsS[0]).toBeCloseTo(9);
  });
});

describe('a callback', () => {
  it('runs on the ended event of the audio thread', () => {
    const callback = jest.fn();
    player.scheduleCallback(12, callback);

    oscillator.onEnded();

    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('is unregistered when it is cancelled', () => {
    const cancel = player.scheduleCallback(12, jest.fn());

    cancel();

    expect(oscillator.onEnded).toBeNull();
  });
});

describe('the lock screen', () => {
  beforeEach(async () => {
    player.setNowPlaying(NOW_PLAYING);
    await jest.advanceTimersByTimeAsync(0);
  });

  it('shows the song and its position', () => {
    expect(PlaybackNotificationManager.show.mock.calls[0][0]).toMatchObject({
      title: 'Title',
      elapsedTime: 4,
      state: 'playing',
    });
  });

  it("shows the app's artwork by its path when the song has none", () => {
    expect(PlaybackNotificationManager.show.mock.calls[0][0].artwork).toEqual({
      uri: '/Instep App/artwork.png',
    });
  });

  it('disables the controls that would hide Next and Previous', () => {
    expect(PlaybackNotificationManager.enableControl).toHaveBeenCalledWith(
      'skipForward',
      false,
    );
  });
});

describe('events', () => {
  const listener = jest.fn();
  let unsubscribe;

  beforeEach(() => {
    unsubscribe = player.subscribe(listener);
  });

  afterEach(() => unsubscribe());

  it.each([
    ['playbackNotificationNextTrack', {}, [{ type: 'next' }]],
    [
      'playbackNotificationSeekTo',
      { value: 12 },
      [{ type: 'seek', positionS: 12 }],
    ],
    ['interruption', { type: 'began' }, [{ type: 'interruptionBegan' }]],
    [
      'interruption',
      { type: 'ended', shouldResume: true },
      [{ type: 'interruptionEnded', shouldResume: true }],
    ],
    [
      'routeChange',
      { reason: 'OldDeviceUnavailable' },
      [{ type: 'outputDisconnected' }],
    ],
    ['routeChange', { reason: 'NewDeviceAvailable' }, []],
  ])('converts %s %j', (eventName, payload, expectedEvents) => {
    mockListeners.get(eventName)(payload);

    expect(listener.mock.calls.flat()).toEqual(expectedEvents);
  });

  it("converts the Android receiver's event", () => {
    DeviceEventEmitter.emit('audioOutputDisconnected');

    expect(listener).toHaveBeenCalledWith({ type: 'outputDisconnected' });
  });
});
