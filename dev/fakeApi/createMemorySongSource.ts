import { groupByKeys } from '../../domain/math/groupByKeys';
import type { ArtistGraph } from '../../domain/neighbours/ArtistGraph';
import {
  matchesDecades,
  matchesGenres,
} from '../../domain/playlist/createSongFilter';
import { getPopularityBand } from '../../domain/playlist/popularity';
import {
  compareIds,
  getBpmBucket,
  MAX_SHORT_SONG_DURATION_S,
  type ArtistQuery,
  type SampleQuery,
  type SongSource,
} from '../../domain/playlist/SongSource';
import type { Song } from '../../model/song';

const EMPTY_GRAPH: ArtistGraph = { neighbours: [], charts: [] };

/** The private songs among `songs` count as the user's own. */
export function createMemorySongSource(
  songs: Song[],
  graph = EMPTY_GRAPH,
): SongSource {
  const songsById = new Map(songs.map(song => [song.id, song]));
  const eligibleSongs = songs.filter(song => song.isPlaylistEligible);
  const songsByBucket = groupByBucket(eligibleSongs);
  const songsByArtistId = groupByKeys(eligibleSongs, song =>
    song.artistIds.slice(0, 1),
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

    findArtistSongs: async query => {
      const matches = query.artistIds.flatMap(id =>
        (songsByArtistId.get(id) ?? [])
          .filter(song => matchesArtistQuery(query, song))
          .sort(compareIds),
      );
      return [...groupByBucket(matches).values()].flatMap(bucketSongs =>
        bucketSongs.slice(0, query.limit),
      );
    },

    sampleSongs: async query =>
      query.buckets.flatMap(({ bpmBucket, limit }) =>
        (songsByBucket.get(bpmBucket) ?? [])
          .filter(song => isInSample(query, song))
          .sort((first, second) => compareSampleOrder(query, first, second))
          .slice(0, limit),
      ),

    findPersonalSongs: async ({
      bpmBuckets,
      artistIds,
      songIds,
      songLimit,
    }) => {
      const listedSongs = new Set(
        findSongs(songIds)
          .filter(
            song =>
              song.isPlaylistEligible &&
              !song.isPrivate &&
              bpmBuckets.includes(getBpmBucket(song.bpm)),
          )
          .slice(0, songLimit),
      );
      return bpmBuckets
        .flatMap(bpmBucket => songsByBucket.get(bpmBucket) ?? [])
        .filter(
          song =>
            song.isPrivate ||
            listedSongs.has(song) ||
            song.artistIds.some(id => artistIds.includes(id)),
        );
    },
  };
}

function groupByBucket(songs: Song[]): Map<number, Song[]> {
  return groupByKeys(songs, song => [getBpmBucket(song.bpm)]);
}

function matchesArtistQuery(
  { bpmRanges, genres, decades, minEnergy }: ArtistQuery,
  song: Song,
): boolean {
  return (
    !song.isPrivate &&
    bpmRanges.some(
      ({ minBpm, maxBpm }) => song.bpm >= minBpm && song.bpm <= maxBpm,
    ) &&
    (song.energy ?? 1) >= minEnergy &&
    matchesGenres(song, genres) &&
    matchesDecades(song, decades)
  );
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
