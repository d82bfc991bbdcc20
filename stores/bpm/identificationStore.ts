import { createStore, type StoreApi } from 'zustand';
import type { Identification } from '../../model/bpm';
import { createNetworkError } from '../../model/errors';
import type { AppServices } from '../../services/AppServices';
import type { Player } from '../player/Player';
import { recordClip } from './recordClip';
import { IDLE_TRANSFER, runTransfer, type Transfer } from './runTransfer';

export type MicrophoneProblem = 'denied' | 'unavailable' | 'interrupted';

export type IdentificationStep =
  | { status: 'requestingPermission' }
  | { status: 'recording'; levels: readonly number[] }
  | { status: 'microphoneFailed'; problem: MicrophoneProblem }
  | Transfer<Identification>;

export interface IdentificationState {
  step: IdentificationStep;
  startIdentification(): Promise<void>;
  /** Releases the microphone. A clip that is already recorded is still identified. */
  cancelRecording(): void;
  /** Cancels any step, or dismisses the outcome. */
  resetIdentification(): void;
}

export type IdentificationStore = StoreApi<IdentificationState>;

export function createIdentificationStore(
  {
    api,
    audioRecorder,
    foregroundMonitor,
    networkMonitor,
    permissionService,
  }: AppServices,
  player: Pick<Player, 'releaseAudio'>,
): IdentificationStore {
  let controller = new AbortController();

  const store = createStore<IdentificationState>((set, get) => ({
    step: IDLE_TRANSFER,

    async startIdentification() {
      get().resetIdentification();
      const { signal } = controller;
      if (!networkMonitor.isOnline()) {
        setStep(signal, { status: 'failed', error: createNetworkError() });
        return;
      }
      try {
        setStep(signal, { status: 'requestingPermission' });
        const permission =
          await permissionService.requestPermission('microphone');
        if (permission !== 'granted') {
          setStep(signal, { status: 'microphoneFailed', problem: permission });
        } else if (!signal.aborted) {
          await identifySound(signal);
        }
      } catch {
        setStep(signal, { status: 'microphoneFailed', problem: 'interrupted' });
      }
    },

    cancelRecording() {
      const { status } = get().step;
      if (status === 'requestingPermission' || status === 'recording') {
        get().resetIdentification();
      }
    },

    resetIdentification() {
      controller.abort();
      controller = new AbortController();
      set({ step: IDLE_TRANSFER });
    },
  }));

  function setStep(signal: AbortSignal, step: IdentificationStep): void {
    if (!signal.aborted) {
      store.setState({ step });
    }
  }

  async function identifySound(signal: AbortSignal): Promise<void> {
    setStep(signal, { status: 'recording', levels: [] });
    await player.releaseAudio();
    const file = await recordClip(audioRecorder, {
      signal,
      onLevels: levels => setStep(signal, { status: 'recording', levels }),
    });
    await runTransfer({
      file,
      signal,
      sendFile: api.bpm.identifyClip,
      onChange: step => store.setState({ step }),
    });
    await file.dispose();
  }

  // Android reports the background during its permission prompt, so that step is not cancelled.
  foregroundMonitor.subscribe(isForeground => {
    if (!isForeground && store.getState().step.status === 'recording') {
      store.getState().cancelRecording();
    }
  });
  return store;
}
