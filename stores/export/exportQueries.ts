import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasErrorCode } from '../../model/errors';
import type { Connection, ExportJob } from '../../model/export';
import type { ExportService } from '../../services/ExportService';
import { useServices } from '../../services/ServicesContext';

const POLLING_INTERVAL_MS = 500;
const MAX_POLLING_INTERVAL_MS = 10_000;

export function getConnectionsQuery(exportService: ExportService): {
  queryKey: string[];
  queryFn(): Promise<Connection[]>;
} {
  return {
    queryKey: ['exportConnections'],
    queryFn: () => exportService.listConnections(),
  };
}

export function getJobQueryKey(jobId: string | undefined): unknown[] {
  return ['exportJob', jobId];
}

/** Reloads on each mount, because another device or the service itself can end a connection. */
export function useConnections(): UseQueryResult<Connection[]> {
  const { exportService } = useServices();
  return useQuery({
    ...getConnectionsQuery(exportService),
    staleTime: 0,
  });
}

/** Polls while the job runs. The data is null once the server has deleted the job. */
export function useExportJob(
  jobId: string | undefined,
): UseQueryResult<ExportJob | null> {
  const { exportService } = useServices();
  return useQuery({
    queryKey: getJobQueryKey(jobId),
    queryFn: jobId
      ? () => exportService.getJob(jobId).catch(ignoreMissingJob)
      : skipToken,
    refetchInterval: ({ state: { data: job } }) =>
      job?.status === 'running' &&
      Math.min(
        POLLING_INTERVAL_MS + (job.retryAfterS ?? 0) * 1000,
        MAX_POLLING_INTERVAL_MS,
      ),
  });
}

function ignoreMissingJob(error: unknown): null {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
  return null;
}
