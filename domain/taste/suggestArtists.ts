/** The suggestions of the artist picker. They run on the server. */
import type { PopularArtistsQuery } from '../../model/artistSuggestions';
import type { Artist } from '../../model/song';
import {
  DEFAULT_LANGUAGE,
  type ArtistChart,
  type ArtistNeighbours,
  type ChartKey,
} from '../neighbours/ArtistGraph';
import { GENRE_IDS } from '../../model/genre';

const POPULAR_ARTIST_COUNT = 48;
const SIMILAR_ARTIST_COUNT = 20;

export interface ArtistSource {
  findNeighbours(artistIds: string[]): Promise<ArtistNeighbours[]>;
  findCharts(keys: ChartKey[], length: number): Promise<ArtistChart[]>;
}

/** Takes the best-known artists from each chart in turn. */
export async function listPopularArtists(
  source: ArtistSource,
  query: PopularArtistsQuery,
): Promise<Artist[]> {
  const keys = (query.genre ? [query.genre] : GENRE_IDS).map(genre => ({
    genre,
    language: DEFAULT_LANGUAGE,
  }));
  const charts = await source.findCharts(keys, POPULAR_ARTIST_COUNT);
  const artistIds = charts
    .flatMap(chart => chart.artistIds.map((id, rank) => ({ id, rank })))
    .sort((first, second) => first.rank - second.rank)
    .map(({ id }) => id);
  return findArtists(
    source,
    [...new Set(artistIds)].slice(0, POPULAR_ARTIST_COUNT),
  );
}

export async function listSimilarArtists(
  source: ArtistSource,
  artistId: string,
): Promise<Artist[]> {
  const [artist] = await source.findNeighbours([artistId]);
  const neighbours = artist?.neighbours.slice(0, SIMILAR_ARTIST_COUNT) ?? [];
  return findArtists(
    source,
    neighbours.map(neighbour => neighbour.artistId),
  );
}

/** Returns the known artists in the order of `artistIds`. */
async function findArtists(
  source: ArtistSource,
  artistIds: string[],
): Promise<Artist[]> {
  const rows = await source.findNeighbours(artistIds);
  return rows
    .map(({ artistId, name }) => ({ id: artistId, name }))
    .sort(
      (first, second) =>
        artistIds.indexOf(first.id) - artistIds.indexOf(second.id),
    );
}
