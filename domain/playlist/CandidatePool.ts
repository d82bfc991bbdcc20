import type { Song } from '../../model/song';
import { countValues } from '../math/countValues';
import {
  createSongFilter,
  type SongFilter,
  type SongFilterOptions,
} from './createSongFilter';
import { MAX_COMMON_BPM, type FirstSample, type Stratum } from './samplePlan';
import {
  compareIds,
  getBpmBucket,
  type SongSource,
  type SongSummary,
} from './SongSource';

const MIN_EXPANDED_SAMPLE_SIZE = 16;
const EXPANSION_FACTOR = 4;
/** A genre that runs out in a blend rarely has more songs than this in one bucket. */
const GENRE_SAMPLE_LIMIT = 32;
/**
 * A query with this limit counts as reading the whole bucket. It is four times the longest playlist,
 * and bounds the cost of a large bucket whose songs all lie just outside the tolerance.
 */
export const MAX_SAMPLE_LIMIT = 4000;

export interface CandidatePoolOptions<
  Item extends SongSummary,
> extends SongFilterOptions {
  source: SongSource<Item>;
  strata: Stratum[];
}

interface Bucket<Item> {
  songs: Item[];
  /** 0 until the bucket is first read. */
  sampleSize: number;
  hasAllSongs: boolean;
  hasAllPersonalSongs: boolean;
  expandedGenres: Set<string>;
}

/**
 * The songs read so far that pass the tuning's filters, by BPM bucket. A bucket starts as a small
 * sample and can expand until it holds every song, so sampling never hides the last one that fits.
 */
export class CandidatePool<Item extends SongSummary = Song> {
  private readonly options: CandidatePoolOptions<Item>;
  private readonly passesFilters: SongFilter;
  private readonly buckets = new Map<number, Bucket<Item>>();
  private readonly songIds = new Set<string>();

  constructor(options: CandidatePoolOptions<Item>) {
    this.options = options;
    this.passesFilters = createSongFilter(options);
  }

  getSongs(bpmBucket: number): Item[] {
    return this.getBucket(bpmBucket).songs;
  }

  hasAllSongs(bpmBuckets: number[]): boolean {
    return bpmBuckets.every(bpmBucket => this.getBucket(bpmBucket).hasAllSongs);
  }

  expandBuckets(bpmBuckets: number[]): Promise<void> {
    const minSize = Math.max(
      this.options.strata.length * EXPANSION_FACTOR,
      MIN_EXPANDED_SAMPLE_SIZE,
    );
    const entries = bpmBuckets.map((bpmBucket): [number, number] => {
      const { sampleSize } = this.getBucket(bpmBucket);
      return [bpmBucket, Math.max(sampleSize * EXPANSION_FACTOR, minSize)];
    });
    return this.loadBuckets(new Map(entries));
  }

  canExpandGenres(genres: string[], bpmBuckets: number[]): boolean {
    return genres.some(
      genre => this.findExpandableBuckets(genre, bpmBuckets).length > 0,
    );
  }

  /** Samples only `genres`, once for each bucket. `expandBuckets` would read the larger genres too. */
  async expandGenres(genres: string[], bpmBuckets: number[]): Promise<void> {
    const samples = await Promise.all(
      genres.map(genre => this.sampleGenre(genre, bpmBuckets)),
    );
    this.addSongs(samples.flat());
  }

  async loadBuckets(
    sampleSizeByBucket: Map<number, number>,
    firstSample: FirstSample | null = null,
  ): Promise<void> {
    const incompleteBuckets: number[] = [];
    for (const [bpmBucket, sampleSize] of sampleSizeByBucket) {
      const bucket = this.getBucket(bpmBucket);
      if (!bucket.hasAllSongs) {
        incompleteBuckets.push(bpmBucket);
        bucket.sampleSize = sampleSize;
      }
    }
    const smallGenres = firstSample?.smallGenres ?? [];
    const songLists = await Promise.all([
      this.findPersonalSongs(incompleteBuckets, firstSample),
      firstSample
        ? this.options.source.findArtistSongs(firstSample.artistQuery)
        : this.sampleCatalog(incompleteBuckets),
      ...smallGenres.map(genre => this.sampleGenre(genre, incompleteBuckets)),
    ]);
    this.addSongs(songLists.flat());
  }

  /** Skips the buckets whose personal songs have all been read. */
  private async findPersonalSongs(
    bpmBuckets: number[],
    firstSample: FirstSample | null,
  ): Promise<Item[]> {
    const { source, tuning, taste } = this.options;
    const songIds = firstSample?.likedSongIds ?? taste.likedSongIds;
    const songLimit = firstSample?.likedSongLimit ?? songIds.length;
    const unreadBuckets = bpmBuckets.filter(
      bpmBucket => !this.getBucket(bpmBucket).hasAllPersonalSongs,
    );
    for (const bpmBucket of unreadBuckets) {
      this.getBucket(bpmBucket).hasAllPersonalSongs =
        songLimit >= songIds.length;
    }
    return unreadBuckets.length > 0
      ? source.findPersonalSongs({
          bpmBuckets: unreadBuckets,
          artistIds: tuning.artists.map(artist => artist.id),
          songIds,
          songLimit,
        })
      : [];
  }

  /** Reads each bucket at its `sampleSize`, and records whether it has more songs. */
  private async sampleCatalog(bpmBuckets: number[]): Promise<Item[]> {
    const { source, strata } = this.options;
    const buckets = bpmBuckets.map(bpmBucket => ({
      bpmBucket,
      limit: Math.min(
        Math.ceil(this.getBucket(bpmBucket).sampleSize / strata.length),
        MAX_SAMPLE_LIMIT,
      ),
    }));
    const samples = await Promise.all(
      strata.map(stratum => source.sampleSongs({ ...stratum, buckets })),
    );

    const songCounts = samples.map(countSongsByBucket);
    for (const { bpmBucket, limit } of buckets) {
      this.getBucket(bpmBucket).hasAllSongs =
        limit === MAX_SAMPLE_LIMIT ||
        songCounts.every(counts => counts.get(bpmBucket) !== limit);
    }
    return samples.flat();
  }

  private async sampleGenre(
    genre: string,
    bpmBuckets: number[],
  ): Promise<Item[]> {
    const { source, strata } = this.options;
    const buckets = this.findExpandableBuckets(genre, bpmBuckets).map(
      bpmBucket => ({ bpmBucket, limit: GENRE_SAMPLE_LIMIT }),
    );
    for (const { bpmBucket } of buckets) {
      this.getBucket(bpmBucket).expandedGenres.add(genre);
    }
    const genreStratum = strata.find(stratum => stratum.genre === genre);
    return genreStratum && buckets.length > 0
      ? source.sampleSongs({ ...genreStratum, buckets })
      : [];
  }

  private findExpandableBuckets(genre: string, bpmBuckets: number[]): number[] {
    return bpmBuckets.filter(bpmBucket => {
      const { hasAllSongs, expandedGenres } = this.getBucket(bpmBucket);
      return (
        bpmBucket <= MAX_COMMON_BPM &&
        !hasAllSongs &&
        !expandedGenres.has(genre)
      );
    });
  }

  private addSongs(songs: Item[]): void {
    // Sorting makes the playlist independent of the order in which the source returns rows.
    songs.sort(compareIds);
    for (const song of songs) {
      if (!this.songIds.has(song.id) && this.passesFilters(song)) {
        this.songIds.add(song.id);
        this.getBucket(getBpmBucket(song.bpm)).songs.push(song);
      }
    }
  }

  private getBucket(bpmBucket: number): Bucket<Item> {
    let bucket = this.buckets.get(bpmBucket);
    if (!bucket) {
      bucket = {
        songs: [],
        sampleSize: 0,
        hasAllSongs: false,
        hasAllPersonalSongs: false,
        expandedGenres: new Set(),
      };
      this.buckets.set(bpmBucket, bucket);
    }
    return bucket;
  }
}

function countSongsByBucket(songs: SongSummary[]): Map<number, number> {
  return countValues(songs.map(song => getBpmBucket(song.bpm)));
}
