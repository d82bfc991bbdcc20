import { ApiError } from '../../../model/errors';
import type {
  ExportJob,
  ExportRequest,
  ExportTrack,
} from '../../../model/export';
import {
  STREAMING_SERVICE_NAMES,
  type StreamingService,
} from '../../../model/streamingService';
import { findUploadIds } from '../../audio/uploads/uploadRepository';
import type { ServerContext } from '../../ServerContext';
import { lockConnection } from '../connections/connectionRepository';
import { findOwnerId, type Caller } from '../connections/ownerService';
import { requireProvider } from '../findProvider';
import type { JobTrack } from '../ExportTables';
import { cleanUpCancelledJob } from './deleteEmptyPlaylist';
import type { ExportQueue } from './ExportQueue';
import {
  findExplicitFlags,
  findJob,
  insertOrResumeJob,
  markJobCancelled,
  type JobRow,
} from './jobRepository';

/** Creates the job, resumes it if it has failed, and otherwise returns it unchanged. */
export async function startJob(
  context: ServerContext,
  queue: ExportQueue,
  caller: Caller,
  {
    jobId,
    service,
    title,
    description,
    tracks,
  }: ExportRequest & { service: StreamingService },
): Promise<ExportJob> {
  requireProvider(context, service);
  const ownerId = await findOwnerId(context, caller);
  const jobTracks = await prepareTracks(context, tracks);

  await context.database.transaction().execute(async transaction => {
    if (
      !ownerId ||
      !(await lockConnection(transaction, { ownerId, service }))
    ) {
      throw new ApiError(
        'not_connected',
        `${STREAMING_SERVICE_NAMES[service]} isn't connected. Connect it to export.`,
      );
    }
    const job = {
      id: jobId,
      ownerId,
      service,
      title,
      description,
      tracks: jobTracks,
    };
    if (await insertOrResumeJob(transaction, job)) {
      await queue.enqueueJob(transaction, jobId);
    }
  });
  queue.pollQueue();
  return getOwnedJob(context, ownerId, jobId);
}

export async function getJob(
  context: ServerContext,
  caller: Caller,
  jobId: string,
): Promise<ExportJob> {
  return getOwnedJob(context, await findOwnerId(context, caller), jobId);
}

/** The songs that the job has added stay in the playlist. */
export async function cancelJob(
  context: ServerContext,
  caller: Caller,
  jobId: string,
): Promise<ExportJob> {
  const ownerId = await findOwnerId(context, caller);
  const job =
    ownerId && (await markJobCancelled(context.database, ownerId, jobId));
  if (job) {
    await cleanUpCancelledJob(context, job);
  }
  return getOwnedJob(context, ownerId, jobId);
}

async function getOwnedJob(
  { database }: ServerContext,
  ownerId: string | null,
  jobId: string,
): Promise<ExportJob> {
  const job = ownerId && (await findJob(database, ownerId, jobId));
  if (!job) {
    throw new ApiError('not_found', 'That export is no longer available.');
  }
  return convertRowToJob(job);
}

/** Adds the catalogue's `explicit` flag. A private song loses its text, so the job reports it as missing. */
async function prepareTracks(
  { database }: ServerContext,
  tracks: ExportTrack[],
): Promise<JobTrack[]> {
  const songIds = tracks.map(({ songId }) => songId);
  const uploadIds = await findUploadIds(database, songIds);
  const explicitFlags = await findExplicitFlags(database, songIds);
  return tracks.map(({ isPrivate, ...track }) => {
    const songId = track.songId.toLowerCase();
    return isPrivate || uploadIds.has(songId)
      ? { ...track, title: '', artist: '', isrc: null }
      : { ...track, explicit: explicitFlags.get(songId) };
  });
}

function convertRowToJob({
  id,
  service,
  status,
  failure,
  tracks,
  progress,
  delayS,
  isServicePaused,
}: JobRow): ExportJob {
  const isRunning = status === 'running';
  const currentFailure =
    failure ?? (isRunning && isServicePaused ? 'rate_limited' : null);
  return {
    id,
    service,
    status,
    failure: currentFailure,
    retryAfterS: isRunning && currentFailure ? Math.ceil(delayS) : null,
    trackCount: tracks.length,
    searchedCount: progress.remoteSongIds.length,
    addedCount: progress.addedCount,
    missingSongIds: tracks
      .filter((_, index) => progress.remoteSongIds[index] === null)
      .map(({ songId }) => songId),
    url: progress.playlist?.url ?? null,
  };
}
