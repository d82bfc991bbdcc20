import type { QueueItem } from '../../domain/playback/createQueue';
import { listTones, type ToneSettings } from '../../domain/playback/listTones';
import type { ItemPlan } from '../../domain/playback/planItem';
import type {
  AudioClip,
  AudioScheduler,
  Cancel,
} from '../../services/AudioPlayer';

/** Sounds are scheduled this far ahead, so that a busy JavaScript thread delays none. */
const LOOKAHEAD_S = 4;
/** Longer than any tone, so that a tone stays scheduled until it ends. */
const TONE_RETENTION_S = 0.5;

/** A queue item on the audio clock. */
export interface TimedItem {
  item: QueueItem;
  plan: ItemPlan;
  clip: AudioClip | null;
  /** The audio clock's time at item time 0. */
  startTimeS: number;
  /** The item time from which it sounds. */
  fromS: number;
}

interface Sound {
  /** Equal for two sounds that are heard as the same. */
  key: string;
  scheduleSound(): Cancel | null;
}

/** Keeps the scheduled sounds equal to what the items need, and leaves unchanged sounds playing. */
export class SoundSchedule {
  private readonly cancelByKey = new Map<string, Cancel | null>();

  constructor(private readonly audioScheduler: AudioScheduler) {}

  setItems(timedItems: TimedItem[], settings: ToneSettings): void {
    const nowS = this.audioScheduler.getCurrentTimeS();
    this.setSounds(
      timedItems
        .filter(({ startTimeS }) => startTimeS < nowS + LOOKAHEAD_S)
        .flatMap(timedItem => [
          ...listMusicSounds(timedItem, nowS),
          ...this.listToneSounds(timedItem, settings, nowS),
        ]),
    );
  }

  cancelSounds(): void {
    this.setSounds([]);
  }

  private setSounds(sounds: Sound[]): void {
    const keys = new Set(sounds.map(({ key }) => key));
    for (const [key, cancel] of this.cancelByKey) {
      if (!keys.has(key)) {
        cancel?.();
        this.cancelByKey.delete(key);
      }
    }
    for (const { key, scheduleSound } of sounds) {
      if (!this.cancelByKey.has(key)) {
        this.cancelByKey.set(key, scheduleSound());
      }
    }
  }

  private listToneSounds(
    { plan, startTimeS, fromS }: TimedItem,
    settings: ToneSettings,
    nowS: number,
  ): Sound[] {
    const positionS = nowS - startTimeS;
    return listTones(plan, settings, {
      startS: Math.max(fromS, positionS - TONE_RETENTION_S),
      endS: positionS + LOOKAHEAD_S,
    }).map(tone => {
      const timeS = startTimeS + tone.timeS;
      return {
        key: createKey('tone', tone.frequencyHz, timeS),
        scheduleSound: () =>
          timeS < nowS
            ? null
            : this.audioScheduler.scheduleTone({ ...tone, timeS }),
      };
    });
  }
}

function listMusicSounds(
  { item, plan: { music }, clip, startTimeS, fromS }: TimedItem,
  nowS: number,
): Sound[] {
  const { source, rate } = item;
  const audibleFromS = Math.max(fromS, nowS - startTimeS);
  if (!source || !clip || !music || audibleFromS >= music.endS) {
    return [];
  }
  const endTimeS = startTimeS + music.endS;
  return [
    {
      key: createKey(source.url, rate, startTimeS + music.startS, endTimeS),
      scheduleSound: () =>
        clip.schedulePlayback({
          startTimeS: startTimeS + audibleFromS,
          endTimeS,
          offsetS: Math.max(audibleFromS - music.startS, 0) * rate,
          rate,
          fadeOutS: music.fadeOutS,
        }),
    },
  ];
}

/** Rounds `values`, so that floating-point error does not restart a sound. */
function createKey(name: string, ...values: number[]): string {
  return [name, ...values.map(value => value.toFixed(4))].join(' ');
}
