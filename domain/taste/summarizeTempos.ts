import { MAX_BPM, MIN_BPM } from '../../model/tempo';
import { MAX_TOLERANCE_BPM, type Tuning } from '../../model/tuning';
import { clampNumber } from '../math/clampNumber';
import { MAX_RATE_CHANGE } from '../playback/createQueue';
import {
  createTempoRule,
  findSongMatchedBpm,
  type SongRhythm,
} from '../playlist/tempoMatching';
import { hasEligibleDuration } from '../song/playlistEligibility';

const BIN_WIDTH_BPM = 5;
const BIN_COUNT = (MAX_BPM - MIN_BPM) / BIN_WIDTH_BPM + 1;

export interface SummarizedSong extends SongRhythm {
  durationS: number | null;
}

interface TempoBin {
  songCount: number;
  fittingSongCount: number;
}

interface TempoSummary {
  /** Centred on MIN_BPM to MAX_BPM. The outer bins include the songs beyond them. */
  bins: TempoBin[];
  fittingSongCount: number;
  fittingDurationS: number;
}

/** A song fits when a playlist can use its length, and its tempo matches `targetBpm` under `tuning`. */
export function summarizeTempos(
  songs: SummarizedSong[],
  targetBpm: number,
  tuning: Tuning,
): TempoSummary {
  const rule = createTempoRule(null, tuning);
  const range = { minBpm: targetBpm, maxBpm: targetBpm };
  const summary: TempoSummary = {
    bins: Array.from({ length: BIN_COUNT }, () => ({
      songCount: 0,
      fittingSongCount: 0,
    })),
    fittingSongCount: 0,
    fittingDurationS: 0,
  };
  for (const song of songs) {
    const binIndex = Math.round((song.bpm - MIN_BPM) / BIN_WIDTH_BPM);
    const bin = summary.bins[clampNumber(binIndex, 0, BIN_COUNT - 1)];
    bin.songCount += 1;
    if (
      hasEligibleDuration(song) &&
      findSongMatchedBpm(song, range, rule) !== null
    ) {
      bin.fittingSongCount += 1;
      summary.fittingSongCount += 1;
      summary.fittingDurationS += song.durationS ?? 0;
    }
  }
  return summary;
}

/** Returns `tuning` with the widest tolerance that generation uses and that Lock to target can correct. */
export function widenToLockRange(tuning: Tuning, targetBpm: number): Tuning {
  const slowestBpm = targetBpm / (1 + MAX_RATE_CHANGE);
  return {
    ...tuning,
    toleranceBpm: clampNumber(
      targetBpm - slowestBpm,
      tuning.toleranceBpm,
      MAX_TOLERANCE_BPM,
    ),
  };
}
