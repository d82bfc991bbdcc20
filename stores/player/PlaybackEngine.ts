import { countBeats } from '../../domain/playback/BeatGrid';
import { getItemBpm, type QueueItem } from '../../domain/playback/createQueue';
import { createCursor } from '../../domain/playback/Cursor';
import type { ToneSettings } from '../../domain/playback/listTones';
import { findGrid } from '../../domain/playback/planItem';
import type { AudioPlayer, Cancel } from '../../services/AudioPlayer';
import type { Unsubscribe } from '../../services/ListenerSet';
import type { NetworkMonitor } from '../../services/NetworkMonitor';
import type { AudioResolver } from './AudioResolver';
import { ClipCache } from './ClipCache';
import {
  IDLE_PLAYBACK,
  ZERO_PROGRESS,
  type PlaybackProgress,
  type PlaybackState,
  type PlaybackStatus,
} from './PlaybackState';
import { Playhead } from './Playhead';
import { SoundSchedule, type TimedItem } from './SoundSchedule';

/** Later than this in an item, Previous restarts the item. */
const RESTART_THRESHOLD_S = 3;
const RETRY_INTERVAL_S = 10;

export interface PlaybackServices {
  audioPlayer: AudioPlayer;
  audioResolver: AudioResolver;
  networkMonitor: NetworkMonitor;
}

type Listener = (state: PlaybackState, progress: PlaybackProgress) => void;

/**
 * Plays one queue. Every command changes the playhead and then calls `updatePlayback`, which also
 * runs once a second from the audio clock. No JavaScript timer is involved.
 */
export class PlaybackEngine {
  private readonly audioPlayer: AudioPlayer;
  private readonly clipCache: ClipCache;
  private readonly playhead: Playhead;
  private readonly soundSchedule: SoundSchedule;
  private readonly unsubscribeFromNetwork: Unsubscribe;
  /** Null while paused. Each activation has its own object, so a late one changes nothing. */
  private activation: { isComplete: boolean } | null = null;
  private isOutputBusy = false;
  private cancelTick: Cancel | null = null;
  private nextRetryTimeS = 0;

  constructor(
    services: PlaybackServices,
    queue: QueueItem[],
    private toneSettings: ToneSettings,
    private readonly listener: Listener,
  ) {
    const { audioPlayer, networkMonitor } = services;
    this.audioPlayer = audioPlayer;
    this.clipCache = new ClipCache(services, () => this.updatePlayback());
    this.playhead = new Playhead(queue, this.clipCache, audioPlayer);
    this.soundSchedule = new SoundSchedule(audioPlayer);
    this.unsubscribeFromNetwork = networkMonitor.subscribe(() =>
      this.clipCache.retryOfflineClips(),
    );
  }

  /** Starts again from the first item when the queue has ended. */
  async resumePlayback(): Promise<void> {
    if (this.activation) {
      return;
    }
    if (!this.playhead.getItem()) {
      this.clipCache.clearFailures();
      this.playhead.moveToCursor(createCursor(0));
    }
    const activation = { isComplete: false };
    this.activation = activation;
    this.isOutputBusy = false;
    const isGranted = this.audioPlayer.activateSession().then(
      () => true,
      () => false,
    );
    this.updatePlayback();
    activation.isComplete = await isGranted;
    if (this.activation === activation) {
      this.isOutputBusy = !activation.isComplete;
      this.activation = activation.isComplete ? activation : null;
      this.updatePlayback();
    }
  }

  pausePlayback(): void {
    if (this.activation) {
      this.activation = null;
      this.playhead.updatePosition();
      this.playhead.stopRunning();
      this.updatePlayback();
      this.audioPlayer.suspendSession();
    }
  }

  seekToPosition(positionS: number): void {
    const { index } = this.playhead.getCursor();
    this.playhead.moveToCursor(createCursor(index, Math.max(positionS, 0)));
    this.updatePlayback();
  }

  /** Tries the item again if it failed earlier. */
  skipToIndex(index: number): void {
    this.clipCache.clearFailures();
    this.playhead.moveToCursor(createCursor(index));
    this.updatePlayback();
  }

  skipToNext(): void {
    this.playhead.moveToNextItem();
    this.updatePlayback();
  }

  skipToPrevious(): void {
    const index = this.playhead.findAdjacentIndex(-1);
    const { positionS } = this.playhead.getCursor();
    if (index < 0 || positionS > RESTART_THRESHOLD_S) {
      this.seekToPosition(0);
    } else {
      this.skipToIndex(index);
    }
  }

  /** Returns null at the end of the queue. */
  getPlaylistTimeS(): number | null {
    const item = this.playhead.getItem();
    return item ? item.startS + this.playhead.getCursor().positionS : null;
  }

  replaceQueue(queue: QueueItem[], toneSettings: ToneSettings): void {
    this.toneSettings = toneSettings;
    this.playhead.updatePosition();
    this.playhead.replaceQueue(queue);
    this.updatePlayback();
  }

  dispose(): void {
    this.activation = null;
    this.unsubscribeFromNetwork();
    this.cancelTick?.();
    this.soundSchedule.cancelSounds();
    this.clipCache.retainRecordings([]);
    this.audioPlayer.releaseSession();
  }

  private updatePlayback(): void {
    const { playhead } = this;
    playhead.updatePosition();
    this.clipCache.retainRecordings(playhead.listUpcomingRecordings());
    if (this.activation?.isComplete) {
      playhead.startRunning();
    }

    const timedItems = playhead.listTimedItems();
    this.cancelTick?.();
    this.cancelTick = null;
    if (timedItems.length > 0) {
      this.soundSchedule.setItems(timedItems, this.toneSettings);
      this.scheduleTick(timedItems[0]);
      this.publishState('playing');
      return;
    }

    this.soundSchedule.cancelSounds();
    if (this.activation && !playhead.getItem()) {
      this.activation = null;
      this.audioPlayer.releaseSession();
    }
    this.publishState(this.activation ? 'loading' : 'paused');
  }

  /** The next tick is at the next whole second of the item, or at its end. */
  private scheduleTick({ startTimeS, plan }: TimedItem): void {
    const nextSecondS = Math.round(this.playhead.getCursor().positionS) + 1;
    const timeS = startTimeS + Math.min(nextSecondS, plan.durationS);
    this.cancelTick = this.audioPlayer.scheduleCallback(timeS, () => {
      if (timeS >= this.nextRetryTimeS) {
        this.nextRetryTimeS = timeS + RETRY_INTERVAL_S;
        this.clipCache.retryOfflineClips();
      }
      this.updatePlayback();
    });
  }

  private publishState(status: PlaybackStatus): void {
    const { queue, skippedItems } = this.playhead;
    const { index, positionS } = this.playhead.getCursor();
    const item = this.playhead.getItem();
    if (!item) {
      this.listener(
        { ...IDLE_PLAYBACK, status: 'ended', queue, index, skippedItems },
        ZERO_PROGRESS,
      );
      return;
    }
    const plan = this.playhead.getPlan(item);
    const grid = findGrid(plan, positionS);
    const clipStatus = this.playhead.getClipStatus();
    const beatCount = countBeats(grid, positionS);
    const beatsPerS = countBeats(grid, positionS + 1) - beatCount;
    this.listener(
      {
        status,
        queue,
        index,
        skippedItems,
        durationS: plan.durationS,
        bpm: clipStatus === 'loading' ? getItemBpm(item) : grid.bpm,
        hasMusic: grid.hasMusic,
        isPhaseUnknown: grid.isPhaseUnknown,
        clipStatus,
        isOutputBusy: this.isOutputBusy,
      },
      { positionS, beatCount, beatsPerS },
    );
  }
}
