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

async function scheduleClip(overrides = {}) {
  const clip = await player.loadClip('/song', new AbortController().signal);
  return clip.schedulePlayback({ ...SCHEDULE, ...overrides });
}

beforeEach(() => {
  jest.clearAllMocks();
  source = createNode();
  oscillator = createNode();
  context = {
    currentTime: 10,
    resume: jest.fn(),
    suspend: jest.fn(),
    decodeAudioData: async () => ({ duration: 30 }),
    createBufferSource: jest.fn(() => source),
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
  it('bypasses the time stretcher at a rate of 1', async () => {
    await scheduleClip();

    expect(context.createBufferSource).toHaveBeenCalledWith();
  });

  it('keeps its pitch at another rate', async () => {
    await scheduleClip({ rate: 1.02 });

    expect(context.createBufferSource).toHaveBeenCalledWith({
      pitchCorrection: true,
    });
  });

  it("starts early by the time stretcher's latency", async () => {
    await scheduleClip({ rate: 1.02 });

    expect(source.start).toHaveBeenCalledWith(10.92, 0);
  });

  it('skips what it missed when it starts late', async () => {
    await scheduleClip({ startTimeS: 9 });

    const [[timeS, offsetS]] = source.start.mock.calls;
    expect(timeS - offsetS).toBeCloseTo(9);
  });

  it('frees its samples when it is cancelled just before a release', async () => {
    const cancel = await scheduleClip();

    cancel();
    await player.releaseSession();

    expect(source.buffer).toBeNull();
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

  it("shows the song, with the app's artwork when it has none", () => {
    expect(PlaybackNotificationManager.show.mock.calls[0][0]).toMatchObject({
      title: 'Title',
      elapsedTime: 4,
      state: 'playing',
      artwork: { uri: '/Instep App/artwork.png' },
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
