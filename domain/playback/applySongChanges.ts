import type { QueueItem } from './createQueue';
import { findItemIndex } from './Cursor';

/** A press of Next or Previous on the segment clock, which must not move the playlist time. */
export interface SongChange {
  type: 'skip' | 'restart';
  timeS: number;
}

/** Refills the rest of the segment at each change. Every segment boundary keeps its time. */
export function applySongChanges(
  queue: QueueItem[],
  changes: SongChange[],
): QueueItem[] {
  const skippedSongIds = new Set<string>();
  let items = queue;
  for (const { type, timeS } of changes) {
    const index = findItemIndex(items, timeS);
    const track = items[index]?.track;
    if (track && type === 'skip') {
      skippedSongIds.add(track.songId);
    }
    if (index !== -1) {
      items = refillSegment(items, index, timeS, skippedSongIds);
    }
  }
  return items;
}

/** Ends the item at `index` at `timeS`. Songs of its tempo follow, and then the click. */
function refillSegment(
  queue: QueueItem[],
  index: number,
  timeS: number,
  skippedSongIds: Set<string>,
): QueueItem[] {
  const current = queue[index];
  const lastIndex = queue
    .map(({ segmentRef }) => segmentRef)
    .lastIndexOf(current.segmentRef);
  const endS = Math.round(queue[lastIndex].startS + queue[lastIndex].durationS);
  const excludedSongIds = new Set(skippedSongIds);
  const items = [{ ...current, durationS: timeS - current.startS }];

  let startS = timeS;
  for (const item of [...queue.slice(index), ...queue.slice(0, index)]) {
    const { track, source, targetBpm } = item;
    const isSuitable = source && targetBpm === current.targetBpm;
    if (track && isSuitable && !excludedSongIds.has(track.songId)) {
      const durationS = Math.min(track.durationS, endS - startS);
      items.push({
        ...item,
        startS,
        durationS,
        segmentRef: current.segmentRef,
      });
      excludedSongIds.add(track.songId);
      startS += track.durationS;
    }
  }
  const click = { ...current, track: null, source: null, rate: 1 };
  items.push({ ...click, startS, durationS: endS - startS });

  return [
    ...queue.slice(0, index),
    ...items.filter(({ durationS }) => durationS > 0),
    ...queue.slice(lastIndex + 1),
  ];
}
