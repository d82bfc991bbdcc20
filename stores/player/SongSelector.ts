import {
  findSongIndex,
  type QueueItem,
} from '../../domain/playback/createQueue';
import {
  createClickItem,
  type Section,
} from '../../domain/playback/listSections';

/** A position in an item's recording. */
export interface Cursor {
  item: QueueItem;
  positionS: number;
}

/** Where music was left. A null `positionS` continues with the song after `songId`. */
export interface ResumePoint {
  songId: string;
  positionS: number | null;
}

/**
 * Decides which song plays. A null `section` stands for a sequence, which plays the queue once. A
 * section repeats the songs of its tempo, its own first, and has the click only when none can play.
 */
export class SongSelector {
  private readonly resumePoints = new Map<number | undefined, ResumePoint>();

  constructor(
    public queue: QueueItem[],
    private readonly hasFailed: (item: QueueItem) => boolean,
  ) {}

  listItems(section: Section | null): QueueItem[] {
    if (!section) {
      return this.queue;
    }
    const items = this.queue.filter(
      item => item.targetBpm === section.targetBpm,
    );
    const ownIndex = items.findIndex(
      item => item.segmentRef === section.musicRef,
    );
    return rotateItems(items, Math.max(ownIndex, 0));
  }

  /** Returns the items after the song `songId` in playing order, failed ones included. */
  listItemsAfter(
    songId: string | undefined,
    section: Section | null,
  ): QueueItem[] {
    const items = this.listItems(section);
    const nextIndex = findSongIndex(items, songId) + 1;
    return section ? rotateItems(items, nextIndex) : items.slice(nextIndex);
  }

  /** Returns null at the end of a sequence. An undefined `songId` gives the first song. */
  findNextCursor(
    songId: string | undefined,
    section: Section | null,
  ): Cursor | null {
    const item =
      this.listItemsAfter(songId, section).find(
        other => !this.hasFailed(other),
      ) ??
      (section && createClickItem(section));
    return item && { item, positionS: 0 };
  }

  findPreviousItem(
    songId: string | undefined,
    section: Section | null,
  ): QueueItem | undefined {
    const items = this.listItems(section);
    const index = Math.max(findSongIndex(items, songId), 0);
    const earlierItems = section
      ? rotateItems(items, index)
      : items.slice(0, index);
    return earlierItems.filter(item => !this.hasFailed(item)).at(-1);
  }

  /** Returns where the music of `section` starts, or continues if it has played before. */
  findFirstCursor(section: Section | null): Cursor | null {
    const point = this.resumePoints.get(section?.musicRef);
    const items = this.listItems(section);
    const item: QueueItem | undefined =
      items[findSongIndex(items, point?.songId)];
    return item && point && point.positionS !== null && !this.hasFailed(item)
      ? { item, positionS: point.positionS }
      : this.findNextCursor(point?.songId, section);
  }

  setResumePoint(section: Section | null, point: ResumePoint): void {
    this.resumePoints.set(section?.musicRef, point);
  }
}

function rotateItems(items: QueueItem[], firstIndex: number): QueueItem[] {
  return [...items.slice(firstIndex), ...items.slice(0, firstIndex)];
}
