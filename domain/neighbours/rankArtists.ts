import type { ArtistFeatures } from './ArtistGraph';

/** The popularity of an artist that has none. */
const NEUTRAL_POPULARITY = 35;
/** A larger `songCount` adds no familiarity. */
const MAX_SONG_COUNT = 40;

export interface RankedArtist extends ArtistFeatures {
  /** How well known the artist is, from 0 to 1. */
  familiarity: number;
}

/** Returns `artists` with their familiarity, the best known first. */
export function rankArtists(artists: ArtistFeatures[]): RankedArtist[] {
  const maxListCount = artists.reduce(
    (max, { listCount }) => Math.max(max, listCount),
    0,
  );
  return artists
    .map(artist => ({
      familiarity: calculateFamiliarity(artist, maxListCount),
      ...artist,
    }))
    .sort((first, second) => second.familiarity - first.familiarity);
}

function calculateFamiliarity(
  { popularity, songCount, listCount }: ArtistFeatures,
  maxListCount: number,
): number {
  const catalogScore =
    (0.75 * (popularity ?? NEUTRAL_POPULARITY)) / 100 +
    0.25 * scoreCount(songCount, MAX_SONG_COUNT);
  return maxListCount === 0
    ? catalogScore
    : 0.65 * catalogScore + 0.35 * scoreCount(listCount, maxListCount);
}

function scoreCount(count: number, maxCount: number): number {
  return Math.min(Math.log1p(count) / Math.log1p(maxCount), 1);
}
