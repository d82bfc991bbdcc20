import { getResumeS, type QueueItem } from './createQueue';

/** A position in a queue. An `index` equal to the queue's length is its end. */
export interface Cursor {
  index: number;
  /** The elapsed time in the item. */
  positionS: number;
  /** The item time at which the song starts or resumes. It moves when the rate changes in mid-song. */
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
  // A restart ends the current item, and adds another for the same song after it.
  const previousItem = nextQueue[nextCursor.index - 1];
  const isRestart =
    previousItem?.startS === item.startS && isSameSong(item, previousItem);
  if (!nextItem || !isSameSong(item, nextItem) || isRestart) {
    return nextCursor;
  }
  const recordingOffsetS =
    (cursor.positionS + getResumeS(item) - cursor.audioStartS) * item.rate;
  return {
    ...nextCursor,
    audioStartS:
      nextCursor.positionS +
      getResumeS(nextItem) -
      recordingOffsetS / nextItem.rate,
  };
}

/** Returns the index of the last item that starts by the playlist time `timeS`, or -1. */
export function findItemIndex(queue: QueueItem[], timeS: number): number {
  return queue.filter(({ startS }) => startS <= timeS).length - 1;
}

function findPlaylistTime(queue: QueueItem[], timeS: number): Cursor {
  const index = findItemIndex(queue, timeS);
  const item = queue[index];
  return item && timeS < item.startS + item.durationS
    ? createCursor(index, timeS - item.startS)
    : createCursor(index + 1);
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
