import type { Song } from '../../model/song';
import { createSongRow } from '../../server/catalog/createSongRow';
import { saveSongRows } from '../../server/catalog/saveSongs';
import type { Database } from '../../server/database/Database';

/** Stores `songs` exactly as given, without merging. With `ownerId`, they are that user's private songs. */
export async function insertSongs(
  database: Database,
  songs: Song[],
  ownerId: string | null = null,
) {
  const source = ownerId ? 'upload' : 'import';
  const rows = songs.map(song => {
    const { row, artists } = createSongRow({ ...song, source, ownerId });
    return { row: { ...row, ...song, identityHash: null }, artists };
  });
  await database
    .transaction()
    .execute(transaction => saveSongRows(transaction, rows));
}
