import type { Server, ServerContext } from '../ServerContext';

export function registerGenerationRoutes(
  _server: Server,
  _context: ServerContext,
): void {}
