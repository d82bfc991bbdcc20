import type { QueueItem } from './createQueue';

/** A position in a queue. An `index` equal to the queue's length is its end. */
export interface Cursor {
  index: number;
  /** The elapsed time in the item. */
  positionS: number;
  /** The item time of the recording's first sample. It moves when the rate changes in mid-song. */
  audioStartS: number;
}

export function createCursor(index: number, positionS = 0): Cursor {
  return { index, positionS, audioStartS: 0 };
}

/**
 * Returns where playback continues when `nextQueue` replaces `queue`. A queue of fixed durations
 * keeps the playlist time, and any other keeps the song. A song that continues does not jump.
 */
export function relocateCursor(
  cursor: Cursor,
  queue: QueueItem[],
  nextQueue: QueueItem[],
): Cursor {
  const item = queue[cursor.index];
  const nextCursor = nextQueue[0]?.hasFixedDuration
    ? findPlaylistTime(nextQueue, item.startS + cursor.positionS)
    : findRemainingSong(cursor, queue, nextQueue);
  const nextItem = nextQueue[nextCursor.index];
  if (!nextItem || !isSameSong(item, nextItem)) {
    return nextCursor;
  }
  const recordingOffsetS = (cursor.positionS - cursor.audioStartS) * item.rate;
  return {
    ...nextCursor,
    audioStartS: nextCursor.positionS - recordingOffsetS / nextItem.rate,
  };
}

function findPlaylistTime(queue: QueueItem[], timeS: number): Cursor {
  const index = queue.findIndex(item => timeS < item.startS + item.durationS);
  return index === -1
    ? createCursor(queue.length)
    : createCursor(index, timeS - queue[index].startS);
}

/** Finds the current song in `nextQueue`, or else the start of the first later song that remains. */
function findRemainingSong(
  cursor: Cursor,
  queue: QueueItem[],
  nextQueue: QueueItem[],
): Cursor {
  const currentItem = queue[cursor.index];
  for (const item of queue.slice(cursor.index)) {
    const index = nextQueue.findIndex(other => isSameSong(item, other));
    if (index !== -1) {
      return createCursor(index, item === currentItem ? cursor.positionS : 0);
    }
  }
  return createCursor(
    findPlaylistTime(nextQueue, currentItem.startS + cursor.positionS).index,
  );
}

function isSameSong({ track }: QueueItem, other: QueueItem): boolean {
  return track !== null && track.songId === other.track?.songId;
}
