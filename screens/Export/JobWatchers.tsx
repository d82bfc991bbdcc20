import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { ExportJob } from '../../model/export';
import { useExportJob } from '../../stores/export/exportQueries';
import type { ExportRecord } from '../../stores/export/exportRecord';
import { useStores } from '../../stores/StoresContext';

interface JobWatchersProps {
  /** Called once for each job that completes or fails while the export sheet does not show it. */
  onJobEnd(job: ExportJob, record: ExportRecord): void;
}

/** Polls every running job, also after a restart. It renders nothing. */
export function JobWatchers({ onJobEnd }: JobWatchersProps): ReactElement[] {
  const records = useStore(useStores().streamingExport, state => state.records);
  return records
    .filter(record => record.isWatched)
    .map(record => (
      <JobWatcher key={record.jobId} record={record} onJobEnd={onJobEnd} />
    ));
}

function JobWatcher({
  record,
  onJobEnd,
}: JobWatchersProps & { record: ExportRecord }): null {
  const { streamingExport } = useStores();
  const job = useExportJob(record.jobId).data;
  useEffect(() => {
    if (job === undefined || job?.status === 'running') {
      return;
    }
    const { openJobId, stopWatchingJob } = streamingExport.getState();
    stopWatchingJob(record.jobId);
    if (job && job.status !== 'cancelled' && job.id !== openJobId) {
      onJobEnd(job, record);
    }
  }, [job, onJobEnd, record, streamingExport]);
  return null;
}
