import { ApiError } from '../../../model/errors';
import {
  MAX_UPLOAD_COUNT,
  UPLOAD_QUOTA_BYTES,
  UPLOAD_QUOTA_MESSAGE,
  type Upload,
  type UploadList,
} from '../../../model/upload';
import { runUserTransaction } from '../../auth/runUserTransaction';
import type { Database } from '../../database/Database';
import type { AudioContext } from '../AudioContext';
import type { ReceivedFile } from '../receiveFile';
import { hashFile } from '../songs/hashFile';
import { correctTempo } from '../songs/SongTempo';
import { storeSong, sumMediaBytes } from '../songs/storeSong';
import {
  findUploads,
  replaceSongWithTombstone,
  updateSongTempo,
  type StoredUpload,
} from './uploadRepository';

export async function listUploads(
  { database }: AudioContext,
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
  context: AudioContext,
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
      : correctUploadBpm(context, userId, earlierUpload.song.id, bpm);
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

export function correctUploadBpm(
  { database }: AudioContext,
  userId: string,
  songId: string,
  bpm: number,
): Promise<Upload> {
  return changeUploads(database, userId, async (transaction, uploads) => {
    const upload = requireUpload(uploads, songId);
    const tempo = correctTempo(upload.song, bpm);
    await updateSongTempo(transaction, songId, tempo);
    return { ...upload, song: { ...upload.song, ...tempo } };
  });
}

export function deleteUpload(
  { database, mediaStore }: AudioContext,
  userId: string,
  songId: string,
): Promise<void> {
  return changeUploads(database, userId, async (transaction, uploads) => {
    const { contentHash } = requireUpload(uploads, songId);
    await replaceSongWithTombstone(transaction, userId, songId);
    // If deleteFiles fails, the rollback keeps the song, so that the user can retry.
    await mediaStore.deleteFiles({ ownerId: userId, contentHash });
  });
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
  return uploads.reduce((sum, upload) => sum + upload.sizeBytes, 0);
}
