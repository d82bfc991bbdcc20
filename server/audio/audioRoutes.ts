import type { Server, ServerContext } from '../ServerContext';

export async function registerAudioRoutes(
  _server: Server,
  _context: ServerContext,
): Promise<void> {}
