import type { Artist } from '../../model/song';

/** One row of the picker on a phone, so that the artists below keep their columns. */
const INSERTED_ARTIST_COUNT = 3;

export interface SimilarArtists {
  artistId: string;
  /** The most similar first. */
  artists: Artist[];
}

/** Inserts after each picked artist those similar to it that `artists` lacks. `picks` is in the order of picking. */
export function insertSimilarArtists(
  artists: Artist[],
  picks: SimilarArtists[],
): Artist[] {
  const result = [
    ...new Map(artists.map(artist => [artist.id, artist])).values(),
  ];
  const findIndex = (artistId: string): number =>
    result.findIndex(({ id }) => id === artistId);
  for (const pick of picks) {
    const pickIndex = findIndex(pick.artistId);
    if (pickIndex !== -1) {
      const newArtists = pick.artists.filter(({ id }) => findIndex(id) === -1);
      result.splice(
        pickIndex + 1,
        0,
        ...newArtists.slice(0, INSERTED_ARTIST_COUNT),
      );
    }
  }
  return result;
}
