import { createSongs } from '../../test/factories/generation';
import {
  generateFromSongs,
  measureFraction,
} from '../../test/playlist/generateFromSongs';

describe('recent songs', () => {
  const recent = createSongs(300, { popularity: 90 });
  const taste = { recentSongIds: recent.map(song => song.id) };

  it('stay out while fresh songs fit', async () => {
    expect(await measureFraction(recent, createSongs(9), { taste })).toBe(0);
  });

  it('are taken before the tolerance widens', async () => {
    expect(
      await measureFraction(recent, createSongs(9, { bpm: 163 }), { taste }),
    ).toBe(1);
  });
});

describe('triple metre', () => {
  it('enters a run only after the other songs', async () => {
    const waltzes = createSongs(300, { beatsPerBar: 3 });

    expect(
      await measureFraction(waltzes, createSongs(6), {
        mode: 'run',
        goalTimeS: 1500,
      }),
    ).toBe(3 / 9);
  });
});

describe('half time', () => {
  it.each([
    [2, 1],
    [null, 1],
    [3, 0],
  ] as const)(
    'for a song with beatDivision %s gives %d tracks',
    async (beatDivision, trackCount) => {
      const { tracks } = await generateFromSongs(
        createSongs(1, { bpm: 80, beatDivision }),
      );

      expect(tracks).toHaveLength(trackCount);
    },
  );
});

describe('with keepArtistsApart off', () => {
  const byOneArtist = createSongs(9, { artistIds: ['one'] });
  const tuning = {
    keepArtistsApart: false,
    artists: [{ id: 'one', weight: 1 }],
  };

  it('one artist can fill the playlist', async () => {
    expect((await generateFromSongs(byOneArtist, { tuning })).shortfallS).toBe(
      0,
    );
  });

  it('an artist stays spaced while other songs fit', async () => {
    expect(await measureFraction(byOneArtist, createSongs(9), { tuning })).toBe(
      3 / 9,
    );
  });
});
