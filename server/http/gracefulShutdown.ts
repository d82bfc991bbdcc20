import type { Server } from '../ServerContext';

export const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * Makes `server.close()` finish the requests in progress, for at most DRAIN_TIMEOUT_MS. Node closes
 * only the connections that are idle at that call, and keeps the others for the keep-alive timeout.
 */
export function registerGracefulShutdown(server: Server): void {
  const httpServer = server.server;
  let isClosing = false;

  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
  });

  server.addHook('preClose', async () => {
    isClosing = true;
    // A response whose headers are already sent leaves its connection open.
    const idleTimer = setInterval(
      () => httpServer.closeIdleConnections(),
      IDLE_CHECK_INTERVAL_MS,
    );
    const drainTimer = setTimeout(
      () => httpServer.closeAllConnections(),
      DRAIN_TIMEOUT_MS,
    );
    httpServer.once('close', () => {
      clearInterval(idleTimer);
      clearTimeout(drainTimer);
    });
  });
}
