import { createStore, type StoreApi } from 'zustand';
import type { Audition } from '../../domain/playback/planAudition';
import type { Tone } from '../../domain/playback/Tone';
import type { AudioClip, Cancel } from '../../services/AudioPlayer';
import type { RecordingRequest } from './AudioResolver';
import type { PlaybackServices } from './PlaybackEngine';

/** Lets the audio thread receive the first tone before it is due. */
const TONE_DELAY_S = 0.05;
const PREVIEW_FADE_S = 0.5;
/** Bluetooth output lags the audio clock, and releasing the session discards what it has buffered. */
const OUTPUT_DRAIN_S = 0.3;

/** The one short sound outside Listen: a song's preview, an audition or a sequence of tones. */
export interface PreviewState {
  songId: string | null;
  auditionBpm: number | null;
  isLoading: boolean;
  /** Resolves when the preview starts or is replaced, and rejects when it cannot play. */
  playPreview(request: RecordingRequest): Promise<void>;
  /** Each `timeS` counts from now. Resolves when the tones are scheduled, and never rejects. */
  playTones(tones: Tone[]): Promise<void>;
  /** Like `playTones`, over the music of `pendingClip` unless that resolves to null. */
  playAudition(
    audition: Audition,
    pendingClip: Promise<AudioClip | null>,
  ): Promise<void>;
  stopSound(): void;
}

export type PreviewStore = StoreApi<PreviewState>;

export function createPreviewStore(
  services: PlaybackServices,
  pauseOtherSounds: () => void,
): PreviewStore {
  const { audioPlayer, audioResolver } = services;
  let cancellations: Cancel[] = [];

  const store = createStore<PreviewState>(set => ({
    songId: null,
    auditionBpm: null,
    isLoading: false,
    stopSound,

    async playPreview(request) {
      const signal = beginSound();
      set({ songId: request.songId, isLoading: true });
      try {
        const [clip] = await Promise.all([
          audioResolver.loadPreviewClip(request, signal),
          audioPlayer.activateSession(),
        ]);
        if (!signal.aborted) {
          const startTimeS = audioPlayer.getCurrentTimeS();
          scheduleClip(clip, startTimeS, 0, clip.durationS);
          scheduleStop(startTimeS + clip.durationS);
          set({ isLoading: false });
        }
      } catch (error) {
        if (!signal.aborted) {
          stopSound();
          throw error;
        }
      }
    },

    async playTones(tones) {
      const signal = beginSound();
      // The system rejects the output during a call. The tones are then omitted.
      await audioPlayer.activateSession().catch(stopSound);
      if (!signal.aborted) {
        const endsS = tones.map(({ timeS, durationS }) => timeS + durationS);
        scheduleTones(tones, Math.max(0, ...endsS));
      }
    },

    async playAudition({ bpm, offsetS, durationS, tones }, pendingClip) {
      const signal = beginSound();
      set({ auditionBpm: bpm, isLoading: true });
      await audioPlayer.activateSession().catch(stopSound);
      const clip = await pendingClip;
      if (signal.aborted) {
        return;
      }
      const startTimeS = scheduleTones(tones, durationS);
      if (clip) {
        scheduleClip(clip, startTimeS, offsetS, durationS);
      }
      set({ isLoading: false });
    },
  }));

  /** Also schedules the stop, after `durationS`. Returns the time from which the tones count. */
  function scheduleTones(tones: Tone[], durationS: number): number {
    const startTimeS = audioPlayer.getCurrentTimeS() + TONE_DELAY_S;
    cancellations.push(
      ...tones.map(tone =>
        audioPlayer.scheduleTone({ ...tone, timeS: startTimeS + tone.timeS }),
      ),
    );
    scheduleStop(startTimeS + durationS);
    return startTimeS;
  }

  function scheduleClip(
    clip: AudioClip,
    startTimeS: number,
    offsetS: number,
    durationS: number,
  ): void {
    const playback = clip.schedulePlayback({
      startTimeS,
      offsetS,
      rate: 1,
      fadeInS: 0,
    });
    playback.setFadeOut({
      endTimeS: startTimeS + durationS,
      durationS: PREVIEW_FADE_S,
    });
    cancellations.push(() => playback.cancel());
  }

  /** Returns a signal that aborts when the new sound is stopped or replaced. */
  function beginSound(): AbortSignal {
    cancelSound();
    pauseOtherSounds();
    const abortController = new AbortController();
    cancellations = [
      () => abortController.abort(),
      audioPlayer.subscribe(({ type }) => {
        if (
          type === 'pause' ||
          type === 'interruptionBegan' ||
          type === 'outputDisconnected'
        ) {
          stopSound();
        }
      }),
    ];
    return abortController.signal;
  }

  function scheduleStop(endTimeS: number): void {
    cancellations.push(
      audioPlayer.scheduleCallback(endTimeS + OUTPUT_DRAIN_S, stopSound),
    );
  }

  function cancelSound(): void {
    cancellations.forEach(cancel => cancel());
    cancellations = [];
    store.setState({ songId: null, auditionBpm: null, isLoading: false });
  }

  function stopSound(): void {
    if (cancellations.length > 0) {
      cancelSound();
      audioPlayer.releaseSession();
    }
  }

  return store;
}
