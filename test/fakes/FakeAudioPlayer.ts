import type { Tone } from '../../domain/playback/Tone';
import { createNetworkError } from '../../model/errors';
import type {
  AudioClip,
  AudioEvent,
  AudioPlayer,
  Cancel,
  ClipSchedule,
  NowPlaying,
} from '../../services/AudioPlayer';
import { ListenerSet } from '../../services/ListenerSet';
import type { NetworkMonitor } from '../../services/NetworkMonitor';

export const DECODED_CLIP_URL = 'decoded';
const DEFAULT_CLIP_DURATION_S = 30;
/** More than the longest promise chain between a download and its playback. */
const MICROTASK_FLUSH_COUNT = 20;

/** Records what is scheduled, on an audio clock that only `advanceClock` moves. */
export class FakeAudioPlayer implements AudioPlayer {
  /** Every clip that sounded or will sound. A cancellation moves its `endTimeS`. */
  clips: (ClipSchedule & { url: string })[] = [];
  /** Every tone that sounded or will sound. */
  tones: Tone[] = [];
  readonly requestedUrls: string[] = [];
  readonly failingUrls = new Set<string>();
  readonly durationsByUrl = new Map<string, number>();
  nowPlaying: NowPlaying | null = null;
  sessionState: 'active' | 'suspended' | 'released' = 'released';

  private readonly listeners = new ListenerSet<AudioEvent>();
  private readonly callbacks = new Set<{ timeS: number; callback(): void }>();
  private readonly pendingDownloads = new Map<string, Promise<void>>();
  private timeS = 0;

  subscribe = this.listeners.subscribe;
  emitEvent = this.listeners.emit;

  constructor(private readonly networkMonitor: NetworkMonitor) {}

  /** Runs the callbacks that fall due. The clock stands still unless the session is active. */
  async advanceClock(durationS: number): Promise<void> {
    const endTimeS = this.timeS + durationS;
    await flushMicrotasks();
    while (this.sessionState === 'active') {
      const [next] = [...this.callbacks].sort((a, b) => a.timeS - b.timeS);
      if (!next || next.timeS > endTimeS) {
        this.timeS = endTimeS;
        return;
      }
      this.callbacks.delete(next);
      this.timeS = Math.max(this.timeS, next.timeS);
      next.callback();
      await flushMicrotasks();
    }
  }

  /** Keeps downloads of `url` pending until the returned function is called. */
  delayDownload(url: string): () => void {
    let finishDownload = () => {};
    this.pendingDownloads.set(
      url,
      new Promise(resolve => {
        finishDownload = resolve;
      }),
    );
    return finishDownload;
  }

  getAudibleUrls(): string[] {
    return this.clips
      .filter(
        clip => clip.startTimeS <= this.timeS && this.timeS < clip.endTimeS,
      )
      .map(({ url }) => url);
  }

  async activateSession(): Promise<void> {
    this.sessionState = 'active';
  }

  suspendSession(): void {
    this.sessionState = 'suspended';
  }

  async releaseSession(): Promise<void> {
    this.sessionState = 'released';
  }

  setNowPlaying(nowPlaying: NowPlaying | null): void {
    this.nowPlaying = nowPlaying;
  }

  getCurrentTimeS(): number {
    return this.timeS;
  }

  async loadClip(url: string): Promise<AudioClip> {
    this.requestedUrls.push(url);
    await this.pendingDownloads.get(url);
    if (!this.networkMonitor.isOnline()) {
      throw createNetworkError();
    }
    return this.createClip(url);
  }

  /** The clip is listed under DECODED_CLIP_URL. */
  decodeClip(): Promise<AudioClip> {
    return this.createClip(DECODED_CLIP_URL);
  }

  scheduleTone(tone: Tone): Cancel {
    this.tones.push(tone);
    return () => {
      if (tone.timeS > this.timeS) {
        this.tones = this.tones.filter(other => other !== tone);
      }
    };
  }

  scheduleCallback(timeS: number, callback: () => void): Cancel {
    const entry = { timeS, callback };
    this.callbacks.add(entry);
    return () => this.callbacks.delete(entry);
  }

  private async createClip(url: string): Promise<AudioClip> {
    if (this.failingUrls.has(url)) {
      throw new Error(`Cannot decode ${url}`);
    }
    return {
      durationS: this.durationsByUrl.get(url) ?? DEFAULT_CLIP_DURATION_S,
      schedulePlayback: schedule => this.scheduleClip({ ...schedule, url }),
    };
  }

  private scheduleClip(clip: ClipSchedule & { url: string }): Cancel {
    this.clips.push(clip);
    return () => {
      clip.endTimeS = Math.min(clip.endTimeS, this.timeS);
      this.clips = this.clips.filter(
        ({ startTimeS, endTimeS }) => startTimeS < endTimeS,
      );
    };
  }
}

async function flushMicrotasks(): Promise<void> {
  for (let count = 0; count < MICROTASK_FLUSH_COUNT; count += 1) {
    await Promise.resolve();
  }
}
