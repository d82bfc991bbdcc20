import type { Database } from '../../database/Database';
import { getExpiryTime, NOW } from '../../database/timestamps';

/** Returns the remote song id of each cached key. Null is a cached miss. */
export async function findMatches(
  database: Database,
  keys: string[],
): Promise<Map<string, string | null>> {
  const rows = await database
    .selectFrom('exportMatches')
    .select(['key', 'remoteSongId'])
    .where('key', 'in', keys)
    .where('expiresAt', '>', NOW)
    .execute();
  return new Map(rows.map(({ key, remoteSongId }) => [key, remoteSongId]));
}

export async function upsertMatch(
  database: Database,
  key: string,
  remoteSongId: string | null,
  lifetimeS: number,
): Promise<void> {
  const values = { key, remoteSongId, expiresAt: getExpiryTime(lifetimeS) };
  await database
    .insertInto('exportMatches')
    .values(values)
    .onConflict(conflict => conflict.column('key').doUpdateSet(values))
    .execute();
}

export async function deleteMatch(
  database: Database,
  key: string,
): Promise<void> {
  await database.deleteFrom('exportMatches').where('key', '=', key).execute();
}
