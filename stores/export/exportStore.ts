import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { createUuid } from '../../domain/createUuid';
import { planExport } from '../../domain/export/planExport';
import { formatTempoTarget } from '../../domain/format/playlistText';
import { hasErrorCode } from '../../model/errors';
import {
  exportTrackSchema,
  type ApplePreview,
  type ExportJob,
} from '../../model/export';
import type { StreamingService } from '../../model/streamingService';
import type { AppServices } from '../../services/AppServices';
import type { SessionStore } from '../sessionStore';
import { StoredValue } from '../StoredValue';
import type { SyncedStores } from '../sync/SyncedStores';
import { createApplePreviewLoader } from './createApplePreviewLoader';
import { getConnectionsQuery, getJobQueryKey } from './exportQueries';
import {
  exportRecordSchema,
  getPlaylistKey,
  isRecordOfPlaylist,
  isSameVersion,
  type ExportPlaylist,
  type ExportRecord,
} from './exportRecord';

const MAX_RECORD_COUNT = 10;

export interface ExportState {
  /** The latest first. */
  records: ExportRecord[];
  /** The job that the export sheet shows now. */
  openJobId: string | null;
  /** Resolves to false when the user closes the browser. The first connected service becomes the default. */
  connectService(
    service: StreamingService,
    signal: AbortSignal,
  ): Promise<boolean>;
  disconnectService(service: StreamingService): Promise<void>;
  /** Every call for one version of a playlist and one `choice` names the same job, until that job is dismissed. */
  startJob(
    playlist: ExportPlaylist,
    choice: Pick<ExportRecord, 'service' | 'includesAllSongs'>,
  ): Promise<ExportJob>;
  /** Continues a failed job with the songs that it started with. */
  resumeJob(record: ExportRecord, playlist: ExportPlaylist): Promise<ExportJob>;
  stopWatchingJob(jobId: string): void;
  cancelJob(jobId: string): Promise<void>;
  dismissJob(job: ExportJob): void;
  loadApplePreview(songId: string): Promise<ApplePreview | null>;
}

export type ExportStore = StoreApi<ExportState>;

interface ExportDependencies extends Pick<SyncedStores, 'profile'> {
  queryClient: QueryClient;
  session: SessionStore;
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
    openJobId: null,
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

    startJob(playlist, choice) {
      const record = get().records.find(
        candidate =>
          isRecordOfPlaylist(candidate, playlist) &&
          isSameVersion(candidate, playlist) &&
          candidate.service === choice.service &&
          candidate.includesAllSongs === choice.includesAllSongs,
      ) ?? {
        ...choice,
        jobId: createUuid(),
        playlistId: playlist.id ?? null,
        playlistKey: getPlaylistKey(playlist),
        title: playlist.title,
        isShown: false,
        isWatched: false,
      };
      return sendJob(record, playlist);
    },

    resumeJob: sendJob,

    stopWatchingJob(jobId) {
      saveRecords(
        get().records.map(record =>
          record.jobId === jobId ? { ...record, isWatched: false } : record,
        ),
      );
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

  async function sendJob(
    record: ExportRecord,
    playlist: ExportPlaylist,
  ): Promise<ExportJob> {
    const { jobId, service } = record;
    const { tracks } = planExport(playlist, record);
    // Stored before the request, whose response can be lost.
    replaceRecord(jobId, record);
    try {
      const job = await exportService.startJob(service, {
        jobId,
        title: playlist.title,
        description: `${formatTempoTarget(playlist)}.`,
        tracks: tracks.map(track => exportTrackSchema.parse(track)),
      });
      await cacheJob(job);
      replaceRecord(jobId, {
        ...record,
        isShown: true,
        isWatched: job.status === 'running',
      });
      return job;
    } catch (error) {
      // The server deletes a job with its connection or its owner.
      if (hasErrorCode(error, 'not_connected', 'not_found')) {
        replaceRecord(jobId, null);
        await reloadConnections();
      }
      throw error;
    }
  }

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

  storedRecords.subscribeToExternalChanges(records =>
    store.setState({ records: records ?? [] }),
  );
  session.subscribe(({ user }, { user: previousUser }) => {
    if (user && !previousUser) {
      // This request moves the guest's connections and jobs to the account.
      queryClient.prefetchQuery(getConnectionsQuery(exportService));
    }
  });
  return store;
}
