import { fillWindows, type SegmentWindow } from '../playlist/segmentWindows';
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

/** Ends the item at `index` at `timeS`. Songs of its tempo follow, also in the segments that share its tracks, and then the click. */
function refillSegment(
  queue: QueueItem[],
  index: number,
  timeS: number,
  skippedSongIds: Set<string>,
): QueueItem[] {
  const current = queue[index];
  const remainingItems = queue.slice(index);
  const sharesMusic = (item: QueueItem): boolean =>
    item.musicSegmentRef === current.musicSegmentRef;
  const replacedItems = remainingItems.filter(sharesMusic);
  const songs = listWholeSongs(
    [...replacedItems, ...remainingItems, ...queue].filter(
      ({ targetBpm }) => targetBpm === current.targetBpm,
    ),
    skippedSongIds,
  );
  const click = { ...current, track: null, source: null, rate: 1 };
  const newItems = fillWindows(listWindows(replacedItems, timeS), songs).map(
    ({ item, ...span }) => ({
      ...(item ?? click),
      ...span,
      musicSegmentRef: current.musicSegmentRef,
    }),
  );
  return [
    ...queue.slice(0, index),
    { ...current, durationS: timeS - current.startS },
    ...newItems,
    ...remainingItems.filter(item => !sharesMusic(item)),
  ]
    .filter(({ durationS }) => durationS > 0)
    .sort((first, second) => first.startS - second.startS);
}

/** Returns the first item of each song that has audio and was not skipped, with the song's whole duration. */
function listWholeSongs(
  items: QueueItem[],
  skippedSongIds: Set<string>,
): QueueItem[] {
  const excludedSongIds = new Set(skippedSongIds);
  const songs: QueueItem[] = [];
  for (const item of items) {
    if (item.track && item.source && !excludedSongIds.has(item.track.songId)) {
      excludedSongIds.add(item.track.songId);
      songs.push({ ...item, durationS: item.track.durationS });
    }
  }
  return songs;
}

/** Returns the time from `timeS` on that `items` occupy in each segment. */
function listWindows(items: QueueItem[], timeS: number): SegmentWindow[] {
  const windows = new Map<number, SegmentWindow>();
  for (const item of items) {
    const segmentRef = item.segmentRef ?? 0;
    const startS =
      windows.get(segmentRef)?.startS ?? Math.max(item.startS, timeS);
    const endS = Math.round(item.startS + item.durationS);
    windows.set(segmentRef, { segmentRef, startS, durationS: endS - startS });
  }
  return [...windows.values()];
}
