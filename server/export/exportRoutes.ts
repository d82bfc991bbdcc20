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

  registerConnectionRoutes(server, context);
  registerMusicKitRoutes(server, context);
  registerJobRoutes(server, context, queue);
  registerApplePreviewRoutes(server, context);
}
