import {
  findSongIndex,
  type QueueItem,
} from '../../domain/playback/createQueue';
import type { Section } from '../../domain/playback/listSections';
import type { PlaybackMode } from '../../domain/playback/playbackMode';
import type { AudioScheduler } from '../../services/AudioPlayer';
import type { ClipCache } from './ClipCache';
import { SectionClock } from './SectionClock';
import { SongPlayer } from './SongPlayer';
import { SongSelector, type Cursor } from './SongSelector';

/** No song starts or continues for less than this. */
const MIN_SONG_TIME_S = 10;
/** The time that a song gets to load before it is due. */
const PRELOAD_TIME_S = 30;
const NO_ITEMS: QueueItem[] = [];

/** What to play. */
export interface Program {
  mode: PlaybackMode;
  queue: QueueItem[];
  sections: Section[];
}

/** The next change of item. A null `cursor` is the end of playback. */
export interface Transition {
  timeS: number;
  cursor: Cursor | null;
}

/** Synchronizes the music with the section clock: a section chooses the songs, and no song moves the clock. */
export class Playhead {
  readonly sectionClock: SectionClock;
  readonly songPlayer: SongPlayer;
  readonly selector: SongSelector;
  /** The items that failed to load and were skipped before the current one. */
  skippedItems = NO_ITEMS;
  /** The section for which the current item was chosen. */
  private itemSection: Section | null = null;

  constructor(
    public program: Program,
    clipCache: ClipCache,
    private readonly audioClock: Pick<AudioScheduler, 'getCurrentTimeS'>,
  ) {
    this.sectionClock = new SectionClock(program.sections, audioClock);
    this.songPlayer = new SongPlayer(clipCache, audioClock);
    this.selector = new SongSelector(program.queue, item =>
      this.hasFailed(item),
    );
    this.moveToCursor(this.selector.findFirstCursor(this.getSection()));
  }

  /** Returns null in a sequence, during which the section clock is stopped. */
  getSection(): Section | null {
    return this.program.mode === 'sequence'
      ? null
      : this.sectionClock.getSection();
  }

  getSongId(): string | undefined {
    return this.songPlayer.getCursor()?.item.track?.songId;
  }

  /** Returns what Next plays. */
  findNextCursor(): Cursor | null {
    return this.selector.findNextCursor(this.getSongId(), this.getSection());
  }

  findTransition(): Transition {
    const cursor = this.findNextCursor();
    const songEndTimeS = this.songPlayer.getEndTimeS(cursor !== null);
    const sectionEndTimeS = this.sectionClock.getEndTimeS();
    const nextSection = this.sectionClock.getNextSection();
    const changesMusic = nextSection?.musicRef !== this.getSection()?.musicRef;
    if (changesMusic && sectionEndTimeS < songEndTimeS + MIN_SONG_TIME_S) {
      return {
        timeS: sectionEndTimeS,
        cursor: nextSection && this.selector.findFirstCursor(nextSection),
      };
    }
    return { timeS: songEndTimeS, cursor };
  }

  /** In a section that only the athlete ends, the next section can start at any moment. */
  findItemToPreload(): QueueItem | undefined {
    const nextSection = this.sectionClock.getNextSection();
    const section = this.getSection();
    const endsManually =
      section && (this.sectionClock.isHeld || section.segment?.isOpenEnded);
    return nextSection &&
      endsManually &&
      !this.isTransitionWithin(PRELOAD_TIME_S)
      ? this.selector.findFirstCursor(nextSection)?.item
      : this.findTransition().cursor?.item;
  }

  moveToCursor(cursor: Cursor | null): void {
    this.songPlayer.moveToCursor(cursor);
    this.itemSection = this.getSection();
    this.skippedItems = NO_ITEMS;
  }

  moveToNextItem(): void {
    const item = this.songPlayer.getCursor()?.item;
    if (!item) {
      return;
    }
    const laterItems = this.selector
      .listItemsAfter(this.getSongId(), this.getSection())
      .filter(other => other !== item);
    const playableIndex = laterItems.findIndex(other => !this.hasFailed(other));
    const skippedItems = [
      ...(this.hasFailed(item) ? [...this.skippedItems, item] : []),
      ...(playableIndex === -1
        ? laterItems
        : laterItems.slice(0, playableIndex)),
    ];
    this.moveToCursor(this.findNextCursor());
    this.skippedItems = [...new Set(skippedItems)];
  }

  /** Applies what happened since the last call: sections and items that ended, and clips that failed. */
  updatePosition(): void {
    const item = this.songPlayer.getCursor()?.item;
    if (!item) {
      return;
    }
    this.sectionClock.passEndedSections();
    const section = this.getSection();
    if (!section && this.program.mode !== 'sequence') {
      this.moveToCursor(null);
    } else if (section?.musicRef !== this.itemSection?.musicRef) {
      this.saveResumePoint();
      this.moveToCursor(this.selector.findFirstCursor(section));
    } else if (this.hasFailed(item) || this.isTransitionWithin(0)) {
      this.moveToNextItem();
    }
  }

  /** The section and its elapsed time stay. So does the song, if `program` still has it in the same mode. */
  replaceProgram(program: Program): void {
    const cursor = this.songPlayer.getCursor();
    const previousItems = this.selector.listItems(this.itemSection);
    const isModeChange = program.mode !== this.program.mode;
    if (isModeChange && cursor) {
      this.leaveMode(cursor);
    }
    this.program = program;
    this.selector.queue = program.queue;
    this.sectionClock.sections = program.sections;
    if (program.mode === 'sequence') {
      this.sectionClock.stopRunning();
    }
    if (cursor?.item.track && !isModeChange) {
      this.relocateSong(previousItems);
    } else if (cursor) {
      this.restartMusic(cursor.item);
    }
  }

  private leaveMode({ item, positionS }: Cursor): void {
    this.saveResumePoint();
    const { mode, sections } = this.program;
    // Without segments, a sequence is the workout itself and not a quick pass, so its time carries over.
    if (mode === 'sequence' && sections.at(0)?.type === 'step') {
      const timeS = item.startS + positionS;
      const index = sections.filter(({ startS }) => startS <= timeS).length - 1;
      this.sectionClock.moveToSection(index, timeS - sections[index].startS);
    }
  }

  private restartMusic(item: QueueItem): void {
    const cursor = this.selector.findFirstCursor(this.getSection());
    if (cursor && !cursor.item.track && !item.track) {
      this.songPlayer.replaceItem(cursor.item);
    } else {
      this.moveToCursor(cursor);
    }
  }

  /** A sequence replaces a removed song with the next one that remains. Otherwise the song at its index plays. */
  private relocateSong(previousItems: QueueItem[]): void {
    const section = this.getSection();
    const items = this.selector.listItems(section);
    const previousIndex = findSongIndex(previousItems, this.getSongId());
    const findSameSong = ({ track }: QueueItem): QueueItem | undefined =>
      items[findSongIndex(items, track?.songId)];
    const [sameItem, ...laterItems] = previousItems
      .slice(previousIndex)
      .map(findSameSong);
    if (sameItem) {
      this.songPlayer.replaceItem(sameItem);
      this.itemSection = section;
      return;
    }
    const item =
      (section ? undefined : laterItems.find(Boolean)) ??
      items.at(previousIndex);
    this.moveToCursor(
      item
        ? { item, positionS: 0 }
        : section && this.selector.findFirstCursor(section),
    );
  }

  private saveResumePoint(): void {
    const cursor = this.songPlayer.getCursor();
    if (cursor?.item.track) {
      const { plan } = this.songPlayer.createRequest(cursor);
      const remainingS =
        Math.min(plan.musicEndS ?? Infinity, plan.endS) - cursor.positionS;
      this.selector.setResumePoint(this.itemSection, {
        songId: cursor.item.track.songId,
        positionS: remainingS < MIN_SONG_TIME_S ? null : cursor.positionS,
      });
    }
  }

  private isTransitionWithin(durationS: number): boolean {
    const { timeS } = this.findTransition();
    // Before the first Play, reading the clock would open the audio device.
    return (
      Number.isFinite(timeS) &&
      timeS <= this.audioClock.getCurrentTimeS() + durationS
    );
  }

  private hasFailed(item: QueueItem): boolean {
    return this.songPlayer.getClipStatus(item) === 'failed';
  }
}
