import { calculateSum } from '../../../domain/math/statistics';
import { convertToStoredName } from '../../../domain/song/storedName';
import { correctTempo } from '../../../domain/tempo/correctTempo';
import { ApiError } from '../../../model/errors';
import type { Song } from '../../../model/song';
import {
  MAX_UPLOAD_COUNT,
  UPLOAD_QUOTA_BYTES,
  UPLOAD_QUOTA_MESSAGE,
  type Upload,
  type UploadCorrection,
  type UploadList,
} from '../../../model/upload';
import { runUserTransaction } from '../../auth/runUserTransaction';
import type { SongsTable } from '../../catalog/CatalogTables';
import { createSongRow } from '../../catalog/createSongRow';
import type { Database } from '../../database/Database';
import type { AudioRouteContext } from '../AudioRouteContext';
import type { ReceivedFile } from '../receiveFile';
import { hashFile } from '../songs/hashFile';
import { storeSong, sumMediaBytes } from '../songs/storeSong';
import { findMeasuredTempo, updateSongTempo } from '../songs/tempoRepository';
import {
  findUploads,
  markPlaylistsChanged,
  replaceSongWithTombstone,
  updateSongNames,
  type StoredUpload,
} from './uploadRepository';

export async function listUploads(
  { database }: AudioRouteContext,
  userId: string,
): Promise<UploadList> {
  const uploads = await findUploads(database, userId);
  return {
    uploads,
    usedBytes: sumUploadBytes(uploads),
    quotaBytes: UPLOAD_QUOTA_BYTES,
    maxUploadCount: MAX_UPLOAD_COUNT,
  };
}

/** Keeps `file` as a private song. A file that the user already has returns that upload. */
export async function createUpload(
  context: AudioRouteContext,
  userId: string,
  { filePath, fileName, cancelSignal }: ReceivedFile,
  bpm?: number,
): Promise<Upload> {
  const { database, mediaStore, workerPool } = context;
  const contentHash = await hashFile(filePath);
  const isSameFile = (upload: StoredUpload): boolean =>
    upload.contentHash === contentHash;

  // These checks avoid needless analysis. They are repeated under the lock.
  const earlierUploads = await findUploads(database, userId);
  const earlierUpload = earlierUploads.find(isSameFile);
  if (earlierUpload) {
    return bpm === undefined
      ? earlierUpload
      : correctUpload(context, userId, earlierUpload.song.id, { bpm });
  }
  requireQuota(earlierUploads, 0);

  const song = await workerPool.runJob(
    {
      name: 'prepareSong',
      // An image request carries no Authorization header, so a private song has no cover.
      input: { filePath, bpm, includesFullLength: true, includesCover: false },
    },
    cancelSignal,
  );
  return changeUploads(database, userId, async (transaction, uploads) => {
    const concurrentUpload = uploads.find(isSameFile);
    if (concurrentUpload) {
      return concurrentUpload;
    }
    requireQuota(uploads, sumMediaBytes(song));
    const songId = await storeSong(transaction, mediaStore, song, {
      ownerId: userId,
      contentHash,
      fileName,
    });
    return requireUpload(await findUploads(transaction, userId), songId);
  });
}

export function correctUpload(
  { database }: AudioRouteContext,
  userId: string,
  songId: string,
  { bpm, ...names }: UploadCorrection,
): Promise<Upload> {
  return changeUploads(database, userId, async (transaction, uploads) => {
    const { song } = requireUpload(uploads, songId);
    if (Object.keys(names).length > 0) {
      await updateSongNames(transaction, createRenamedRow(song, names));
    }
    if (bpm !== undefined) {
      const measuredTempo = await findMeasuredTempo(transaction, songId);
      await updateSongTempo(
        transaction,
        songId,
        correctTempo(measuredTempo, bpm),
      );
    }
    await markPlaylistsChanged(transaction, userId, songId);
    return requireUpload(await findUploads(transaction, userId), songId);
  });
}

export function deleteUpload(
  { database, mediaStore }: AudioRouteContext,
  userId: string,
  songId: string,
): Promise<void> {
  return changeUploads(database, userId, async (transaction, uploads) => {
    const { contentHash } = requireUpload(uploads, songId);
    await replaceSongWithTombstone(transaction, userId, songId);
    await markPlaylistsChanged(transaction, userId, songId);
    // If deleteFiles fails, the rollback keeps the song, so that the user can retry.
    await mediaStore.deleteFiles({ ownerId: userId, contentHash });
  });
}

function createRenamedRow(
  song: Song,
  { title, artist }: UploadCorrection,
): SongsTable {
  const { row } = createSongRow({
    ...song,
    source: 'upload',
    title: convertToStoredName(title ?? '') || song.title,
    artist: convertToStoredName(artist ?? song.artist),
  });
  // The displayed credit no longer has the separators by which its artists were split.
  return artist === undefined ? { ...row, artistIds: song.artistIds } : row;
}

/** Runs `change` in a transaction that has exclusive access to the uploads of `userId`. */
function changeUploads<Result>(
  database: Database,
  userId: string,
  change: (transaction: Database, uploads: StoredUpload[]) => Promise<Result>,
): Promise<Result> {
  return runUserTransaction(database, userId, async transaction =>
    change(transaction, await findUploads(transaction, userId)),
  );
}

function requireUpload(uploads: StoredUpload[], songId: string): StoredUpload {
  const upload = uploads.find(({ song }) => song.id === songId);
  if (!upload) {
    throw new ApiError('not_found', 'That song is no longer in your uploads.');
  }
  return upload;
}

function requireQuota(uploads: Upload[], addedBytes: number): void {
  if (
    uploads.length >= MAX_UPLOAD_COUNT ||
    sumUploadBytes(uploads) + addedBytes > UPLOAD_QUOTA_BYTES
  ) {
    throw new ApiError('quota_exceeded', UPLOAD_QUOTA_MESSAGE);
  }
}

function sumUploadBytes(uploads: Upload[]): number {
  return calculateSum(uploads.map(upload => upload.sizeBytes));
}
