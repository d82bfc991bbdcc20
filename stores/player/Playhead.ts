import type { QueueItem } from '../../domain/playback/createQueue';
import {
  createCursor,
  relocateCursor,
  type Cursor,
} from '../../domain/playback/Cursor';
import { planItem, type ItemPlan } from '../../domain/playback/planItem';
import type { AudioScheduler } from '../../services/AudioPlayer';
import type { Recording, RecordingRequest } from './AudioResolver';
import type { ClipCache, ClipStatus } from './ClipCache';
import type { TimedItem } from './SoundSchedule';

/** Covers the latency of the time stretcher, so that playback starts with its first sample. */
const START_DELAY_S = 0.16;
const NO_ITEMS: QueueItem[] = [];

/** The position in a queue, and how it moves with the audio clock. It makes no sound. */
export class Playhead {
  /** The items that failed to load and were passed over on the way to the current one. */
  skippedItems = NO_ITEMS;
  /** The position from which the playhead last started to run. */
  private cursor = createCursor(0);
  /** The audio clock's time at position 0 of the current item. Null while the playhead stands still. */
  private itemStartTimeS: number | null = null;
  private isWaitingForConnection = false;

  constructor(
    public queue: QueueItem[],
    private readonly clipCache: ClipCache,
    private readonly clock: Pick<AudioScheduler, 'getCurrentTimeS'>,
  ) {}

  /** Returns undefined at the end of the queue. */
  getItem(): QueueItem | undefined {
    return this.queue[this.cursor.index];
  }

  getCursor(): Cursor {
    if (this.itemStartTimeS === null) {
      return this.cursor;
    }
    const elapsedS = this.clock.getCurrentTimeS() - this.itemStartTimeS;
    return {
      ...this.cursor,
      positionS: Math.max(this.cursor.positionS, elapsedS),
    };
  }

  getClipStatus(item = this.getItem()): ClipStatus | null {
    return item?.source ? this.clipCache.getStatus(item.source.url) : null;
  }

  getPlan(item: QueueItem): ItemPlan {
    const audioStartS = item === this.getItem() ? this.cursor.audioStartS : 0;
    const recording = this.getRecording(item);
    const audio = recording && {
      durationS: recording.clip.durationS,
      beats: recording.beats,
    };
    return planItem(item, audio, audioStartS);
  }

  /** Returns the audio of the current item and the next. */
  listUpcomingRecordings(): RecordingRequest[] {
    return [this.getItem(), this.getNextItem()].flatMap(item =>
      item?.track && item.source
        ? { songId: item.track.songId, source: item.source }
        : [],
    );
  }

  /** Returns the running item, and the next one if it can follow without a gap. */
  listTimedItems(): TimedItem[] {
    const item = this.getItem();
    if (!item || this.itemStartTimeS === null) {
      return [];
    }
    const { positionS } = this.cursor;
    const current = this.createTimedItem(item, this.itemStartTimeS, positionS);
    const nextItem = this.getNextItem();
    const endTimeS = current.startTimeS + current.plan.durationS;
    // A seek can pass the end while the clip's length is unknown. The excess is not carried over.
    const isPastEnd = positionS >= current.plan.durationS;
    return nextItem && !isPastEnd && this.canStartOnTime(nextItem)
      ? [current, this.createTimedItem(nextItem, endTimeS, 0)]
      : [current];
  }

  /** Returns the nearest index in the direction of `step` that is not skipped. It can be out of range. */
  findAdjacentIndex(step: 1 | -1): number {
    let index = this.cursor.index + step;
    while (this.isSkipped(this.queue[index])) {
      index += step;
    }
    return index;
  }

  /** Starts to run, unless the current clip is still loading. */
  startRunning(): void {
    if (this.itemStartTimeS === null && this.getClipStatus() !== 'loading') {
      this.itemStartTimeS =
        this.clock.getCurrentTimeS() + START_DELAY_S - this.cursor.positionS;
    }
  }

  stopRunning(): void {
    this.cursor = this.getCursor();
    this.itemStartTimeS = null;
  }

  moveToCursor(cursor: Cursor): void {
    this.cursor = cursor;
    this.itemStartTimeS = null;
    this.isWaitingForConnection = false;
    this.skippedItems = NO_ITEMS;
  }

  moveToNextItem(): void {
    const index = this.findAdjacentIndex(1);
    const passedItems = this.queue.slice(this.cursor.index, index);
    const skippedItems = this.isSkipped(this.getItem())
      ? [...this.skippedItems, ...passedItems]
      : passedItems.slice(1);
    this.moveToCursor(createCursor(Math.min(index, this.queue.length)));
    this.skippedItems = skippedItems;
  }

  replaceQueue(queue: QueueItem[]): void {
    const cursor = this.getCursor();
    const url = this.getItem()?.source?.url;
    this.cursor = this.getItem()
      ? relocateCursor(cursor, this.queue, queue)
      : createCursor(queue.length);
    this.queue = queue;

    const item = this.getItem();
    if (!item || (!item.hasFixedDuration && item.source?.url !== url)) {
      this.moveToCursor(this.cursor);
    } else if (this.itemStartTimeS !== null) {
      this.itemStartTimeS += cursor.positionS - this.cursor.positionS;
    }
  }

  /** Applies what happened since the last call: items that ended, and clips that loaded or failed. */
  updatePosition(): void {
    if (this.isWaitingForConnection && this.getClipStatus() === 'ready') {
      // The click replaced this song until now, so none of the song has been heard.
      this.moveToCursor(createCursor(this.cursor.index));
    }
    this.passFinishedItems();
    this.isWaitingForConnection =
      this.getClipStatus() === 'offline' && !this.getItem()?.hasFixedDuration;
  }

  private passFinishedItems(): void {
    if (this.isSkipped(this.getItem())) {
      this.moveToNextItem();
    }
    let [current, next] = this.listTimedItems();
    while (current && this.hasEnded(current)) {
      this.moveToNextItem();
      this.itemStartTimeS = next?.startTimeS ?? null;
      [current, next] = this.listTimedItems();
    }
  }

  private hasEnded({ startTimeS, plan }: TimedItem): boolean {
    return this.clock.getCurrentTimeS() >= startTimeS + plan.durationS;
  }

  private getNextItem(): QueueItem | undefined {
    return this.queue[this.findAdjacentIndex(1)];
  }

  private getRecording({ source }: QueueItem): Recording | null {
    return source && this.clipCache.getRecording(source.url);
  }

  private isSkipped(item: QueueItem | undefined): boolean {
    return (
      item?.hasFixedDuration === false && this.getClipStatus(item) === 'failed'
    );
  }

  private canStartOnTime(item: QueueItem): boolean {
    return item.hasFixedDuration || this.getClipStatus(item) !== 'loading';
  }

  private createTimedItem(
    item: QueueItem,
    startTimeS: number,
    fromS: number,
  ): TimedItem {
    const plan = this.getPlan(item);
    const clip = this.getRecording(item)?.clip ?? null;
    return { item, plan, clip, startTimeS, fromS };
  }
}
