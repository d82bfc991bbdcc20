import { moveTrack, removeTracks } from '../../domain/playlist/playlistEdits';
import { createPlayablePlaylist } from '../../test/factories/playback';
import { MemoryStore } from '../../test/fakes/MemoryStore';
import { createTestPlayer } from '../../test/player/createTestPlayer';

let player;
let audio;

beforeEach(() => {
  // The timers are never advanced, as on a locked phone.
  vi.useFakeTimers();
  player = createTestPlayer();
  audio = player.audio;
});

afterEach(() => {
  vi.useRealTimers();
});

describe('a sequence', () => {
  it('schedules the next song before the current one ends', async () => {
    await player.playPlaylist(28);

    expect(audio.clips.map(({ url }) => url)).toEqual(['/A', '/B']);
  });

  it('loads only the current song and the next', async () => {
    await player.playPlaylist(10);

    expect(audio.requestedUrls).toEqual(['/A', '/B']);
  });

  it('plays a song from its start when its download was late', async () => {
    const finishDownload = audio.delayDownload('/B');
    await player.playPlaylist(45);

    finishDownload();
    await audio.advanceClock(1);

    expect(audio.clips[1]).toMatchObject({ url: '/B', offsetS: 0 });
  });

  it('skips a failed song without a gap', async () => {
    audio.failingUrls.add('/B');

    await player.playPlaylist(40);

    expect(audio.clips[1]).toMatchObject({
      url: '/C',
      startTimeS: audio.clips[0].endTimeS - audio.clips[1].fadeInS,
    });
  });

  it('ends and reports every song when all fail', async () => {
    ['/A', '/B', '/C'].forEach(url => audio.failingUrls.add(url));

    await player.playPlaylist(1);

    expect(player.getState()).toMatchObject({
      status: 'ended',
      skippedItems: { length: 3 },
    });
  });

  it('releases the audio session at the end', async () => {
    await player.playPlaylist(100);

    expect(audio.sessionState).toBe('released');
  });

  it('does not notify subscribers of progress', async () => {
    await player.playPlaylist(1);
    const listener = vi.fn();
    player.listen.subscribe(listener);

    await audio.advanceClock(25);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('commands', () => {
  it('resumes at the position where it paused', async () => {
    await player.playPlaylist(10);

    player.getState().pausePlayback();
    player.getState().resumePlayback();
    await audio.advanceClock(1);

    const [first, second] = audio.clips;
    expect(second.offsetS).toBeCloseTo(first.endTimeS - first.startTimeS);
  });

  it('stays silent when paused during loading', async () => {
    player.getState().startPlaylist(createPlayablePlaylist());

    player.getState().pausePlayback();
    await audio.advanceClock(5);

    expect(audio.clips).toEqual([]);
  });

  it('seeks within the song', async () => {
    await player.playPlaylist(1);

    player.getState().seekToPosition(20);

    expect(audio.clips[1]).toMatchObject({ url: '/A', offsetS: 20 });
  });

  it('starts the next song after a seek past the end', async () => {
    await player.playPlaylist(1);

    player.getState().seekToPosition(200);
    await audio.advanceClock(1);

    expect(audio.clips[1]).toMatchObject({ url: '/B', offsetS: 0 });
  });

  it.each([
    [32, '/A'],
    [40, '/B'],
  ])('goes back from %d s to the start of %s', async (timeS, url) => {
    await player.playPlaylist(timeS);

    player.getState().skipToPrevious();
    await audio.advanceClock(1);

    expect(audio.clips[2]).toMatchObject({ url, offsetS: 0 });
  });

  it('plays only the latest of two playlists', async () => {
    await player.playPlaylist(5);

    await player.playPlaylist(5, createPlayablePlaylist(['X']));

    expect(audio.getAudibleUrls()).toEqual(['/X']);
  });

  it('pauses when the system rejects the output', async () => {
    vi.spyOn(audio, 'activateSession').mockRejectedValue(new Error('Busy'));

    await player.playPlaylist(1);

    expect(player.getState()).toMatchObject({
      status: 'paused',
      isOutputBusy: true,
    });
  });
});

describe('without a connection', () => {
  beforeEach(async () => {
    await player.playPlaylist(1);
    player.networkMonitor.setOnline(false);
    await audio.advanceClock(70);
  });

  it('clicks from the end of the last loaded song', () => {
    expect(audio.tones[0].timeS).toBe(audio.clips[1].endTimeS);
  });

  it('plays the waiting song from its start on reconnection', async () => {
    player.networkMonitor.setOnline(true);
    await audio.advanceClock(1);

    expect(audio.clips[2]).toMatchObject({ url: '/C', offsetS: 0 });
  });

  it('retries within ten seconds when no event reports the connection', async () => {
    vi.spyOn(player.networkMonitor, 'isOnline').mockReturnValue(true);
    await audio.advanceClock(11);

    expect(audio.getAudibleUrls()).toEqual(['/C']);
  });
});

describe('settings', () => {
  it('does not restart the song when the click starts', async () => {
    await player.playPlaylist(10);

    player.changeSettings({ isClickOn: true });

    expect(audio.clips).toHaveLength(1);
  });

  it('clicks once on every beat of three songs', async () => {
    player.changeSettings({ isClickOn: true });

    await player.playPlaylist(100);

    // Each of the two crossfades overlaps one beat.
    expect(audio.tones).toHaveLength((90 * 160) / 60 - 2);
  });

  it('cancels the scheduled clicks when the click stops', async () => {
    player.changeSettings({ isClickOn: true });
    await player.playPlaylist(10);

    player.changeSettings({ isClickOn: false });

    expect(audio.tones.at(-1).timeS).toBeLessThan(10);
  });

  it('survive a restart', () => {
    const keyValueStore = new MemoryStore();
    createTestPlayer(keyValueStore).changeSettings({ cuePauseS: 12 });

    const { settings } = createTestPlayer(keyValueStore);

    expect(settings.getState().cuePauseS).toBe(12);
  });
});

describe('edits', () => {
  function removeTrack(playlist, position) {
    const { songId } = playlist.tracks[position];
    player.getState().updatePlaylist(removeTracks(playlist, [songId]));
  }

  it('does not interrupt the current song when it moves', async () => {
    const playlist = await player.playPlaylist(10);

    player
      .getState()
      .updatePlaylist(moveTrack(playlist, 0, playlist.tracks[1]));
    await audio.advanceClock(60);

    expect(audio.clips.map(({ url }) => url)).toEqual(['/A', '/C']);
  });

  it('cancels a removed song that is already scheduled', async () => {
    removeTrack(await player.playPlaylist(29), 1);
    await audio.advanceClock(5);

    expect(audio.getAudibleUrls()).toEqual(['/C']);
  });

  it('starts the next song when the current one is removed', async () => {
    removeTrack(await player.playPlaylist(10), 0);
    await audio.advanceClock(1);

    expect(audio.clips[1]).toMatchObject({ url: '/B', offsetS: 0 });
  });

  it('stops a song that loses its audio, as a deleted upload does', async () => {
    const playlist = await player.playPlaylist(10);
    const [first, ...others] = playlist.tracks;

    player.getState().updatePlaylist({
      ...playlist,
      tracks: [{ ...first, audioUrl: null }, ...others],
    });
    await audio.advanceClock(2);

    expect(audio.getAudibleUrls()).toEqual(['/B']);
  });

  it('ends when the last song is removed while it plays', async () => {
    removeTrack(await player.playPlaylist(70), 2);

    expect(player.getState().status).toBe('ended');
  });

  it('continues at the same playlist time when every song is replaced', async () => {
    await player.playPlaylist(40);

    player.getState().updatePlaylist(createPlayablePlaylist(['X', 'Y', 'Z']));
    await audio.advanceClock(1);

    expect(audio.getAudibleUrls()).toEqual(['/Y']);
  });
});
