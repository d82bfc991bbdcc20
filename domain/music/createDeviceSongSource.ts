import type { DeviceSong } from '../../model/deviceSong';
import { groupByKeys } from '../math/groupByKeys';
import {
  compareIds,
  getBpmBucket,
  MAX_SHORT_SONG_DURATION_S,
  type SampleQuery,
  type SongSource,
} from '../playlist/SongSource';
import { convertToSong, findReadySongs } from './convertToSong';
import { isEligibleSong, type ReadySong } from './deviceSongStatus';

export interface DeviceLibrary {
  songs: DeviceSong[];
  getSong(songId: string): DeviceSong | undefined;
  /** Also knows the catalogue songs that the user has rated. */
  getWorkKey(songId: string): string | undefined;
}

/**
 * The device's songs replace the shared catalogue, so a request ranks a sample of them.
 * They change with each analysed song, so a source serves one request.
 */
export function createDeviceSongSource({
  songs,
  getSong,
  getWorkKey,
}: DeviceLibrary): SongSource {
  const listBucket = createBucketIndex(songs);
  return {
    findSongs: async songIds => findReadySongs(songIds, getSong),

    findWorkKeys: async songIds =>
      songIds.flatMap(songId => getWorkKey(songId) ?? []),

    findNeighbours: async () => [],

    findCharts: async () => [],

    // A library has too few songs per artist to need `limit`, and the pool applies the other filters.
    async findArtistSongs({ artistIds, bpmRanges }) {
      const artistIdSet = new Set(artistIds);
      return songs
        .filter(song => artistIdSet.has(song.artistIds[0]))
        .filter(isEligibleSong)
        .filter(({ bpm }) =>
          bpmRanges.some(
            ({ minBpm, maxBpm }) => bpm >= minBpm && bpm <= maxBpm,
          ),
        )
        .map(convertToSong);
    },

    sampleSongs: async query =>
      query.buckets.flatMap(({ bpmBucket, limit }) =>
        orderSample(listBucket(bpmBucket), query)
          .slice(0, limit)
          .map(convertToSong),
      ),

    async findPersonalSongs({ bpmBuckets, artistIds, songIds }) {
      const songIdSet = new Set(songIds);
      return bpmBuckets
        .flatMap(listBucket)
        .filter(
          song =>
            songIdSet.has(song.id) ||
            artistIds.some(id => song.artistIds.includes(id)),
        )
        .map(convertToSong);
    },
  };
}

/** The returned function lists the eligible songs of a bucket by id. It sorts a bucket on first use. */
function createBucketIndex(
  songs: DeviceSong[],
): (bpmBucket: number) => ReadySong[] {
  const songsByBucket = groupByKeys(songs, song => [
    getBpmBucket(song.bpm ?? 0),
  ]);
  const sortedSongsByBucket = new Map<number, ReadySong[]>();
  return bpmBucket => {
    const bucketSongs = songsByBucket.get(bpmBucket) ?? [];
    const sortedSongs =
      sortedSongsByBucket.get(bpmBucket) ??
      bucketSongs.filter(isEligibleSong).sort(compareIds);
    sortedSongsByBucket.set(bpmBucket, sortedSongs);
    return sortedSongs;
  };
}

/** Returns the `songs` that `query` admits, from `startId` upwards and then from the lowest id. */
function orderSample(
  songs: ReadySong[],
  { genre, shortSongsOnly, startId }: SampleQuery,
): ReadySong[] {
  const matches = songs.filter(
    ({ genres, durationS }) =>
      (genre === null || genres.includes(genre)) &&
      (!shortSongsOnly || (durationS ?? 0) <= MAX_SHORT_SONG_DURATION_S),
  );
  const startIndex = Math.max(
    0,
    matches.findIndex(({ id }) => id >= startId),
  );
  return matches.slice(startIndex).concat(matches.slice(0, startIndex));
}
