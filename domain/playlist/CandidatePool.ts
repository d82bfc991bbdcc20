import type { Song } from '../../model/song';
import type { Tuning } from '../../model/tuning';
import type { Stratum } from './samplePlan';
import { getBpmBucket, type SongSource } from './SongSource';

const MIN_EXPANDED_SAMPLE_SIZE = 16;
const EXPANSION_FACTOR = 4;

export interface CandidatePoolOptions {
  source: SongSource;
  tuning: Tuning;
  strata: Stratum[];
  /** No version of these songs is a candidate. */
  excludedSongs: Song[];
}

interface Bucket {
  songs: Song[];
  /** 0 until the bucket is first read. */
  sampleSize: number;
  hasAllSongs: boolean;
  hasAllVerifiedSongs: boolean;
}

/**
 * The songs read so far that pass the tuning's filters, by BPM bucket. A bucket starts as a small
 * sample and can expand until it holds every song, so sampling never hides the last one that fits.
 */
export class CandidatePool {
  private readonly options: CandidatePoolOptions;
  private readonly excludedWorkKeys: Set<string>;
  private readonly buckets = new Map<number, Bucket>();
  private readonly songIds = new Set<string>();

  constructor(options: CandidatePoolOptions) {
    this.options = options;
    this.excludedWorkKeys = new Set(
      options.excludedSongs.map(song => song.workKey),
    );
  }

  getSongs(bpmBucket: number): Song[] {
    return this.getBucket(bpmBucket).songs;
  }

  hasAllSongs(bpmBuckets: number[]): boolean {
    return bpmBuckets.every(each => this.getBucket(each).hasAllSongs);
  }

  hasAllVerifiedSongs(bpmBuckets: number[]): boolean {
    return bpmBuckets.every(each => this.getBucket(each).hasAllVerifiedSongs);
  }

  expandBuckets(bpmBuckets: number[]): Promise<void> {
    return this.loadBuckets(
      new Map(
        bpmBuckets.map(bpmBucket => [
          bpmBucket,
          Math.max(
            this.getBucket(bpmBucket).sampleSize * EXPANSION_FACTOR,
            this.options.strata.length * EXPANSION_FACTOR,
            MIN_EXPANDED_SAMPLE_SIZE,
          ),
        ]),
      ),
    );
  }

  async loadBuckets(sampleSizeByBucket: Map<number, number>): Promise<void> {
    const { strata, tuning } = this.options;
    const bpmBuckets = [...sampleSizeByBucket.keys()].filter(
      bpmBucket => !this.getBucket(bpmBucket).hasAllSongs,
    );
    const unreadBuckets = bpmBuckets.filter(
      bpmBucket => this.getBucket(bpmBucket).sampleSize === 0,
    );
    for (const [bpmBucket, sampleSize] of sampleSizeByBucket) {
      // sampleStratum clears these flags when a sample reaches its limit.
      Object.assign(this.getBucket(bpmBucket), {
        sampleSize,
        hasAllSongs: true,
        hasAllVerifiedSongs: true,
      });
    }
    const songLists = await Promise.all([
      this.findPersonalSongs(unreadBuckets),
      ...(tuning.privateSongsOnly ? [] : strata).map(stratum =>
        this.sampleStratum(stratum, bpmBuckets),
      ),
    ]);
    this.addSongs(songLists.flat());
  }

  private async findPersonalSongs(bpmBuckets: number[]): Promise<Song[]> {
    const { source, tuning } = this.options;
    const artistIds = tuning.artists.map(artist => artist.id);
    return bpmBuckets.length > 0
      ? source.findPersonalSongs(bpmBuckets, artistIds)
      : [];
  }

  private async sampleStratum(
    stratum: Stratum,
    bpmBuckets: number[],
  ): Promise<Song[]> {
    const { source, strata } = this.options;
    const buckets = bpmBuckets.map(bpmBucket => ({
      bpmBucket,
      limit: Math.ceil(this.getBucket(bpmBucket).sampleSize / strata.length),
    }));
    const songs = await source.sampleSongs({ ...stratum, buckets });

    for (const { bpmBucket, limit } of buckets) {
      const sample = songs.filter(({ bpm }) => getBpmBucket(bpm) === bpmBucket);
      if (sample.length === limit) {
        const bucket = this.getBucket(bpmBucket);
        bucket.hasAllSongs = false;
        bucket.hasAllVerifiedSongs &&= sample.some(song => !song.verified);
      }
    }
    return songs;
  }

  private addSongs(songs: Song[]): void {
    // Sorting makes the playlist independent of the order in which the source returns rows.
    songs.sort((first, second) => (first.id < second.id ? -1 : 1));
    for (const song of songs) {
      if (!this.songIds.has(song.id) && this.passesFilters(song)) {
        this.songIds.add(song.id);
        this.getBucket(getBpmBucket(song.bpm)).songs.push(song);
      }
    }
  }

  private passesFilters(song: Song): boolean {
    const { genres, artists, hideExplicit, privateSongsOnly } =
      this.options.tuning;
    const passesGenres =
      genres.length === 0 ||
      genres.some(genre => song.genres.includes(genre)) ||
      artists.some(artist => song.artistIds.includes(artist.id));
    return (
      passesGenres &&
      !(hideExplicit && song.explicit) &&
      (song.isPrivate || !privateSongsOnly) &&
      !this.excludedWorkKeys.has(song.workKey)
    );
  }

  private getBucket(bpmBucket: number): Bucket {
    let bucket = this.buckets.get(bpmBucket);
    if (!bucket) {
      bucket = {
        songs: [],
        sampleSize: 0,
        hasAllSongs: false,
        hasAllVerifiedSongs: false,
      };
      this.buckets.set(bpmBucket, bucket);
    }
    return bucket;
  }
}
