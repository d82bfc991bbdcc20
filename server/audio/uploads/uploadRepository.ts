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

/**
 * Makes the user's other upload changes, and the deletion of the account, wait until `transaction`
 * ends. Returns false when the account no longer exists.
 */
export async function lockUploads(
  transaction: Database,
  userId: string,
): Promise<boolean> {
  const row = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return row !== undefined;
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

export async function deleteSong(
  database: Database,
  songId: string,
): Promise<void> {
  await database.deleteFrom('songs').where('id', '=', songId).execute();
}
