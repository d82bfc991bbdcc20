/** An offset is a track's matched tempo minus its target, in BPM. */
import type { Playlist } from '../../model/playlist';
import type { Track } from '../../model/track';
import { MAX_TOLERANCE_BPM } from '../../model/tuning';
import { scaleToUnitRange } from '../math/scaleToUnitRange';
import {
  getTempoPlan,
  getTrackTargetBpm,
  type TempoTarget,
} from './TempoTarget';
import { getPlayDurationS } from './trackLayout';

/** Returns the offset that `track` has when it starts at `startS`. */
export function getOffsetBpm(
  target: TempoTarget,
  track: Track,
  startS: number,
): number {
  return track.matchedBpm - getTrackTargetBpm(target, track, startS);
}

/** Returns one offset for each of `tracks`. */
export function listOffsetsBpm(target: TempoTarget, tracks: Track[]): number[] {
  let startS = 0;
  return tracks.map(track => {
    const offsetBpm = getOffsetBpm(target, track, startS);
    startS += getPlayDurationS(track);
    return offsetBpm;
  });
}

/** Returns 1 on the target, and 0 at the widest tolerance. */
export function scoreTempoFit(offsetBpm: number): number {
  return scaleToUnitRange(Math.abs(offsetBpm), MAX_TOLERANCE_BPM, 0);
}

/** Returns the tolerance that the screen states for `playlist`. */
export function getAppliedToleranceBpm({
  tuning,
  appliedToleranceBpm,
}: Pick<Playlist, 'tuning' | 'appliedToleranceBpm'>): number {
  return Math.max(tuning.toleranceBpm, appliedToleranceBpm ?? 0);
}

/** Returns the tracks that an edit of other tracks has shifted off the shape. */
export function findOffCurveTracks(playlist: Playlist): Track[] {
  if (getTempoPlan(playlist).type !== 'shape') {
    return [];
  }
  const offsetsBpm = listOffsetsBpm(playlist, playlist.tracks);
  const toleranceBpm = getAppliedToleranceBpm(playlist);
  return playlist.tracks.filter(
    (track, position) =>
      !track.isPinned && Math.abs(offsetsBpm[position]) > toleranceBpm,
  );
}
