import { groupByKeys } from '../../domain/math/groupByKeys';
import {
  DEFAULT_LANGUAGE,
  type ArtistFeatures,
  type ArtistGraph,
} from '../../domain/neighbours/ArtistGraph';
import { ArtistGraphBuilder } from '../../domain/neighbours/ArtistGraphBuilder';
import type { Song } from '../../model/song';

/** Links the genres of a family, because a genre of the dev catalogue has few bands. */
const GENRE_FAMILIES = [
  ['rock', 'indie', 'punk', 'metal'],
  ['pop', 'dance', 'electronic'],
  ['hip-hop', 'soul', 'reggae', 'latin'],
  ['folk', 'country', 'indie'],
];
const FAMILY_LABEL_WEIGHT = 0.7;

/** Derives the neighbours and charts of the main artists of `songs` from their genres and years. */
export function createArtistGraph(songs: Song[]): ArtistGraph {
  const songsByArtistId = groupByKeys(songs, song =>
    song.artistIds.slice(0, 1),
  );
  const builder = new ArtistGraphBuilder(
    [...songsByArtistId.values()].map(describeArtist),
  );
  return {
    neighbours: builder.artists.map(artist => builder.createNeighbours(artist)),
    charts: builder.createCharts(),
  };
}

function describeArtist(songs: Song[]): ArtistFeatures {
  const [{ artistIds, artist, genres, year }] = songs;
  const families = GENRE_FAMILIES.filter(family => family.includes(genres[0]));
  return {
    id: artistIds[0],
    name: artist,
    genres,
    genreConfidences: Object.fromEntries(genres.map(genre => [genre, 1])),
    labelWeights: Object.fromEntries([
      ...genres.map(genre => [genre, 1]),
      ...families.map(family => [family.join(), FAMILY_LABEL_WEIGHT]),
    ]),
    collaboratorIds: [],
    language: DEFAULT_LANGUAGE,
    year,
    popularity: Math.max(...songs.map(song => song.popularity ?? 0)),
    songCount: songs.length,
    listCount: 0,
    listeningNeighbourIds: [],
  };
}
