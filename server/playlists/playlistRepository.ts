import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { StoredPlaylist } from '../../domain/sync/AccountTables';
import type { PlaylistVersion } from '../../domain/sync/createVersionsResponse';
import type { ChangedPlaylist } from '../../domain/sync/selectChangePage';
import { playlistSchema, type Playlist } from '../../model/playlist';
import type { Database, Tables } from '../database/Database';
import {
  allocateChangeNumber,
  type ChangeRange,
} from '../sync/changeRepository';

type PlaylistRow = Selectable<Tables['playlists']>;

/** Parsing supplies the defaults of fields that are newer than the row. */
const contentSchema = z.compile(playlistSchema.nullable());

/** Returns null for an id that the user has never stored. */
export async function findPlaylistChange(
  database: Database,
  userId: string,
  id: string,
): Promise<ChangedPlaylist | null> {
  const row = await selectUserRows(database, userId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row ? convertToChange(row) : null;
}

export function findPlaylistVersions(
  database: Database,
  userId: string,
): Promise<PlaylistVersion[]> {
  return database
    .selectFrom('playlists')
    .select(['id', 'revision', 'vector'])
    .where('userId', '=', userId)
    .execute();
}

export async function findSharedPlaylist(
  database: Database,
  shareId: string,
): Promise<Playlist | null> {
  const row = await database
    .selectFrom('playlists')
    .selectAll()
    .where('shareId', '=', shareId)
    .executeTakeFirst();
  return row ? convertToChange(row).playlist : null;
}

/** Returns the sizes of up to `limit` playlists in id order, starting after `afterId`. */
export function findPlaylistSizes(
  database: Database,
  userId: string,
  afterId: string | undefined,
  limit: number,
): Promise<Pick<PlaylistRow, 'id' | 'sizeBytes'>[]> {
  const query = database
    .selectFrom('playlists')
    .select(['id', 'sizeBytes'])
    .where('userId', '=', userId)
    .where('content', 'is not', null)
    .orderBy('id')
    .limit(limit);
  return (afterId ? query.where('id', '>', afterId) : query).execute();
}

export async function findPlaylistsByIds(
  database: Database,
  userId: string,
  ids: string[],
): Promise<Playlist[]> {
  const rows = await selectUserRows(database, userId)
    .where(sql<boolean>`id = ANY(${ids})`)
    .orderBy('id')
    .execute();
  return rows.flatMap(row => convertToChange(row).playlist ?? []);
}

export async function findPlaylistChanges(
  database: Database,
  userId: string,
  { afterNumber, lastNumber }: ChangeRange,
): Promise<ChangedPlaylist[]> {
  const rows = await selectUserRows(database, userId)
    .where('changeNumber', '>', afterNumber)
    .where('changeNumber', '<=', lastNumber)
    .orderBy('changeNumber')
    .execute();
  return rows.map(convertToChange);
}

export async function countPlaylists(
  database: Database,
  userId: string,
): Promise<number> {
  const { playlistCount } = await database
    .selectFrom('playlists')
    .select(({ fn }) => fn.count('content').as('playlistCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return Number(playlistCount);
}

export async function savePlaylist(
  transaction: Database,
  userId: string,
  { id, playlist, vector }: StoredPlaylist,
): Promise<void> {
  const columns = {
    content: playlist && JSON.stringify(playlist),
    shareId: playlist?.shareId ?? null,
    revision: playlist?.revision ?? null,
    vector: JSON.stringify(vector),
    changeNumber: await allocateChangeNumber(transaction, userId),
  };
  await transaction
    .insertInto('playlists')
    .values({ userId, id, ...columns })
    .onConflict(conflict =>
      conflict.columns(['userId', 'id']).doUpdateSet(columns),
    )
    .execute();
}

function selectUserRows(
  database: Database,
  userId: string,
): SelectQueryBuilder<Tables, 'playlists', PlaylistRow> {
  return database
    .selectFrom('playlists')
    .selectAll()
    .where('userId', '=', userId);
}

function convertToChange({
  id,
  content,
  vector,
  changeNumber,
}: PlaylistRow): ChangedPlaylist {
  return { id, playlist: contentSchema.parse(content), vector, changeNumber };
}
