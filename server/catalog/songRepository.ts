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
  'year',
  'beatsPerBar',
  'beatDivision',
  'explicit',
  'isRated',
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

const SQL_TYPE_BY_COLUMN = {
  id: 'uuid',
  ownerId: 'uuid',
  identityHash: 'text',
  source: 'text',
  recordingId: 'text',
  isrc: 'text',
  title: 'text',
  artist: 'text',
  artistIds: 'text[]',
  workKey: 'text',
  genres: 'text[]',
  labels: 'jsonb',
  bpm: 'real',
  verified: 'boolean',
  popularity: 'smallint',
  durationS: 'integer',
  year: 'smallint',
  beatsPerBar: 'smallint',
  beatDivision: 'smallint',
  explicit: 'boolean',
  isRated: 'boolean',
  energy: 'real',
  danceability: 'real',
  valence: 'real',
  acousticness: 'real',
  hasExcludedContent: 'boolean',
  isPlaylistEligible: 'boolean',
  previewUrl: 'text',
  audioUrl: 'text',
  artUrl: 'text',
  firstBeatS: 'real',
  previewFirstBeatS: 'real',
  searchName: 'text',
  searchWords: 'text[]',
  corrections: 'jsonb',
};
const WRITABLE_COLUMNS = Object.keys(
  SQL_TYPE_BY_COLUMN,
) as (keyof typeof SQL_TYPE_BY_COLUMN)[];

export type SongRow = Pick<SongsTable, (typeof SONG_COLUMNS)[number]>;

export function convertRowToSong({ ownerId, ...fields }: SongRow): Song {
  return { ...fields, isPrivate: ownerId !== null };
}

/** The condition on `owner_id` that admits the shared songs and the private songs of `userId`. */
export function isVisibleToUser(userId: string | null): RawBuilder<boolean> {
  return sql`(owner_id IS NULL OR owner_id = ${userId})`;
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
    .where(isVisibleToUser(userId))
    .execute();
  // ORDER BY array_position would be quadratic, and a page of playlists has thousands of ids.
  const songsById = new Map(rows.map(row => [row.id, convertRowToSong(row)]));
  const distinctIds = new Set(ids.map(id => id.toLowerCase()));
  return [...distinctIds].flatMap(id => songsById.get(id) ?? []);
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

export function findSharedRow(
  database: Database,
  id: string,
): Promise<SongsTable | undefined> {
  return database
    .selectFrom('songs')
    .select(WRITABLE_COLUMNS)
    .where('id', '=', id)
    .where('ownerId', 'is', null)
    .executeTakeFirst();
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
    SELECT * FROM ${createRecordSet(rows)}
    ON CONFLICT (id) DO UPDATE SET (${columns}) = (${newValues})
  `.execute(database);
}

/** Returns false when there were none. */
export async function deleteSeedRows(database: Database): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('songs')
    .where('source', '=', 'seed')
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** Makes other writers of shared songs wait until `transaction` ends. Readers do not wait. */
export async function lockSharedSongs(transaction: Database): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock('songs'::regclass::bigint)`.execute(
    transaction,
  );
}

/** Sends `rows` as one JSON parameter, because a statement takes at most 65,535 parameters. */
function createRecordSet(rows: SongsTable[]): RawBuilder<unknown> {
  const definitions = WRITABLE_COLUMNS.map(column =>
    sql.raw(`"${column}" ${SQL_TYPE_BY_COLUMN[column]}`),
  );
  return sql`json_to_recordset(${JSON.stringify(rows)}) AS (${sql.join(definitions)})`;
}
