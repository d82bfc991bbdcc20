import type { ServerContext } from '../../ServerContext';
import { loadCredentials } from '../connections/credentialService';
import { findProvider } from '../findProvider';
import { findJob, updateJobProgress, type JobRow } from './jobRepository';

/**
 * Deletes the playlist of a stopped job if it has no songs, and removes it from `job.progress`.
 * Otherwise the job keeps the playlist, and fills it when it is resumed.
 */
export async function deleteEmptyPlaylist(
  context: ServerContext,
  job: JobRow,
): Promise<void> {
  const { progress, service } = job;
  if (progress.playlist === null || progress.addedCount > 0) {
    return;
  }
  const credentials = await loadCredentials(context, job);
  const library =
    credentials && findProvider(context, service)?.openLibrary(credentials);
  if (!library?.deletePlaylist) {
    return;
  }
  try {
    // The user, or a write whose response was lost, may have added songs.
    if ((await library.countSongs(progress.playlist.id)) === 0) {
      await library.deletePlaylist(progress.playlist.id);
      progress.playlist = null;
      progress.isWriteUnconfirmed = false;
    }
  } catch (error) {
    context.logger.warn({ err: error, service }, 'deleteEmptyPlaylist failed');
  }
}

/** If `job` was cancelled, deletes its empty playlist and stores its final progress. */
export async function cleanUpCancelledJob(
  context: ServerContext,
  job: JobRow,
): Promise<void> {
  const storedJob = await findJob(context.database, job.ownerId, job.id);
  if (storedJob?.status === 'cancelled') {
    await deleteEmptyPlaylist(context, job);
    await updateJobProgress(context.database, job);
  }
}
