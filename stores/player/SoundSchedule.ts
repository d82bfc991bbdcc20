import { shallow } from 'zustand/shallow';
import { listTones, type ToneSettings } from '../../domain/playback/listTones';
import type { Tone } from '../../domain/playback/Tone';
import type { FadeOut, Voice } from '../../domain/playback/Voice';
import type {
  AudioScheduler,
  Cancel,
  ClipPlayback,
} from '../../services/AudioPlayer';
import type { ClipCache } from './ClipCache';
import { LOOKAHEAD_S } from './Mixer';

/** Longer than any tone, so that a tone stays scheduled until it ends. */
const TONE_RETENTION_S = 0.5;

/** A playback, and the values that it was last given. */
interface ScheduledClip {
  playback: ClipPlayback;
  rate: number;
  fadeOut: FadeOut | null;
}

/** Keeps the scheduled sounds equal to what the voices need, and leaves unchanged sounds playing. */
export class SoundSchedule {
  private readonly clipsByVoice = new Map<Voice, ScheduledClip>();
  private readonly cancelByToneKey = new Map<string, Cancel>();

  constructor(
    private readonly audioScheduler: AudioScheduler,
    private readonly clipCache: ClipCache,
  ) {}

  setSounds(
    voices: Voice[],
    settings: ToneSettings,
    sectionTones: Tone[],
  ): void {
    const nowS = this.audioScheduler.getCurrentTimeS();
    const range = { startS: nowS - TONE_RETENTION_S, endS: nowS + LOOKAHEAD_S };
    const tones = [
      ...voices.flatMap(voice => listTones(voice, settings, range)),
      ...sectionTones.filter(({ timeS }) => timeS < range.endS),
    ];
    this.cancelOtherSounds(voices, tones);
    voices.forEach(voice => this.updateClip(voice));
    for (const tone of tones) {
      const key = createToneKey(tone);
      if (tone.timeS >= nowS && !this.cancelByToneKey.has(key)) {
        this.cancelByToneKey.set(key, this.audioScheduler.scheduleTone(tone));
      }
    }
  }

  cancelSounds(): void {
    this.cancelOtherSounds([], []);
  }

  private cancelOtherSounds(voices: Voice[], tones: Tone[]): void {
    for (const [voice, { playback }] of this.clipsByVoice) {
      if (!voices.includes(voice)) {
        playback.cancel();
        this.clipsByVoice.delete(voice);
      }
    }
    const keys = new Set(tones.map(createToneKey));
    for (const [key, cancel] of this.cancelByToneKey) {
      if (!keys.has(key)) {
        cancel();
        this.cancelByToneKey.delete(key);
      }
    }
  }

  private updateClip(voice: Voice): void {
    const scheduled = this.clipsByVoice.get(voice) ?? this.startClip(voice);
    if (!scheduled) {
      return;
    }
    const { playback } = scheduled;
    const { fadeOut } = voice;
    const { rate, timeS } = voice.getRateSpan();
    if (rate !== scheduled.rate) {
      playback.changeRate(rate, timeS);
    }
    if (!shallow(fadeOut, scheduled.fadeOut)) {
      playback.setFadeOut(fadeOut);
    }
    this.clipsByVoice.set(voice, { playback, rate, fadeOut });
  }

  /** Returns null for a voice without audio. */
  private startClip({
    request,
    entryTimeS,
    fadeInS,
  }: Voice): ScheduledClip | null {
    const { url, offsetS, rate } = request;
    const recording = url && this.clipCache.getRecording(url);
    if (!recording) {
      return null;
    }
    const playback = recording.clip.schedulePlayback({
      startTimeS: entryTimeS - fadeInS,
      offsetS,
      rate,
      fadeInS,
    });
    return { playback, rate, fadeOut: null };
  }
}

/** Rounds the time, so that floating-point error does not restart a tone. */
function createToneKey({ frequencyHz, timeS }: Tone): string {
  return `${frequencyHz} ${timeS.toFixed(4)}`;
}
