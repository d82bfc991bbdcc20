import path from 'node:path';
import { correctTempo } from '../../../domain/tempo/correctTempo';
import { runUserTransaction } from '../../auth/runUserTransaction';
import { lockSharedSongs } from '../../catalog/songRepository';
import type { Database } from '../../database/Database';
import type { AudioCommandContext } from '../AudioRouteContext';
import { PREVIEW_FILE_NAME } from '../songs/preview';
import {
  createTempoMeasurement,
  getSongTempo,
  type TempoMeasurement,
} from '../songs/TempoMeasurement';
import {
  updateSongTempo,
  upsertTempoMeasurement,
} from '../songs/tempoRepository';
import { markPlaylistsChanged } from '../uploads/uploadRepository';
import { findStoredTempo, type StoredAudio } from './reanalysisRepository';

/**
 * Measures a song's stored audio and stores its beats. A verified tempo stays, because a person may
 * have stated it, unless `replacesVerified` is set and the song is shared and uncorrected. Returns
 * the song's tempo.
 */
export async function reanalyzeSong(
  context: AudioCommandContext,
  audio: StoredAudio,
  replacesVerified: boolean,
): Promise<number> {
  const { database } = context;
  const { id, ownerId } = audio;
  const measurement = await measureStoredAudio(context, audio);

  async function storeMeasurement(transaction: Database): Promise<number> {
    await upsertTempoMeasurement(transaction, id, measurement);
    const song = await findStoredTempo(transaction, id);
    const isReplaceable =
      replacesVerified &&
      ownerId === null &&
      song.corrections.bpm === undefined;
    const keepsTempo = song.verified && !isReplaceable;
    const tempo = keepsTempo
      ? correctTempo(measurement, song.bpm)
      : getSongTempo(measurement);
    await updateSongTempo(transaction, id, tempo);
    return tempo.bpm;
  }

  if (ownerId) {
    return runUserTransaction(database, ownerId, async transaction => {
      await markPlaylistsChanged(transaction, ownerId, id);
      return storeMeasurement(transaction);
    });
  }
  return database.transaction().execute(async transaction => {
    await lockSharedSongs(transaction);
    return storeMeasurement(transaction);
  });
}

async function measureStoredAudio(
  { mediaStore, workerPool }: AudioCommandContext,
  audio: StoredAudio,
): Promise<TempoMeasurement> {
  const fileName = path.basename(audio.audioUrl ?? PREVIEW_FILE_NAME);
  const estimate = await workerPool.runJob({
    name: 'analyzeTrack',
    input: path.join(mediaStore.getDirectory(audio), fileName),
  });
  const measurement = createTempoMeasurement(estimate);
  if (audio.audioUrl) {
    return measurement;
  }
  // Only the preview is stored, so that is what was measured.
  return {
    ...measurement,
    firstBeatS: null,
    fullBeats: null,
    previewFirstBeatS: measurement.firstBeatS,
    previewBeats: measurement.fullBeats,
  };
}
