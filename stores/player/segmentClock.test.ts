import { TONE_SOUNDS } from '../../domain/playback/listTones';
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
import { createTestPlayer } from '../../test/player/createTestPlayer';
import { START_DELAY_S } from './Mixer';

const PREVIEW_ONLY = { audioUrl: null, previewUrl: '/preview' };

let player;
let audio;

beforeEach(() => {
  player = createTestPlayer();
  audio = player.audio;
});

/** Converts a time on the audio clock to the time since the workout started. */
function getElapsedS(timeS) {
  return Number((timeS - START_DELAY_S).toFixed(6));
}

/** Returns the elapsed time at which the song is first at full volume. */
function getEntryS(url) {
  const { startTimeS, fadeInS } = audio.clips.find(clip => clip.url === url);
  return getElapsedS(startTimeS + fadeInS);
}

function listToneTimesS(soundName) {
  return audio.tones
    .filter(tone => tone.frequencyHz === TONE_SOUNDS[soundName].frequencyHz)
    .map(tone => getElapsedS(tone.timeS));
}

/** The ride, with `fields` in its first segment. */
function createRideWith(fields) {
  const ride = createRidePlaylist();
  return {
    ...ride,
    segments: [{ ...ride.segments[0], ...fields }, ride.segments[1]],
  };
}

describe('a ride', () => {
  it('changes song at the section boundary', async () => {
    await player.playPlaylist(60, createRidePlaylist());

    expect(getEntryS('/C')).toBe(50);
  });

  it('starts the next song when one ends early', async () => {
    audio.durationsByUrl.set('/A', 10);

    await player.playPlaylist(20, createRidePlaylist());

    expect(getEntryS('/B')).toBe(10);
  });

  it('clicks through the last seconds of a section instead of starting a song', async () => {
    audio.durationsByUrl.set('/A', 48);

    await player.playPlaylist(60, createRidePlaylist());

    expect(listToneTimesS('click')).toEqual([48, 48.666667, 49.333333]);
  });

  it('clicks from the end of a preview', async () => {
    audio.durationsByUrl.set('/preview', 10);

    await player.playPlaylist(
      20,
      createRidePlaylist(PREVIEW_ONLY),
      'segmentClock',
    );

    expect(listToneTimesS('click')[0]).toBe(10);
  });

  it("clicks at the section's tempo when its only song fails", async () => {
    audio.failingUrls.add('/C');

    await player.playPlaylist(60, createRidePlaylist());

    expect(listToneTimesS('click').slice(0, 2)).toEqual([50, 50.8]);
  });

  it('keeps its clock while a download is late', async () => {
    const finishDownload = audio.delayDownload('/B');
    await player.playPlaylist(40, createRidePlaylist());

    finishDownload();
    await audio.advanceClock(20);

    expect(getEntryS('/C')).toBe(50);
  });

  it('keeps its clock when the current song is removed', async () => {
    const ride = await player.playPlaylist(10, createRidePlaylist());

    player
      .getState()
      .updatePlaylist(removeTracks(ride, [ride.tracks[0].songId]));
    await audio.advanceClock(50);

    expect(getEntryS('/C')).toBe(50);
  });

  it('keeps its clock while the music is off', async () => {
    await player.playPlaylist(10, createRidePlaylist());

    player.getState().selectMode('clickOnly');
    await audio.advanceClock(25);
    player.getState().selectMode('segmentClock');
    await audio.advanceClock(25);

    expect(getEntryS('/C')).toBe(50);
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

    expect(listToneTimesS('click').filter(timeS => timeS < 80)).toHaveLength(
      Math.ceil((50 * 90 + 30 * 75) / 60),
    );
  });
});

describe('Next and Previous on a ride', () => {
  beforeEach(() => player.playPlaylist(10.3, createRidePlaylist()));

  it.each([
    ['skipToNext', '/B'],
    ['skipToPrevious', '/A'],
  ])('%s plays %s from its start', (command, url) => {
    player.getState()[command]();

    expect(audio.clips[1]).toMatchObject({ url, offsetS: 0 });
  });

  it.each(['skipToNext', 'skipToPrevious'])(
    '%s keeps the time of the next section',
    async command => {
      player.getState()[command]();
      await audio.advanceClock(50);

      expect(getEntryS('/C')).toBe(50);
    },
  );

  it('still have music after every song was skipped', async () => {
    for (let count = 0; count < 3; count += 1) {
      player.getState().skipToNext();
    }
    await audio.advanceClock(3);

    expect(audio.getAudibleUrls()).toEqual(['/B']);
  });

  it('undo each other', async () => {
    player.getState().skipToNext();
    await audio.advanceClock(2);

    player.getState().skipToPrevious();
    await audio.advanceClock(3);

    expect(audio.getAudibleUrls()).toEqual(['/A']);
  });

  it('play the song that is named as next, also from the last of a section', async () => {
    await audio.advanceClock(30);
    const { nextItem } = player.getState();

    player.getState().skipToNext();

    expect(player.getState().item).toBe(nextItem);
  });

  it('have no effect on Play again', async () => {
    player.getState().skipToNext();
    await audio.advanceClock(100);

    player.getState().resumePlayback();
    await audio.advanceClock(20);

    expect(audio.getAudibleUrls()).toEqual(['/A']);
  });
});

describe('Next section', () => {
  beforeEach(async () => {
    await player.playPlaylist(10, createRidePlaylist());
    player.getState().skipToNextSection();
  });

  it("plays that section's song", async () => {
    await audio.advanceClock(3);

    expect(audio.getAudibleUrls()).toEqual(['/C']);
  });

  it('gives that section its full time', async () => {
    await audio.advanceClock(32);

    expect(listToneTimesS('sectionStart')).toEqual([10, 40]);
  });
});

describe('Stay here, two seconds before the end of a section', () => {
  beforeEach(async () => {
    await player.playPlaylist(48 + START_DELAY_S, createRidePlaylist());
    player.getState().setSectionHeld(true);
    await audio.advanceClock(120);
  });

  it("repeats the section's songs", () => {
    expect(audio.clips.map(({ url }) => url)).toEqual([
      '/A',
      '/B',
      '/A',
      '/B',
      '/A',
      '/B',
    ]);
  });

  it('continues the countdown when it is released', async () => {
    player.getState().setSectionHeld(false);
    await audio.advanceClock(3);

    expect(getEntryS('/C')).toBe(170 + START_DELAY_S);
  });
});

describe('an open section', () => {
  beforeEach(() =>
    player.playPlaylist(200, createRideWith({ isOpenEnded: true })),
  );

  it('outlasts its estimate', () => {
    expect(player.getState()).toMatchObject({
      section: { title: 'Cruise' },
      hasMusic: true,
    });
  });

  it("ends with the headset's Next", () => {
    audio.emitEvent({ type: 'next' });

    expect(player.getState().section.title).toBe('Climb');
  });
});

it("has the next section's song ready during Stay here", async () => {
  audio.durationsByUrl.set('/A', 200);
  await player.playPlaylist(10, createRidePlaylist());
  player.getState().setSectionHeld(true);
  await audio.advanceClock(60);

  player.getState().skipToNextSection();

  expect(player.getState().clipStatus).toBe('ready');
});

describe('section cues', () => {
  it('count down the last three seconds', async () => {
    await player.playPlaylist(60, createRidePlaylist());

    expect(listToneTimesS('countdown')).toEqual([47, 48, 49]);
  });

  it('speak each section, its length and its note', async () => {
    await player.playPlaylist(
      100,
      createRideWith({ distanceM: 1609.344, cueNote: 'Sit tall' }),
    );

    expect(audio.spokenTexts).toEqual([
      'Cruise. 1 mile. Sit tall',
      'Climb. 30 seconds',
      'Ride done',
    ]);
  });

  it('are not repeated after a pause', async () => {
    await player.playPlaylist(10, createRidePlaylist());

    player.getState().pausePlayback();
    player.getState().resumePlayback();
    await audio.advanceClock(5);

    expect(audio.spokenTexts).toHaveLength(1);
  });

  it('can be switched off', async () => {
    player.changeSettings({ isCountdownOn: false, isSpeechOn: false });

    await player.playPlaylist(60, createRidePlaylist());

    expect([...audio.spokenTexts, ...audio.tones]).toEqual([]);
  });
});

describe('the coach', () => {
  beforeEach(() => player.playPlaylist(60, createRidePlaylist(), 'coach'));

  it('plays neither songs nor the click', () => {
    expect([...audio.requestedUrls, ...listToneTimesS('click')]).toEqual([]);
  });

  it("clicks at the section's tempo on request", () => {
    player.changeSettings({ isClickOn: true });

    expect(listToneTimesS('click').slice(0, 2)).toEqual([60.4, 61.2]);
  });

  it('takes the output back when the songs are chosen', () => {
    player.getState().selectMode('segmentClock');

    expect(audio.sharing).toBe('exclusive');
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
