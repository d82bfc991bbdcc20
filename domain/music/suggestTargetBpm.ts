import type { ListedSong } from '../../model/rating';
import { MAX_BPM, MIN_BPM } from '../../model/tempo';
import { MAX_TOLERANCE_BPM, type Tuning } from '../../model/tuning';
import { calculateSum } from '../math/statistics';
import { createTempoRule, findSongMatchedBpm } from '../playlist/tempoMatching';
import { hasEligibleDuration } from '../song/playlistEligibility';

const TARGET_BPMS = Array.from(
  { length: MAX_BPM - MIN_BPM + 1 },
  (_, index) => MIN_BPM + index,
);

export type SourceSong = Pick<ListedSong, 'bpm' | 'beatDivision' | 'durationS'>;

interface SteadyTarget {
  targetBpm: number;
  durationS: number;
  tuning: Tuning;
}

/**
 * Returns the tempo at which `songs` fill the most of `durationS`. Of several, it prefers the one
 * that needs the least widening, and then the nearest to `targetBpm`.
 */
export function suggestTargetBpm(
  songs: SourceSong[],
  { targetBpm, durationS, tuning }: SteadyTarget,
): number {
  const mergedSongs = mergeByRhythm(songs.filter(hasEligibleDuration));
  const tripletSongs = mergedSongs.filter(song => song.beatDivision === 3);

  function getFilledTimeS(bpm: number, toleranceBpm: number): number {
    // A tempo with a nearer octave is useful only for the songs that cannot be doubled.
    const timeS =
      tuning.allowHalfAndDouble && hasNearerOctave(bpm, targetBpm)
        ? sumFittingTimeS(tripletSongs, bpm, {
            ...tuning,
            toleranceBpm,
            allowHalfAndDouble: false,
          })
        : sumFittingTimeS(mergedSongs, bpm, { ...tuning, toleranceBpm });
    return Math.min(timeS, durationS);
  }

  const candidates = TARGET_BPMS.map(bpm => ({
    bpm,
    // One less than the limit allows for the rounding of the songs' tempos.
    widenedTimeS: getFilledTimeS(bpm, MAX_TOLERANCE_BPM - 1),
    exactTimeS: getFilledTimeS(bpm, tuning.toleranceBpm),
  }));
  candidates.sort(
    (first, second) =>
      second.widenedTimeS - first.widenedTimeS ||
      second.exactTimeS - first.exactTimeS ||
      Math.abs(first.bpm - targetBpm) - Math.abs(second.bpm - targetBpm),
  );
  return candidates[0].bpm;
}

/** Merges the songs of each half BPM and beat division into one, which bounds the cost of a large library. */
function mergeByRhythm(songs: SourceSong[]): SourceSong[] {
  const songsByRhythm = new Map<string, SourceSong>();
  for (const song of songs) {
    const { beatDivision } = song;
    const bpm = Math.round(song.bpm * 2) / 2;
    const key = `${bpm} ${beatDivision}`;
    const durationS =
      (songsByRhythm.get(key)?.durationS ?? 0) + (song.durationS ?? 0);
    songsByRhythm.set(key, { bpm, beatDivision, durationS });
  }
  return [...songsByRhythm.values()];
}

function sumFittingTimeS(
  songs: SourceSong[],
  bpm: number,
  tuning: Tuning,
): number {
  const rule = createTempoRule(null, tuning);
  const range = { minBpm: bpm, maxBpm: bpm };
  return calculateSum(
    songs
      .filter(song => findSongMatchedBpm(song, range, rule) !== null)
      .map(song => song.durationS ?? 0),
  );
}

/** Returns whether half or double `bpm` is a valid tempo nearer to `targetBpm`. */
function hasNearerOctave(bpm: number, targetBpm: number): boolean {
  return bpm < targetBpm
    ? bpm * 2 <= MAX_BPM && targetBpm / bpm > Math.SQRT2
    : bpm / 2 >= MIN_BPM && bpm / targetBpm > Math.SQRT2;
}
