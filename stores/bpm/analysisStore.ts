import { createStore, type StoreApi } from 'zustand';
import type { TempoAnalysis } from '../../model/bpm';
import type { Upload } from '../../model/upload';
import type { AudioFile } from '../../services/api/postAudioFile';
import type { AppServices } from '../../services/AppServices';
import { IDLE_TRANSFER, runTransfer, type Transfer } from './runTransfer';

export interface AnalysisState {
  /** Held until the next reset, because the server discards what it analyzes. */
  file: AudioFile | null;
  analysis: Transfer<TempoAnalysis>;
  /** The request that keeps `file` as a private song. */
  upload: Transfer<Upload>;
  /** Opens the file picker and analyzes the file. Closing the picker changes nothing. */
  pickTrack(): Promise<void>;
  analyzeTrack(): Promise<void>;
  /** `bpm` replaces the measured tempo. */
  keepTrack(bpm?: number): Promise<void>;
  /** Cancels `upload`, or dismisses its outcome. */
  resetUpload(): void;
  /** Cancels any request and disposes of `file`. */
  resetAnalysis(): void;
}

export type AnalysisStore = StoreApi<AnalysisState>;

export function createAnalysisStore(
  { api, filePicker }: Pick<AppServices, 'api' | 'filePicker'>,
  onUploadsChange: () => Promise<void>,
): AnalysisStore {
  let controller = new AbortController();

  function createSignal(): AbortSignal {
    controller.abort();
    controller = new AbortController();
    return controller.signal;
  }

  return createStore<AnalysisState>((set, get) => ({
    file: null,
    analysis: IDLE_TRANSFER,
    upload: IDLE_TRANSFER,

    async pickTrack() {
      try {
        const [file] = await filePicker.pickFiles({ kind: 'audio' });
        if (file) {
          get().resetAnalysis();
          set({ file });
          await get().analyzeTrack();
        }
      } catch (error) {
        get().resetAnalysis();
        set({ analysis: { status: 'failed', error } });
      }
    },

    async analyzeTrack() {
      const { file } = get();
      if (file) {
        await runTransfer({
          file,
          signal: createSignal(),
          sendFile: api.bpm.analyzeTrack,
          onChange: analysis => set({ analysis }),
        });
      }
    },

    async keepTrack(bpm) {
      const { file } = get();
      if (file) {
        await runTransfer({
          file,
          signal: createSignal(),
          sendFile: (track, options) =>
            api.uploads.createUpload(track, { ...options, bpm }),
          onChange: upload => set({ upload }),
        });
        // The server may have stored the track before a cancellation reached it.
        await onUploadsChange();
      }
    },

    resetUpload() {
      if (get().upload.status === 'sending') {
        controller.abort();
      }
      set({ upload: IDLE_TRANSFER });
    },

    resetAnalysis() {
      controller.abort();
      get().file?.dispose();
      set({ file: null, analysis: IDLE_TRANSFER, upload: IDLE_TRANSFER });
    },
  }));
}
