import { sql } from 'kysely';
import type { Upload } from '../../../model/upload';
import type { SongsTable } from '../../catalog/CatalogTables';
import { getNameFields } from '../../catalog/createSongRow';
import { convertRowToSong, SONG_COLUMNS } from '../../catalog/songRepository';
import type { Database } from '../../database/Database';
import { allocateChangeNumber } from '../../sync/changeRepository';

export interface StoredUpload extends Upload {
  contentHash: string;
}

/** Returns the uploads of `userId`, newest first. */
export async function findUploads(
  database: Database,
  userId: string,
): Promise<StoredUpload[]> {
  const rows = await database
    .selectFrom('songs')
    .innerJoin('audioFiles', 'audioFiles.songId', 'songs.id')
    .select([
      ...SONG_COLUMNS,
      'contentHash',
      'sizeBytes',
      'audioFiles.createdAt',
    ])
    .select(({ selectFrom }) =>
      selectFrom('tempoMeasurements')
        .select('tempoMeasurements.bpm')
        .whereRef('tempoMeasurements.songId', '=', 'songs.id')
        .as('measuredBpm'),
    )
    .where('ownerId', '=', userId)
    .orderBy('audioFiles.createdAt', 'desc')
    .execute();
  return rows.map(
    ({ contentHash, measuredBpm, sizeBytes, createdAt, ...songRow }) => ({
      song: convertRowToSong(songRow),
      contentHash,
      measuredBpm,
      sizeBytes,
      createdAt: createdAt.toISOString(),
    }),
  );
}

/** Stores the title and artist of `row`, and the columns that are derived from them. */
export async function updateSongNames(
  database: Database,
  row: SongsTable,
): Promise<void> {
  await database
    .updateTable('songs')
    .set({
      ...getNameFields(row),
      explicit: row.explicit,
      isRated: row.isRated,
    })
    .where('id', '=', row.id)
    .execute();
}

/**
 * Makes every device fetch the playlists of `userId` that contain `songId` again. Their revisions
 * stay the same, so that an edit that is pending on a device causes no conflict.
 */
export async function markPlaylistsChanged(
  transaction: Database,
  userId: string,
  songId: string,
): Promise<void> {
  const playlists = await transaction
    .selectFrom('playlists')
    .select('id')
    .where('userId', '=', userId)
    .where(sql<boolean>`strpos(content::text, ${songId}) > 0`)
    .execute();
  for (const { id } of playlists) {
    await transaction
      .updateTable('playlists')
      .set({ changeNumber: await allocateChangeNumber(transaction, userId) })
      .where('userId', '=', userId)
      .where('id', '=', id)
      .execute();
  }
}

export async function replaceSongWithTombstone(
  transaction: Database,
  ownerId: string,
  songId: string,
): Promise<void> {
  await transaction.deleteFrom('songs').where('id', '=', songId).execute();
  await transaction
    .insertInto('uploadTombstones')
    .values({ songId, ownerId })
    .execute();
}

/** Returns those of `songIds` that are or were an upload of any user. */
export async function findUploadIds(
  database: Database,
  songIds: string[],
): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM songs WHERE id = ANY(${songIds}) AND owner_id IS NOT NULL
    UNION ALL
    SELECT song_id FROM upload_tombstones WHERE song_id = ANY(${songIds})
  `.execute(database);
  return new Set(rows.map(row => row.id));
}
