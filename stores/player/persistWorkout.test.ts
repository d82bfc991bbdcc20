import {
  createPlayablePlaylist,
  createRidePlaylist,
} from '../../test/factories/playback';
import { createTestPlayer } from '../../test/player/createTestPlayer';
import { SharedStorage } from '../../test/sync/SharedStorage';

let keyValueStore;
let player;

beforeEach(async () => {
  vi.useFakeTimers();
  keyValueStore = new SharedStorage();
  player = createTestPlayer(keyValueStore);
  await player.playPlaylist(68, createRidePlaylist());
});

afterEach(() => {
  vi.useRealTimers();
});

async function restartApp() {
  player = createTestPlayer(keyValueStore);
  await player.audio.advanceClock(0);
}

describe('after a restart, a ride', () => {
  it('is paused in its section', async () => {
    await restartApp();

    expect(player.getState()).toMatchObject({
      status: 'paused',
      section: { title: 'Climb' },
    });
  });

  it('has lost at most five seconds, also after a second restart', async () => {
    await restartApp();
    await restartApp();

    expect(player.progress.getState().sectionElapsedS).toBeGreaterThanOrEqual(
      13,
    );
  });

  it('downloads nothing before Play', async () => {
    await restartApp();

    expect(player.audio.requestedUrls).toEqual([]);
  });

  it('continues its song where it was paused', async () => {
    player.getState().pausePlayback();
    const { songPositionS } = player.getState().getPosition();
    await restartApp();

    player.getState().resumePlayback();
    await player.audio.advanceClock(1);

    expect(player.audio.clips).toMatchObject([
      { url: '/C', offsetS: songPositionS },
    ]);
  });
});

it('restores a ride that played on after another browser tab closed it', async () => {
  const otherTab = createTestPlayer(keyValueStore);
  await otherTab.audio.advanceClock(0);
  otherTab.getState().stopPlayback();
  keyValueStore.emitStorageEvents();
  await player.audio.advanceClock(6);

  await restartApp();

  expect(player.getState().section).toMatchObject({ title: 'Climb' });
});

it.each([
  ['has finished', () => player.audio.advanceClock(100)],
  ['was closed', () => player.getState().stopPlayback()],
  [
    'was replaced by a tempo playlist',
    () => player.playPlaylist(1, createPlayablePlaylist()),
  ],
  ['was left a day ago', () => vi.advanceTimersByTime(24 * 3_600_000)],
])('does not restore a ride that %s', async (_description, endRide) => {
  await endRide();

  await restartApp();

  expect(player.getState().playlist).toBeNull();
});
