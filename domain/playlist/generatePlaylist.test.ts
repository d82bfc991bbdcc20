import { createMemorySongSource } from '../../dev/fakeApi/createMemorySongSource';
import type { Song } from '../../model/song';
import {
  createRequest,
  createSegments,
  createSongs,
} from '../../test/factories/generation';
import { createSong } from '../../test/factories/song';
import {
  generateFromSongs,
  measureFraction,
} from '../../test/playlist/generateFromSongs';
import { MAX_SAMPLE_LIMIT } from './CandidatePool';
import { generatePlaylist } from './generatePlaylist';

const RUN = { mode: 'run', goalTimeS: 1500 } as const;

describe('matching', () => {
  it.each([
    [158, 158],
    [162, 162],
    [79, 158],
    [80.4, 160.8],
    [324, 162],
  ])('matches %d BPM to 160 ±2 as %d', async (bpm, matchedBpm) => {
    expect(await generateFromSongs([createSong({ bpm })])).toMatchObject({
      tracks: [{ bpm, matchedBpm }],
      appliedToleranceBpm: 2,
    });
  });

  it('scales the song before it compares', async () => {
    expect(
      (await generateFromSongs([createSong({ bpm: 82 })])).appliedToleranceBpm,
    ).toBe(4);
  });

  it('widens only for the tracks that need it', async () => {
    const songs = [...createSongs(20, { bpm: 165 }), ...createSongs(7)];

    const { tracks } = await generateFromSongs(songs);

    expect(tracks.filter(track => track.bpm === 165)).toHaveLength(2);
  });

  it('reports a shortfall instead of widening past 10', async () => {
    const songs = [...createSongs(2), ...createSongs(20, { bpm: 170.5 })];

    expect(await generateFromSongs(songs)).toMatchObject({
      totalS: 400,
      shortfallS: 1400,
    });
  });

  it('prefers a verified song to an equal unverified one', async () => {
    const unverified = createSongs(20, { verified: false });

    expect(await measureFraction(createSongs(20), unverified)).toBeGreaterThan(
      0.7,
    );
  });

  it('follows the tuning before it prefers a verified song', async () => {
    const unverified = createSongs(20, { verified: false, popularity: 100 });
    const input = { tuning: { popularity: 100 } };

    expect(await measureFraction(unverified, createSongs(300), input)).toBe(1);
  });

  it('takes unverified songs before it widens', async () => {
    const unverified = createSongs(9, { verified: false });

    expect(
      await measureFraction(unverified, createSongs(9, { bpm: 163 })),
    ).toBe(1);
  });

  it('finds the few songs that pass a filter among many that do not', async () => {
    const explicit = createSongs(2000, { explicit: true });

    const { shortfallS } = await generateFromSongs(
      [...explicit, ...createSongs(9)],
      {
        tuning: { hideExplicit: true },
      },
    );

    expect(shortfallS).toBe(0);
  });

  it('spreads a frequent artist out when every song is needed', async () => {
    const frequent = createSongs(3, { artistIds: ['frequent'], energy: 0.1 });

    const { shortfallS } = await generateFromSongs(
      [...createSongs(6), ...frequent],
      RUN,
    );

    expect(shortfallS).toBe(0);
  });

  it.each([
    { targetBpm: 112, swingDurationS: 1.07, trackCount: 1 },
    { targetBpm: 150, swingDurationS: 1.2, trackCount: 0 },
  ])(
    'takes $trackCount half-time song for a swing of $swingDurationS s at $targetBpm BPM',
    async ({ trackCount, ...swing }) => {
      const song = createSong({ bpm: swing.targetBpm / 2 });

      const { tracks } = await generateFromSongs([song], {
        mode: 'golf',
        ...swing,
      });

      expect(tracks).toHaveLength(trackCount);
    },
  );
});

describe('artist spacing', () => {
  it('does not keep songs without an artist apart', async () => {
    const songs = createSongs(9, { artist: '', artistIds: [] });

    expect((await generateFromSongs(songs)).shortfallS).toBe(0);
  });

  it('counts the songs that it kept out of a short playlist', async () => {
    const songs = createSongs(9, { artistIds: ['only artist'] });

    expect((await generateFromSongs(songs)).blockedSongCount).toBe(8);
  });

  it('counts none when every song is used', async () => {
    expect((await generateFromSongs(createSongs(2))).blockedSongCount).toBe(0);
  });
});

describe('length', () => {
  it('fills a 24-hour run', async () => {
    const { totalS } = await generateFromSongs(createSongs(500), {
      mode: 'run',
      goalTimeS: 86_400,
    });

    expect(totalS).toBeGreaterThanOrEqual(86_700);
  });

  it("cuts a segment's last track at the boundary", async () => {
    const segments = createSegments([{ durationS: 450, bpm: 160 }]);

    const { tracks } = await generateFromSongs(createSongs(9), {
      mode: 'ride',
      segments,
    });

    expect(tracks.map(track => track.playDurationS)).toEqual([200, 200, 50]);
  });

  it('prefers a song that ends near the boundary', async () => {
    const segments = createSegments([{ durationS: 240, bpm: 160 }]);
    const others = [...createSongs(3), ...createSongs(3, { durationS: 400 })];

    expect(
      await measureFraction([createSong({ durationS: 245 })], others, {
        mode: 'ride',
        segments,
      }),
    ).toBe(1);
  });

  it('outlasts an interval run by five minutes', async () => {
    const segments = createSegments([
      { durationS: 210, bpm: 162, type: 'fast' },
      { durationS: 120, bpm: 158, type: 'easy' },
    ]);

    const { totalS } = await generateFromSongs(createSongs(9), {
      mode: 'run',
      segments,
    });

    expect(totalS).toBe(630);
  });
});

describe('a small device library', () => {
  async function listSegmentRefs(
    songCount: number,
    parts: { durationS: number; bpm: number }[],
  ) {
    const { tracks } = await generateFromSongs(createSongs(songCount), {
      mode: 'ride',
      segments: createSegments(parts),
      tuning: { deviceSongsOnly: true },
    });
    return tracks.map(track => track.segmentRef);
  }

  it('is divided between segments by their durations', async () => {
    expect(
      await listSegmentRefs(6, [
        { durationS: 1200, bpm: 160 },
        { durationS: 2400, bpm: 162 },
      ]),
    ).toEqual([0, 0, 1, 1, 1, 1]);
  });

  it('gives each tempo a song before a second segment of one tempo', async () => {
    expect(
      await listSegmentRefs(2, [
        { durationS: 200, bpm: 160 },
        { durationS: 200, bpm: 160 },
        { durationS: 200, bpm: 162 },
      ]),
    ).toEqual([0, 2]);
  });

  it('fills the other segments when no song fits one', async () => {
    expect(
      await listSegmentRefs(9, [
        { durationS: 400, bpm: 120 },
        { durationS: 400, bpm: 160 },
      ]),
    ).toEqual([1, 1]);
  });
});

describe('sampling', () => {
  async function countSampledSongs(songs: Song[]) {
    const source = createMemorySongSource(songs);
    const sampleSongs = vi.spyOn(source, 'sampleSongs');
    await generatePlaylist(source, createRequest());
    return sampleSongs.mock.settledResults.flatMap(result => result.value)
      .length;
  }

  it('reads as many songs from a large catalogue as from a small one', async () => {
    expect(await countSampledSongs(createSongs(5000))).toBe(
      await countSampledSongs(createSongs(100)),
    );
  });

  it('does not sample an unknown genre', async () => {
    const source = createMemorySongSource(createSongs(9));
    const sampleSongs = vi.spyOn(source, 'sampleSongs');

    await generatePlaylist(
      source,
      createRequest({ tuning: { genres: ['unknown'] } }),
    );

    expect(sampleSongs).not.toHaveBeenCalled();
  });

  it('stops reading a large bucket in which no song matches', async () => {
    const songs = createSongs(2 * MAX_SAMPLE_LIMIT, { bpm: 162.3 });

    expect(await countSampledSongs(songs)).toBe(
      await countSampledSongs(songs.slice(MAX_SAMPLE_LIMIT)),
    );
  });
});
