import type { Track } from '../../model/track';
import { applySourceTempo, type FindSource } from './audioSource';
import {
  calculateLockRate,
  findSongIndex,
  type QueueItem,
} from './createQueue';

/** The track that was chosen to follow each song, by that song's id and in the order of choice. */
export type TrackChoices = ReadonlyMap<string, Track>;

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
    if (source && index !== -1) {
      const previousItem = otherItems[index];
      otherItems.splice(index + 1, 0, {
        ...previousItem,
        track,
        source,
        durationS: track.durationS,
        hasFixedDuration: false,
        rate: calculateLockRate(track.matchedBpm, previousItem.targetBpm),
      });
      items = otherItems;
    }
  }
  return items;
}
