import { getPresetSwing } from '../../domain/golf/swingPresets';
import {
  createPlayablePlaylist,
  createPlayableTrack,
  TOUR_SWING,
} from '../../test/factories/playback';
import { createPlaylist } from '../../test/factories/playlist';
import { createTestPlayer } from '../../test/player/createTestPlayer';

let player;
let audio;

beforeEach(() => {
  player = createTestPlayer();
  audio = player.audio;
  player.changeSettings({ isClickOn: true });
});

/** Returns the tempo between each two clicks. */
function listClickBpms() {
  const timesS = audio.tones
    .map(({ timeS }) => timeS)
    .sort((first, second) => first - second);
  return timesS
    .slice(1)
    .map((timeS, index) => Number((60 / (timeS - timesS[index])).toFixed(2)));
}

function listPlayedUrls() {
  return audio.clips.map(({ url }) => url);
}

describe('joins of songs with silent ends and different first beats', () => {
  beforeEach(async () => {
    audio.silenceS = 2;
    const tracks = [
      createPlayableTrack('A', { bpm: 158, firstBeatS: 2.11 }),
      createPlayableTrack('B', { bpm: 161.5, firstBeatS: 2.29 }),
      createPlayableTrack('C', { firstBeatS: 2.02 }),
    ];
    await player.playPlaylist(10.4, createPlaylist({ tracks }));
  });

  it('skip the silence', async () => {
    await audio.advanceClock(17);

    expect(audio.clips[1]).toMatchObject({
      offsetS: 2,
      startTimeS: expect.closeTo(25.3, 0),
    });
  });

  it('fade one song out while the next fades in', async () => {
    await audio.advanceClock(20);

    const { startTimeS, fadeInS } = audio.clips[1];
    expect(audio.clips[0]).toMatchObject({
      endTimeS: expect.closeTo(startTimeS + fadeInS),
      fadeOutS: 0.1,
    });
  });

  it('keep the beat', async () => {
    await audio.advanceClock(100);

    expect(new Set(listClickBpms())).toEqual(new Set([160]));
  });

  it('keep the beat after Next', async () => {
    player.getState().skipToNext();
    await audio.advanceClock(5);

    expect(new Set(listClickBpms())).toEqual(new Set([160]));
  });
});

describe('a tempo override', () => {
  beforeEach(async () => {
    await player.playPlaylist(5);
    player.getState().setTempoOverride(168);
    await audio.advanceClock(6);
  });

  it('glides on the playback that is running', () => {
    expect(audio.clips).toMatchObject([
      {
        rateChanges: [1.015, 1.03, 1.045, 1.05].map(rate => ({
          rate: expect.closeTo(rate, 6),
        })),
      },
    ]);
  });

  it('keeps the click on the beat, with none missing or doubled', () => {
    const bpms = listClickBpms();

    expect([Math.min(...bpms), Math.max(...bpms), bpms.at(-1)]).toEqual([
      160, 168, 168,
    ]);
  });

  it('applies to the next song from its start', async () => {
    await audio.advanceClock(25);

    expect(audio.clips[1].rate).toBe(1.05);
  });

  it('stops at 8 % from the tempo of the song', async () => {
    player.getState().setTempoOverride(190);
    await audio.advanceClock(6);

    expect(player.getState().bpm).toBeCloseTo(172.8);
  });

  it('returns to the target when it is cleared', async () => {
    player.getState().setTempoOverride(null);
    await audio.advanceClock(6);

    expect(player.getState().bpm).toBe(160);
  });
});

describe('a tempo override 3 s before a join', () => {
  beforeEach(async () => {
    await player.playPlaylist(27);
    player.getState().setTempoOverride(162);
    await audio.advanceClock(6);
  });

  it('applies to the song that is ending', () => {
    expect(audio.clips[0].rateChanges).toMatchObject([{ rate: 162 / 160 }]);
  });

  it('moves the crossfade with the end of the song', () => {
    const [endingClip, nextClip] = audio.clips;

    expect(endingClip.endTimeS).toBeCloseTo(
      nextClip.startTimeS + nextClip.fadeInS,
    );
  });

  it('keeps the beat', () => {
    const bpms = listClickBpms();

    expect([Math.min(...bpms), Math.max(...bpms)]).toEqual([160, 162]);
  });
});

describe('setNextTrack', () => {
  it('moves a later song forward', async () => {
    const { tracks } = await player.playPlaylist(5);

    player.getState().setNextTrack(tracks[2]);
    await audio.advanceClock(200);

    expect(listPlayedUrls()).toEqual(['/A', '/C', '/B']);
  });

  it('inserts only the last of two songs from outside the playlist', async () => {
    await player.playPlaylist(5);

    player.getState().setNextTrack(createPlayableTrack('X'));
    player.getState().setNextTrack(createPlayableTrack('Y'));
    await audio.advanceClock(200);

    expect(listPlayedUrls()).toEqual(['/A', '/Y', '/B', '/C']);
  });
});

describe('an edit after track choices', () => {
  /** Plays A, D and then E, which leaves B and C. */
  async function playChosenTracks() {
    const playlist = {
      ...createPlayablePlaylist(),
      tracks: [...'ABCDE'].map(title => createPlayableTrack(title)),
    };
    player.getState().startPlaylist(playlist);
    await audio.advanceClock(5);
    for (const track of playlist.tracks.slice(3)) {
      player.getState().setNextTrack(track);
      player.getState().skipToNext();
      await audio.advanceClock(1);
    }
    return playlist;
  }

  const getQueueOrder = () =>
    player
      .getState()
      .queue.map(({ track }) => track.title)
      .join('');

  it.each([
    ['A', 'DEBC'],
    ['D', 'AEBC'],
    ['AD', 'EBC'],
    ['B', 'ADEC'],
  ])(
    'keeps the order when it removes %s',
    async (removedTitles, expectedOrder) => {
      const playlist = await playChosenTracks();
      const tracks = playlist.tracks.filter(
        ({ title }) => !removedTitles.includes(title),
      );

      player.getState().updatePlaylist({ ...playlist, tracks });

      expect(getQueueOrder()).toBe(expectedOrder);
    },
  );

  it.each([
    ['A', 'XDEBC'],
    ['D', 'AXEBC'],
  ])(
    'keeps the order when it replaces %s',
    async (replacedTitle, expectedOrder) => {
      const playlist = await playChosenTracks();
      const tracks = playlist.tracks.map(track =>
        track.title === replacedTitle ? createPlayableTrack('X') : track,
      );

      player.getState().updatePlaylist({ ...playlist, tracks });

      expect(getQueueOrder()).toBe(expectedOrder);
    },
  );

  it('continues with the next song when it removes the playing one', async () => {
    const playlist = await playChosenTracks();
    const tracks = playlist.tracks.filter(({ title }) => title !== 'E');

    player.getState().updatePlaylist({ ...playlist, tracks });

    expect(player.getState().item.track.title).toBe('B');
  });

  it('keeps the order when a played song loses its audio', async () => {
    const { tracks } = await playChosenTracks();

    player.getState().removeSongAudio(tracks[0].songId);

    expect(getQueueOrder()).toBe('DEBC');
  });
});

describe('removeSongAudio', () => {
  it('ends the song that is playing', async () => {
    const { tracks } = await player.playPlaylist(5);

    player.getState().removeSongAudio(tracks[0].songId);

    expect(player.getState().item.track.title).toBe('B');
  });

  it('withdraws a song that was chosen to play next', async () => {
    const { tracks } = await player.playPlaylist(5);
    player.getState().setNextTrack(tracks[2]);

    player.getState().removeSongAudio(tracks[2].songId);
    await audio.advanceClock(200);

    expect(listPlayedUrls()).toEqual(['/A', '/B']);
  });
});

it("changes the click to a new swing's tempo where no song plays", async () => {
  const golf = {
    ...createPlayablePlaylist(),
    mode: 'golf',
    swing: TOUR_SWING,
    targetBpm: 112,
  };
  await player.playPlaylist(5, golf, 'clickOnly');

  player.getState().setSwingOverride(getPresetSwing('quick', 'full'));

  expect(player.getState().bpm).toBe(129);
});
