import { createStore, type StoreApi } from 'zustand';
import { createUuid } from '../../domain/createUuid';
import type { Upload } from '../../model/upload';
import type { UploadableFile } from '../../services/api/postAudioFile';
import type { AppServices } from '../../services/AppServices';
import {
  IDLE_TRANSFER,
  isRetryableError,
  runTransfer,
  type Transfer,
} from './runTransfer';

interface QueuedTrack {
  id: string;
  file: UploadableFile;
  /** Replaces the measured tempo. */
  bpm?: number;
}

export interface RejectedTrack extends QueuedTrack {
  error: unknown;
}

export interface UploadQueueState {
  queuedTracks: QueuedTrack[];
  /** The state of the first queued track. The queue is paused while it is `failed`. */
  transfer: Transfer<Upload>;
  /** The tracks that failed because of their own content. */
  rejectedTracks: RejectedTrack[];
  /** Opens the file picker, and resolves when the files are queued. */
  pickTracks(): Promise<void>;
  resumeQueue(): Promise<void>;
  cancelQueue(): void;
  /** Queues a rejected track again with the user's tempo. */
  requeueTrack(track: RejectedTrack, bpm: number): void;
  dismissTrack(track: RejectedTrack): void;
}

export type UploadQueueStore = StoreApi<UploadQueueState>;

/** Keeps picked files as private songs, one at a time. No file is sent again unless the user asks. */
export function createUploadQueueStore(
  { api, filePicker }: Pick<AppServices, 'api' | 'filePicker'>,
  invalidateUploads: () => Promise<void>,
): UploadQueueStore {
  let controller = new AbortController();

  const store = createStore<UploadQueueState>((set, get) => ({
    queuedTracks: [],
    transfer: IDLE_TRANSFER,
    rejectedTracks: [],

    async pickTracks() {
      const files = await filePicker.pickFiles({
        kind: 'audio',
        allowMultiple: true,
      });
      if (files.length > 0) {
        enqueueTracks(files.map(file => ({ id: createUuid(), file })));
      }
    },

    async resumeQueue() {
      const [track] = get().queuedTracks;
      if (!track || get().transfer.status === 'sending') {
        return;
      }
      controller = new AbortController();
      await runTransfer({
        file: track.file,
        signal: controller.signal,
        sendFile: (file, options) =>
          api.uploads.createUpload(file, { ...options, bpm: track.bpm }),
        onChange: transfer => applyTransfer(track, transfer),
      });
    },

    cancelQueue() {
      controller.abort();
      get().queuedTracks.forEach(({ file }) => file.dispose());
      set({ queuedTracks: [], transfer: IDLE_TRANSFER });
      // The server may have stored the track before the cancellation reached it.
      invalidateUploads();
    },

    requeueTrack(track, bpm) {
      removeRejectedTrack(track);
      enqueueTracks([{ id: track.id, file: track.file, bpm }]);
    },

    dismissTrack(track) {
      removeRejectedTrack(track);
      track.file.dispose();
    },
  }));

  function enqueueTracks(tracks: QueuedTrack[]): void {
    store.setState(({ queuedTracks }) => ({
      queuedTracks: [...queuedTracks, ...tracks],
    }));
    store.getState().resumeQueue();
  }

  function applyTransfer(track: QueuedTrack, transfer: Transfer<Upload>): void {
    if (transfer.status === 'done') {
      track.file.dispose();
      invalidateUploads();
      advanceQueue();
    } else if (
      transfer.status === 'failed' &&
      !isRetryableError(transfer.error)
    ) {
      store.setState(({ rejectedTracks }) => ({
        rejectedTracks: [
          ...rejectedTracks,
          { ...track, error: transfer.error },
        ],
      }));
      advanceQueue();
    } else {
      store.setState({ transfer });
    }
  }

  function advanceQueue(): void {
    store.setState(({ queuedTracks }) => ({
      queuedTracks: queuedTracks.slice(1),
      transfer: IDLE_TRANSFER,
    }));
    store.getState().resumeQueue();
  }

  function removeRejectedTrack({ id }: RejectedTrack): void {
    store.setState(({ rejectedTracks }) => ({
      rejectedTracks: rejectedTracks.filter(track => track.id !== id),
    }));
  }

  return store;
}
