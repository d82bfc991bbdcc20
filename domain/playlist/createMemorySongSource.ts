import type { Song } from '../../model/song';
import { groupByKeys } from '../math/groupByKeys';
import type { ArtistGraph } from '../neighbours/ArtistGraph';
import { matchesDecades, matchesGenres } from './createSongFilter';
import { getPopularityBand } from './popularity';
import {
  compareIds,
  getBpmBucket,
  MAX_SHORT_SONG_DURATION_S,
  type ArtistQuery,
  type SampleQuery,
  type SongSource,
} from './SongSource';

const EMPTY_GRAPH: ArtistGraph = { neighbours: [], charts: [] };

/** The private songs among `songs` count as the user's own. */
export function createMemorySongSource(
  songs: Song[],
  graph = EMPTY_GRAPH,
): SongSource {
  const songsById = new Map(songs.map(song => [song.id, song]));
  const songsByBucket = groupByKeys(songs, song =>
    song.isPlaylistEligible ? [getBpmBucket(song.bpm)] : [],
  );

  function findSongs(songIds: string[]): Song[] {
    return [...new Set(songIds)].flatMap(id => songsById.get(id) ?? []);
  }

  return {
    findSongs: async songIds => findSongs(songIds),

    findWorkKeys: async songIds => findSongs(songIds).map(song => song.workKey),

    findNeighbours: async artistIds =>
      graph.neighbours.filter(({ artistId }) => artistIds.includes(artistId)),

    findCharts: async (keys, length) =>
      keys
        .flatMap(({ language, genre }) =>
          graph.charts.filter(
            chart => chart.language === language && chart.genre === genre,
          ),
        )
        .map(chart => ({
          ...chart,
          artistIds: chart.artistIds.slice(0, length),
        })),

    findArtistSongs: async query =>
      query.bpmBuckets.flatMap(bpmBucket =>
        selectArtistSongs(query, songsByBucket.get(bpmBucket) ?? []),
      ),

    sampleSongs: async query =>
      query.buckets.flatMap(({ bpmBucket, limit }) =>
        (songsByBucket.get(bpmBucket) ?? [])
          .filter(song => isInSample(query, song))
          .sort((first, second) => compareSampleOrder(query, first, second))
          .slice(0, limit),
      ),

    findPersonalSongs: async ({ bpmBuckets, artistIds, songIds }) => {
      const songIdSet = new Set(songIds);
      return bpmBuckets
        .flatMap(bpmBucket => songsByBucket.get(bpmBucket) ?? [])
        .filter(
          song =>
            song.isPrivate ||
            songIdSet.has(song.id) ||
            song.artistIds.some(id => artistIds.includes(id)),
        );
    },
  };
}

function selectArtistSongs(
  { artistIds, genres, decades, limit }: ArtistQuery,
  bucketSongs: Song[],
): Song[] {
  const songsByArtistId = groupByKeys(bucketSongs, song =>
    song.artistIds.slice(0, 1),
  );
  return artistIds
    .flatMap(id => (songsByArtistId.get(id) ?? []).sort(compareIds))
    .filter(
      song =>
        !song.isPrivate &&
        matchesGenres(song, genres) &&
        matchesDecades(song, decades),
    )
    .slice(0, limit);
}

function isInSample(
  { genre, shortSongsOnly }: SampleQuery,
  song: Song,
): boolean {
  return (
    !song.isPrivate &&
    (genre === null || song.genres.includes(genre)) &&
    (!shortSongsOnly || (song.durationS ?? 0) <= MAX_SHORT_SONG_DURATION_S)
  );
}

function compareSampleOrder(
  { popularityBands, startId }: SampleQuery,
  first: Song,
  second: Song,
): number {
  return (
    popularityBands.indexOf(getPopularityBand(first)) -
      popularityBands.indexOf(getPopularityBand(second)) ||
    Number(second.verified) - Number(first.verified) ||
    Number(first.id < startId) - Number(second.id < startId) ||
    compareIds(first, second)
  );
}
