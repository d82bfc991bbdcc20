import type { Server, ServerContext } from '../ServerContext';
import { registerConnectionRoutes } from './connections/connectionRoutes';
import { registerMusicKitRoutes } from './connections/musicKitRoutes';
import { ExportQueue } from './jobs/ExportQueue';
import { registerJobRoutes } from './jobs/jobRoutes';
import { registerApplePreviewRoutes } from './matching/applePreviewRoutes';

export async function registerExportRoutes(
  server: Server,
  context: ServerContext,
): Promise<void> {
  const queue = new ExportQueue(context);
  if (context.exportProviders.length > 0) {
    await queue.startPolling();
    server.addHook('onClose', () => queue.stopPolling());
  }

  await server.register(async (scope: Server) => {
    // A cache cannot distinguish guests, and Apple's URLs must not be stored.
    scope.addHook('onRequest', async (_request, reply) => {
      reply.header('cache-control', 'no-store');
    });
    registerConnectionRoutes(scope, context);
    registerMusicKitRoutes(scope, context);
    registerJobRoutes(scope, context, queue);
    registerApplePreviewRoutes(scope, context);
  });
}
