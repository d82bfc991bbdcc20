import type { Song } from '../../model/song';
import { createSegments, createSongs } from '../../test/factories/generation';
import { createSong } from '../../test/factories/song';
import {
  generateFromSongs,
  measureFraction,
} from '../../test/playlist/generateFromSongs';

const RUN = { mode: 'run', goalTimeS: 1500 } as const;

describe('ranking', () => {
  it('keeps popular ballads out of a run', async () => {
    const ballads = createSongs(9, {
      energy: 0.3,
      acousticness: 0.8,
      popularity: 100,
    });

    expect(await measureFraction(ballads, createSongs(20), RUN)).toBe(0);
  });

  it.each([
    [160, 0],
    [100, 1],
  ])(
    'at %d BPM in Tempo mode gives popular ballads a fraction of %d',
    async (bpm, fraction) => {
      const ballads = createSongs(9, {
        bpm,
        energy: 0.3,
        acousticness: 0.8,
        popularity: 100,
      });
      const input = { targetBpm: bpm, tuning: { popularity: 100 } };

      expect(
        await measureFraction(ballads, createSongs(20, { bpm }), input),
      ).toBe(fraction);
    },
  );

  it('follows a track with songs of its era and sound', async () => {
    // Private songs are not sampled, so both groups are candidates in every slot.
    const songs = [
      { title: 'Old', year: 1970, acousticness: 1, energy: 0.2 },
      { title: 'New', year: 2020, acousticness: 0, energy: 0.9 },
    ].flatMap(fields =>
      createSongs(30, { ...fields, bpm: 100, isPrivate: true }),
    );

    const { tracks } = await generateFromSongs(songs, { targetBpm: 100 });

    expect(new Set(tracks.map(track => track.title)).size).toBe(1);
  });

  it('keeps the tracks of one genre together', async () => {
    const songs = ['rock', 'dance'].flatMap(genre =>
      createSongs(20, { title: genre, genres: [genre] }),
    );

    const { tracks } = await generateFromSongs(songs, {
      durationS: 2400,
      tuning: { genres: ['rock', 'dance'] },
    });

    const genreChanges = tracks
      .slice(1)
      .filter((track, index) => track.title !== tracks[index].title);
    expect(genreChanges.length).toBeLessThanOrEqual(3);
  });

  it.each([
    'Christmas on a Scooter',
    'Harbour (In the Style of Tides)',
    'Harbour - Reprise',
  ])('keeps the novelty title %j out of a run', async title => {
    const novelty = createSong({ title, energy: 1, popularity: 100 });

    expect(await measureFraction([novelty], createSongs(20), RUN)).toBe(0);
  });

  it('keeps a skit out of a segment that it fits exactly', async () => {
    const skit = createSong({ title: 'Skit', durationS: 60 });
    const segments = createSegments([{ durationS: 60, bpm: 160 }]);

    expect(
      await measureFraction([skit], createSongs(3, { durationS: 240 }), {
        mode: 'ride',
        segments,
      }),
    ).toBe(0);
  });

  it('prefers a direct match to half time', async () => {
    expect(
      await measureFraction(createSongs(20), createSongs(20, { bpm: 80 })),
    ).toBeGreaterThan(0.7);
  });

  it('prefers the nearer tempo', async () => {
    const input = { tuning: { toleranceBpm: 10 } };

    expect(
      await measureFraction(
        createSongs(20),
        createSongs(20, { bpm: 169 }),
        input,
      ),
    ).toBeGreaterThan(0.7);
  });

  it('varies with randomSeed', async () => {
    const songs = createSongs(50);

    expect(await generateFromSongs(songs, { randomSeed: 1 })).not.toEqual(
      await generateFromSongs(songs, { randomSeed: 2 }),
    );
  });
});

describe('tuning', () => {
  it('filters by genre', async () => {
    const jazz = createSongs(9, { genres: ['jazz'] });

    expect(
      await measureFraction(jazz, createSongs(300), {
        tuning: { genres: ['jazz'] },
      }),
    ).toBe(1);
  });

  it('blends a small genre equally with a large one', async () => {
    const jazz = createSongs(9, { genres: ['jazz'] });
    const input = { durationS: 2400, tuning: { genres: ['pop', 'jazz'] } };

    expect(await measureFraction(jazz, createSongs(300), input)).toBe(0.5);
  });

  it.each([
    [0.5, 2],
    [1, 4],
  ])(
    'gives a favoured artist of weight %d, from another genre, %d of 16 tracks',
    async (weight, trackCount) => {
      const favoured = createSongs(9, {
        artistIds: ['favoured'],
        genres: ['jazz'],
      });
      const tuning = { genres: ['pop'], artists: [{ id: 'favoured', weight }] };

      expect(
        await measureFraction(favoured, createSongs(300), {
          durationS: 3200,
          tuning,
        }),
      ).toBe(trackCount / 16);
    },
  );

  it('admits a better song further from the target as the tolerance widens', async () => {
    const distant = createSongs(20, { bpm: 165, energy: 0.9 });
    const near = createSongs(20, { energy: 0.4 });
    const getFraction = (toleranceBpm: number) =>
      measureFraction(distant, near, { ...RUN, tuning: { toleranceBpm } });

    expect(await getFraction(6)).toBeGreaterThan(await getFraction(2));
  });

  it.each<Partial<Song>>([
    { genres: ['metal'] },
    { danceability: 1, valence: 1 },
  ])('follows a seed with %j more as the taste rises', async sound => {
    const others = createSongs(18);
    const [seed, ...similar] = createSongs(7, sound);
    const getFraction = (tastePct: number) =>
      measureFraction(similar, [seed, ...others], {
        durationS: 1200,
        tuning: { seedSongIds: [seed.id], tastePct },
      });

    expect(await getFraction(100)).toBeGreaterThan(await getFraction(0));
  });

  it.each([
    [-100, [10]],
    [0, [10, 35, 50, 65, 90]],
    [100, [90]],
  ])(
    'at popularity %d draws songs of popularity %j',
    async (popularity, expected) => {
      const songs = [10, 35, 50, 65, 90].flatMap(value =>
        createSongs(12, { popularity: value, isPrivate: true }),
      );

      const { tracks } = await generateFromSongs(songs, {
        durationS: 2400,
        tuning: { popularity },
      });

      expect(
        new Set(tracks.map(track => track.scores!.popularity! * 100)),
      ).toEqual(new Set(expected));
    },
  );

  it('hides explicit songs', async () => {
    const { tracks } = await generateFromSongs(
      createSongs(9, { explicit: true }),
      {
        tuning: { hideExplicit: true },
      },
    );

    expect(tracks).toEqual([]);
  });

  it('takes no half or double time when that is off', async () => {
    const songs = [createSong({ bpm: 80 }), createSong({ bpm: 320 })];

    const { tracks } = await generateFromSongs(songs, {
      tuning: { allowHalfAndDouble: false },
    });

    expect(tracks).toEqual([]);
  });

  it('takes only private songs with privateSongsOnly', async () => {
    const uploads = createSongs(3, { isPrivate: true });

    expect(
      await measureFraction(uploads, createSongs(20), {
        tuning: { privateSongsOnly: true },
      }),
    ).toBe(1);
  });
});
