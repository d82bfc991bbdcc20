import type { Playlist } from '../../model/playlist';
import type { Track } from '../../model/track';
import { listOffsetsBpm } from '../playlist/tempoOffsets';
import type { AudioSource } from './audioSource';
import { MAX_RATE_CHANGE } from './createQueue';

/** Returns whether each track outside the tolerance has full audio that Lock can bring to its target. */
export function canLockWidenedTracks(
  playlist: Playlist,
  findSource: (track: Track) => AudioSource | null,
): boolean {
  const { tracks, tuning } = playlist;
  return listOffsetsBpm(playlist, tracks).every((offsetBpm, position) => {
    const track = tracks[position];
    const distanceBpm = Math.abs(offsetBpm);
    return (
      distanceBpm <= tuning.toleranceBpm ||
      (distanceBpm <= MAX_RATE_CHANGE * track.matchedBpm &&
        findSource(track)?.isPreview === false)
    );
  });
}
