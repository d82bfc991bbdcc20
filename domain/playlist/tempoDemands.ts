import { calculateSum } from '../math/statistics';
import { getMusicDurationsS } from './segmentWindows';
import type { BpmRange } from './tempoMatching';
import {
  getRequiredDurationS,
  getSegments,
  listTargetBpms,
  type TempoTarget,
} from './TempoTarget';

const TYPICAL_SONG_DURATION_S = 210;

export interface TempoDemand extends BpmRange {
  /** The estimated number of tracks in the range. */
  trackCount: number;
}

/** Returns one demand for each segment tempo, or one for the whole range of a steady tempo or a shape. */
export function getTempoDemands(target: TempoTarget): TempoDemand[] {
  const segments = getSegments(target);
  if (segments) {
    const durationsS = getMusicDurationsS(target);
    return [...new Set(segments.map(({ bpm }) => bpm))].map(bpm => ({
      minBpm: bpm,
      maxBpm: bpm,
      trackCount: calculateSum(
        durationsS
          .filter((_durationS, segmentRef) => segments[segmentRef].bpm === bpm)
          .map(estimateTrackCount),
      ),
    }));
  }
  const bpms = listTargetBpms(target);
  if (bpms.length === 0) {
    return [];
  }
  return [
    {
      minBpm: Math.min(...bpms),
      maxBpm: Math.max(...bpms),
      trackCount: estimateTrackCount(getRequiredDurationS(target)),
    },
  ];
}

export function estimateTrackCount(durationS: number): number {
  return Math.ceil(durationS / TYPICAL_SONG_DURATION_S);
}
