import { sql, type RawBuilder } from 'kysely';
import type { Song } from '../../model/song';
import type { Database } from '../database/Database';
import type { SongsTable } from './CatalogTables';

/** The columns that `convertRowToSong` needs. */
export const SONG_COLUMNS = [
  'id',
  'ownerId',
  'recordingId',
  'isrc',
  'title',
  'artist',
  'artistIds',
  'workKey',
  'genres',
  'bpm',
  'verified',
  'popularity',
  'durationS',
  'explicit',
  'energy',
  'danceability',
  'valence',
  'acousticness',
  'isPlaylistEligible',
  'previewUrl',
  'audioUrl',
  'artUrl',
  'firstBeatS',
  'previewFirstBeatS',
] as const;

const WRITABLE_COLUMNS = [
  ...SONG_COLUMNS,
  'identityHash',
  'source',
  'hasExcludedContent',
  'searchName',
  'searchWords',
] as const;

/** Kysely's CamelCasePlugin renames identifiers, but not the keys inside a JSON parameter. */
const SQL_NAME_ENTRIES = WRITABLE_COLUMNS.map(
  column => [column, column.replace(/[A-Z]/g, '_$&').toLowerCase()] as const,
);

export type SongRow = Pick<SongsTable, (typeof SONG_COLUMNS)[number]>;

export function convertRowToSong({ ownerId, ...fields }: SongRow): Song {
  return { ...fields, isPrivate: ownerId !== null };
}

/** Returns songs in the order of `ids`, without unknown ids and other users' private songs. */
export async function findSongsByIds(
  database: Database,
  ids: string[],
  userId: string | null,
): Promise<Song[]> {
  if (ids.length === 0) {
    return [];
  }
  const rows = await database
    .selectFrom('songs')
    .select(SONG_COLUMNS)
    .where(sql<boolean>`id = ANY(${ids})`)
    .where(sql<boolean>`(owner_id IS NULL OR owner_id = ${userId})`)
    .orderBy(sql`array_position(${ids}::uuid[], id)`)
    .execute();
  return rows.map(convertRowToSong);
}

export async function findPrivateSongs(
  database: Database,
  userId: string,
): Promise<Song[]> {
  const rows = await database
    .selectFrom('songs')
    .select(SONG_COLUMNS)
    .where('ownerId', '=', userId)
    .execute();
  return rows.map(convertRowToSong);
}

export function findRowsByIdentityHashes(
  database: Database,
  identityHashes: string[],
): Promise<SongsTable[]> {
  return database
    .selectFrom('songs')
    .select(WRITABLE_COLUMNS)
    .where(
      sql<boolean>`identity_hash IN (SELECT unnest(${identityHashes}::text[]))`,
    )
    .execute();
}

/** Inserts each row, or replaces the row that has its id. */
export async function upsertSongRows(
  database: Database,
  rows: SongsTable[],
): Promise<void> {
  const columns = sql.join(WRITABLE_COLUMNS.map(column => sql.ref(column)));
  const newValues = sql.join(
    WRITABLE_COLUMNS.map(column => sql.ref(`excluded.${column}`)),
  );
  await sql`
    INSERT INTO songs (${columns})
    SELECT ${columns} FROM ${createRecordSet(rows)}
    ON CONFLICT (id) DO UPDATE SET (${columns}) = (${newValues})
  `.execute(database);
}

export function deleteSeedRows(database: Database): Promise<SongsTable[]> {
  return database
    .deleteFrom('songs')
    .where('source', '=', 'seed')
    .returning(WRITABLE_COLUMNS)
    .execute();
}

/** Makes other writers of shared songs wait until `transaction` ends. Readers do not wait. */
export async function lockSharedSongs(transaction: Database): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock('songs'::regclass::bigint)`.execute(
    transaction,
  );
}

/** Sends `rows` as one JSON parameter, because a statement takes at most 65,535 parameters. */
function createRecordSet(rows: SongsTable[]): RawBuilder<unknown> {
  const records = rows.map(row =>
    Object.fromEntries(
      SQL_NAME_ENTRIES.map(([column, sqlName]) => [sqlName, row[column]]),
    ),
  );
  return sql`json_populate_recordset(NULL::songs, ${JSON.stringify(records)})`;
}
