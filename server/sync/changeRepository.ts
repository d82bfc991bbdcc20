import { sql } from 'kysely';
import type { MutationOutcome } from '../../domain/sync/AccountTables';
import type { Database } from '../database/Database';
import { getExpiryTime } from '../database/timestamps';

/** A later repeat has a stale `baseRevision`, so at worst it adds a conflict copy. */
const MUTATION_LIFETIME_S = 180 * 24 * 3600;

/**
 * Returns a value that changes with every kind of restore. Loading a dump gives the table a new
 * file. A file-level restore, a point-in-time recovery and a failover change the start time.
 */
export async function findEpoch(database: Database): Promise<string> {
  const { rows } = await sql<{ epoch: string }>`
    SELECT left(md5(
      pg_relation_filepath('playlists') || ' ' || extract(epoch FROM pg_postmaster_start_time())
    ), 12) AS epoch
  `.execute(database);
  return rows[0].epoch;
}

export async function findOutcome(
  database: Database,
  userId: string,
  mutationId: string,
): Promise<MutationOutcome | null> {
  const row = await database
    .selectFrom('mutations')
    .select(['acceptedRevision', 'conflictCopyId'])
    .where('userId', '=', userId)
    .where('id', '=', mutationId)
    .executeTakeFirst();
  return row ?? null;
}

export async function saveOutcome(
  transaction: Database,
  userId: string,
  mutationId: string,
  outcome: MutationOutcome,
): Promise<void> {
  await transaction
    .insertInto('mutations')
    .values({
      userId,
      id: mutationId,
      ...outcome,
      expiresAt: getExpiryTime(MUTATION_LIFETIME_S),
    })
    .execute();
}

export async function allocateChangeNumber(
  transaction: Database,
  userId: string,
): Promise<number> {
  const { changeNumber } = await transaction
    .insertInto('changeCounters')
    .values({ userId, changeNumber: 1 })
    .onConflict(conflict =>
      conflict.column('userId').doUpdateSet({
        changeNumber: sql`change_counters.change_number + 1`,
      }),
    )
    .returning('changeNumber')
    .executeTakeFirstOrThrow();
  return changeNumber;
}

/** Every change up to the returned number is committed. */
export async function findLatestChangeNumber(
  database: Database,
  userId: string,
): Promise<number> {
  const row = await database
    .selectFrom('changeCounters')
    .select('changeNumber')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.changeNumber ?? 0;
}

/** The change numbers above `afterNumber`, up to and including `lastNumber`. */
export interface ChangeRange {
  afterNumber: number;
  lastNumber: number;
}

interface ChangeSize {
  changeNumber: number;
  sizeBytes: number;
}

/** Returns the sizes of the first `limit` playlists and records in `range`. */
export async function findChangeSizes(
  database: Database,
  userId: string,
  { afterNumber, lastNumber }: ChangeRange,
  limit: number,
): Promise<ChangeSize[]> {
  const { rows } = await sql<ChangeSize>`
    SELECT change_number, size_bytes
    FROM (
      SELECT user_id, change_number, size_bytes FROM playlists
      UNION ALL
      SELECT user_id, change_number, size_bytes FROM records
    ) AS changes
    WHERE user_id = ${userId} AND change_number > ${afterNumber} AND change_number <= ${lastNumber}
    ORDER BY change_number
    LIMIT ${limit}
  `.execute(database);
  return rows;
}
