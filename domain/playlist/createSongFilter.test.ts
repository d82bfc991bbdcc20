import { createSongs } from '../../test/factories/generation';
import { createSong } from '../../test/factories/song';
import {
  generateFromSongs,
  measureFraction,
} from '../../test/playlist/generateFromSongs';

describe('filters', () => {
  it('adds no version of a blocked song', async () => {
    const versions = createSongs(2, { workKey: 'blocked' });
    const taste = { blockedSongIds: [versions[0].id] };

    expect(await measureFraction(versions, createSongs(2), { taste })).toBe(0);
  });

  it('adds no song that features a blocked artist', async () => {
    const song = createSong({ artistIds: ['main', 'blocked'] });
    const taste = { blockedArtistIds: ['blocked'] };

    expect(await measureFraction([song], createSongs(2), { taste })).toBe(0);
  });

  it('adds no song that has an excluded genre beside a selected one', async () => {
    const song = createSong({ genres: ['pop', 'country'] });
    const tuning = { genres: ['pop'], excludedGenres: ['country'] };

    expect(await measureFraction([song], createSongs(2), { tuning })).toBe(0);
  });

  it.each([
    [1979, 0],
    [1980, 1],
    [1989, 1],
    [null, 0],
  ])(
    'for the 1980s and a song of the year %s adds %d tracks',
    async (year, trackCount) => {
      const { tracks } = await generateFromSongs([createSong({ year })], {
        tuning: { decades: [1980] },
      });

      expect(tracks).toHaveLength(trackCount);
    },
  );

  it('hides a catalogue song without a rating under hideExplicit', async () => {
    const unrated = createSong({ isRated: false });
    const tuning = { hideExplicit: true };

    expect(await measureFraction([unrated], createSongs(2), { tuning })).toBe(
      0,
    );
  });

  it('takes only liked songs with likedSongsOnly', async () => {
    const liked = createSongs(3);

    expect(
      await measureFraction(liked, createSongs(20), {
        tuning: { likedSongsOnly: true },
        taste: { likedSongIds: liked.map(song => song.id) },
      }),
    ).toBe(1);
  });
});
