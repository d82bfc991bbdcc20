import { createStore, type StoreApi } from 'zustand';
import type { Tone } from '../../domain/playback/Tone';
import type { Cancel } from '../../services/AudioPlayer';
import { loadRecording, type RecordingRequest } from './loadRecording';
import type { PlaybackServices } from './PlaybackEngine';

/** Lets the audio thread receive the first tone before it is due. */
const TONE_DELAY_S = 0.05;
const PREVIEW_FADE_S = 0.5;
/** Bluetooth output lags the audio clock, and releasing the session discards what it has buffered. */
const OUTPUT_DRAIN_S = 0.3;

/** The one short sound outside Listen: a song's preview or a sequence of tones. */
export interface PreviewState {
  songId: string | null;
  isLoading: boolean;
  /** Resolves when the preview starts or is replaced, and rejects when it cannot play. */
  playPreview(request: RecordingRequest): Promise<void>;
  /** Each `timeS` counts from now. Resolves when the tones are scheduled, and never rejects. */
  playTones(tones: Tone[]): Promise<void>;
  stopSound(): void;
}

export type PreviewStore = StoreApi<PreviewState>;

export function createPreviewStore(
  services: PlaybackServices,
  pauseOtherSounds: () => void,
): PreviewStore {
  const { audioPlayer } = services;
  let cancellations: Cancel[] = [];

  const store = createStore<PreviewState>(set => ({
    songId: null,
    isLoading: false,
    stopSound,

    async playPreview(request) {
      const signal = beginSound();
      set({ songId: request.songId, isLoading: true });
      try {
        const [{ clip }] = await Promise.all([
          loadRecording(services, request, signal),
          audioPlayer.activateSession(),
        ]);
        if (!signal.aborted) {
          const startTimeS = audioPlayer.getCurrentTimeS();
          const endTimeS = startTimeS + clip.durationS;
          cancellations.push(
            clip.schedulePlayback({
              startTimeS,
              endTimeS,
              offsetS: 0,
              rate: 1,
              fadeOutS: PREVIEW_FADE_S,
            }),
            scheduleStop(endTimeS),
          );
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
      // The system refuses the output during a call. The tones are then omitted.
      await audioPlayer.activateSession().catch(stopSound);
      if (!signal.aborted) {
        const startTimeS = audioPlayer.getCurrentTimeS() + TONE_DELAY_S;
        const endsS = tones.map(({ timeS, durationS }) => timeS + durationS);
        cancellations.push(
          ...tones.map(tone =>
            audioPlayer.scheduleTone({
              ...tone,
              timeS: startTimeS + tone.timeS,
            }),
          ),
          scheduleStop(startTimeS + Math.max(0, ...endsS)),
        );
      }
    },
  }));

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

  function scheduleStop(endTimeS: number): Cancel {
    return audioPlayer.scheduleCallback(endTimeS + OUTPUT_DRAIN_S, stopSound);
  }

  function cancelSound(): void {
    cancellations.forEach(cancel => cancel());
    cancellations = [];
    store.setState({ songId: null, isLoading: false });
  }

  function stopSound(): void {
    if (cancellations.length > 0) {
      cancelSound();
      audioPlayer.releaseSession();
    }
  }

  return store;
}
