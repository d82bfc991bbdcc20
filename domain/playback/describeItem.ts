import type { PublicPlaylist } from '../../model/playlist';
import type { QueueItem } from './createQueue';
import type { PlaybackMode } from './playbackMode';

/** Returns the two lines that name `item` in the player and on the lock screen. */
export function describeItem(
  { track }: QueueItem,
  { swing }: PublicPlaylist,
  mode?: PlaybackMode | null,
): { title: string; artist: string } {
  if (track) {
    return { title: track.title, artist: track.artist || 'Unknown artist' };
  }
  if (mode === 'coach') {
    return { title: 'Coach', artist: 'Over your music app' };
  }
  return { title: swing ? 'Swing cues' : 'Click', artist: 'No music' };
}
