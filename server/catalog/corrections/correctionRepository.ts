import { sql } from 'kysely';
import type { Database } from '../../database/Database';
import type { SongsTable } from '../CatalogTables';

/** Deletes a song and records its identity. Returns the hash of its audio file, if it has one. */
export async function replaceSongWithRemoval(
  transaction: Database,
  { id, identityHash }: SongsTable,
): Promise<string | null> {
  const audioFile = await transaction
    .selectFrom('audioFiles')
    .select('contentHash')
    .where('songId', '=', id)
    .executeTakeFirst();
  await transaction.deleteFrom('songs').where('id', '=', id).execute();
  await transaction
    .insertInto('removedSongs')
    .values({ id, identityHash })
    .execute();
  return audioFile?.contentHash ?? null;
}

/** Returns false when no song with `id` was removed. */
export async function deleteRemoval(
  database: Database,
  id: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('removedSongs')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function findRemovedIdentityHashes(
  database: Database,
  identityHashes: string[],
): Promise<Set<string | null>> {
  const rows = await database
    .selectFrom('removedSongs')
    .select('identityHash')
    .where(sql<boolean>`identity_hash = ANY(${identityHashes})`)
    .execute();
  return new Set(rows.map(row => row.identityHash));
}
