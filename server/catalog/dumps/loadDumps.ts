import pg from 'pg';
import { sanitizeSongText } from '../../../domain/song/sanitizeSongText';
import type { Database } from '../../database/Database';
import type { SongInput } from '../createSongRow';
import { findSkipReason } from '../import/findSkipReason';
import {
  ImportReport,
  NO_DURATION_NOTE,
  type ImportCounts,
} from '../import/ImportReport';
import { saveSongs } from '../saveSongs';
import {
  readJoinedRecordings,
  stageDumpFile,
  type DumpRecording,
} from './dumpRepository';
import type { DumpFile } from './findDumpFiles';

export interface LoadOptions {
  /** The address of `database`, for the staging connection. */
  databaseUrl: string;
  onFileStaged?(filePath: string): void;
  onProgress?(counts: ImportCounts): void;
}

/** Commits each batch, so that a load of several million songs does not block other writers. */
export async function loadDumps(
  database: Database,
  files: DumpFile[],
  options: LoadOptions,
): Promise<ImportReport> {
  const report = new ImportReport();
  const client = new pg.Client(options.databaseUrl);
  await client.connect();
  try {
    for (const file of files) {
      await stageDumpFile(client, file);
      options.onFileStaged?.(file.filePath);
    }
    for await (const recordings of readJoinedRecordings(client)) {
      const songs = convertRecordings(recordings, report);
      report.recordSave(await saveSongs(database, songs));
      options.onProgress?.(report);
    }
  } finally {
    await client.end();
  }
  return report;
}

function convertRecordings(
  recordings: DumpRecording[],
  report: ImportReport,
): SongInput[] {
  const songs: SongInput[] = [];
  for (const recording of recordings) {
    const song: SongInput = {
      ...recording,
      source: 'dump',
      title: sanitizeSongText(recording.title),
      artist: sanitizeSongText(recording.artist),
    };
    const skipReason = findSkipReason(song);
    const location = `recording ${recording.recordingId}`;
    if (skipReason) {
      report.recordSkip(skipReason, location);
      continue;
    }
    if (song.durationS === null) {
      report.recordNote(NO_DURATION_NOTE, location);
    }
    songs.push(song);
  }
  return songs;
}
