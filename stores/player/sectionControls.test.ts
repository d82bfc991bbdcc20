import { createRidePlaylist } from '../../test/factories/playback';
import { getEntryS, listToneTimesS } from '../../test/player/audioTimes';
import { createTestPlayer } from '../../test/player/createTestPlayer';
import { START_DELAY_S } from './Mixer';

let player;
let audio;

beforeEach(() => {
  player = createTestPlayer();
  audio = player.audio;
});

/** The ride, with `fields` in its first segment. */
function createRideWith(fields) {
  const ride = createRidePlaylist();
  return {
    ...ride,
    segments: [{ ...ride.segments[0], ...fields }, ride.segments[1]],
  };
}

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

      expect(getEntryS(audio, '/C')).toBe(50);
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

    expect(listToneTimesS(audio, 'sectionStart')).toEqual([10, 40]);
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

    expect(getEntryS(audio, '/C')).toBe(170 + START_DELAY_S);
  });
});

describe('an open section', () => {
  beforeEach(() =>
    player.playPlaylist(200, createRideWith({ isOpenEnded: true })),
  );

  it('continues past its estimate', () => {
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

    expect(listToneTimesS(audio, 'countdown')).toEqual([47, 48, 49]);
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
    expect([...audio.requestedUrls, ...listToneTimesS(audio, 'click')]).toEqual(
      [],
    );
  });

  it("clicks at the section's tempo on request", () => {
    player.changeSettings({ isClickOn: true });

    expect(listToneTimesS(audio, 'click').slice(0, 2)).toEqual([60.4, 61.2]);
  });

  it('reacquires the output when the songs are chosen', () => {
    player.getState().selectMode('segmentClock');

    expect(audio.sharing).toBe('exclusive');
  });
});
