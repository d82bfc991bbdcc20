import type { Song } from '../../../model/song';
import type { SongsTable } from '../../catalog/CatalogTables';
import type { Database } from '../../database/Database';
import type { MediaLocation } from '../../media/MediaStore';

export type StoredAudio = MediaLocation & Pick<Song, 'id' | 'audioUrl'>;

/** Returns the ingested and uploaded songs whose beats are not stored. */
export function findSongsWithoutBeats(
  database: Database,
): Promise<StoredAudio[]> {
  return database
    .selectFrom('audioFiles')
    .innerJoin('songs', 'songs.id', 'audioFiles.songId')
    .leftJoin('tempoMeasurements', 'tempoMeasurements.songId', 'songs.id')
    .select(['id', 'ownerId', 'contentHash', 'audioUrl'])
    .where('previewBeats', 'is', null)
    .execute();
}

export function findStoredTempo(
  database: Database,
  songId: string,
): Promise<Pick<SongsTable, 'bpm' | 'verified' | 'corrections'>> {
  return database
    .selectFrom('songs')
    .select(['bpm', 'verified', 'corrections'])
    .where('id', '=', songId)
    .executeTakeFirstOrThrow();
}
