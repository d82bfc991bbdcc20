import type { Song } from '../../model/song';
import { getPopularityBand } from './popularity';
import {
  getBpmBucket,
  MAX_SHORT_SONG_DURATION_S,
  type SampleQuery,
  type SongSource,
} from './SongSource';

/** The private songs among `songs` count as the user's own. */
export function createMemorySongSource(songs: Song[]): SongSource {
  const songsById = new Map(songs.map(song => [song.id, song]));
  const songsByBucket = new Map<number, Song[]>();
  for (const song of songs.filter(
    ({ isPlaylistEligible }) => isPlaylistEligible,
  )) {
    const bpmBucket = getBpmBucket(song.bpm);
    const bucketSongs = songsByBucket.get(bpmBucket) ?? [];
    bucketSongs.push(song);
    songsByBucket.set(bpmBucket, bucketSongs);
  }

  return {
    findSongs: async songIds =>
      [...new Set(songIds)].flatMap(id => songsById.get(id) ?? []),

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
    Number(second.verified) - Number(first.verified) ||
    popularityBands.indexOf(getPopularityBand(first)) -
      popularityBands.indexOf(getPopularityBand(second)) ||
    Number(first.id < startId) - Number(second.id < startId) ||
    (first.id < second.id ? -1 : 1)
  );
}
