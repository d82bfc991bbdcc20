import { sql } from 'kysely';
import type { Upload } from '../../../model/upload';
import { convertRowToSong, SONG_COLUMNS } from '../../catalog/songRepository';
import type { Database } from '../../database/Database';
import type { SongTempo } from '../songs/SongTempo';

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
    .where('ownerId', '=', userId)
    .orderBy('audioFiles.createdAt', 'desc')
    .execute();
  return rows.map(({ contentHash, sizeBytes, createdAt, ...songRow }) => ({
    song: convertRowToSong(songRow),
    contentHash,
    sizeBytes,
    createdAt: createdAt.toISOString(),
  }));
}

export async function updateSongTempo(
  database: Database,
  songId: string,
  tempo: SongTempo,
): Promise<void> {
  await database
    .updateTable('songs')
    .set(tempo)
    .where('id', '=', songId)
    .execute();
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
