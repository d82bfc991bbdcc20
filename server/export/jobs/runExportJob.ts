import type { ServerContext } from '../../ServerContext';
import { loadCredentials } from '../connections/credentialService';
import { findProvider } from '../findProvider';
import {
  cleanUpCancelledJob,
  deleteEmptyPlaylist,
} from './deleteEmptyPlaylist';
import { handleStepError } from './handleStepError';
import { claimJob, updateClaimedJob } from './jobRepository';
import { markJobFailed, type JobRun } from './JobRun';
import { runNextStep } from './runNextStep';

/**
 * Advances a job until it ends, it has to wait, or `signal` aborts; the current step always finishes.
 * Returns the delay in seconds before the next run, or null when the job needs none.
 */
export async function runExportJob(
  context: ServerContext,
  jobId: string,
  signal: AbortSignal,
): Promise<number | null> {
  const job = await claimJob(context.database, jobId);
  if (!job) {
    return null;
  }
  const provider = findProvider(context, job.service);
  const credentials = await loadCredentials(context, job);
  if (!provider || !credentials) {
    markJobFailed(job, provider ? 'expired' : 'unavailable');
    await updateClaimedJob(context.database, job);
    return null;
  }

  const run: JobRun = { context, provider, credentials, job };
  while (job.delayS === 0 && !signal.aborted) {
    try {
      await runNextStep(run);
    } catch (error) {
      await handleStepError(run, error);
    }
    if (job.status === 'failed') {
      await deleteEmptyPlaylist(context, job);
    }
    const delayS = await updateClaimedJob(context.database, job);
    if (delayS === null) {
      await cleanUpCancelledJob(context, job);
      return null;
    }
    if (job.status !== 'running') {
      return null;
    }
    job.delayS = delayS;
  }
  return job.delayS;
}
