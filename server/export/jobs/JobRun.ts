import type { ExportFailure } from '../../../model/export';
import type { ServerContext } from '../../ServerContext';
import type { Credentials, ExportProvider } from '../providers/ExportProvider';
import type { JobRow } from './jobRepository';

/** One time slice of a job. Steps change `job` in memory, and the run stores it after each step. */
export interface JobRun {
  context: ServerContext;
  provider: ExportProvider;
  credentials: Credentials;
  job: JobRow;
}

export function markJobFailed(job: JobRow, failure: ExportFailure): void {
  job.status = 'failed';
  job.failure = failure;
}
