import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { planExport, type ExportPlan } from '../../domain/export/planExport';
import type { ExportJob } from '../../model/export';
import type { StreamingService } from '../../model/streamingService';
import { useExportJob } from '../../stores/export/exportQueries';
import {
  isRecordOfPlaylist,
  isSameVersion,
  type ExportPlaylist,
} from '../../stores/export/exportRecord';
import { useStores } from '../../stores/StoresContext';
import { useAbortController } from '../../stores/useAbortController';

export interface ExportFlow {
  /** The playlist's latest job, which outlives the sheet and edits to the playlist. */
  job: ExportJob | null;
  /** What `job` exports. Null when the playlist has been edited since. */
  jobPlan: ExportPlan | null;
  /** False while the sheet offers a new export in place of `job`. */
  isJobOpen: boolean;
  isLoadingJob: boolean;
  /** The service whose page is open in the browser. */
  connectingService: StreamingService | null;
  isPending: boolean;
  error: unknown;
  /** Resumes an open job, and otherwise starts a new one. */
  startExport(service: StreamingService): void;
  connectAndExport(service: StreamingService): void;
  cancelConnection(): void;
  openJob(job: ExportJob): void;
  cancelJob(job: ExportJob): void;
  dismissJob(job: ExportJob): void;
}

interface ExportFlowOptions {
  includesAllSongs: boolean;
  initialJobId?: string;
  /** Opens an earlier job that failed, or that exported this version. A running job always opens. */
  opensEarlierJob: boolean;
}

export function useExportFlow(
  playlist: ExportPlaylist,
  { includesAllSongs, initialJobId, opensEarlierJob }: ExportFlowOptions,
): ExportFlow {
  const { streamingExport } = useStores();
  const store = useStore(streamingExport);
  const record = store.records.find(
    candidate => candidate.isShown && isRecordOfPlaylist(candidate, playlist),
  );
  const jobQuery = useExportJob(record?.jobId);
  const job = jobQuery.data ?? null;
  const jobPlan = useMemo(
    () =>
      record && isSameVersion(record, playlist)
        ? planExport(playlist, record)
        : null,
    [playlist, record],
  );
  const [connectingService, setConnectingService] =
    useState<StreamingService | null>(null);
  const [selectedJobId, setSelectedJobId] = useState(initialJobId);
  const { createSignal, abortTask } = useAbortController();
  const action = useMutation({
    mutationFn: (runAction: () => Promise<void>) => runAction(),
  });

  function shouldOpenJob({ id, status }: ExportJob): boolean {
    if (id === selectedJobId || status === 'running') {
      return true;
    }
    return opensEarlierJob && (status === 'failed' || jobPlan !== null);
  }

  const openJobId = job && shouldOpenJob(job) ? job.id : null;
  useEffect(() => {
    if (openJobId !== null) {
      // A job that opened because it was running stays open when it ends.
      setSelectedJobId(openJobId);
    }
    streamingExport.setState({ openJobId });
    return () => streamingExport.setState({ openJobId: null });
  }, [openJobId, streamingExport]);

  async function startExport(service: StreamingService): Promise<void> {
    if (record && openJobId !== null) {
      await store.resumeJob(record, playlist);
      return;
    }
    if (job) {
      store.dismissJob(job);
    }
    const { id } = await store.startJob(playlist, {
      service,
      includesAllSongs,
    });
    setSelectedJobId(id);
  }

  async function connectAndExport(service: StreamingService): Promise<void> {
    setConnectingService(service);
    const isConnected = await store
      .connectService(service, createSignal())
      .finally(() => setConnectingService(null));
    if (isConnected) {
      await startExport(service);
    }
  }

  return {
    job,
    jobPlan,
    isJobOpen: openJobId !== null,
    isLoadingJob: jobQuery.isLoading,
    connectingService,
    isPending: action.isPending,
    error: action.error ?? (job?.status === 'running' ? jobQuery.error : null),
    startExport: service => action.mutate(() => startExport(service)),
    connectAndExport: service => action.mutate(() => connectAndExport(service)),
    cancelConnection: abortTask,
    openJob: ({ id }) => setSelectedJobId(id),
    cancelJob: ({ id }) => action.mutate(() => store.cancelJob(id)),
    dismissJob(dismissedJob) {
      action.reset();
      store.dismissJob(dismissedJob);
    },
  };
}
