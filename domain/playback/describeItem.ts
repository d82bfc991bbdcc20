import type { PublicPlaylist } from '../../model/playlist';
import type { QueueItem } from './createQueue';

/** Returns the two lines that name `item` in the player and on the lock screen. */
export function describeItem(
  { track }: QueueItem,
  { swing }: PublicPlaylist,
): { title: string; artist: string } {
  if (track) {
    return { title: track.title, artist: track.artist || 'Unknown artist' };
  }
  return { title: swing ? 'Swing cues' : 'Click', artist: 'No music' };
}
