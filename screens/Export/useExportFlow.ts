import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { ExportJob } from '../../model/export';
import type { PublicPlaylist } from '../../model/playlist';
import type { StreamingService } from '../../model/streamingService';
import type { Track } from '../../model/track';
import { useExportJob } from '../../stores/export/exportQueries';
import { getPlaylistKey } from '../../stores/export/exportStore';
import { useStores } from '../../stores/StoresContext';
import { useAbortController } from '../../stores/useAbortController';

export interface ExportFlow {
  /** The playlist's job, which outlives the sheet. */
  job: ExportJob | null;
  isLoadingJob: boolean;
  /** The service whose page is open in the browser. */
  connectingService: StreamingService | null;
  isPending: boolean;
  error: unknown;
  startExport(service: StreamingService): void;
  connectAndExport(service: StreamingService): void;
  cancelConnection(): void;
  cancelJob(job: ExportJob): void;
  dismissJob(job: ExportJob): void;
}

export function useExportFlow(
  playlist: PublicPlaylist,
  tracks: Track[],
): ExportFlow {
  const store = useStore(useStores().streamingExport);
  const playlistKey = useMemo(() => getPlaylistKey(playlist), [playlist]);
  const jobQuery = useExportJob(
    store.records.find(
      record => record.isShown && record.playlistKey === playlistKey,
    )?.jobId,
  );
  const [connectingService, setConnectingService] =
    useState<StreamingService | null>(null);
  const { createSignal, abortTask } = useAbortController();
  const action = useMutation({
    mutationFn: (runAction: () => Promise<void>) => runAction(),
  });

  async function connectAndExport(service: StreamingService): Promise<void> {
    setConnectingService(service);
    const isConnected = await store
      .connectService(service, createSignal())
      .finally(() => setConnectingService(null));
    if (isConnected) {
      await store.startJob(service, playlist, tracks);
    }
  }

  const job = jobQuery.data ?? null;
  return {
    job,
    isLoadingJob: jobQuery.isLoading,
    connectingService,
    isPending: action.isPending,
    error: action.error ?? (job?.status === 'running' ? jobQuery.error : null),
    startExport: service =>
      action.mutate(() => store.startJob(service, playlist, tracks)),
    connectAndExport: service => action.mutate(() => connectAndExport(service)),
    cancelConnection: abortTask,
    cancelJob: ({ id }) => action.mutate(() => store.cancelJob(id)),
    dismissJob(dismissedJob) {
      action.reset();
      store.dismissJob(dismissedJob);
    },
  };
}
