import type {
  ArtistChart,
  ArtistFeatures,
  ArtistNeighbours,
} from '../../domain/neighbours/ArtistGraph';
import type { Song } from '../../model/song';

export function createArtistFeatures(
  id: string,
  overrides: Partial<ArtistFeatures> = {},
): ArtistFeatures {
  return {
    id,
    name: id,
    genres: [],
    genreConfidences: Object.fromEntries(
      (overrides.genres ?? []).map(genre => [genre, 1]),
    ),
    labelWeights: {},
    collaboratorIds: [],
    language: 'en',
    year: null,
    popularity: 50,
    songCount: 1,
    listCount: 0,
    listeningNeighbourIds: [],
    ...overrides,
  };
}

/** Makes the main artists of `songs` equally similar to the artist `name`, whose id is `name` in lower case. */
export function createNeighbours(
  name: string,
  songs: Song[],
): ArtistNeighbours {
  return {
    artistId: name.toLowerCase(),
    name,
    language: 'en',
    genres: ['pop'],
    neighbours: songs.map(song => ({
      artistId: song.artistIds[0],
      similarity: 0.3,
    })),
  };
}

/** Returns a pop chart of the main artists of `songs`. */
export function createChart(songs: Song[], language = 'en'): ArtistChart {
  return {
    language,
    genre: 'pop',
    artistIds: songs.map(song => song.artistIds[0]),
  };
}
