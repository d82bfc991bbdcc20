import type { Song } from '../../model/song';

/** The index of short songs has the same limit. */
export const MAX_SHORT_SONG_DURATION_S = 125;

/** The `bpm_bucket` column has the same definition. */
export function getBpmBucket(bpm: number): number {
  return Math.floor(bpm);
}

/**
 * Asks for the first `limit` songs of each bucket, ordered by:
 * 1. verified before unverified;
 * 2. the position of the song's band in `popularityBands`;
 * 3. id, from `startId` upwards and then from the lowest. Ids are random, so this is a random sample.
 */
export interface SampleQuery {
  buckets: { bpmBucket: number; limit: number }[];
  /** Null samples all songs. */
  genre: string | null;
  shortSongsOnly: boolean;
  popularityBands: number[];
  startId: string;
}

/** Asks for every song in `bpmBuckets` that the user uploaded, that credits one of `artistIds` or that is in `songIds`. */
export interface PersonalQuery {
  bpmBuckets: number[];
  artistIds: string[];
  songIds: string[];
}

/** The fields that filtering and counting read. */
export type SongSummary = Pick<
  Song,
  | 'id'
  | 'artistIds'
  | 'workKey'
  | 'genres'
  | 'bpm'
  | 'verified'
  | 'explicit'
  | 'isPrivate'
>;

/** The songs that one user can reach: the shared catalogue and their own uploads. Results are unordered. */
export interface SongSource<Item extends SongSummary = Song> {
  findSongs(songIds: string[]): Promise<Song[]>;
  /** Samples the playlist-eligible songs of the shared catalogue. */
  sampleSongs(query: SampleQuery): Promise<Item[]>;
  /** Returns playlist-eligible songs only. */
  findPersonalSongs(query: PersonalQuery): Promise<Item[]>;
}
