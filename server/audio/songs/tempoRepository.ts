import type {
  MeasuredTempo,
  SongTempo,
} from '../../../domain/tempo/correctTempo';
import { NO_SONG_BEATS, type SongBeats } from '../../../model/beats';
import { isVisibleToUser } from '../../catalog/songRepository';
import type { Database } from '../../database/Database';
import type { TempoMeasurement } from './TempoMeasurement';

export async function upsertTempoMeasurement(
  database: Database,
  songId: string,
  measurement: TempoMeasurement,
): Promise<void> {
  await database
    .insertInto('tempoMeasurements')
    .values({ songId, ...measurement })
    .onConflict(conflict => conflict.column('songId').doUpdateSet(measurement))
    .execute();
}

export async function findMeasuredTempo(
  database: Database,
  songId: string,
): Promise<MeasuredTempo | null> {
  const row = await database
    .selectFrom('tempoMeasurements')
    .select(['bpm', 'beatDivision', 'firstBeatS', 'previewFirstBeatS'])
    .where('songId', '=', songId)
    .executeTakeFirst();
  return row ?? null;
}

/** Another user's private song has no beats, like a song that does not exist. */
export async function findSongBeats(
  database: Database,
  songId: string,
  userId: string | null,
): Promise<SongBeats> {
  const row = await database
    .selectFrom('tempoMeasurements')
    .innerJoin('songs', 'songs.id', 'tempoMeasurements.songId')
    .select(['fullBeats', 'previewBeats'])
    .where('songId', '=', songId)
    .where(isVisibleToUser(userId))
    .executeTakeFirst();
  return row ?? NO_SONG_BEATS;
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
