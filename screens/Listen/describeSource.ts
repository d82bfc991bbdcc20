import type { QueueItem } from '../../domain/playback/createQueue';
import type { PlaybackState } from '../../stores/player/PlaybackState';

/** Returns an empty string for a full recording and for the click alone. */
export function describeSource(
  { source }: QueueItem,
  { clipStatus, hasMusic, status }: PlaybackState,
): string {
  if (!source) {
    return '';
  }
  if (clipStatus === 'loading') {
    return status === 'paused' ? '' : 'Loading…';
  }
  if (!hasMusic) {
    return 'Keeping time';
  }
  return source.isPreview ? 'Preview' : '';
}
