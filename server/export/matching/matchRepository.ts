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

export interface CacheEntry {
  key: string;
  remoteSongId: string | null;
  lifetimeS: number;
}

/** The keys of `entries` must be distinct. */
export async function upsertMatches(
  database: Database,
  entries: CacheEntry[],
): Promise<void> {
  if (entries.length === 0) {
    return;
  }
  // Concurrent upserts deadlock unless they lock their rows in the same order.
  const rows = entries
    .map(({ lifetimeS, ...row }) => ({
      ...row,
      expiresAt: getExpiryTime(lifetimeS),
    }))
    .sort((first, second) => first.key.localeCompare(second.key));
  await database
    .insertInto('exportMatches')
    .values(rows)
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet(({ ref }) => ({
        remoteSongId: ref('excluded.remoteSongId'),
        expiresAt: ref('excluded.expiresAt'),
      })),
    )
    .execute();
}

export async function deleteMatch(
  database: Database,
  key: string,
): Promise<void> {
  await database.deleteFrom('exportMatches').where('key', '=', key).execute();
}
