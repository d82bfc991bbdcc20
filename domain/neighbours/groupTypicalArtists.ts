import { groupByKeys } from '../math/groupByKeys';
import type { ArtistFeatures } from './ArtistGraph';

const MIN_CONFIDENCE = 0.5;
/** How far co-listening moves the confidence that the labels give. */
const LISTENING_WEIGHT = 0.4;
/** Counts as this many more neighbours at the genre's usual fraction, so that a few neighbours have little effect. */
const PRIOR_NEIGHBOUR_COUNT = 3;
/** No other song confirms the labels of an artist's only song. */
const SINGLE_SONG_PENALTY = 0.15;

/**
 * Returns the artists that are typical of each genre, in the order of `artists`. An artist counts as
 * more typical when more of its co-listening neighbours have the genre than is usual in that genre.
 */
export function groupTypicalArtists(
  artists: ArtistFeatures[],
): Map<string, ArtistFeatures[]> {
  const artistsByGenre = groupByKeys(artists, artist => artist.genres);
  return new Map(
    [...artistsByGenre].map(([genre, genreArtists]) => [
      genre,
      filterTypicalArtists(genre, genreArtists),
    ]),
  );
}

function filterTypicalArtists(
  genre: string,
  genreArtists: ArtistFeatures[],
): ArtistFeatures[] {
  const memberIds = new Set(genreArtists.map(({ id }) => id));
  const countMembers = (ids: string[]): number =>
    ids.filter(id => memberIds.has(id)).length;
  const allNeighbourIds = genreArtists.flatMap(
    artist => artist.listeningNeighbourIds,
  );
  const usualFraction =
    countMembers(allNeighbourIds) / Math.max(allNeighbourIds.length, 1);

  return genreArtists.filter(artist => {
    const { genreConfidences, listeningNeighbourIds, songCount } = artist;
    const neighbourCount = listeningNeighbourIds.length;
    const excessFraction =
      (countMembers(listeningNeighbourIds) - usualFraction * neighbourCount) /
      (neighbourCount + PRIOR_NEIGHBOUR_COUNT);
    const penalty = songCount === 1 ? SINGLE_SONG_PENALTY : 0;
    const confidence =
      genreConfidences[genre] + LISTENING_WEIGHT * excessFraction - penalty;
    return confidence >= MIN_CONFIDENCE;
  });
}
