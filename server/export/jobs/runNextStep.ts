/**
 * No service has idempotency keys. A job therefore records that a write is unconfirmed before it sends
 * it, and reads the playlist to learn the outcome before it sends another.
 */
import { evictMatch, matchSongs } from '../matching/matchSongs';
import { PROVIDER_TIMEOUT_S } from '../providers/createJsonClient';
import type { RemoteCatalog, RemoteLibrary } from '../providers/ExportProvider';
import { getErrorKind } from '../providers/ProviderError';
import { consumeOwnerQuota, reserveWriteUnits } from './dailyQuota';
import { updateClaimedJob, type JobRow } from './jobRepository';
import { markJobFailed, type JobRun } from './JobRun';

/** Also the number of parallel searches of one job. */
const SEARCH_BATCH_SIZE = 10;

export async function runNextStep(run: JobRun): Promise<void> {
  const { job } = run;
  const { progress } = job;
  if (progress.remoteSongIds.length < job.tracks.length) {
    await searchNextTracks(run);
  } else if (progress.isWriteUnconfirmed) {
    await confirmWrite(run);
  } else if (listPendingSongIds(job).length === 0) {
    finishJob(job);
  } else if (progress.playlist === null) {
    await createPlaylist(run);
  } else {
    await addNextSongs(run, progress.playlist.id);
  }
}

async function searchNextTracks(run: JobRun): Promise<void> {
  const { context, job } = run;
  const { remoteSongIds } = job.progress;
  const tracks = job.tracks.slice(
    remoteSongIds.length,
    remoteSongIds.length + SEARCH_BATCH_SIZE,
  );
  remoteSongIds.push(
    ...(await matchSongs(context.database, openMeteredCatalog(run), tracks)),
  );
  clearErrors(job);
}

/** Counts each search against the quota of the job's owner. */
function openMeteredCatalog(run: JobRun): RemoteCatalog {
  const catalog = run.provider.openCatalog(run.credentials);
  return {
    ...catalog,
    async searchSongs(query) {
      await consumeOwnerQuota(run, 'search');
      return catalog.searchSongs(query);
    },
  };
}

async function createPlaylist(run: JobRun): Promise<void> {
  const { job } = run;
  job.progress.playlist = await sendWrite(run, library =>
    library.createPlaylist({
      title: job.title,
      description: `${job.description} Built with ${getMarker(job)}`.trim(),
    }),
  );
}

async function addNextSongs(run: JobRun, playlistId: string): Promise<void> {
  const { context, provider, credentials, job } = run;
  const songIds = getNextBatch(run);
  try {
    await sendWrite(run, library => library.addSongs(playlistId, songIds));
    job.progress.addedCount += songIds.length;
  } catch (error) {
    if (getErrorKind(error) !== 'song_unavailable') {
      throw error;
    }
    // Only a service that adds one song per write reports this error.
    const [trackIndex] = listPendingTrackIndexes(job);
    job.progress.remoteSongIds[trackIndex] = null;
    await evictMatch(
      context.database,
      provider.openCatalog(credentials),
      job.tracks[trackIndex],
    );
  }
}

async function confirmWrite(run: JobRun): Promise<void> {
  const { progress } = run.job;
  const library = run.provider.openLibrary(run.credentials);
  if (progress.playlist === null) {
    progress.playlist = await library.findPlaylist(getMarker(run.job));
  } else {
    const songCount = await library.countSongs(progress.playlist.id);
    const appliedCount = Math.max(0, songCount - progress.addedCount);
    progress.addedCount += Math.min(appliedCount, getNextBatch(run).length);
  }
  progress.isWriteUnconfirmed = false;
}

function finishJob(job: JobRow): void {
  if (job.progress.addedCount === 0) {
    markJobFailed(job, 'no_matches');
  } else {
    job.status = 'completed';
    clearErrors(job);
  }
}

async function sendWrite<Result>(
  run: JobRun,
  write: (library: RemoteLibrary) => Promise<Result>,
): Promise<Result> {
  const { context, provider, credentials, job } = run;
  await consumeOwnerQuota(run, 'write');
  await reserveWriteUnits(run, listPendingSongIds(job).length);
  // If this process ends now, the next run waits until the write has taken effect or timed out.
  const storedDelayS = await updateClaimedJob(context.database, {
    ...job,
    progress: { ...job.progress, isWriteUnconfirmed: true },
    delayS: PROVIDER_TIMEOUT_S + provider.writeVisibilityDelayS,
  });
  if (storedDelayS === null) {
    throw new Error(`run ${job.runId} no longer owns job ${job.id}`);
  }

  try {
    const result = await write(provider.openLibrary(credentials));
    clearErrors(job);
    return result;
  } catch (error) {
    if (getErrorKind(error) === 'unavailable') {
      job.progress.isWriteUnconfirmed = true;
      job.delayS = provider.writeVisibilityDelayS;
    }
    throw error;
  }
}

/** Returns the indexes of the tracks that the service has and that are not in the playlist yet. */
function listPendingTrackIndexes({ progress }: JobRow): number[] {
  return progress.remoteSongIds
    .flatMap((id, index) => (id === null ? [] : index))
    .slice(progress.addedCount);
}

function listPendingSongIds({ progress }: JobRow): string[] {
  return progress.remoteSongIds
    .filter(id => id !== null)
    .slice(progress.addedCount);
}

function getNextBatch({ job, provider }: JobRun): string[] {
  return listPendingSongIds(job).slice(0, provider.maxSongsPerWrite);
}

/** The text in the description by which a job recognizes its playlist. */
function getMarker(job: JobRow): string {
  return `Instep ${job.id.slice(-8)}`;
}

function clearErrors(job: JobRow): void {
  job.errorCount = 0;
  job.failure = null;
}
