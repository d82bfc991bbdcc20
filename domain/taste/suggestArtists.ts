/** The suggestions of the artist picker. They run on the server. */
import type { PopularArtistsQuery } from '../../model/artistSuggestions';
import type { Artist } from '../../model/song';
import { DEFAULT_TUNING } from '../../model/tuning';
import { selectCharts } from '../playlist/selectCharts';
import type { SongSource } from '../playlist/SongSource';

const POPULAR_ARTIST_COUNT = 48;
const SIMILAR_ARTIST_COUNT = 20;

/** Takes the best-known artists from each chart in turn. */
export async function listPopularArtists(
  source: SongSource,
  { genre, locale }: PopularArtistsQuery,
): Promise<Artist[]> {
  const tuning = { ...DEFAULT_TUNING, genres: genre ? [genre] : [] };
  const keys = selectCharts({ tuning, locale }, []);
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
  source: SongSource,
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
  source: SongSource,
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
