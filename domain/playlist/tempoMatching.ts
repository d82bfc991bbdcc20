import type { GenerationTarget } from '../../model/generation';
import type { Song } from '../../model/song';
import type { Tuning } from '../../model/tuning';
import { getBpmBucket } from './SongSource';

const DIRECT_FACTOR = 1;
const HALF_TIME_FACTOR = 2;
const DOUBLE_TIME_FACTOR = 0.5;

/** Rounding a swing's BPM moves its beat count by less than this. */
const BEAT_COUNT_TOLERANCE = 0.05;

export interface BpmRange {
  minBpm: number;
  maxBpm: number;
}

export type SongRhythm = Pick<Song, 'bpm' | 'beatDivision'>;

export interface TempoRule {
  toleranceBpm: number;
  /** The numbers that a song's BPM may be multiplied by, the preferred one first. */
  factors: number[];
}

export function createTempoRule(
  target: GenerationTarget | null,
  { toleranceBpm, allowHalfAndDouble }: Tuning,
): TempoRule {
  const factors = [DIRECT_FACTOR];
  if (allowHalfAndDouble) {
    factors.push(DOUBLE_TIME_FACTOR);
    if (target?.mode !== 'golf' || spansWholeHalfTimeBeats(target)) {
      factors.push(HALF_TIME_FACTOR);
    }
  }
  return { toleranceBpm, factors };
}

/** Returns `songBpm`, its half or its double, whichever is within the tolerance of `range`, or null. */
export function findMatchedBpm(
  songBpm: number,
  { minBpm, maxBpm }: BpmRange,
  { toleranceBpm, factors }: TempoRule,
): number | null {
  for (const factor of factors) {
    const bpm = songBpm * factor;
    if (minBpm - bpm <= toleranceBpm && bpm - maxBpm <= toleranceBpm) {
      return bpm;
    }
  }
  return null;
}

/** A beat that divides in three cannot be doubled, because it has no pulse halfway. */
export function hasPulseAt(
  { bpm, beatDivision }: SongRhythm,
  matchedBpm: number,
): boolean {
  return beatDivision !== 3 || matchedBpm !== bpm * HALF_TIME_FACTOR;
}

/** As `findMatchedBpm`, but only for a tempo at which `song` has a pulse. */
export function findSongMatchedBpm(
  song: SongRhythm,
  range: BpmRange,
  rule: TempoRule,
): number | null {
  const matchedBpm = findMatchedBpm(song.bpm, range, rule);
  return matchedBpm !== null && hasPulseAt(song, matchedBpm)
    ? matchedBpm
    : null;
}

/** Returns the tempos of the songs that match one of `ranges`, as disjoint ranges. */
export function getMatchingRanges(
  ranges: BpmRange[],
  rule: TempoRule,
): BpmRange[] {
  const songRanges = listSongRanges(ranges, rule);
  songRanges.sort((first, second) => first.minBpm - second.minBpm);
  const mergedRanges: BpmRange[] = [];
  for (const range of songRanges) {
    const previous = mergedRanges.at(-1);
    if (previous && range.minBpm <= previous.maxBpm) {
      previous.maxBpm = Math.max(previous.maxBpm, range.maxBpm);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

/** Returns every bucket that can hold a song that matches one of `ranges`. */
export function getMatchingBuckets(
  ranges: BpmRange[],
  rule: TempoRule,
): number[] {
  const buckets = new Set<number>();
  for (const { minBpm, maxBpm } of listSongRanges(ranges, rule)) {
    const firstBucket = getBpmBucket(minBpm);
    const lastBucket = getBpmBucket(maxBpm);
    for (let bucket = firstBucket; bucket <= lastBucket; bucket += 1) {
      buckets.add(bucket);
    }
  }
  return [...buckets];
}

/** Returns the song tempos that match, for each of `ranges` and each factor. */
function listSongRanges(
  ranges: BpmRange[],
  { toleranceBpm, factors }: TempoRule,
): BpmRange[] {
  return ranges.flatMap(({ minBpm, maxBpm }) =>
    factors.map(factor => ({
      minBpm: (minBpm - toleranceBpm) / factor,
      maxBpm: (maxBpm + toleranceBpm) / factor,
    })),
  );
}

/** Otherwise impact would fall between two beats of a half-time song. */
function spansWholeHalfTimeBeats(target: GenerationTarget): boolean {
  const halfTimeBpm = (target.targetBpm ?? 0) / HALF_TIME_FACTOR;
  const beatCount = ((target.swingDurationS ?? 0) * halfTimeBpm) / 60;
  return Math.abs(beatCount - Math.round(beatCount)) < BEAT_COUNT_TOLERANCE;
}
