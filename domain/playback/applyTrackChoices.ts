import type { Track } from '../../model/track';
import { applySourceTempo, type FindSource } from './audioSource';
import {
  calculateLockRate,
  findSongIndex,
  type QueueItem,
} from './createQueue';

/** The track that was chosen to follow each song, by that song's id and in the order of choice. */
export type TrackChoices = ReadonlyMap<string, Track>;

/** The key of a chosen track that no song precedes. */
export const QUEUE_START_KEY = 'queueStart';

/** Moves or inserts each chosen track directly after its song, whose target it takes. */
export function applyTrackChoices(
  queue: QueueItem[],
  choices: TrackChoices,
  findSource: FindSource,
): QueueItem[] {
  let items = queue;
  for (const [songId, chosenTrack] of choices) {
    const source = findSource(chosenTrack);
    const track = applySourceTempo(chosenTrack, source);
    const otherItems = items.filter(
      item => item.track?.songId !== track.songId,
    );
    const index = findSongIndex(otherItems, songId);
    const anchorItem: QueueItem | undefined =
      songId === QUEUE_START_KEY ? items[0] : otherItems[index];
    if (source && anchorItem) {
      otherItems.splice(index + 1, 0, {
        ...anchorItem,
        track,
        source,
        durationS: track.durationS,
        hasFixedDuration: false,
        rate: calculateLockRate(track.matchedBpm, anchorItem.targetBpm),
      });
      items = otherItems;
    }
  }
  return items;
}
