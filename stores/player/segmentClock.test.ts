import {
  removeTracks,
  replaceTracks,
} from '../../domain/playlist/playlistEdits';
import { createSegments } from '../../test/factories/generation';
import {
  createPlayableTrack,
  createRidePlaylist,
  generateDevPlaylist,
  INTERVAL_SEGMENTS,
} from '../../test/factories/playback';
import {
  getElapsedS,
  getEntryS,
  listToneTimesS,
} from '../../test/player/audioTimes';
import { createTestPlayer } from '../../test/player/createTestPlayer';
import { START_DELAY_S } from './Mixer';

const PREVIEW_ONLY = { audioUrl: null, previewUrl: '/preview' };

let player;
let audio;

beforeEach(() => {
  player = createTestPlayer();
  audio = player.audio;
});

describe('a ride', () => {
  it('changes song at the section boundary', async () => {
    await player.playPlaylist(60, createRidePlaylist());

    expect(getEntryS(audio, '/C')).toBe(50);
  });

  it('starts the next song when one ends early', async () => {
    audio.durationsByUrl.set('/A', 10);

    await player.playPlaylist(20, createRidePlaylist());

    expect(getEntryS(audio, '/B')).toBe(10);
  });

  it('clicks through the last seconds of a section instead of starting a song', async () => {
    audio.durationsByUrl.set('/A', 48);

    await player.playPlaylist(60, createRidePlaylist());

    expect(listToneTimesS(audio, 'click')).toEqual([48, 48.666667, 49.333333]);
  });

  it('clicks from the end of a preview', async () => {
    audio.durationsByUrl.set('/preview', 10);

    await player.playPlaylist(
      20,
      createRidePlaylist(PREVIEW_ONLY),
      'segmentClock',
    );

    expect(listToneTimesS(audio, 'click')[0]).toBe(10);
  });

  it("clicks at the section's tempo when its only song fails", async () => {
    audio.failingUrls.add('/C');

    await player.playPlaylist(60, createRidePlaylist());

    expect(listToneTimesS(audio, 'click').slice(0, 2)).toEqual([50, 50.8]);
  });

  it('keeps its clock while a download is late', async () => {
    const finishDownload = audio.delayDownload('/B');
    await player.playPlaylist(40, createRidePlaylist());

    finishDownload();
    await audio.advanceClock(20);

    expect(getEntryS(audio, '/C')).toBe(50);
  });

  it('keeps its clock when the current song is removed', async () => {
    const ride = await player.playPlaylist(10, createRidePlaylist());

    player
      .getState()
      .updatePlaylist(removeTracks(ride, [ride.tracks[0].songId]));
    await audio.advanceClock(50);

    expect(getEntryS(audio, '/C')).toBe(50);
  });

  it('keeps its clock while the music is off', async () => {
    await player.playPlaylist(10, createRidePlaylist());

    player.getState().selectMode('clickOnly');
    await audio.advanceClock(25);
    player.getState().selectMode('segmentClock');
    await audio.advanceClock(25);

    expect(getEntryS(audio, '/C')).toBe(50);
  });

  it('returns from a quick pass to the time at which it left', async () => {
    await player.playPlaylist(5 + START_DELAY_S, createRidePlaylist());
    player.getState().selectMode('sequence');
    await audio.advanceClock(65);

    player.getState().selectMode('segmentClock');

    expect(player.getState().getPosition()).toMatchObject({
      sectionIndex: 0,
      sectionElapsedS: 5,
    });
  });

  it('clicks through every section offline when there is no music', async () => {
    player.networkMonitor.setOnline(false);

    await player.playPlaylist(100, createRidePlaylist(), 'clickOnly');

    expect(
      listToneTimesS(audio, 'click').filter(timeS => timeS < 80),
    ).toHaveLength(Math.ceil((50 * 90 + 30 * 75) / 60));
  });
});

describe('30 s repeats that share their songs', () => {
  beforeEach(async () => {
    const segments = createSegments(
      [0, 1, 2, 3].map(index => ({
        type: 'fast',
        durationS: 30,
        bpm: index % 2 === 0 ? 180 : 160,
        ...(index >= 2 && { musicSegmentRef: index % 2 }),
      })),
    );
    const tracks = [
      createPlayableTrack('Fast 1', { segmentRef: 0, bpm: 180, durationS: 50 }),
      createPlayableTrack('Fast 2', { segmentRef: 0, bpm: 180, durationS: 50 }),
      createPlayableTrack('Easy', { segmentRef: 1, durationS: 60 }),
    ];
    tracks.forEach(track =>
      audio.durationsByUrl.set(track.audioUrl, track.durationS),
    );
    await player.playPlaylist(
      10,
      replaceTracks({ ...createRidePlaylist(), segments }, tracks),
    );
  });

  it('resume a song where it was left', async () => {
    await audio.advanceClock(55);

    expect(audio.clips.at(-1)).toMatchObject({
      url: '/Fast 1',
      offsetS: expect.closeTo(30),
    });
  });

  it('do not return to a skipped song', async () => {
    player.getState().skipToNext();
    await audio.advanceClock(55);

    expect(audio.getAudibleUrls()).toEqual(['/Fast 2']);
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
