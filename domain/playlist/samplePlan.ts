/** Decides which songs to read, and how many, before any track is chosen. */
import { NO_TASTE, type GenerateRequest } from '../../model/generation';
import { GENRE_IDS } from '../../model/genre';
import type { Song } from '../../model/song';
import type { Tuning } from '../../model/tuning';
import { countValues } from '../math/countValues';
import { drawInteger, type Random } from '../math/createRandom';
import { drawWeightedSample } from '../math/drawWeightedSample';
import { calculateSum } from '../math/statistics';
import type { ArtistAffinities } from './ArtistAffinities';
import { getPopularityBandOrders } from './popularity';
import { MIN_WORKOUT_ENERGY } from './songScores';
import type { ArtistQuery, SampleQuery } from './SongSource';
import { getTempoDemands, type TempoDemand } from './tempoDemands';
import {
  getMatchingBuckets,
  getMatchingRanges,
  type TempoRule,
} from './tempoMatching';
import { isRunOrRide } from './TempoTarget';

const BASE_CANDIDATE_COUNT = 24;
const CANDIDATES_PER_TRACK = 4;
/** Half-time and double-time songs rank lower, so fewer of them are read. */
const INDIRECT_SAMPLE_FRACTION = 0.25;
const MAX_SEED_GENRE_COUNT = 4;
/** The artists' songs are read only once, so their limit is above a bucket's sample size. */
const ARTIST_SAMPLE_FACTOR = 2;
/** Hardly any song is faster, so the first sample skips most double-time ranges. */
export const MAX_COMMON_BPM = 220;
const LIKED_SONGS_PER_TRACK = 6;

/** A part of the catalogue that gets an equal fraction of every bucket's sample. */
export type Stratum = Omit<SampleQuery, 'buckets'>;

/** The songs that are read instead of the strata until a bucket expands. */
export interface FirstSample {
  artistQuery: ArtistQuery;
  /** Read in parallel with `artistQuery`, because a blend nearly always needs more of their songs. */
  smallGenres: string[];
  /** In random order. */
  likedSongIds: string[];
  likedSongLimit: number;
}

function usesWholeCatalog(tuning: Tuning): boolean {
  return !tuning.privateSongsOnly && !tuning.likedSongsOnly;
}

/** Each genre and each part of the popularity range is sampled separately, so that each is represented. */
export function planStrata(
  tuning: Tuning,
  seedSongs: Song[],
  random: Random,
): Stratum[] {
  if (!usesWholeCatalog(tuning)) {
    return [];
  }
  // An unknown genre has no songs and no index, so sampling it would read whole buckets.
  const genres =
    tuning.genres.length > 0
      ? GENRE_IDS.filter(genreId => tuning.genres.includes(genreId))
      : [null, ...getMainGenres(seedSongs)];
  return genres.flatMap(genre =>
    getPopularityBandOrders(tuning).map(popularityBands => ({
      genre,
      shortSongsOnly: false,
      popularityBands,
      startId: createStartId(random),
    })),
  );
}

/** Segments need short songs to end near their boundaries, and a sample of all songs has too few. */
export function addShortSongStrata(strata: Stratum[]): Stratum[] {
  return strata.flatMap(stratum => [
    stratum,
    { ...stratum, shortSongsOnly: true },
  ]);
}

/** Returns null when the playlist cannot start from the songs of `sampledArtistIds`. */
export function planFirstSample(
  request: GenerateRequest,
  rule: TempoRule,
  { sampledArtistIds, smallGenres }: ArtistAffinities,
  random: Random,
): FirstSample | null {
  const { tuning, taste = NO_TASTE } = request;
  if (sampledArtistIds.length === 0 || !usesWholeCatalog(tuning)) {
    return null;
  }
  const likedCount = taste.likedSongIds.length;
  const trackCount = calculateSum(
    getTempoDemands(request).map(demand => demand.trackCount),
  );
  // Too few songs of a sample would pass these filters.
  const isNarrow = tuning.genres.length + tuning.decades.length > 0;
  return {
    artistQuery: planArtistQuery(request, rule, sampledArtistIds),
    smallGenres,
    likedSongIds: drawWeightedSample(
      random,
      taste.likedSongIds,
      likedCount,
      () => 1,
    ),
    likedSongLimit: isNarrow
      ? likedCount
      : BASE_CANDIDATE_COUNT + LIKED_SONGS_PER_TRACK * trackCount,
  };
}

function planArtistQuery(
  request: GenerateRequest,
  rule: TempoRule,
  artistIds: string[],
): ArtistQuery {
  const { tuning } = request;
  const demands = getTempoDemands(request);
  return {
    bpmRanges: getMatchingRanges(demands, rule).filter(
      ({ minBpm }) => minBpm <= MAX_COMMON_BPM,
    ),
    limit:
      ARTIST_SAMPLE_FACTOR *
      Math.max(...planSampleSizes(demands, rule).values()),
    artistIds,
    genres: tuning.genres,
    decades: tuning.decades,
    minEnergy: isRunOrRide(request) ? MIN_WORKOUT_ENERGY : 0,
  };
}

/** Returns the number of songs to read from each bucket. */
export function planSampleSizes(
  demands: TempoDemand[],
  rule: TempoRule,
): Map<number, number> {
  const sizeByBucket = new Map<number, number>();
  const windowBpm = 2 * rule.toleranceBpm;
  for (const demand of demands) {
    const directBuckets = getMatchingBuckets([demand], {
      ...rule,
      factors: [1],
    });
    const directSize =
      BASE_CANDIDATE_COUNT / windowBpm +
      (CANDIDATES_PER_TRACK * demand.trackCount) /
        (demand.maxBpm - demand.minBpm + windowBpm);
    for (const bucket of getMatchingBuckets([demand], rule)) {
      const fraction = directBuckets.includes(bucket)
        ? 1
        : INDIRECT_SAMPLE_FRACTION;
      const size = Math.ceil(directSize * fraction);
      sizeByBucket.set(bucket, (sizeByBucket.get(bucket) ?? 0) + size);
    }
  }
  return sizeByBucket;
}

/** Returns the most frequent genres of `songs`. */
function getMainGenres(songs: Song[]): string[] {
  return [...countValues(songs.flatMap(song => song.genres).sort())]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, MAX_SEED_GENRE_COUNT)
    .map(([genre]) => genre);
}

/** Returns a UUID whose first 32 bits are random. */
function createStartId(random: Random): string {
  const prefix = drawInteger(random, 0, 0xffffffff).toString(16);
  return `${prefix.padStart(8, '0')}-0000-0000-0000-000000000000`;
}
