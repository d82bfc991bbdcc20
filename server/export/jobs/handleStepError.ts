import { replaceCredentials } from '../connections/credentialService';
import type { Credentials } from '../providers/ExportProvider';
import { getErrorKind, ProviderError } from '../providers/ProviderError';
import { markJobFailed, type JobRun } from './JobRun';
import { pauseService } from './serviceLimitRepository';

/** With the exponential backoff, a job fails after about a minute without progress. */
export const MAX_ERROR_COUNT = 7;

/** Refreshes the token, schedules a retry or fails the job, according to the kind of `error`. */
export async function handleStepError(
  run: JobRun,
  error: unknown,
): Promise<void> {
  const { context, job } = run;
  const kind = getErrorKind(error);
  job.errorCount += 1;
  if (kind !== 'token_rejected') {
    context.logger.warn(
      { err: error, kind, service: job.service },
      'export step failed',
    );
  }

  switch (kind) {
    case 'token_rejected':
      return job.errorCount < MAX_ERROR_COUNT
        ? refreshAccessToken(run)
        : markJobFailed(job, 'expired');
    case 'expired':
      return renewCredentials(run, async () => null);
    case 'refused':
    case 'quota_exceeded':
      return markJobFailed(job, kind);
    case 'rate_limited':
      return scheduleRetry(run, 'rate_limited', error);
    case 'not_found':
      // A new playlist can be missing temporarily. One that stays missing was deleted by the user.
      if (job.errorCount >= MAX_ERROR_COUNT) {
        job.progress.playlist = null;
        job.progress.addedCount = 0;
        job.progress.isWriteUnconfirmed = false;
      }
      return scheduleRetry(run, 'unavailable', error);
    default:
      return scheduleRetry(run, 'unavailable', error);
  }
}

async function refreshAccessToken(run: JobRun): Promise<void> {
  const { provider, credentials } = run;
  try {
    await renewCredentials(
      run,
      async () => provider.refreshCredentials?.(credentials) ?? null,
    );
  } catch (error) {
    await handleStepError(run, error);
  }
}

async function renewCredentials(
  run: JobRun,
  getReplacement: () => Promise<Credentials | null>,
): Promise<void> {
  const credentials = await replaceCredentials(
    run.context,
    run.job,
    run.credentials,
    getReplacement,
  );
  if (credentials) {
    run.credentials = credentials;
  } else {
    markJobFailed(run.job, 'expired');
  }
}

async function scheduleRetry(
  { context, job }: JobRun,
  failure: 'rate_limited' | 'unavailable',
  error: unknown,
): Promise<void> {
  if (error instanceof ProviderError && error.retryAfterS !== null) {
    await pauseService(context.database, job.service, error.retryAfterS);
  }
  if (job.errorCount >= MAX_ERROR_COUNT) {
    markJobFailed(job, failure);
  } else {
    job.failure = failure;
    job.delayS = Math.max(job.delayS, 2 ** (job.errorCount - 1));
  }
}
