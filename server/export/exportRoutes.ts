import type { Server, ServerContext } from '../ServerContext';
import { registerConnectionRoutes } from './connections/connectionRoutes';
import { registerMusicKitRoutes } from './connections/musicKitRoutes';
import { deleteExpiredExportRows } from './deleteExpiredExportRows';
import { ExportQueue } from './jobs/ExportQueue';
import { registerJobRoutes } from './jobs/jobRoutes';
import { registerApplePreviewRoutes } from './matching/applePreviewRoutes';

const CLEANUP_INTERVAL_MS = 3600_000;

export async function registerExportRoutes(
  server: Server,
  context: ServerContext,
): Promise<void> {
  const queue = new ExportQueue(context);
  if (context.exportProviders.length > 0) {
    await queue.startPolling();
    server.addHook('onClose', () => queue.stopPolling());
    await scheduleCleanup(server, context);
  }

  await server.register(async (scope: Server) => {
    // A cache cannot tell guests apart, and Apple's URLs must not be stored.
    scope.addHook('onRequest', async (_request, reply) => {
      reply.header('cache-control', 'no-store');
    });
    registerConnectionRoutes(scope, context);
    registerMusicKitRoutes(scope, context);
    registerJobRoutes(scope, context, queue);
    registerApplePreviewRoutes(scope, context);
  });
}

async function scheduleCleanup(
  server: Server,
  { database, logger }: ServerContext,
): Promise<void> {
  const deleteRows = (): Promise<void> =>
    deleteExpiredExportRows(database).catch(error =>
      logger.error({ err: error }, 'deleteExpiredExportRows failed'),
    );
  await deleteRows();
  const timer = setInterval(deleteRows, CLEANUP_INTERVAL_MS);
  server.addHook('onClose', async () => clearInterval(timer));
}
