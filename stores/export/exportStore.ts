import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { createUuid } from '../../domain/createUuid';
import { formatTempoTarget } from '../../domain/format/playlistText';
import { hasErrorCode } from '../../model/errors';
import {
  exportTrackSchema,
  type ApplePreview,
  type ExportJob,
} from '../../model/export';
import type { PublicPlaylist } from '../../model/playlist';
import {
  streamingServiceSchema,
  type StreamingService,
} from '../../model/streamingService';
import type { Track } from '../../model/track';
import type { AppServices } from '../../services/AppServices';
import type { SessionStore } from '../sessionStore';
import { StoredValue } from '../StoredValue';
import type { SyncedStores } from '../sync/SyncedStores';
import { createApplePreviewLoader } from './createApplePreviewLoader';
import { getConnectionsQuery, getJobQueryKey } from './exportQueries';

const MAX_RECORD_COUNT = 10;

const exportRecordSchema = z.object({
  playlistKey: z.string(),
  service: streamingServiceSchema,
  jobId: z.uuid(),
  /** False until the server accepts the job, and after the user leaves a job that can be resumed. */
  isShown: z.boolean(),
});
type ExportRecord = z.infer<typeof exportRecordSchema>;

export interface ExportState {
  /** The latest first. */
  records: ExportRecord[];
  /** Resolves to false when the user closes the browser. The first connected service becomes the default. */
  connectService(
    service: StreamingService,
    signal: AbortSignal,
  ): Promise<boolean>;
  disconnectService(service: StreamingService): Promise<void>;
  /** Every call for one playlist and service names the same job, until that job is dismissed. */
  startJob(
    service: StreamingService,
    playlist: PublicPlaylist,
    tracks: Track[],
  ): Promise<void>;
  cancelJob(jobId: string): Promise<void>;
  dismissJob(job: ExportJob): void;
  loadApplePreview(songId: string): Promise<ApplePreview | null>;
}

export type ExportStore = StoreApi<ExportState>;

interface ExportDependencies extends Pick<SyncedStores, 'profile'> {
  queryClient: QueryClient;
  session: SessionStore;
}

/** Identifies a playlist by its songs, because a shared playlist has no id. */
export function getPlaylistKey({ tracks }: PublicPlaylist): string {
  return tracks.map(({ songId }) => songId).join(' ');
}

export function createExportStore(
  {
    authBrowser,
    exportService,
    keyValueStore,
  }: Pick<AppServices, 'authBrowser' | 'exportService' | 'keyValueStore'>,
  { profile, queryClient, session }: ExportDependencies,
): ExportStore {
  const storedRecords = new StoredValue(
    keyValueStore,
    'exports',
    z.array(exportRecordSchema),
  );

  const store = createStore<ExportState>((_set, get) => ({
    records: storedRecords.readValue() ?? [],
    loadApplePreview: createApplePreviewLoader(exportService, queryClient),

    async connectService(service, signal) {
      const redemption = await authBrowser.runFlow(
        client => exportService.startConnection(service, client),
        signal,
        { requiresPopups: service === 'appleMusic' },
      );
      if (!redemption) {
        return false;
      }
      await exportService.redeemConnection(service, redemption);
      const { value, updateFields } = profile.getState();
      updateFields({ defaultExport: value.defaultExport ?? service });
      await reloadConnections();
      return true;
    },

    async disconnectService(service) {
      await exportService.removeConnection(service);
      saveRecords(get().records.filter(record => record.service !== service));
      await reloadConnections();
    },

    async startJob(service, playlist, tracks) {
      const playlistKey = getPlaylistKey(playlist);
      const record = get().records.find(
        candidate =>
          candidate.playlistKey === playlistKey &&
          candidate.service === service,
      ) ?? { playlistKey, service, jobId: createUuid(), isShown: false };
      // Stored before the request, whose response can be lost.
      replaceRecord(record.jobId, record);
      try {
        await cacheJob(
          await exportService.startJob(service, {
            jobId: record.jobId,
            title: playlist.title,
            description: `${formatTempoTarget(playlist)}.`,
            tracks: tracks.map(track => exportTrackSchema.parse(track)),
          }),
        );
      } catch (error) {
        // The connection or its owner is gone, and the job with it.
        if (hasErrorCode(error, 'not_connected', 'not_found')) {
          replaceRecord(record.jobId, null);
          await reloadConnections();
        }
        throw error;
      }
      replaceRecord(record.jobId, { ...record, isShown: true });
    },

    async cancelJob(jobId) {
      const job = await exportService.cancelJob(jobId);
      if (job.url === null) {
        replaceRecord(jobId, null);
      }
      await cacheJob(job);
    },

    dismissJob({ id, status, failure }) {
      const record = get().records.find(({ jobId }) => jobId === id);
      const isResumable =
        status === 'failed' &&
        failure !== 'no_matches' &&
        failure !== 'refused';
      replaceRecord(
        id,
        record && isResumable ? { ...record, isShown: false } : null,
      );
      reloadConnections();
    },
  }));

  function saveRecords(records: ExportRecord[]): void {
    store.setState({ records });
    storedRecords.writeValueIfPossible(records);
  }

  function replaceRecord(
    jobId: string,
    replacement: ExportRecord | null,
  ): void {
    const records = store
      .getState()
      .records.filter(record => record.jobId !== jobId);
    saveRecords(
      replacement
        ? [replacement, ...records].slice(0, MAX_RECORD_COUNT)
        : records,
    );
  }

  /** A poll that is in flight would otherwise overwrite `job` with an older state. */
  async function cacheJob(job: ExportJob): Promise<void> {
    const queryKey = getJobQueryKey(job.id);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, job);
  }

  function reloadConnections(): Promise<void> {
    return queryClient.invalidateQueries(getConnectionsQuery(exportService));
  }

  // A job belongs to the user or the guest who started it.
  session.subscribe(({ user }, { user: previousUser }) => {
    if (user?.id !== previousUser?.id) {
      saveRecords([]);
    }
    if (user && !previousUser) {
      // This request moves the guest's connections to the account.
      queryClient.prefetchQuery(getConnectionsQuery(exportService));
    }
  });
  return store;
}
