import type { PlaylistTarget } from '../../model/playlist';
import type { Track } from '../../model/track';
import { calculateSum } from '../math/statistics';
import { getRequiredDurationS, RUN_MARGIN_S } from '../playlist/TempoTarget';

/** A service plays whole songs, so `playDurationS` does not apply. */
export function sumWholeDurationsS(tracks: Track[]): number {
  return calculateSum(tracks.map(track => track.durationS));
}

/** Returns the time of the workout that `exportedTracks` leave silent. A run's margin may be used up. */
export function getExportShortfallS(
  target: PlaylistTarget,
  exportedTracks: Track[],
): number {
  const workoutS =
    getRequiredDurationS(target) - (target.mode === 'run' ? RUN_MARGIN_S : 0);
  return Math.max(0, workoutS - sumWholeDurationsS(exportedTracks));
}
