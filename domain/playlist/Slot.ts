import { clampNumber } from '../math/clampNumber';
import {
  MAX_SONG_DURATION_S,
  MIN_SONG_DURATION_S,
} from '../song/playlistEligibility';
import type { BpmRange } from './tempoMatching';
import {
  findSegment,
  getTargetBpm,
  isRunOrRide,
  type TempoTarget,
} from './TempoTarget';

const MIN_ENERGETIC_BPM = 120;

/** A position in a playlist that needs a track. */
export interface Slot {
  position: number;
  segmentRef: number | null;
  /** The total duration of the earlier tracks. */
  startS: number;
  /** The time until the next boundary: the end of the segment, the playlist or the replaced track. */
  remainingS: number;
  /** The artists that the spacing rule keeps out of this slot. */
  nearbyArtistIds: Set<string>;
}

export type SlotLocation = Pick<Slot, 'position' | 'segmentRef' | 'remainingS'>;

/** Returns the tempo that a song of `durationS` has to match: its segment's, or that at its midpoint. */
export function getSlotBpm(
  target: TempoTarget,
  { segmentRef, startS }: Slot,
  durationS: number,
): number {
  const segment = findSegment(target, segmentRef);
  return segment?.bpm ?? getTargetBpm(target, startS + durationS / 2);
}

/** Returns the range of `getSlotBpm` over all song durations. */
export function getSlotBpmRange(target: TempoTarget, slot: Slot): BpmRange {
  // A song of this duration has its midpoint at the middle of the playlist, where a bell peaks.
  const centredDurationS = clampNumber(
    (target.durationS ?? 0) - 2 * slot.startS,
    MIN_SONG_DURATION_S,
    MAX_SONG_DURATION_S,
  );
  const bpms = [MIN_SONG_DURATION_S, centredDurationS, MAX_SONG_DURATION_S].map(
    durationS => getSlotBpm(target, slot, durationS),
  );
  return { minBpm: Math.min(...bpms), maxBpm: Math.max(...bpms) };
}

/** Returns whether `slot` needs an energetic song: in a run or ride, and in a fast part of a tempo playlist. */
export function needsEnergy(target: TempoTarget, slot: Slot): boolean {
  return (
    isRunOrRide(target) ||
    (target.mode === 'tempo' &&
      getTargetBpm(target, slot.startS) >= MIN_ENERGETIC_BPM)
  );
}
