import { beforeEach, describe, expect, it } from 'vitest';
import { createRun, STANDING, WALKING } from '../../dev/steps/StepGenerator';
import { createRandom } from '../../domain/math/createRandom';
import { calculateMean } from '../../domain/math/statistics';
import {
  createPlayableTrack,
  createRidePlaylist,
} from '../../test/factories/playback';
import { createPlaylist } from '../../test/factories/playlist';
import { createUserMusic } from '../../test/factories/userMusic';
import { FakeAccelerometer } from '../../test/fakes/FakeAccelerometer';
import { MemoryStore } from '../../test/fakes/MemoryStore';
import { createTestPlayer } from '../../test/player/createTestPlayer';
import { followTempoWithSongs } from './followTempoWithSongs';
import { createStepStore } from './stepStore';

let keyValueStore;
let player;
let accelerometer;
let permissionStatus;
let userMusic;
let steps;

beforeEach(() => {
  keyValueStore = new MemoryStore();
  permissionStatus = 'granted';
  userMusic = createUserMusic();
  return launchApp();
});

async function launchApp() {
  player = createTestPlayer(keyValueStore);
  accelerometer = new FakeAccelerometer();
  const permissionService = { requestPermission: async () => permissionStatus };
  steps = createStepStore(
    { accelerometer, permissionService, keyValueStore },
    player.listen,
  );
  followTempoWithSongs(player.listen, {
    ...player,
    getUserMusic: () => userMusic,
  });
  await player.audio.advanceClock(0);
}

/** A playlist at 160 BPM with a five-minute song for each of `songBpms`. */
function createRunPlaylist(songBpms = [160, 158, 162], overrides = {}) {
  return createPlaylist({
    mode: 'run',
    tracks: songBpms.map(bpm =>
      createPlayableTrack(`Song ${bpm}`, { bpm, durationS: 300, ...overrides }),
    ),
  });
}

function startRun(
  settings = { isFollowOn: true },
  playlist = createRunPlaylist(),
) {
  for (const { audioUrl, durationS } of playlist.tracks) {
    player.audio.durationsByUrl.set(audioUrl, durationS);
  }
  steps.getState().changeSettings(settings);
  return player.playPlaylist(1, playlist);
}

async function simulateMovement(movement, durationS) {
  for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
    accelerometer.emitMovement(movement, 1);
    await player.audio.advanceClock(1);
  }
}

const getNextBpm = () => player.getState().nextItem.track.bpm;

describe('the tempo', () => {
  it('follows the runner', async () => {
    await startRun();

    await simulateMovement(createRun(166), 15);

    expect(player.getState().bpm).toBeCloseTo(166, 0);
  });

  it("stays within 8 % of the song's own", async () => {
    await startRun();

    await simulateMovement(createRun(190), 20);

    expect(player.getState().bpm).toBeCloseTo(160 * 1.08);
  });

  it.each([
    ['walk', WALKING],
    ['stop', STANDING],
  ])('is held during a %s', async (_name, movement) => {
    await startRun();
    await simulateMovement(createRun(166), 15);

    await simulateMovement(movement, 15);

    expect(player.getState().bpm).toBeCloseTo(166, 0);
  });

  it('does not drift with a runner who stays just ahead of the music', async () => {
    await startRun();

    for (let elapsedS = 0; elapsedS < 600; elapsedS++) {
      await simulateMovement(createRun(player.getState().bpm + 0.5), 1);
    }

    expect(player.getState().bpm).toBeCloseTo(160);
  });

  it("returns to the runner's own cadence after they start to stay ahead of the music", async () => {
    await startRun();
    await simulateMovement(createRun(164), 15);
    const random = createRandom(1);
    const bpms = [];

    for (let elapsedS = 0; elapsedS < 840; elapsedS++) {
      const { bpm } = player.getState();
      bpms.push(bpm);
      const leadSpm = 1 + 2.5 * (2 * random() - 1);
      await simulateMovement(createRun(bpm + leadSpm), 1);
    }

    expect(Math.abs(calculateMean(bpms.slice(-180)) - 164)).toBeLessThan(2);
  });

  it('returns to the target with Hold target', async () => {
    await startRun();
    await simulateMovement(createRun(166), 15);

    steps.getState().changeSettings({ isFollowOn: false, isCadenceOn: true });
    await simulateMovement(createRun(166), 10);

    expect(player.getState().bpm).toBeCloseTo(160);
  });

  it('starts from the target of the next playlist', async () => {
    await startRun();
    await simulateMovement(createRun(166), 15);

    await player.playPlaylist(1, createRunPlaylist());
    await simulateMovement(STANDING, 10);

    expect(player.getState().bpm).toBeCloseTo(160);
  });
});

describe('the next song', () => {
  it('comes from later in the playlist when that suits the tempo', async () => {
    await startRun();

    await simulateMovement(createRun(166), 15);

    expect(getNextBpm()).toBe(162);
  });

  it('comes from a saved playlist when the tempo has left this one', async () => {
    userMusic.savedPlaylists = [createRunPlaylist([140, 181])];
    await startRun();

    await simulateMovement(createRun(180), 15);

    expect(getNextBpm()).toBe(181);
  });

  it('is not a preview from another playlist', async () => {
    userMusic.savedPlaylists = [
      createRunPlaylist([181], { audioUrl: null, previewUrl: '/preview' }),
    ];
    await startRun();

    await simulateMovement(createRun(180), 15);

    expect(getNextBpm()).toBe(162);
  });

  it('is not replaced by a song that needs a connection while offline', async () => {
    userMusic.savedPlaylists = [createRunPlaylist([181])];
    await startRun();
    player.networkMonitor.setOnline(false);

    await simulateMovement(createRun(180), 15);

    expect(getNextBpm()).toBe(158);
  });
});

describe('the sensor', () => {
  it('is off by default', async () => {
    await startRun({});

    expect(accelerometer.subscriberCount).toBe(0);
  });

  it('is off during a ride', async () => {
    await startRun(
      { isFollowOn: true, isCadenceOn: true },
      createRidePlaylist(),
    );

    expect(accelerometer.subscriberCount).toBe(0);
  });

  it('stops at a pause', async () => {
    await startRun();

    player.getState().pausePlayback();

    expect(accelerometer.subscriberCount).toBe(0);
  });

  it('reports a denied permission', async () => {
    permissionStatus = 'denied';

    await startRun();

    expect(steps.getState().problem).toBe('permission_denied');
  });

  it('starts on a retry after the permission is granted', async () => {
    permissionStatus = 'denied';
    await startRun();

    permissionStatus = 'granted';
    steps.getState().retrySensor();
    await simulateMovement(createRun(166), 7);

    expect(steps.getState()).toMatchObject({
      problem: null,
      estimate: { gait: 'run' },
    });
  });
});

describe('the summary', () => {
  it('counts only the time spent running', async () => {
    await startRun();
    await simulateMovement(createRun(166), 70);
    await simulateMovement(WALKING, 60);

    player.getState().stopPlayback();

    expect(steps.getState().summary.log.runningS).toBeCloseTo(70, -1);
  });

  it('appears when the playlist ends', async () => {
    await startRun(
      { isCadenceOn: true },
      createRunPlaylist([160], { durationS: 80 }),
    );
    await simulateMovement(createRun(160), 70);

    player.getState().skipToNext();

    expect(steps.getState().summary).toMatchObject({ isSteady: true });
  });

  it('is omitted after less than a minute of running', async () => {
    await startRun();
    await simulateMovement(createRun(166), 30);

    player.getState().stopPlayback();

    expect(steps.getState().summary).toBeNull();
  });
});

describe('after a restart', () => {
  beforeEach(async () => {
    await startRun();
    await simulateMovement(createRun(166), 70);
  });

  it('the run keeps its totals, also after a second restart', async () => {
    const { runningS, inStepS, stepCount } = steps.getState().log;

    await launchApp();
    await launchApp();

    expect(steps.getState().log).toMatchObject({
      runningS,
      inStepS,
      stepCount,
    });
  });

  it('the next run does not inherit the totals', async () => {
    await launchApp();
    await startRun();

    await launchApp();

    expect(steps.getState().log.runningS).toBe(0);
  });

  it('a song that was postponed for the tempo is still to come', async () => {
    player.getState().skipToNext();

    await launchApp();

    expect(getNextBpm()).toBe(158);
  });
});
