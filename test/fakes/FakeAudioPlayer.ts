import type { Tone } from '../../domain/playback/Tone';
import { createNetworkError } from '../../model/errors';
import type {
  AudioClip,
  AudioEvent,
  AudioPlayer,
  Cancel,
  ClipPlayback,
  ClipSchedule,
  NowPlaying,
  SessionSharing,
} from '../../services/AudioPlayer';
import { ListenerSet } from '../../services/ListenerSet';
import type { NetworkMonitor } from '../../services/NetworkMonitor';

export const DECODED_CLIP_URL = 'decoded';
const DEFAULT_CLIP_DURATION_S = 30;
const SPEECH_DURATION_S = 2;
/** More than the longest promise chain between a download and its playback. */
const MICROTASK_FLUSH_COUNT = 20;

interface PlayedClip extends ClipSchedule {
  url: string;
  /** Infinite until a fade-out or a cancellation sets it. */
  endTimeS: number;
  fadeOutS: number;
  rateChanges: { rate: number; timeS: number }[];
}

/** Records what is scheduled, on an audio clock that only `advanceClock` moves. */
export class FakeAudioPlayer implements AudioPlayer {
  /** Every clip that sounded or will sound. */
  clips: PlayedClip[] = [];
  /** Every tone that sounded or will sound. */
  tones: Tone[] = [];
  readonly requestedUrls: string[] = [];
  readonly failingUrls = new Set<string>();
  readonly durationsByUrl = new Map<string, number>();
  readonly spokenTexts: string[] = [];
  /** The silence at each end of every clip. */
  silenceS = 0;
  duckingCount = 0;
  nowPlaying: NowPlaying | null = null;
  sharing: SessionSharing = 'exclusive';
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

  async activateSession(sharing: SessionSharing = 'exclusive'): Promise<void> {
    this.sharing = sharing;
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

  duckMusic(): Cancel {
    this.duckingCount += 1;
    return () => {
      this.duckingCount -= 1;
    };
  }

  speakText(text: string, onEnd: () => void): Cancel {
    this.spokenTexts.push(text);
    return this.scheduleCallback(this.timeS + SPEECH_DURATION_S, onEnd);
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
    const durationS = this.durationsByUrl.get(url) ?? DEFAULT_CLIP_DURATION_S;
    return {
      durationS,
      levels: {
        startS: this.silenceS,
        endS: durationS - this.silenceS,
        gain: 1,
      },
      schedulePlayback: schedule => this.scheduleClip(url, schedule),
    };
  }

  private scheduleClip(url: string, schedule: ClipSchedule): ClipPlayback {
    const clip: PlayedClip = {
      ...schedule,
      url,
      endTimeS: Infinity,
      fadeOutS: 0,
      rateChanges: [],
    };
    this.clips.push(clip);
    return {
      changeRate: (rate, timeS) => clip.rateChanges.push({ rate, timeS }),
      setFadeOut(fadeOut) {
        clip.endTimeS = fadeOut?.endTimeS ?? Infinity;
        clip.fadeOutS = fadeOut?.durationS ?? 0;
      },
      cancel: () => {
        clip.endTimeS = Math.min(clip.endTimeS, this.timeS);
        this.clips = this.clips.filter(
          ({ startTimeS, endTimeS }) => startTimeS < endTimeS,
        );
      },
    };
  }
}

async function flushMicrotasks(): Promise<void> {
  for (let count = 0; count < MICROTASK_FLUSH_COUNT; count += 1) {
    await Promise.resolve();
  }
}
