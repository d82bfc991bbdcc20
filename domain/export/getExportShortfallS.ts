import type { PlaylistTarget } from '../../model/playlist';
import type { Track } from '../../model/track';
import { calculateSum } from '../math/statistics';
import { getTempoPlan } from '../playlist/TempoTarget';

/** A service plays whole songs, so `playDurationS` does not apply. */
export function sumWholeDurationsS(tracks: Track[]): number {
  return calculateSum(tracks.map(track => track.durationS));
}

/** Returns the time of `target` that `exportedTracks` do not cover, without a run's margin. */
export function getExportShortfallS(
  target: PlaylistTarget,
  exportedTracks: Track[],
): number {
  const { durationS } = getTempoPlan(target);
  return Math.max(0, durationS - sumWholeDurationsS(exportedTracks));
}
