import {
  calculateLockRate,
  type QueueItem,
} from '../../domain/playback/createQueue';
import { planItem } from '../../domain/playback/planItem';
import type { VoiceRequest } from '../../domain/playback/Voice';
import type { AudioScheduler } from '../../services/AudioPlayer';
import type { ClipCache, ClipStatus } from './ClipCache';
import { Mixer } from './Mixer';
import type { Cursor } from './SongSelector';

/** Plays the item that it is given. The click replaces audio that has not loaded, and the song waits at its position. */
export class SongPlayer {
  readonly mixer: Mixer;
  /** Replaces the target of every item. */
  tempoOverrideBpm: number | null = null;
  private cursor: Cursor | null = null;
  /** True from a move of the cursor until the mixer plays it. */
  private hasMoved = false;

  constructor(
    private readonly clipCache: ClipCache,
    private readonly audioClock: Pick<AudioScheduler, 'getCurrentTimeS'>,
  ) {
    this.mixer = new Mixer(audioClock);
  }

  /** Returns null after the last item. */
  getCursor(): Cursor | null {
    const voice = this.mixer.current;
    if (!this.cursor || this.hasMoved || !voice?.request.url) {
      return this.cursor;
    }
    const positionS = voice.getPositionS(this.audioClock.getCurrentTimeS());
    return {
      item: this.cursor.item,
      positionS: Math.max(positionS, voice.request.offsetS),
    };
  }

  getClipStatus(item = this.cursor?.item): ClipStatus | null {
    return item?.source ? this.clipCache.getStatus(item.source.url) : null;
  }

  /** Returns the audio clock's time at the end of the item, or at its last beat if another follows. */
  getEndTimeS(hasNextItem: boolean): number {
    const voice = this.mixer.current;
    if (!voice || this.hasMoved) {
      return Infinity;
    }
    const { joinS, endS } = voice.request.plan;
    return voice.getTimeS(hasNextItem ? joinS : endS);
  }

  moveToCursor(cursor: Cursor | null): void {
    this.cursor = cursor;
    this.hasMoved = true;
  }

  /** Takes an edited version of the current item, without interrupting it. */
  replaceItem(item: QueueItem): void {
    this.cursor = { item, positionS: this.getCursor()?.positionS ?? 0 };
  }

  /** Updates the mixer to match the cursor, its audio and its target. */
  updateVoice(): void {
    this.cursor = this.getCursor();
    if (!this.cursor) {
      return;
    }
    const request = this.createRequest(this.cursor);
    const voice = this.hasMoved ? null : this.mixer.current;
    this.hasMoved = false;
    const isSameAudio = voice?.request.url === request.url;
    if (isSameAudio && request.url) {
      // A song's beats and tempo can be measured or corrected while it plays.
      voice.replacePlan(request.plan);
    }
    if (isSameAudio && voice.request.plan.grid.bpm === request.plan.grid.bpm) {
      this.mixer.glideToRate(request.rate);
    } else {
      this.mixer.startVoice(request);
    }
  }

  stopVoices(): void {
    this.cursor = this.getCursor();
    this.mixer.stopVoices();
  }

  createRequest({ item, positionS }: Cursor): VoiceRequest {
    const url = item.source?.url ?? null;
    const recording = url ? this.clipCache.getRecording(url) : null;
    const targetBpm = this.tempoOverrideBpm ?? item.targetBpm;
    if (!recording) {
      return {
        url: null,
        plan: planItem(item, null),
        offsetS: 0,
        rate: targetBpm / item.targetBpm,
      };
    }
    const plan = planItem(item, {
      levels: recording.clip.levels,
      beats: recording.beats,
    });
    const followsTarget =
      this.tempoOverrideBpm !== null || positionS >= recording.clip.levels.endS;
    return {
      url,
      plan,
      offsetS: Math.max(positionS, plan.startS),
      rate: followsTarget
        ? calculateLockRate(plan.grid.bpm, targetBpm)
        : item.rate,
    };
  }
}
