import type { SwingKind, SwingSample, SwingTempo } from '../../model/swing';
import { MAX_BPM, MIN_BPM } from '../../model/tempo';

const SECONDS_PER_MINUTE = 60;

/** The equal parts of an ideal swing: 3:1 for a full swing and 2:1 for a putt. */
export const SUBDIVISION_COUNTS: Record<SwingKind, number> = {
  full: 4,
  putt: 3,
};

/** Halving the three beats of a putt would put impact between two beats. */
const BEAT_COUNT_DIVISORS: Record<SwingKind, number> = { full: 2, putt: 3 };

interface SwingRhythm {
  /** An integer from MIN_BPM to MAX_BPM. */
  bpm: number;
  /** Beats from takeaway to impact. Below 1 when the swing is shorter than a beat at MAX_BPM. */
  beatCount: number;
  /** Half of `bpm` for a swing that spans four beats, when that is in range. */
  halfTimeBpm: number | null;
}

/** Returns the time from takeaway to impact in seconds. */
export function calculateSwingDuration(swing: SwingSample): number {
  return swing.backswingS + swing.downswingS;
}

export function calculateSwingRatio(swing: SwingSample): number {
  return swing.backswingS / swing.downswingS;
}

/** Returns the tempo at which a swing that starts on a beat reaches impact on a beat. */
export function calculateSwingRhythm(swing: SwingTempo): SwingRhythm {
  const durationS = calculateSwingDuration(swing);
  if (!Number.isFinite(durationS) || durationS <= 0) {
    throw new RangeError(
      `backswingS + downswingS must be positive and finite, received ${durationS}`,
    );
  }
  const calculateBpm = (count: number): number =>
    Math.round((count * SECONDS_PER_MINUTE) / durationS);

  let beatCount = SUBDIVISION_COUNTS[swing.kind];
  while (calculateBpm(beatCount) > MAX_BPM) {
    beatCount /= BEAT_COUNT_DIVISORS[swing.kind];
  }
  while (calculateBpm(beatCount) < MIN_BPM) {
    beatCount *= 2;
  }

  const halfTimeBpm = calculateBpm(beatCount / 2);
  const hasHalfTime = beatCount === 4 && halfTimeBpm >= MIN_BPM;
  return {
    bpm: calculateBpm(beatCount),
    beatCount,
    halfTimeBpm: hasHalfTime ? halfTimeBpm : null,
  };
}
