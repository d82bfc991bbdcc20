import type { StreamingService } from '../../model/streamingService';
import { NOW } from '../../server/database/timestamps';
import { findUserOwnerId } from '../../server/export/connections/ownerRepository';
import { insertOrResumeJob } from '../../server/export/jobs/jobRepository';
import { runExportJob } from '../../server/export/jobs/runExportJob';
import {
  addAvailableTracks,
  createExportRequest,
  listRemoteIds,
} from './exportClient';
import type { ExportServer } from './startExportServer';

/** Stores a new user's job without enqueueing it, so that the caller controls each run. */
export async function arrangeExportJob(
  server: ExportServer,
  service: StreamingService,
  trackCount = 3,
) {
  const context = server.getContext();
  const { database } = context;
  const client = await server.createUser();
  await client.connectService(service);
  const request = createExportRequest(
    addAvailableTracks(server.catalog, trackCount),
  );
  const { jobId, ...details } = request;
  const ownerId = (await findUserOwnerId(database, client.userId))!;
  await insertOrResumeJob(database, {
    ...details,
    id: jobId,
    ownerId,
    service,
  });

  const runOnce = () =>
    runExportJob(context, jobId, new AbortController().signal);

  return {
    client,
    jobId,
    tracks: request.tracks,
    remoteIds: listRemoteIds(request.tracks),
    fake: server.services[service],
    runOnce,
    getJob: () => client.getJob(jobId),
    /** Skips every delay. */
    async runToEnd() {
      do {
        await database
          .updateTable('exportJobs')
          .set({ resumeAt: NOW })
          .execute();
        await database.deleteFrom('exportPauses').execute();
      } while ((await runOnce()) !== null);
      return client.getJob(jobId);
    },
    async resumeJob() {
      await client.startJob(service, request);
      return client.waitForJob(jobId);
    },
  };
}
