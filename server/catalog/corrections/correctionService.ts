import { findMeasuredTempo } from '../../audio/songs/tempoRepository';
import type { Database } from '../../database/Database';
import type { MediaStore } from '../../media/MediaStore';
import type { SongsTable } from '../CatalogTables';
import {
  findSharedRow,
  lockSharedSongs,
  upsertSongRows,
} from '../songRepository';
import { updateSummaries } from '../summaryRepository';
import { deleteRemoval, replaceSongWithRemoval } from './correctionRepository';
import { correctSongRow } from './correctSongRow';
import type { SongCorrection } from './SongCorrection';

/** Sets the fields of `correction` on a shared song, so that no import changes them again. */
export function correctSong(
  database: Database,
  songId: string,
  correction: SongCorrection,
): Promise<SongsTable> {
  return database.transaction().execute(async transaction => {
    const storedRow = await lockSharedRow(transaction, songId);
    const measuredTempo = await findMeasuredTempo(transaction, songId);
    const song = correctSongRow(storedRow, correction, measuredTempo);
    await upsertSongRows(transaction, [song.row]);
    await updateSummaries(transaction, [song], [storedRow]);
    return song.row;
  });
}

/** Deletes a shared song with its audio, and makes later imports skip it. */
export function removeSong(
  database: Database,
  mediaStore: MediaStore,
  songId: string,
): Promise<SongsTable> {
  return database.transaction().execute(async transaction => {
    const row = await lockSharedRow(transaction, songId);
    const contentHash = await replaceSongWithRemoval(transaction, row);
    await updateSummaries(transaction, [], [row]);
    if (contentHash) {
      await mediaStore.deleteFiles({ ownerId: null, contentHash });
    }
    return row;
  });
}

/** Lets the next import add a removed song again. */
export async function allowSong(
  database: Database,
  songId: string,
): Promise<void> {
  if (!(await deleteRemoval(database, songId))) {
    throw new Error(`No removed song has the id ${songId}.`);
  }
}

async function lockSharedRow(
  transaction: Database,
  songId: string,
): Promise<SongsTable> {
  await lockSharedSongs(transaction);
  const row = await findSharedRow(transaction, songId);
  if (!row) {
    throw new Error(`No song in the catalogue has the id ${songId}.`);
  }
  return row;
}
