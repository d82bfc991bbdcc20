import type { Song } from '../../model/song';
import type {
  ArtistChart,
  ArtistNeighbours,
  ChartKey,
} from '../neighbours/ArtistGraph';

/** The index of short songs has the same limit. */
export const MAX_SHORT_SONG_DURATION_S = 125;

/** The `bpm_bucket` column has the same definition. */
export function getBpmBucket(bpm: number): number {
  return Math.floor(bpm);
}

/** Orders songs as PostgreSQL orders their ids. */
export function compareIds(
  first: Pick<Song, 'id'>,
  second: Pick<Song, 'id'>,
): number {
  return first.id < second.id ? -1 : 1;
}

/**
 * Asks for the first `limit` songs of each bucket, ordered by:
 * 1. the position of the song's band in `popularityBands`;
 * 2. verified before unverified;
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

/**
 * Asks for the songs in `bpmRanges` whose main artist is in `artistIds`: of each bucket the first
 * `limit`, by the artist's position and then by id. An empty `genres` or `decades` admits all.
 */
export interface ArtistQuery {
  /** Disjoint. */
  bpmRanges: { minBpm: number; maxBpm: number }[];
  limit: number;
  artistIds: string[];
  genres: string[];
  decades: number[];
  /** A song of unknown energy passes. */
  minEnergy: number;
}

/** Asks for every song in `bpmBuckets` that the user uploaded, that credits one of `artistIds` or that is in `songIds`. */
export interface PersonalQuery {
  bpmBuckets: number[];
  artistIds: string[];
  songIds: string[];
  /** Only this many of the `songIds` in `bpmBuckets` count, from the first. */
  songLimit: number;
}

/** The fields that filtering and counting read. */
export type SongSummary = Pick<
  Song,
  | 'id'
  | 'artistIds'
  | 'workKey'
  | 'genres'
  | 'bpm'
  | 'beatDivision'
  | 'year'
  | 'explicit'
  | 'isRated'
  | 'isPrivate'
>;

/** The songs that one user can reach: the shared catalogue and their own uploads. Results are unordered. */
export interface SongSource<Item extends SongSummary = Song> {
  findSongs(songIds: string[]): Promise<Song[]>;
  findWorkKeys(songIds: string[]): Promise<string[]>;
  /** Returns a row for each of `artistIds` that the source knows. */
  findNeighbours(artistIds: string[]): Promise<ArtistNeighbours[]>;
  /** Returns the first `length` artists of each existing chart, in the order of `keys`. */
  findCharts(keys: ChartKey[], length: number): Promise<ArtistChart[]>;
  /** Reads playlist-eligible songs of the shared catalogue. */
  findArtistSongs(query: ArtistQuery): Promise<Item[]>;
  /** Samples the playlist-eligible songs of the shared catalogue. */
  sampleSongs(query: SampleQuery): Promise<Item[]>;
  /** Returns playlist-eligible songs only. A song can be in the result twice. */
  findPersonalSongs(query: PersonalQuery): Promise<Item[]>;
}
