import { sql, type Selectable } from 'kysely';
import type { Database } from '../../database/Database';
import { getExpiryTime } from '../../database/timestamps';
import type { ExportTables, JobProgress } from '../ExportTables';

/** Counted from the latest start. Long enough to continue after a daily quota resets. */
const JOB_LIFETIME_S = 3 * 24 * 3600;

const INITIAL_PROGRESS: JobProgress = {
  remoteSongIds: [],
  playlist: null,
  addedCount: 0,
  isWriteUnconfirmed: false,
  quotaDay: null,
};

export interface JobRow extends Selectable<ExportTables['exportJobs']> {
  /** The time until both `resumeAt` and any pause of the service have passed. */
  delayS: number;
  isServicePaused: boolean;
}

type NewJob = Pick<
  JobRow,
  'id' | 'ownerId' | 'service' | 'title' | 'description' | 'tracks'
>;

const PAUSE_END = sql`(SELECT expires_at FROM export_pauses WHERE service = export_jobs.service)`;
const DELAY_S =
  sql<number>`extract(epoch FROM greatest(now(), resume_at, ${PAUSE_END}) - now())::float`.as(
    'delayS',
  );
const IS_SERVICE_PAUSED = sql<boolean>`(${PAUSE_END} > now()) IS TRUE`.as(
  'isServicePaused',
);

/** Inserts `job`, or resumes it if its owner's earlier attempt failed. Returns whether it needs a run. */
export async function insertOrResumeJob(
  database: Database,
  job: NewJob,
): Promise<boolean> {
  const expiresAt = getExpiryTime(JOB_LIFETIME_S);
  const row = await database
    .insertInto('exportJobs')
    .values({
      ...job,
      tracks: JSON.stringify(job.tracks),
      progress: JSON.stringify(INITIAL_PROGRESS),
      expiresAt,
    })
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet({
          status: 'running',
          failure: null,
          errorCount: 0,
          expiresAt,
        })
        .where('exportJobs.status', '=', 'failed')
        .where('exportJobs.ownerId', '=', job.ownerId)
        .where('exportJobs.service', '=', job.service),
    )
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export function findJob(
  database: Database,
  ownerId: string,
  jobId: string,
): Promise<JobRow | undefined> {
  return database
    .selectFrom('exportJobs')
    .selectAll()
    .select([DELAY_S, IS_SERVICE_PAUSED])
    .where('id', '=', jobId)
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
}

/** Gives a running job a new `runId`, which stops any earlier run at its next update. */
export function claimJob(
  database: Database,
  jobId: string,
): Promise<JobRow | undefined> {
  return database
    .updateTable('exportJobs')
    .set({ runId: sql`gen_random_uuid()` })
    .where('id', '=', jobId)
    .where('status', '=', 'running')
    .returningAll()
    .returning([DELAY_S, IS_SERVICE_PAUSED])
    .executeTakeFirst();
}

/**
 * Stores the state of a run, and returns `job.delayS` extended by any pause of the service.
 * Returns null when the job was cancelled, deleted or claimed by another run.
 */
export async function updateClaimedJob(
  database: Database,
  job: JobRow,
): Promise<number | null> {
  const row = await database
    .updateTable('exportJobs')
    .set({
      status: job.status,
      failure: job.failure,
      progress: JSON.stringify(job.progress),
      errorCount: job.errorCount,
      resumeAt: getExpiryTime(job.delayS),
    })
    .where('id', '=', job.id)
    .where('runId', '=', job.runId)
    .where('status', '=', 'running')
    .returning(DELAY_S)
    .executeTakeFirst();
  return row?.delayS ?? null;
}

export async function updateJobProgress(
  database: Database,
  { id, progress }: JobRow,
): Promise<void> {
  await database
    .updateTable('exportJobs')
    .set({ progress: JSON.stringify(progress) })
    .where('id', '=', id)
    .execute();
}

/** Returns undefined for a job that is missing, completed or already cancelled. */
export function markJobCancelled(
  database: Database,
  ownerId: string,
  jobId: string,
): Promise<JobRow | undefined> {
  return database
    .updateTable('exportJobs')
    .set({ status: 'cancelled', failure: null })
    .where('id', '=', jobId)
    .where('ownerId', '=', ownerId)
    .where('status', 'in', ['running', 'failed'])
    .returningAll()
    .returning([DELAY_S, IS_SERVICE_PAUSED])
    .executeTakeFirst();
}

export async function findExplicitFlags(
  database: Database,
  songIds: string[],
): Promise<Map<string, boolean>> {
  const rows = await database
    .selectFrom('songs')
    .select(['id', 'explicit'])
    .where('id', 'in', songIds)
    .execute();
  return new Map(rows.map(({ id, explicit }) => [id, explicit]));
}
