import { sql } from 'kysely';
import { runUserTransaction } from '../auth/runUserTransaction';
import type { Database } from '../database/Database';
import { getExpiryTime } from '../database/timestamps';
import type { MutationOutcome } from './SyncTables';

/** A later repeat has a stale `baseRevision`, so at worst it adds a conflict copy. */
const MUTATION_LIFETIME_S = 180 * 24 * 3600;

/** Runs `write` as a user transaction, unless `mutationId` has run before. Returns the first outcome. */
export function runMutation(
  database: Database,
  userId: string,
  mutationId: string,
  write: (transaction: Database) => Promise<MutationOutcome>,
): Promise<MutationOutcome> {
  return runUserTransaction(database, userId, async transaction => {
    const storedOutcome = await transaction
      .selectFrom('mutations')
      .select(['acceptedRevision', 'conflictCopyId'])
      .where('userId', '=', userId)
      .where('id', '=', mutationId)
      .executeTakeFirst();
    if (storedOutcome) {
      return storedOutcome;
    }
    const outcome = await write(transaction);
    await transaction
      .insertInto('mutations')
      .values({
        userId,
        id: mutationId,
        ...outcome,
        expiresAt: getExpiryTime(MUTATION_LIFETIME_S),
      })
      .execute();
    return outcome;
  });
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
