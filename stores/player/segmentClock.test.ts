import { removeTracks } from '../../domain/playlist/playlistEdits';
import {
  createRidePlaylist,
  generateDevPlaylist,
  INTERVAL_SEGMENTS,
} from '../../test/factories/playback';
import { createTestPlayer } from '../../test/player/createTestPlayer';

let player;
let audio;

beforeEach(() => {
  player = createTestPlayer();
  audio = player.audio;
});

/** Converts a time on the audio clock to the time since the first song started. */
function getElapsedS(timeS) {
  return Number((timeS - audio.clips[0].startTimeS).toFixed(6));
}

function findClip(url) {
  return audio.clips.find(clip => clip.url === url);
}

describe('a ride', () => {
  it('fades a song out at its playDurationS', async () => {
    await player.playPlaylist(100, createRidePlaylist());

    const { endTimeS, fadeOutS } = findClip('/B');
    expect([getElapsedS(endTimeS), fadeOutS]).toEqual([50, 2]);
  });

  it('clicks from where a song ends early', async () => {
    audio.durationsByUrl.set('/A', 10);

    await player.playPlaylist(20, createRidePlaylist());

    expect(getElapsedS(audio.tones[0].timeS)).toBe(10);
  });

  it("clicks at the segment's tempo for the length of a failed song", async () => {
    audio.failingUrls.add('/B');

    await player.playPlaylist(100, createRidePlaylist());

    expect(audio.tones).toHaveLength((20 * 90) / 60);
  });

  it('keeps its clock while a download is late', async () => {
    const finishDownload = audio.delayDownload('/B');
    await player.playPlaylist(40, createRidePlaylist());

    finishDownload();
    await audio.advanceClock(20);

    expect(getElapsedS(findClip('/C').startTimeS)).toBe(50);
  });

  it('keeps its clock when the current song is removed', async () => {
    const ride = await player.playPlaylist(10, createRidePlaylist());

    player
      .getState()
      .updatePlaylist(removeTracks(ride, [ride.tracks[0].songId]));
    await audio.advanceClock(50);

    expect(getElapsedS(findClip('/C').startTimeS)).toBe(50);
  });

  it('keeps its clock while the music is off', async () => {
    await player.playPlaylist(10, createRidePlaylist());

    player.getState().selectMode('clickOnly');
    await audio.advanceClock(25);
    player.getState().selectMode('segmentClock');
    await audio.advanceClock(25);

    expect(getElapsedS(findClip('/C').startTimeS)).toBe(50);
  });

  it('plays whole recordings back to back in a quick pass', async () => {
    await player.playPlaylist(100, createRidePlaylist(), 'sequence');

    expect(getElapsedS(findClip('/C').startTimeS)).toBe(60);
  });

  it('clicks through every segment offline when there is no music', async () => {
    player.networkMonitor.setOnline(false);

    await player.playPlaylist(100, createRidePlaylist(), 'clickOnly');

    expect(audio.tones).toHaveLength(Math.ceil((50 * 90 + 30 * 75) / 60));
  });
});

describe('Next and Previous on a ride', () => {
  beforeEach(() => player.playPlaylist(10.3, createRidePlaylist()));

  it.each([
    ['skipToNext', '/B'],
    ['skipToPrevious', '/A'],
  ])('%s plays %s from its start', (command, url) => {
    player.getState()[command]();

    expect(audio.clips[1]).toMatchObject({ url, offsetS: expect.closeTo(0) });
  });

  it.each(['skipToNext', 'skipToPrevious'])(
    '%s keeps the time of the next segment',
    async command => {
      player.getState()[command]();
      await audio.advanceClock(50);

      expect(getElapsedS(findClip('/C').startTimeS)).toBe(50);
    },
  );

  it('keeps the new song when a setting changes', async () => {
    player.getState().skipToNext();
    await audio.advanceClock(5);

    player.changeSettings({ isClickOn: true });

    expect(audio.clips.map(({ url }) => url)).toEqual(['/A', '/B']);
  });

  it('clicks when every song of the tempo was skipped', () => {
    player.getState().skipToNext();
    player.getState().skipToNext();

    expect(player.getState()).toMatchObject({ hasMusic: false, bpm: 90 });
  });
});

it('takes a song from a later segment after the last song of this one', async () => {
  const playlist = await generateDevPlaylist({
    mode: 'run',
    segments: INTERVAL_SEGMENTS,
  });
  await player.playPlaylist(805, playlist);

  player.getState().skipToNext();

  const { title } = playlist.tracks.find(track => track.segmentRef === 3);
  expect(audio.nowPlaying.title).toBe(title);
});

describe('6 × (3:30 fast, 2:00 easy)', () => {
  let tempoChanges;

  beforeEach(async () => {
    const playlist = await generateDevPlaylist({
      mode: 'run',
      segments: INTERVAL_SEGMENTS,
    });
    for (const { audioUrl, durationS } of playlist.tracks) {
      audio.durationsByUrl.set(audioUrl, durationS);
    }
    await player.playPlaylist(1, playlist);
    tempoChanges = [];
    player.listen.subscribe(({ bpm }, previous) => {
      if (Math.abs(bpm - previous.bpm) > 0.001) {
        tempoChanges.push({ timeS: getElapsedS(audio.getCurrentTimeS()), bpm });
      }
    });
    await audio.advanceClock(3600);
  });

  it('changes to the next tempo at every boundary', () => {
    expect(tempoChanges.slice(0, -1)).toEqual(
      INTERVAL_SEGMENTS.slice(1).map(({ startS, bpm }) => ({
        timeS: startS,
        bpm: expect.closeTo(bpm),
      })),
    );
  });

  it('ends five minutes after the workout', () => {
    expect(tempoChanges.at(-1)).toEqual({
      timeS: INTERVAL_SEGMENTS.at(-1).endS + 300,
      bpm: 0,
    });
  });
});
