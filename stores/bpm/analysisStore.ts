import { createStore, type StoreApi } from 'zustand';
import type { TempoAnalysis } from '../../model/bpm';
import type { Song } from '../../model/song';
import type { Upload } from '../../model/upload';
import type { AppServices } from '../../services/AppServices';
import type { PickedFile } from '../../services/FilePicker';
import { IDLE_TRANSFER, runTransfer, type Transfer } from './runTransfer';

export interface AnalysisState {
  /** Held until the next reset, because the server discards what it analyzes. */
  file: PickedFile | null;
  analysis: Transfer<TempoAnalysis>;
  /** The multiple of the measured tempo that the user selected: 0.5, 1 or 2. */
  factor: number;
  /** The request that keeps `file` as a private song. */
  upload: Transfer<Upload>;
  /** Why the kept song does not have the tempo that was selected afterwards. */
  correctionError: unknown;
  /** Opens the file picker and analyzes the file. Closing the picker changes nothing. */
  pickTrack(): Promise<void>;
  analyzeTrack(): Promise<void>;
  /** Also corrects the tempo of the song, if it is kept. */
  selectFactor(factor: number): Promise<void>;
  /** Keeps `file` at the selected tempo. */
  keepTrack(): Promise<void>;
  /** Cancels `upload`, or dismisses its outcome. */
  resetUpload(): void;
  /** Cancels any request and disposes of `file`. */
  resetAnalysis(): void;
}

export type AnalysisStore = StoreApi<AnalysisState>;

interface UploadListeners {
  applyCorrection(song: Song): void;
  invalidateUploads(): Promise<void>;
}

const INITIAL_STATE = {
  file: null,
  analysis: IDLE_TRANSFER,
  factor: 1,
  upload: IDLE_TRANSFER,
  correctionError: null,
};

export function createAnalysisStore(
  { api, filePicker }: Pick<AppServices, 'api' | 'filePicker'>,
  { applyCorrection, invalidateUploads }: UploadListeners,
): AnalysisStore {
  let controller = new AbortController();
  /** Corrections are sent one at a time, so that the last selection is stored last. */
  let lastCorrection = Promise.resolve();

  function createSignal(): AbortSignal {
    controller.abort();
    controller = new AbortController();
    return controller.signal;
  }

  const store = createStore<AnalysisState>((set, get) => ({
    ...INITIAL_STATE,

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

    selectFactor(factor) {
      set({ factor, correctionError: null });
      lastCorrection = lastCorrection.then(correctKeptSong);
      return lastCorrection;
    },

    async keepTrack() {
      const { file, analysis, factor } = get();
      if (!file || analysis.status !== 'done') {
        return;
      }
      const bpm = factor === 1 ? undefined : analysis.result.bpm * factor;
      await runTransfer({
        file,
        signal: createSignal(),
        sendFile: (track, options) =>
          api.uploads.createUpload(track, { ...options, bpm }),
        onChange: upload => set({ upload }),
      });
      const { upload } = get();
      if (upload.status === 'done') {
        // Keeping a file again at another tempo corrects its song.
        applyCorrection(upload.result.song);
      }
      if (get().factor !== factor) {
        await get().selectFactor(get().factor);
      }
      // The server may have stored the track before a cancellation reached it.
      await invalidateUploads();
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
      set(INITIAL_STATE);
    },
  }));

  async function correctKeptSong(): Promise<void> {
    const { analysis, factor, upload } = store.getState();
    if (analysis.status !== 'done' || upload.status !== 'done') {
      return;
    }
    let outcome: Partial<AnalysisState>;
    try {
      const result = await api.uploads.correctUpload(upload.result.song.id, {
        bpm: analysis.result.bpm * factor,
      });
      applyCorrection(result.song);
      invalidateUploads();
      outcome = { upload: { status: 'done', result }, correctionError: null };
    } catch (correctionError) {
      outcome = { correctionError };
    }
    // The user may have picked another file during the request.
    if (store.getState().upload === upload) {
      store.setState(outcome);
    }
  }

  return store;
}
