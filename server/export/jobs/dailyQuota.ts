/** All users share a service's daily quota. A job that stops for quota continues on a later day. */
import { incrementRequestCount } from '../../http/rateLimitRepository';
import type { DailyQuota, RequestKind } from '../providers/ExportProvider';
import { ProviderError } from '../providers/ProviderError';
import type { JobRun } from './JobRun';
import { reserveQuota } from './serviceLimitRepository';

/** The fraction of a day's searches and writes that one user or guest can use. */
const OWNER_QUOTA_FRACTION = 0.5;
/** Longer than any calendar day. */
const COUNTER_LIFETIME_S = 26 * 3600;

/** Counts one request of the job's owner. Throws `quota_exceeded` when it exceeds the owner's limit. */
export async function consumeOwnerQuota(
  { context, provider: { service, dailyQuota }, job }: JobRun,
  kind: RequestKind,
): Promise<void> {
  if (!dailyQuota) {
    return;
  }
  const { requestCount } = await incrementRequestCount(
    context.database,
    context.secrets.hashValue(
      `${service} ${kind} ${getQuotaDay(dailyQuota)} ${job.ownerId}`,
    ),
    COUNTER_LIFETIME_S,
  );
  const ownerLimit = getOwnerLimit(dailyQuota, kind);
  if (requestCount > ownerLimit) {
    throw new ProviderError(
      'quota_exceeded',
      `${kind} requestCount ${requestCount} exceeds ownerLimit ${ownerLimit}`,
    );
  }
}

/** Reserves the units of the job's writes for the day at once, so that other jobs cannot interrupt it. */
export async function reserveWriteUnits(
  { context, provider: { service, dailyQuota }, job }: JobRun,
  songCount: number,
): Promise<void> {
  if (!dailyQuota) {
    return;
  }
  const day = getQuotaDay(dailyQuota);
  if (job.progress.quotaDay === day) {
    return;
  }
  const unitCount = dailyQuota.estimateUnits(
    Math.min(songCount, getOwnerLimit(dailyQuota, 'write')),
  );
  const isReserved = await reserveQuota(
    context.database,
    { service, day, unitCount },
    dailyQuota.unitLimit,
  );
  if (!isReserved) {
    throw new ProviderError(
      'quota_exceeded',
      `unitCount ${unitCount} exceeds the remaining quota of ${day}`,
    );
  }
  job.progress.quotaDay = day;
}

function getOwnerLimit(
  { requestLimits }: DailyQuota,
  kind: RequestKind,
): number {
  return Math.ceil(requestLimits[kind] * OWNER_QUOTA_FRACTION);
}

function getQuotaDay({ timeZone }: DailyQuota): string {
  return new Date().toLocaleDateString('en-CA', { timeZone });
}
