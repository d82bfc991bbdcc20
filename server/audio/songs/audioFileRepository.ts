import type { Database } from '../../database/Database';

interface AudioFileRow {
  songId: string;
  contentHash: string;
  sizeBytes: number;
}

/** Returns false, and changes nothing, when the song already has a file with another `contentHash`. */
export async function upsertAudioFile(
  database: Database,
  row: AudioFileRow,
): Promise<boolean> {
  const storedRow = await database
    .insertInto('audioFiles')
    .values(row)
    .onConflict(conflict =>
      conflict
        .column('songId')
        .doUpdateSet({ sizeBytes: row.sizeBytes })
        .where('audioFiles.contentHash', '=', row.contentHash),
    )
    .returning('songId')
    .executeTakeFirst();
  return storedRow !== undefined;
}

/** Returns the shared song that was ingested from the file with `contentHash`. */
export function findIngestedSong(
  database: Database,
  contentHash: string,
): Promise<{ audioUrl: string | null } | undefined> {
  return database
    .selectFrom('audioFiles')
    .innerJoin('songs', 'songs.id', 'audioFiles.songId')
    .select('audioUrl')
    .where('contentHash', '=', contentHash)
    .where('ownerId', 'is', null)
    .executeTakeFirst();
}
